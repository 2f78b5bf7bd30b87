import set from 'es-toolkit/compat/set';
import { isEqual } from 'es-toolkit/predicate';
import { createEmptyContent } from '@/shared/model/emptyContent';
import { fieldPaths, getFieldValue, isFieldExcluded } from '@/shared/model/fields';
import type { FamilyMember, ServiceContent } from '@/shared/model/serviceContent';
import type { ServiceDraft } from '@/shared/model/serviceDraft';
import type { Issue } from '@/shared/rules/issue';
import { resolveProcedures } from '@/shared/rules/procedures';
import type { RuleSet } from '@/shared/rules/ruleSet';
import { sanitizeMultilineText } from '@/shared/text/sanitizeText';
import { createDraftFromContent } from './createDraft';
import { normalizeName, normalizePhone, parseField } from '@/lib/parseField';

const emptyContent = createEmptyContent();

export function normalizeFamilyMember(member: FamilyMember): FamilyMember {
  return { ...member, name: normalizeName(member.name), phone: normalizePhone(member.phone) };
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
  const baseDraft = baseContent && createDraftFromContent(baseContent, ruleSet.timeZone);

  for (const path of fieldPaths) {
    // An unedited field keeps the office's exact value. Typed text could not express the seconds
    // of an instant, or the hour that daylight saving repeats.
    if (baseDraft && isEqual(draft.fields[path], baseDraft.fields[path])) {
      set(content, path, getFieldValue(baseContent, path));
      continue;
    }
    const { value, error } = parseField(path, draft.fields[path], ruleSet.timeZone);
    set(content, path, value);
    if (error) parseIssues.push({ ...error, field: path, severity: 'error' });
  }
  for (const path of fieldPaths) {
    if (isFieldExcluded(content, path)) set(content, path, getFieldValue(emptyContent, path));
  }
  return { content: { ...content, procedures: resolveProcedures(content, ruleSet) }, parseIssues };
}
