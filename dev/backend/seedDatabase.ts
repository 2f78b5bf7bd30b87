import { randomUUID } from 'node:crypto';
import { listMediaReferences } from '@/shared/model/serviceContent';
import { addUserToHome } from '../../server/auth/memberships';
import { hashPassword } from '../../server/auth/passwords';
import type { Database } from '../../server/db/database';
import { submitService } from '../../server/intake/submitService';
import { storeUpload } from '../../server/media/mediaStore';
import { SAMPLE_PASSWORD, sampleHomes, sampleUsers } from '../sampleData/sampleAccounts';
import { createSampleServices, type SampleService } from '../sampleData/sampleServices';

/** Takes the path of a real submission, so the service is validated, versioned and audited. */
async function submitSampleService(database: Database, service: SampleService): Promise<void> {
  const { id: localId, content, recordedAt, assignee: user } = service;
  const homeId = service.home.id;
  const receivedAt = new Date(recordedAt);
  const remoteKeys = new Map<string, string>();
  for (const { kind, bytes, reference } of service.images) {
    const image = { kind, bytes, mediaId: reference.id, sha256: reference.sha256 };
    const origin = { homeId, localId, uploaderId: user.id, uploadedAt: receivedAt };
    remoteKeys.set(reference.id, await storeUpload(database, { ...image, ...origin }));
  }
  for (const { reference } of listMediaReferences(content)) {
    reference.remoteKey = remoteKeys.get(reference.id) ?? null;
  }
  const outcome = await submitService(database, {
    submissionId: randomUUID(),
    localId,
    remoteId: null,
    baseVersion: null,
    submittedAt: recordedAt,
    content,
    ruleOutcomes: [],
    accessLog: [],
    user,
    homeId,
    language: 'en',
    receivedAt,
  });
  if (outcome.kind !== 'accepted') {
    throw new Error(`Sample service was not accepted: outcome=${JSON.stringify(outcome)}`);
  }
}

/**
 * Stores the sample homes, users and week in an empty, migrated database. Homes and users have
 * fixed ids, so that a device finds its drafts again after a reset.
 */
export async function seedDatabase(database: Database, now: Date): Promise<void> {
  await database.insertInto('homes').values(sampleHomes).execute();
  const passwordHash = await hashPassword(SAMPLE_PASSWORD);
  for (const { homeIds, ...user } of Object.values(sampleUsers)) {
    await database
      .insertInto('users')
      .values({ ...user, passwordHash })
      .execute();
    for (const homeId of homeIds) await addUserToHome(database, user.id, homeId);
  }
  for (const service of createSampleServices(now)) await submitSampleService(database, service);
}
