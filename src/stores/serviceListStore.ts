import { createStore, type StoreApi } from 'zustand/vanilla';
import { getApiFailure } from '@/api/apiError';
import type { OfficeApi } from '@/api/officeApi';
import type {
  ServiceFilter,
  ServiceListRepository,
  ServiceListRow,
} from '@/db/serviceListRepository';
import type { AppDependencies } from '@/device/appDependencies';
import type { CancelTimer } from '@/device/clock';
import { coalesceRuns } from '@/lib/coalesceRuns';
import { sanitizeText } from '@/shared/text/sanitizeText';

export const SERVICE_PAGE_SIZE = 50;
const SEARCH_DEBOUNCE_MS = 300;

export interface ServiceListState {
  search: string;
  filter: ServiceFilter | null;
  rows: ServiceListRow[];
  /** The state of the read from the database. */
  loadState: 'loading' | 'loaded' | 'failed';
  /** The state of the download of the office services that match the query. */
  officeState: 'loading' | 'loaded' | 'failed';
  setSearch: (search: string) => void;
  toggleFilter: (filter: ServiceFilter) => void;
  loadNextPage: () => Promise<void>;
  /** Reads the database again. */
  reloadRows: () => Promise<void>;
  /** Downloads the office services again, from the first page. */
  refreshOffice: () => Promise<void>;
}

interface ServiceListOptions extends Pick<AppDependencies, 'clock' | 'crashReporter'> {
  homeId: string;
  api: OfficeApi;
  repository: ServiceListRepository;
}

/** How far the server's answer to one search has been downloaded. */
interface OfficePaging {
  search?: string;
  /** Undefined before the first page, and null after the last. */
  cursor?: string | null;
  itemCount: number;
}

export function includesOfficeServices(filter: ServiceFilter | null): boolean {
  return filter === null || filter === 'office';
}

/** The server's pages go into the database, and the list shows only what the database holds. */
export function createServiceListStore({
  homeId,
  api,
  repository,
  clock,
  crashReporter,
}: ServiceListOptions): StoreApi<ServiceListState> {
  let limit = SERVICE_PAGE_SIZE;
  let currentPaging: OfficePaging = { itemCount: 0 };
  let cancelSearchTimer: CancelTimer | undefined;

  async function downloadPage(paging: OfficePaging): Promise<void> {
    const query = { search: paging.search, cursor: paging.cursor ?? undefined };
    const page = await api.listServices(homeId, { ...query, limit: SERVICE_PAGE_SIZE });
    if (query.search || query.cursor) await repository.savePage(homeId, page);
    else await repository.replaceFirstPage(homeId, page);
    paging.cursor = page.nextCursor;
    paging.itemCount += page.items.length;
  }

  return createStore<ServiceListState>((set, get) => {
    const reloadRows = coalesceRuns(async () => {
      const { search, filter } = get();
      try {
        const rows = await repository.listServices({ homeId, search, filter, limit });
        set({ rows, loadState: 'loaded' });
      } catch (error) {
        crashReporter.reportError(error, 'loadServiceList');
        set({ rows: [], loadState: 'failed' });
      }
    });

    /** Under the Office filter, a whole page can consist of services that this device sent. */
    function isPageNeeded(): boolean {
      const { filter, rows, loadState } = get();
      if (!includesOfficeServices(filter) || loadState === 'failed') return false;
      return (
        currentPaging.cursor !== null && Math.min(currentPaging.itemCount, rows.length) < limit
      );
    }

    const downloadNeededPages = coalesceRuns(async () => {
      try {
        while (isPageNeeded()) {
          set({ officeState: 'loading' });
          await downloadPage(currentPaging);
          await reloadRows();
        }
        set({ officeState: 'loaded' });
      } catch (error) {
        if (!getApiFailure(error)) crashReporter.reportError(error, 'downloadServiceList');
        set({ officeState: 'failed' });
      }
    });

    const updateList = (): Promise<void> => reloadRows().then(downloadNeededPages);

    function refreshOffice(): Promise<void> {
      currentPaging = { search: sanitizeText(get().search) || undefined, itemCount: 0 };
      return updateList();
    }

    return {
      search: '',
      filter: null,
      rows: [],
      loadState: 'loading',
      officeState: 'loading',
      reloadRows,
      refreshOffice,

      setSearch(search) {
        limit = SERVICE_PAGE_SIZE;
        currentPaging = { cursor: null, itemCount: 0 };
        set({ search, officeState: 'loading' });
        void reloadRows();
        cancelSearchTimer?.();
        cancelSearchTimer = clock.startTimer(() => void refreshOffice(), SEARCH_DEBOUNCE_MS);
      },

      toggleFilter(filter) {
        limit = SERVICE_PAGE_SIZE;
        set({ filter: filter === get().filter ? null : filter });
        void updateList();
      },

      async loadNextPage() {
        if (get().rows.length < limit) return;
        limit += SERVICE_PAGE_SIZE;
        await updateList();
      },
    };
  });
}
