import { randomUUID } from 'node:crypto';
import { listMediaReferences } from '@/shared/model/serviceContent';
import type { User } from '@/shared/model/user';
import { createUser } from '../../server/auth/users';
import type { Database } from '../../server/db/database';
import { createHome } from '../../server/homes/homes';
import { publishRuleSet } from '../../server/homes/ruleSets';
import { submitService } from '../../server/intake/submitService';
import { storeUpload } from '../../server/media/mediaStore';
import { SAMPLE_PASSWORD, sampleHomes, sampleUsers } from '../sampleData/sampleAccounts';
import { createSampleServices, type SampleService } from '../sampleData/sampleServices';

/** Takes the path of a real submission, so the service is validated, versioned and audited. */
async function submitSampleService(
  database: Database,
  service: SampleService,
  user: User,
  homeId: string,
): Promise<void> {
  const { id: localId, content, recordedAt } = service;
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
  if (outcome.kind !== 'accepted')
    throw new Error(`Sample service was not accepted: outcome=${JSON.stringify(outcome)}`);
}

/** Stores the sample homes, users and week in a migrated database, unless it has a home already. */
export async function seedDatabase(database: Database, now: Date): Promise<void> {
  if (await database.selectFrom('homes').select('id').executeTakeFirst()) return;

  const homes: { sampleId: string; id: string }[] = [];
  for (const { id: sampleId, name, ruleSet } of sampleHomes) {
    const { id } = await createHome(database, name);
    await publishRuleSet(database, id, ruleSet);
    homes.push({ sampleId, id });
  }
  const users: User[] = [];
  for (const user of Object.values(sampleUsers)) {
    const homeIds = homes
      .filter(({ sampleId }) => user.homeIds.includes(sampleId))
      .map(({ id }) => id);
    users.push(await createUser(database, { ...user, homeIds, password: SAMPLE_PASSWORD }));
  }
  for (const service of createSampleServices(now)) {
    const user = users.find(({ email }) => email === service.assignee.email);
    const home = homes.find(({ sampleId }) => sampleId === service.home.id);
    if (!user || !home) throw new Error(`Unknown assignee or home: serviceId=${service.id}`);
    await submitSampleService(database, service, user, home.id);
  }
}
