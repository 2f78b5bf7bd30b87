import type { ScheduleItem } from '@/shared/contract/schedule';
import type { RepositoryDependencies } from './repositoryDependencies';

export interface CachedSchedule {
  items: ScheduleItem[];
  /** The last day that the download covers. */
  lastDate: string;
  fetchedAt: string;
}

type ScheduleRow = Omit<CachedSchedule, 'items'> & { homeId: string; items: string };

interface ScheduleRepository {
  /** Resolves to the schedules by `homeId`. */
  loadSchedules(): Promise<Record<string, CachedSchedule>>;
  saveSchedule(homeId: string, items: ScheduleItem[], lastDate: string): Promise<void>;
}

export function createScheduleRepository({
  database,
  clock,
}: RepositoryDependencies): ScheduleRepository {
  return {
    loadSchedules: () =>
      database.read(async (sql) => {
        const rows = await sql.all<ScheduleRow>(
          'SELECT home_id AS homeId, items, last_date AS lastDate, fetched_at AS fetchedAt FROM schedules',
        );
        return Object.fromEntries(
          rows.map(({ homeId, items, ...dates }) => [
            homeId,
            { ...dates, items: JSON.parse(items) },
          ]),
        );
      }),

    saveSchedule: (homeId, items, lastDate) =>
      database.write('cache', async (sql) => {
        await sql.run(
          'REPLACE INTO schedules (home_id, items, last_date, fetched_at) VALUES (?, ?, ?, ?)',
          [homeId, JSON.stringify(items), lastDate, clock.now().toISOString()],
        );
      }),
  };
}
