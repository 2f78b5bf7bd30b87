import set from 'es-toolkit/compat/set';
import { isEqual } from 'es-toolkit/predicate';
import { createEmptyContent } from '@/shared/model/emptyContent';
import {
  fieldPaths,
  getFieldValue,
  isFieldExcluded,
  listFieldsOfKind,
} from '@/shared/model/fields';
import type { FamilyMember, ServiceContent } from '@/shared/model/serviceContent';
import type { ServiceDraft } from '@/shared/model/serviceDraft';
import type { Issue } from '@/shared/rules/issue';
import { resolveProcedures } from '@/shared/rules/procedures';
import type { RuleSet } from '@/shared/rules/ruleSet';
import { sanitizeMultilineText, sanitizeText } from '@/shared/text/sanitizeText';
import { toDateTimeInput } from './createDraft';
import { normalizePhone, parseField } from '@/lib/parseField';

const emptyContent = createEmptyContent();
const dateTimePaths = listFieldsOfKind('dateTime');

export function normalizeFamilyMember(member: FamilyMember): FamilyMember {
  return { ...member, name: sanitizeText(member.name), phone: normalizePhone(member.phone) };
}

/**
 * Converts typed input to the content that the office stores. `baseContent` is the office copy
 * that an edit draft started from.
 */
export function normalizeDraft(
  draft: ServiceDraft,
  ruleSet: RuleSet,
  baseContent: ServiceContent | null,
): { content: ServiceContent; parseIssues: Issue[] } {
  const content: ServiceContent = {
    ...createEmptyContent(),
    procedures: draft.procedures.map((item) => ({
      ...item,
      note: sanitizeMultilineText(item.note),
    })),
    familyMembers: draft.familyMembers.map(normalizeFamilyMember),
    signatures: draft.signatures,
    photo: draft.photo,
  };
  const parseIssues: Issue[] = [];

  for (const path of fieldPaths) {
    const { value, error } = parseField(path, draft.fields[path], ruleSet.timeZone);
    set(content, path, value);
    if (error) parseIssues.push({ ...error, field: path, severity: 'error' });
  }
  for (const path of fieldPaths) {
    if (isFieldExcluded(content, path)) set(content, path, getFieldValue(emptyContent, path));
  }
  // Typed text has no seconds and cannot name the repeated hour of daylight saving, so an
  // unedited date and time keeps the office's exact instant.
  for (const path of dateTimePaths) {
    const baseInstant = baseContent && getFieldValue(baseContent, path);
    if (isEqual(draft.fields[path], toDateTimeInput(baseInstant, ruleSet.timeZone)))
      set(content, path, baseInstant);
  }
  return { content: { ...content, procedures: resolveProcedures(content, ruleSet) }, parseIssues };
}
