import { type FieldPath, isFieldAnswered } from '@/shared/model/fields';
import type { MaritalStatus } from '@/shared/model/options';
import type { DraftFields, ServiceDraft } from '@/shared/model/serviceDraft';
import type { ValidationError } from '@/shared/model/validationError';
import type { DraftEvaluation } from '../draft/evaluateDraft';

const statusesWithSpouse: (MaritalStatus | null)[] = [
  'married',
  'widowed',
  'civil_union',
  'surviving_civil_partner',
];

interface FormState {
  draft: ServiceDraft;
  evaluation: DraftEvaluation;
  officeErrors: ValidationError[];
  taxCodeDetails: { deceased: { isBornAbroad: boolean } | null };
}

function isFieldApplicable(path: FieldPath, fields: DraftFields, isBornAbroad: boolean): boolean {
  switch (path) {
    case 'principal.birthPlace':
      return fields['principal.hasNoTaxCode'] || fields['principal.birthDate'] !== '';
    case 'deceased.citizenship':
      return (
        isBornAbroad ||
        fields['deceased.hasNoTaxCode'] ||
        fields['deceased.idDoc.type'] === 'passport'
      );
    case 'deceased.spouseName':
      return statusesWithSpouse.includes(fields['deceased.maritalStatus']);
    case 'funeral.transferDestination':
      return fields['funeral.transferDateTime'].date !== '';
    default:
      return true;
  }
}

/** An optional field that does not apply is still relevant when it has a value or a message. */
export function isFieldRelevant(state: FormState, path: FieldPath): boolean {
  const { content, issues } = state.evaluation;
  const isBornAbroad = state.taxCodeDetails.deceased?.isBornAbroad ?? false;
  return (
    isFieldApplicable(path, state.draft.fields, isBornAbroad) ||
    isFieldAnswered(content, path) ||
    [...issues, ...state.officeErrors].some(({ field }) => field === path)
  );
}
