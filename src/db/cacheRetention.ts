import { millisecondsInWeek } from 'date-fns/constants';
import type { Database } from './database';

const CACHE_LIFETIME_MS = millisecondsInWeek;

/** The cache tables that hold personal data, with the column from which their lifetime counts. */
const timeColumnsByTable = {
  schedules: 'fetched_at',
  office_services: 'fetched_at',
  office_copies: 'used_at',
};

/** Deletes the rows that have outlived their lifetime, and those of a home not in `homeIds`. */
export function deleteExpiredOfficeData(
  database: Database,
  now: Date,
  homeIds: string[],
): Promise<void> {
  // The lifetime also counts forwards, or a row written under a fast clock would outlive it.
  const validRange = [-CACHE_LIFETIME_MS, CACHE_LIFETIME_MS].map((offsetMs) =>
    new Date(now.getTime() + offsetMs).toISOString(),
  );
  return database.write('cache', async (sql) => {
    for (const [table, column] of Object.entries(timeColumnsByTable)) {
      await sql.run(
        `DELETE FROM ${table}
         WHERE ${column} NOT BETWEEN ? AND ? OR home_id NOT IN (SELECT value FROM json_each(?))`,
        [...validRange, JSON.stringify(homeIds)],
      );
    }
  });
}

/** Leaves the rule sets. They hold no personal data, and a kept draft needs that of its home. */
export function deleteAllOfficeData(database: Database): Promise<void> {
  return database.write('cache', async (sql) => {
    for (const table of Object.keys(timeColumnsByTable)) await sql.run(`DELETE FROM ${table}`);
  });
}

export function deleteAllRuleSets(database: Database): Promise<void> {
  return database.write('cache', (sql) => sql.exec('DELETE FROM rule_sets'));
}
