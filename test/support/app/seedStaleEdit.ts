import { createDraftFromContent } from '@/intake/draft/createDraft';
import { createSignedContent, type FieldValues, fixtureRuleSet } from '../fixtures/serviceFixtures';
import { changeFields } from '../sync/recordedService';
import type { TestDevice } from './createTestDevice';

/** Stores an edit draft, then changes its service at the office. */
export async function seedStaleEdit(
  { server: { office }, getUserRuntime }: TestDevice,
  changes: { local: FieldValues; office: FieldValues },
) {
  const { services } = getUserRuntime();
  const baseContent = createSignedContent();
  for (const signature of baseContent.signatures) signature.remoteKey = signature.id;
  const copy = office.addService(baseContent);
  const { content } = changeFields(copy, changes.local);
  const localId = await services.startEdit(
    copy,
    createDraftFromContent(content, fixtureRuleSet.timeZone),
  );
  office.updateService(copy.remoteId, () => changeFields(copy, changes.office).content);
  return { localId, remoteId: copy.remoteId, content };
}
