import type { fieldKinds, FieldPath, FieldValue } from './fields';
import type { ServiceContent } from './serviceContent';
import type { WizardStep } from './steps';

/** A date and a time as they were typed, in the funeral home's time zone. */
export interface DateTimeInput {
  date: string;
  time: string;
}

export type DraftFields = {
  [Path in FieldPath]: (typeof fieldKinds)[Path] extends 'dateTime'
    ? DateTimeInput
    : (typeof fieldKinds)[Path] extends 'date'
      ? string
      : FieldValue<Path>;
};

/**
 * A service as it was typed, valid or not. `procedures` needs to hold only the items that the
 * user has changed: normalisation completes the checklist from the rule set.
 */
export interface ServiceDraft extends Pick<
  ServiceContent,
  'procedures' | 'familyMembers' | 'signatures' | 'photo'
> {
  fields: DraftFields;
}

/** How a draft was filled in. It is stored with the draft, and never leaves the device. */
export interface FormHistory {
  /** The steps that the user has left. Only they report unanswered fields. */
  visitedSteps: WizardStep[];
  /** The fields that a tax code filled and that the user has not set since. */
  autofilledFields: FieldPath[];
}
