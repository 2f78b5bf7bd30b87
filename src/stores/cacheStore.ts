import { isEqual } from 'es-toolkit/predicate';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getApiFailure } from '@/api/apiError';
import type { CacheSnapshot, OfficeCache } from '@/cache/officeCache';
import type { CrashReporter } from '@/device/crashReporter';
import { coalesceRuns } from '@/lib/coalesceRuns';

export interface CacheState extends CacheSnapshot {
  /** The homes whose latest refresh failed. */
  failedHomeIds: string[];
  /** Reads the database. It rejects when that fails. */
  reloadCache: () => Promise<void>;
  /** Downloads the office data of every home. Never rejects. */
  refreshCache: () => Promise<void>;
  /** Deletes expired data, and that of a home that the user has left. Never rejects. */
  expireCache: () => Promise<void>;
}

interface CacheStoreOptions {
  cache: OfficeCache;
  crashReporter: CrashReporter;
  getHomeIds: () => string[];
}

export function createCacheStore({
  cache,
  crashReporter,
  getHomeIds,
}: CacheStoreOptions): StoreApi<CacheState> {
  return createStore<CacheState>((set, get) => ({
    ruleSets: {},
    schedules: {},
    failedHomeIds: [],

    async reloadCache() {
      const { ruleSets, schedules } = await cache.loadSnapshot();
      // An unchanged rule set keeps its identity, so that an open wizard does not re-render.
      set(isEqual(ruleSets, get().ruleSets) ? { schedules } : { schedules, ruleSets });
    },

    refreshCache: coalesceRuns(async () => {
      const failedHomeIds: string[] = [];
      await Promise.all(
        getHomeIds().map((homeId) =>
          cache.refreshHome(homeId).catch((error: unknown) => {
            failedHomeIds.push(homeId);
            if (!getApiFailure(error)) crashReporter.reportError(error, 'refreshCache');
          }),
        ),
      );
      set({ failedHomeIds });
    }),

    expireCache: () =>
      cache
        .deleteExpiredData(getHomeIds())
        .catch((error: unknown) => crashReporter.reportError(error, 'expireCache')),
  }));
}
