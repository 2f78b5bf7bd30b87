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
import { createSendQueueStore, type SendQueueStore } from '@/stores/sendQueueStore';
import { createSendWorker, type SendWorker } from '@/sync/sendWorker';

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

export function createUserRuntime({
  dependencies,
  httpClient,
  database,
  session,
}: UserRuntimeOptions): UserRuntime {
  const { crashReporter } = dependencies;
  const userDependencies = { ...dependencies, database };
  const api = createOfficeApi(bindToSession(httpClient, session), session);
  const services = createServiceRepository(userDependencies);
  // The worker keeps a late response: a receipt must settle its service, session or not.
  const worker = createSendWorker({
    ...userDependencies,
    api: createOfficeApi(httpClient, session),
  });
  const cache = createOfficeCache(userDependencies, api);
  const queueStore = createSendQueueStore({ services, worker, crashReporter });
  const cacheStore = createCacheStore({
    cache,
    crashReporter,
    getHomeIds: () => session.store.getState().user.homeIds,
  });
  const { reloadCache, refreshCache } = cacheStore.getState();

  const subscriptions = [
    queueStore.stopMirroring,
    database.subscribe('cache', () => {
      reloadCache().catch((error: unknown) => crashReporter.reportError(error, 'reloadCache'));
    }),
    // An accepted service leaves the queue, and can add a transfer or a funeral to the schedule.
    queueStore.subscribe((queue, previousQueue) => {
      const isDrained = queue.services.every(({ status }) => status === 'to_correct');
      if (isDrained && queue.services.length < previousQueue.services.length) void refreshCache();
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
