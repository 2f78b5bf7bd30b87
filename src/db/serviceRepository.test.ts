import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createDraftFromContent } from '@/intake/draft/createDraft';
import type { OfficeCopy } from '@/shared/contract/services';
import type { DraftFields } from '@/shared/model/serviceDraft';
import { toValidationError } from '@/shared/rules/issueMessages';
import { createFakeClock } from '../../test/fakes/fakeClock';
import { nodeCryptography } from '../../test/fakes/nodeCryptography';
import { openNodeSqlConnection } from '../../test/fakes/nodeSqlConnection';
import {
  createSignedContent,
  FIXTURE_NOW,
  signaturePng,
} from '../../test/support/fixtures/serviceFixtures';
import { createAccessLogRepository } from './accessLogRepository';
import { openDatabase } from './database';
import { createMediaRepository } from './mediaRepository';
import { createOutboxRepository, type OutboxRepository } from './outboxRepository';
import type { RepositoryDependencies } from './repositoryDependencies';
import { createServiceRepository, type ServiceRepository } from './serviceRepository';

const homeId = randomUUID();
const content = createSignedContent();
const draft = createDraftFromContent(content, 'Europe/Rome');
const officeCopy: OfficeCopy = {
  remoteId: randomUUID(),
  homeId,
  reference: '2027-0014',
  version: 3,
  updatedAt: FIXTURE_NOW.toISOString(),
  content,
};

let dependencies: RepositoryDependencies;
let services: ServiceRepository;
let outbox: OutboxRepository;
let localId: string;

beforeEach(async () => {
  const database = await openDatabase(openNodeSqlConnection(':memory:'));
  dependencies = { database, clock: createFakeClock(FIXTURE_NOW), cryptography: nodeCryptography };
  services = createServiceRepository(dependencies);
  outbox = createOutboxRepository(dependencies);
  localId = await services.createDraft(homeId, draft);
});
afterEach(() => dependencies.database.close());

function saveFields(fields: Partial<DraftFields>, id = localId) {
  const changedDraft = { ...draft, fields: { ...draft.fields, ...fields } };
  return services.saveDraft(id, { draft: changedDraft, currentStep: 'death' });
}

const queueService = () => services.queueForSending(localId, { content, ruleOutcomes: [] });

async function rejectService(...fields: string[]) {
  const errors = fields.map((field) =>
    toValidationError({ field, code: 'required' }, 'en', 'office'),
  );
  await queueService();
  await outbox.startAttempt(localId);
  await outbox.markRejected(localId, { errors, conflictRemoteId: null });
}

async function acceptService() {
  await queueService();
  await outbox.startAttempt(localId);
  const receipt = { ...officeCopy, submissionId: randomUUID(), receivedAt: officeCopy.updatedAt };
  await outbox.markAccepted(localId, receipt, []);
}

describe('saveDraft', () => {
  it('stores the text as typed, with the step and a sanitised display name', async () => {
    const fields = { 'deceased.firstName': ' Anna  Maria', 'deceased.birthDate': '31/02/19' };

    await saveFields(fields);

    expect(await services.loadService(localId)).toMatchObject({
      draft: { fields },
      currentStep: 'death',
      displayName: 'Anna Maria Bellini',
    });
  });

  it('takes to_correct to draft and drops only the message of the changed field', async () => {
    await rejectService('funeral.cemetery', 'death.doctor', 'service', 'funeral.unknownField');

    await saveFields({ 'funeral.cemetery': "Sant'Anna" });

    expect(await services.loadService(localId)).toMatchObject({
      status: 'draft',
      errors: [{ field: 'death.doctor' }, { field: 'service' }, { field: 'funeral.unknownField' }],
    });
  });

  it('drops the message of a signature that is removed', async () => {
    await rejectService('signatures.principal', 'photo');

    await services.saveDraft(localId, {
      draft: { ...draft, signatures: [] },
      currentStep: 'summary',
    });

    expect(await services.loadService(localId)).toMatchObject({ errors: [{ field: 'photo' }] });
  });

  it('keeps to_correct on a change of step', async () => {
    await rejectService('funeral.cemetery');

    await saveFields({});

    expect(await services.loadService(localId)).toMatchObject({
      status: 'to_correct',
      currentStep: 'death',
    });
  });

  it('keeps an image for as long as the draft refers to it', async () => {
    const media = createMediaRepository(dependencies);
    const photo = { id: randomUUID(), sha256: '', remoteKey: null, width: 1, height: 1 };
    const newMedia = [{ id: photo.id, bytes: signaturePng }];

    await services.saveDraft(localId, {
      draft: { ...draft, photo },
      currentStep: 'deceased',
      newMedia,
    });
    expect(await media.readBytes(photo.id)).toEqual(signaturePng);

    await services.saveDraft(localId, { draft, currentStep: 'deceased' });
    expect(await media.readBytes(photo.id)).toBeNull();
  });

  it('does not write a late autosave into a sent service', async () => {
    await acceptService();

    await expect(saveFields({ 'death.doctor': 'Sartori' })).rejects.toThrow('Draft not found');
  });
});

describe('the access log', () => {
  it('gets one entry, with field names only, for consecutive changes', async () => {
    await saveFields({ 'death.doctor': 'Sar' });
    await saveFields({ 'death.doctor': 'Sartori', 'death.place': 'Cattinara' });

    expect(await createAccessLogRepository(dependencies).sealBatch()).toMatchObject([
      { action: 'change', localId, changedFields: ['death.doctor', 'death.place'] },
    ]);
  });

  it('gets a new entry once the last one may have been uploaded', async () => {
    const accessLog = createAccessLogRepository(dependencies);
    await saveFields({ 'death.doctor': 'Sartori' });
    await accessLog.sealBatch();

    await saveFields({ 'death.doctor': 'Sartori', 'death.place': 'Cattinara' });

    expect(await accessLog.sealBatch()).toMatchObject([
      { changedFields: ['death.doctor'] },
      { changedFields: ['death.place'] },
    ]);
  });
});

describe('the queue', () => {
  it('creates one submission from a double tap on Send', async () => {
    const results = await Promise.allSettled([queueService(), queueService()]);

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  });

  it('starts no attempt for a service that was reopened', async () => {
    await queueService();
    await services.reopenService(localId);

    expect(await outbox.startAttempt(localId)).toBeNull();
  });

  it('does not reopen a service that is being sent', async () => {
    await queueService();
    await outbox.startAttempt(localId);

    expect(await services.reopenService(localId)).toBe(false);
  });

  it('keeps the messages through "Reopen" and clears them at the next Send', async () => {
    await rejectService('service');
    await services.reopenService(localId);
    expect((await services.loadService(localId))?.errors).toHaveLength(1);

    await queueService();

    expect((await services.loadService(localId))?.errors).toEqual([]);
  });

  it('does not let a queued service be deleted', async () => {
    await queueService();

    await expect(services.deleteDraft(localId)).rejects.toThrow('status=to_send');
  });

  it('lists the unsent services of every home', async () => {
    await acceptService();
    const otherHomeId = randomUUID();
    await services.createDraft(otherHomeId, draft);

    expect(await services.listUnsent()).toMatchObject([{ homeId: otherHomeId }]);
  });
});

describe('an edit draft', () => {
  it('stores its base copy', async () => {
    const editId = await services.startEdit(officeCopy, draft);

    expect(await services.loadService(editId)).toMatchObject({
      baseVersion: 3,
      baseContent: content,
    });
  });

  it('is resumed, with its first base, by a second "Edit"', async () => {
    const editId = await services.startEdit(officeCopy, draft);

    expect(await services.startEdit({ ...officeCopy, version: 4 }, draft)).toBe(editId);
    expect(await services.loadService(editId)).toMatchObject({ baseVersion: 3 });
  });

  it('leaves a sent service Sent, under its own name, when it is deleted', async () => {
    await acceptService();
    const editId = await services.startEdit(officeCopy, draft);
    await saveFields({ 'deceased.firstName': 'Anna' }, editId);

    await services.deleteDraft(editId);

    expect(await services.findByRemoteId(officeCopy.remoteId)).toMatchObject({
      status: 'sent',
      displayName: 'Rosa Bellini',
    });
  });

  it('leaves no record of an office service when it is deleted', async () => {
    await services.deleteDraft(await services.startEdit(officeCopy, draft));

    expect(await services.findByRemoteId(officeCopy.remoteId)).toBeNull();
  });
});
