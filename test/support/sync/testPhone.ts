import { ok } from 'node:assert/strict';
import { createDraftFromContent, createEmptyDraft } from '@/intake/draft/createDraft';
import { normalizeDraft } from '@/intake/draft/normalizeDraft';
import { loadConflict } from '@/intake/merge/loadConflict';
import { mergeDraft } from '@/intake/merge/mergeDraft';
import type { OfficeCopy } from '@/shared/contract/services';
import type { ServiceContent } from '@/shared/model/serviceContent';
import { createRuntime } from '@/startup/createRuntime';
import { createFakeDependencies } from '../../fakes/createFakeDependencies';
import { fixtureRuleSet } from '../fixtures/serviceFixtures';
import type { TestCaller } from '../server/testHome';
import { forwardRequest, type Interceptor } from './interceptors';
import { createRecordedService, type RecordedService } from './recordedService';

const toDraft = (content: ServiceContent) =>
  createDraftFromContent(content, fixtureRuleSet.timeZone);

/** Starts the whole app but its screens and triggers, signed in as `caller`, on real SQLCipher. */
export async function startTestPhone(serverUrl: string, caller: TestCaller) {
  let interceptor = forwardRequest;
  let device = createFakeDependencies({
    serverUrl,
    fetch: (url, init) =>
      interceptor({
        route: `${init.method} ${new URL(url).pathname}`,
        init,
        forward: (overrides) => fetch(url, { ...init, ...overrides }),
      }),
  });
  let runtime = createRuntime(device);
  await runtime.accounts.startSession(caller);

  function getApp() {
    const account = runtime.accounts.store.getState();
    ok(account.status === 'signed_in', `Expected a signed-in user: status=${account.status}`);
    return account.userRuntime;
  }

  async function loadService(localId: string) {
    const service = await getApp().services.loadService(localId);
    ok(service, `Service not found: localId=${localId}`);
    return service;
  }

  async function saveRecording(localId: string, { content, media }: RecordedService) {
    const update = { draft: toDraft(content), currentStep: 'summary' as const, newMedia: media };
    await getApp().services.saveDraft(localId, update);
    return localId;
  }

  /** Unlike "Send", it starts no run. */
  async function queueDraft(localId: string) {
    const { draft, baseContent } = await loadService(localId);
    ok(draft, `Draft not found: localId=${localId}`);
    const { content } = normalizeDraft(draft, fixtureRuleSet, baseContent);
    await getApp().services.queueForSending(localId, { content, ruleOutcomes: [] });
    return localId;
  }

  async function createDraft(recording = createRecordedService(), homeId = caller.homeId) {
    return saveRecording(
      await getApp().services.createDraft(homeId, createEmptyDraft()),
      recording,
    );
  }

  return {
    get device() {
      return device;
    },
    get runtime() {
      return runtime;
    },
    get app() {
      return getApp();
    },
    loadService,
    saveRecording,
    createDraft,
    queueDraft,
    getStatus: async (localId: string) => (await loadService(localId)).status,
    retryNow: () => getApp().worker.run({ skipBackoff: true }),

    queueService: async (recording?: RecordedService, homeId?: string) =>
      queueDraft(await createDraft(recording, homeId)),

    async queueEdit(officeCopy: OfficeCopy, recording: RecordedService) {
      const localId = await getApp().services.startEdit(officeCopy, toDraft(officeCopy.content));
      return queueDraft(await saveRecording(localId, recording));
    },

    /** "Reload and re-apply", keeping the local value of each clash. */
    async reapplyChanges(localId: string) {
      const result = await loadConflict(localId, getApp());
      ok(result.kind === 'available', `Expected a conflict: kind=${result.kind}`);
      const { service, draft, officeCopy } = result.conflict;
      const merge = mergeDraft({
        draft,
        baseContent: service.baseContent,
        officeContent: officeCopy.content,
        ruleSet: fixtureRuleSet,
      });
      await getApp().services.rebaseDraft(localId, officeCopy, merge.draft);
    },

    /** Also waits for the cache refresh that an accepted service starts. */
    async syncUntilIdle(options?: { skipBackoff: boolean }) {
      await runtime.runSync(options);
      await getApp().cacheStore.getState().refreshCache();
    },

    setInterceptor(value: Interceptor) {
      interceptor = value;
    },

    /** Returns every request so far whose method and path start with `routePrefix`. */
    listRequests: (routePrefix: string) =>
      device.network.requests.filter(({ method, path }) =>
        `${method} ${path}`.startsWith(routePrefix),
      ),

    async restart() {
      device = device.restartProcess();
      runtime = createRuntime(device);
      await runtime.whenStarted;
    },
  };
}

export type TestPhone = Awaited<ReturnType<typeof startTestPhone>>;
