import { isEqual } from 'es-toolkit/predicate';
import type { StoreApi } from 'zustand/vanilla';
import type { HttpClient } from '@/api/httpClient';
import { createOfficeApi, type OfficeApi } from '@/api/officeApi';
import type { ActiveSession } from '@/auth/activeSession';
import { createOfficeCache, type OfficeCache } from '@/cache/officeCache';
import type { OfficeCopies } from '@/cache/officeCopies';
import { type AccessLogRepository, createAccessLogRepository } from '@/db/accessLogRepository';
import type { Database } from '@/db/database';
import { createMediaRepository, type MediaRepository } from '@/db/mediaRepository';
import {
  createServiceListRepository,
  type ServiceListRepository,
} from '@/db/serviceListRepository';
import { createServiceRepository, type ServiceRepository } from '@/db/serviceRepository';
import type { AppDependencies } from '@/device/appDependencies';
import { type CacheState, createCacheStore } from '@/stores/cacheStore';
import {
  createSendQueueStore,
  type SendQueueState,
  type SendQueueStore,
} from '@/stores/sendQueueStore';
import { createSendWorker, type SendWorker } from '@/sync/sendWorker';
import { deletePristineDrafts } from './deletePristineDrafts';

/** Everything that exists while one user is signed in. */
export interface UserRuntime {
  session: ActiveSession;
  database: Database;
  services: ServiceRepository;
  serviceList: ServiceListRepository;
  media: MediaRepository;
  accessLog: AccessLogRepository;
  api: OfficeApi;
  worker: SendWorker;
  cache: OfficeCache;
  officeCopies: OfficeCopies;
  queueStore: SendQueueStore;
  cacheStore: StoreApi<CacheState>;
  /** Ends the session and starts no further request. The database stays open. */
  stop(): void;
}

interface UserRuntimeOptions {
  dependencies: AppDependencies;
  httpClient: HttpClient;
  database: Database;
  session: ActiveSession;
}

/** Drops a response that arrives after the session's end, or it would refill the wiped cache. */
function bindToSession(httpClient: HttpClient, session: ActiveSession): HttpClient {
  return {
    serverUrl: httpClient.serverUrl,
    sendRequest: (request) => httpClient.sendRequest(request).finally(session.assertActive),
  };
}

function hasPendingSend({ services }: SendQueueState): boolean {
  return services.some(({ status }) => status !== 'to_correct');
}

/** Rejects, with nothing started, when the database cannot be read. */
export async function startUserRuntime({
  dependencies,
  httpClient,
  database,
  session,
}: UserRuntimeOptions): Promise<UserRuntime> {
  const { clock, crashReporter } = dependencies;
  const userDependencies = { ...dependencies, database };
  const api = createOfficeApi(bindToSession(httpClient, session), session);
  const services = createServiceRepository(userDependencies);
  const cache = createOfficeCache(userDependencies, api);
  const cacheStore = createCacheStore({
    cache,
    crashReporter,
    getHomeIds: () => session.store.getState().user.homeIds,
  });
  const { reloadCache, refreshCache, expireCache } = cacheStore.getState();

  // A corrupt file fails only when the damaged table is read.
  await Promise.all([reloadCache(), services.listUnsent()]);
  await deletePristineDrafts(services, cacheStore.getState().ruleSets, clock.now()).catch(
    (error: unknown) => crashReporter.reportError(error, 'deletePristineDrafts'),
  );

  // The worker keeps a late response: a receipt replaced by a 401 would mark the post as unread.
  const workerApi = createOfficeApi(httpClient, session);
  const worker = createSendWorker({ ...userDependencies, api: workerApi });
  const queueStore = createSendQueueStore({ services, worker, crashReporter });
  const subscriptions = [
    queueStore.stopMirroring,
    database.subscribe('cache', () => {
      reloadCache().catch((error: unknown) => crashReporter.reportError(error, 'reloadCache'));
    }),
    // An acceptance can extend the schedule, and a rejection can come from a new rule set.
    queueStore.subscribe((queue, previousQueue) => {
      if (hasPendingSend(previousQueue) && !hasPendingSend(queue)) void refreshCache();
    }),
    // A token refresh reports the homes that the office has added or removed.
    session.store.subscribe(({ user }, { user: previousUser }) => {
      if (!isEqual(user.homeIds, previousUser.homeIds)) void expireCache().then(refreshCache);
    }),
  ];

  return {
    session,
    database,
    services,
    serviceList: createServiceListRepository(userDependencies),
    media: createMediaRepository(userDependencies),
    accessLog: createAccessLogRepository(userDependencies),
    api,
    worker,
    cache,
    officeCopies: cache.officeCopies,
    queueStore,
    cacheStore,
    stop() {
      session.end();
      worker.stop();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
