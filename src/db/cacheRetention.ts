import { millisecondsInWeek } from 'date-fns/constants';
import type { Database } from './database';

const CACHE_LIFETIME_MS = millisecondsInWeek;

/** The cache tables that hold personal data, with the column from which their lifetime counts. */
const timeColumnsByTable = {
  schedules: 'fetched_at',
  office_services: 'fetched_at',
  office_copies: 'used_at',
};

/** The lifetime also counts forwards, or a row written under a fast clock would outlive it. */
export function deleteExpiredOfficeData(database: Database, now: Date): Promise<void> {
  const validRange = [-CACHE_LIFETIME_MS, CACHE_LIFETIME_MS].map((offsetMs) =>
    new Date(now.getTime() + offsetMs).toISOString(),
  );
  return database.write('cache', async (sql) => {
    for (const [table, column] of Object.entries(timeColumnsByTable)) {
      await sql.run(`DELETE FROM ${table} WHERE ${column} NOT BETWEEN ? AND ?`, validRange);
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
