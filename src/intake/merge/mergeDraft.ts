import { mapValues, pick } from 'es-toolkit/object';
import { createDraftFromContent } from '@/intake/draft/createDraft';
import { normalizeDraft } from '@/intake/draft/normalizeDraft';
import { getProcedureLabel } from '@/intake/form/checklist';
import { createEmptyContent } from '@/shared/model/emptyContent';
import { fieldKinds, isFieldExcluded, isFieldPath } from '@/shared/model/fields';
import type { Language } from '@/shared/model/primitives';
import type { ServiceContent } from '@/shared/model/serviceContent';
import type { DraftFields, ServiceDraft } from '@/shared/model/serviceDraft';
import type { RuleSet } from '@/shared/rules/ruleSet';
import { keepSignaturesCurrent } from '@/shared/rules/signers';
import {
  createValueMerger,
  type Difference,
  type MergeChoices,
  type ValueMerger,
  type Versions,
} from './difference';
import { mergeFamilyMembers } from './mergeFamilyMembers';
import { mergePhoto, mergeSignatures } from './mergeMedia';
import { mergeProcedures } from './mergeProcedures';

interface MergeInput {
  draft: ServiceDraft;
  /** Null for a new service that the office turns out to hold already. */
  baseContent: ServiceContent | null;
  officeContent: ServiceContent;
  ruleSet: RuleSet;
  /** The language in which `differences` name a procedure; the documents' by default. */
  language?: Language;
}

interface MergeResult {
  draft: ServiceDraft;
  differences: Difference[];
}

function mergeFields(drafts: Versions<ServiceDraft>, { mergeValue }: ValueMerger): DraftFields {
  return mapValues(fieldKinds, (kind, field) =>
    mergeValue(
      { field, kind },
      mapValues(drafts, ({ fields }) => fields[field]),
    ),
  ) as DraftFields;
}

/** "Reload and re-apply": the office's version with the changes of `draft` applied to it. */
export function mergeDraft(
  { draft, baseContent, officeContent, ruleSet, language = ruleSet.language }: MergeInput,
  choices: MergeChoices = {},
): MergeResult {
  // Normalising first makes "14.3.1931" equal to "14/03/1931". Text that cannot be parsed stays as
  // it was typed.
  const { content: localContent, parseIssues } = normalizeDraft(draft, ruleSet, baseContent);
  const drafts = mapValues(
    { base: baseContent ?? createEmptyContent(), local: localContent, office: officeContent },
    (content) => createDraftFromContent(content, ruleSet.timeZone),
  );
  const unparsedPaths = parseIssues.map(({ field }) => field).filter(isFieldPath);
  Object.assign(drafts.local.fields, pick(draft.fields, unparsedPaths));

  const merger = createValueMerger(choices);
  const fields = mergeFields(drafts, merger);
  const photo = mergePhoto(drafts, merger);
  const procedures = mergeProcedures(drafts, merger, (procedure) =>
    getProcedureLabel(procedure, ruleSet, language),
  );
  const familyMembers = mergeFamilyMembers(drafts, merger);
  const signatures = mergeSignatures(drafts, familyMembers, merger);
  const mergedDraft = { fields, photo, procedures, familyMembers, signatures };

  // The office's changes invalidate no local signature. Those that it holds are immutable.
  const { content } = normalizeDraft(mergedDraft, ruleSet, officeContent);
  const currentSignatures = keepSignaturesCurrent(localContent, content).signatures.map(
    (signature) => officeContent.signatures.find(({ id }) => id === signature.id) ?? signature,
  );
  return {
    draft: { ...mergedDraft, signatures: currentSignatures },
    differences: merger.differences.filter(
      ({ field }) => !isFieldPath(field) || !isFieldExcluded(content, field),
    ),
  };
}
