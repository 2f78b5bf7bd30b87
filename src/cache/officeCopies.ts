import { chunk, uniqBy } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { getApiFailure } from '@/api/apiError';
import type { OfficeApi } from '@/api/officeApi';
import { waitWithTimeout } from '@/api/timeouts';
import type { AccessLogRepository } from '@/db/accessLogRepository';
import type { OfficeCopyRepository } from '@/db/officeCopyRepository';
import type { Clock } from '@/device/clock';
import type { ScheduleItem } from '@/shared/contract/schedule';
import type { OfficeCopy } from '@/shared/contract/services';

/** On a weak signal, a cached copy is shown after this long instead of the request's 15 s. */
const CACHE_FALLBACK_TIMEOUT_MS = 2000;
const PREFETCH_BATCH_SIZE = 4;

export type OfficeCopyResult =
  | { kind: 'available'; copy: OfficeCopy; isCached: boolean }
  /** The request failed, and a retry can succeed. */
  | { kind: 'offline' }
  /** The service was deleted or is no longer this user's. */
  | { kind: 'gone' };

export interface OfficeCopies {
  /** Asks the server, then the cache. An open from the cache is buffered in the access log. */
  openCopy(homeId: string, remoteId: string): Promise<OfficeCopyResult>;
  /** Asks only the server, and caches its answer. */
  downloadCopy(homeId: string, remoteId: string): Promise<OfficeCopyResult>;
  /** Reads only the cache. */
  findCopy(homeId: string, remoteId: string): Promise<OfficeCopy | null>;
  /** Caches the scheduled services that are missing or outdated. Rejects with an `ApiError`. */
  prefetchCopies(homeId: string, schedule: ScheduleItem[]): Promise<void>;
}

interface OfficeCopiesOptions {
  api: OfficeApi;
  repository: OfficeCopyRepository;
  accessLog: AccessLogRepository;
  clock: Clock;
}

export function createOfficeCopies({
  api,
  repository,
  accessLog,
  clock,
}: OfficeCopiesOptions): OfficeCopies {
  /** Resolves to null, and deletes what is cached, when the server refuses the service. */
  async function requestCopy(
    homeId: string,
    remoteId: string,
    purpose: 'open' | 'cache',
  ): Promise<OfficeCopy | null> {
    try {
      return await api.getOfficeCopy(homeId, remoteId, purpose);
    } catch (error) {
      if (getApiFailure(error)?.kind !== 'refused') throw error;
      await repository.deleteOfficeService(remoteId);
      return null;
    }
  }

  async function downloadCopy(homeId: string, remoteId: string): Promise<OfficeCopyResult> {
    try {
      const copy = await requestCopy(homeId, remoteId, 'open');
      if (!copy) return { kind: 'gone' };
      // The server has logged this open, so a full disk need not prevent it.
      await repository.saveCopy(copy).catch(noop);
      return { kind: 'available', copy, isCached: false };
    } catch (error) {
      if (getApiFailure(error)) return { kind: 'offline' };
      throw error;
    }
  }

  async function prefetchCopy(homeId: string, item: ScheduleItem): Promise<void> {
    if (!(await repository.isPrefetchNeeded(item.serviceRemoteId, item.serviceVersion))) return;
    const copy = await requestCopy(homeId, item.serviceRemoteId, 'cache');
    if (copy) await repository.savePrefetchedCopy(copy);
  }

  return {
    downloadCopy,
    findCopy: repository.findCopy,

    async openCopy(homeId, remoteId) {
      const cachedCopy = await repository.findCopy(homeId, remoteId);
      if (!cachedCopy) return downloadCopy(homeId, remoteId);

      const pendingDownload = downloadCopy(homeId, remoteId);
      const result = await waitWithTimeout(pendingDownload, clock, CACHE_FALLBACK_TIMEOUT_MS);
      if (result && result.kind !== 'offline') return result;
      await accessLog.recordOpen({ homeId, remoteId, localId: null });
      await repository.markCopiesUsed([remoteId]);
      return { kind: 'available', copy: cachedCopy, isCached: true };
    },

    async prefetchCopies(homeId, schedule) {
      const items = uniqBy(schedule, (item) => item.serviceRemoteId);
      await repository.markCopiesUsed(items.map((item) => item.serviceRemoteId));
      for (const batch of chunk(items, PREFETCH_BATCH_SIZE)) {
        await Promise.all(batch.map((item) => prefetchCopy(homeId, item)));
      }
    },
  };
}
