import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createDraftFromContent } from '@/intake/draft/createDraft';
import type { ServiceContent } from '@/shared/model/serviceContent';
import { createDraftHarness, type DraftHarness } from '../../../test/support/createDraftHarness';
import {
  addSignature,
  createFamilyMember,
  createSignedContent,
  createUnsignedContent,
  FIXTURE_NOW,
  fixtureRuleSet,
  signaturePng,
} from '../../../test/support/fixtures/serviceFixtures';
import type { DraftStore } from './draftState';

let harness: DraftHarness;

beforeEach(async () => {
  harness = await createDraftHarness();
});
afterEach(() => harness.device.disposeDevice());

const toDraft = (content: ServiceContent) =>
  createDraftFromContent(content, fixtureRuleSet.timeZone);
const loadStoredService = (store: DraftStore) =>
  harness.services.loadService(store.getState().localId);

async function openEditDraft() {
  const content = createSignedContent();
  const officeCopy = {
    remoteId: randomUUID(),
    homeId: harness.homeId,
    reference: '2027-0014',
    version: 1,
    updatedAt: FIXTURE_NOW.toISOString(),
    content,
  };
  return harness.openDraft(await harness.services.startEdit(officeCopy, toDraft(content)));
}

describe('saving', () => {
  it.each<[string, (store: DraftStore) => unknown]>([
    ['500 ms', () => harness.device.clock.advance(500)],
    ['a step change', (store) => store.actions.goToStep('deceased')],
    ['a move to the background', () => harness.device.lifecycle.setForeground(false)],
    ['a close', (store) => store.actions.closeDraft()],
  ])('stores text as it was typed after %s', async (_name, trigger) => {
    const store = await harness.openNewDraft();
    store.actions.setFields({ 'principal.birthDate': '31.02.19' });
    await trigger(store);
    await harness.device.clock.advance(0);
    expect((await loadStoredService(store))?.draft?.fields['principal.birthDate']).toBe('31.02.19');
  });

  it('restores the visited steps, without the skipped ones', async () => {
    const store = await harness.openNewDraft();
    store.actions.goToStep('funeral');
    await store.actions.flushChanges();
    const reopenedStore = await harness.openDraft(store.getState().localId);
    expect(reopenedStore.getState().visitedSteps).toEqual(['principal']);
  });

  it('keeps a signature in memory while the disk is full, and stores it afterwards', async () => {
    const store = await harness.openNewDraft(toDraft(createUnsignedContent()));
    const signature = createSignedContent().signatures[0]!;
    harness.device.sqlDriver.setWritesFailing(true);
    store.actions.addSignature(signature, signaturePng);
    await harness.device.clock.advance(5000);
    expect(store.getState().saveState).toBe('failed');

    harness.device.sqlDriver.setWritesFailing(false);
    await harness.device.clock.advance(5000);
    const reopenedStore = await harness.openDraft(store.getState().localId);
    expect(await reopenedStore.actions.readMedia(signature.id)).toEqual(signaturePng);
  });
});

describe('editing', () => {
  it("removes a family member's signature with the member", async () => {
    const member = createFamilyMember();
    const content = addSignature({ ...createSignedContent(), familyMembers: [member] }, member.id);
    const store = await harness.openNewDraft(toDraft(content));
    store.actions.removeFamilyMember(member.id);
    expect(store.getState().draft.signatures).toMatchObject([{ signerId: 'principal' }]);
  });

  it('lets a procedure with only a note follow the answers', async () => {
    const store = await harness.openNewDraft();
    store.actions.setProcedureNote('cremation_permit', 'Ask on Monday');
    store.actions.setFields({ 'funeral.disposition': 'cremation' });
    expect(store.getState().evaluation.content.procedures).toContainEqual(
      expect.objectContaining({ code: 'cremation_permit', state: 'todo', note: 'Ask on Monday' }),
    );
  });

  it('opens the missing answer for a signature whose statement has a blank', async () => {
    const store = await harness.openNewDraft(toDraft(createSignedContent()));
    store.actions.setFields({ 'deceased.lastName': '' });
    store.actions.openField('signatures.principal');
    expect(store.getState().requestedField).toBe('deceased.lastName');
  });

  it('accepts a time of death once the clock has passed it', async () => {
    const oneMinuteAhead = new Date(FIXTURE_NOW.getTime() + 60_000).toISOString();
    const store = await harness.openNewDraft(
      toDraft(createSignedContent({ 'death.dateTime': oneMinuteAhead })),
    );
    expect(store.getState().evaluation.issues).toMatchObject([{ code: 'in_future' }]);
    await harness.device.clock.advance(60_000);
    store.actions.reevaluateDraft(fixtureRuleSet);
    expect(store.getState().evaluation.issues).toEqual([]);
  });
});

describe('sendDraft', () => {
  it('stores the last change before it queues the service', async () => {
    const store = await harness.openNewDraft(toDraft(createSignedContent()));
    store.actions.setFields({ 'death.doctor': 'Dr. Sauro' });
    await store.actions.sendDraft();
    expect(await loadStoredService(store)).toMatchObject({
      status: 'to_send',
      draft: { fields: { 'death.doctor': 'Dr. Sauro' } },
    });
  });

  it('treats a second call as the first', async () => {
    const { actions } = await harness.openNewDraft(toDraft(createSignedContent()));
    expect(await Promise.all([actions.sendDraft(), actions.sendDraft()])).toEqual([true, true]);
  });

  it('ignores an edit that arrives after it', async () => {
    const store = await harness.openNewDraft(toDraft(createSignedContent()));
    const sending = store.actions.sendDraft();
    store.actions.setFields({ 'death.doctor': 'Dr. Sauro' });
    await sending;
    expect(store.getState().draft.fields['death.doctor']).toBe('');
  });

  it('refuses a draft with an error', async () => {
    const store = await harness.openNewDraft(toDraft(createUnsignedContent()));
    expect(await store.actions.sendDraft()).toBe(false);
    expect((await loadStoredService(store))?.status).toBe('draft');
  });

  it('can be repeated after a full disk refused it', async () => {
    const { actions } = await harness.openNewDraft(toDraft(createSignedContent()));
    harness.device.sqlDriver.setWritesFailing(true);
    expect(await actions.sendDraft()).toBe(false);
    harness.device.sqlDriver.setWritesFailing(false);
    expect(await actions.sendDraft()).toBe(true);
  });
});

describe('closeDraft', () => {
  it('deletes a draft with nothing entered', async () => {
    const store = await harness.openNewDraft();
    store.actions.goToStep('death');
    await store.actions.closeDraft();
    expect(await loadStoredService(store)).toBeNull();
  });

  it('deletes an edit draft with no change', async () => {
    const store = await openEditDraft();
    await store.actions.closeDraft();
    expect(await loadStoredService(store)).toBeNull();
  });

  it('keeps an edit draft whose only change is incomplete', async () => {
    const store = await openEditDraft();
    store.actions.setFields({ 'funeral.dateTime': { date: '11/01', time: '' } });
    await store.actions.closeDraft();
    expect(await loadStoredService(store)).not.toBeNull();
  });

  it('writes nothing after the draft is deleted', async () => {
    const store = await harness.openNewDraft();
    store.actions.setFields({ 'deceased.firstName': 'Rosa' });
    await store.actions.deleteDraft();
    await store.actions.closeDraft();
    await harness.device.clock.advance(5000);
    expect(await loadStoredService(store)).toBeNull();
    expect(harness.device.crashReporter.reports).toEqual([]);
  });
});
