import { randomUUID } from 'node:crypto';
import { openDatabase } from '@/db/database';
import { createMediaRepository } from '@/db/mediaRepository';
import { createServiceRepository } from '@/db/serviceRepository';
import { createEmptyDraft } from '@/intake/draft/createDraft';
import { createDraftStore } from '@/stores/draft/createDraftStore';
import { createFakeDependencies } from '../fakes/createFakeDependencies';
import { fixtureRuleSet } from './fixtures/serviceFixtures';

/** Opens draft stores on a real database, with no screen and no send worker. */
export async function createDraftHarness() {
  const device = createFakeDependencies();
  const homeId = randomUUID();
  const database = await openDatabase(
    await device.sqlDriver.openDatabase('drafts.db', 'ab'.repeat(32)),
  );
  const services = createServiceRepository({ ...device, database });

  async function openDraft(localId: string) {
    const service = await services.loadService(localId);
    if (!service?.draft) throw new Error(`Draft not found: localId=${localId}`);
    return createDraftStore({ ...service, draft: service.draft }, fixtureRuleSet, {
      ...device,
      services,
      media: createMediaRepository({ database }),
      worker: {
        queueService: (queuedId, { content }) =>
          services.queueForSending(queuedId, { content, ruleOutcomes: [] }),
      },
    });
  }

  async function openNewDraft(draft = createEmptyDraft()) {
    return openDraft(await services.createDraft(homeId, draft));
  }

  return { device, homeId, services, openDraft, openNewDraft };
}

export type DraftHarness = Awaited<ReturnType<typeof createDraftHarness>>;
