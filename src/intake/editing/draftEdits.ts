import { isEqual } from 'es-toolkit/predicate';
import type { FamilyMember, Procedure, ServiceContent } from '@/shared/model/serviceContent';
import type { DraftFields, ServiceDraft } from '@/shared/model/serviceDraft';
import type { Signature } from '@/shared/model/signature';
import { createDraftFromContent, isDraftEmpty } from '../draft/createDraft';

function upsertItem<Item>(items: Item[], item: Item, key: keyof Item): Item[] {
  return items.some((other) => other[key] === item[key])
    ? items.map((other) => (other[key] === item[key] ? item : other))
    : [...items, item];
}

export function assignFields(draft: ServiceDraft, values: Partial<DraftFields>): ServiceDraft {
  return { ...draft, fields: { ...draft.fields, ...values } };
}

/** `resolved` is the checklist's item. The draft's own copy has the note as it was typed. */
export function updateProcedure(
  draft: ServiceDraft,
  resolved: Procedure,
  changes: Partial<Procedure>,
): ServiceDraft {
  const current = draft.procedures.find(({ code }) => code === resolved.code) ?? resolved;
  return { ...draft, procedures: upsertItem(draft.procedures, { ...current, ...changes }, 'code') };
}

export function upsertFamilyMember(draft: ServiceDraft, member: FamilyMember): ServiceDraft {
  return { ...draft, familyMembers: upsertItem(draft.familyMembers, member, 'id') };
}

export function deleteFamilyMember(draft: ServiceDraft, memberId: string): ServiceDraft {
  return {
    ...draft,
    familyMembers: draft.familyMembers.filter(({ id }) => id !== memberId),
    signatures: draft.signatures.filter(({ signerId }) => signerId !== memberId),
  };
}

export function upsertSignature(draft: ServiceDraft, signature: Signature): ServiceDraft {
  return { ...draft, signatures: upsertItem(draft.signatures, signature, 'signerId') };
}

/** True for a new draft with nothing entered, and for an edit draft that equals its office copy. */
export function isDraftPristine(
  draft: ServiceDraft,
  baseContent: ServiceContent | null,
  timeZone: string,
): boolean {
  return baseContent
    ? isEqual(draft, createDraftFromContent(baseContent, timeZone))
    : isDraftEmpty(draft);
}
