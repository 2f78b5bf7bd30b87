import { union } from 'es-toolkit/array';
import type { AccessLogEntry } from '@/shared/contract/accessLog';
import { MAX_ACCESS_LOG_BATCH_SIZE } from '@/shared/model/limits';
import type { RepositoryDependencies } from './repositoryDependencies';
import type { Sql } from './sql';

type ServiceIds = Pick<AccessLogEntry, 'homeId' | 'localId' | 'remoteId'>;

/** The buffer of opens and changes that the server has not confirmed yet. */
export interface AccessLogRepository {
  recordOpen(service: ServiceIds): Promise<void>;
  /** Returns the oldest entries. They stay buffered, and never change again. */
  sealBatch(): Promise<AccessLogEntry[]>;
  deleteEntries(ids: string[]): Promise<void>;
}

async function insertEntry(sql: Sql, entry: AccessLogEntry): Promise<void> {
  await sql.run('INSERT INTO access_log (id, entry) VALUES (?, ?)', [
    entry.id,
    JSON.stringify(entry),
  ]);
}

/**
 * Autosave writes twice a second, so consecutive changes to one service extend one entry. A sealed
 * entry is immutable, because the server may already hold its id.
 */
export async function appendChangeEntry(sql: Sql, entry: AccessLogEntry): Promise<void> {
  const row = await sql.get<{ entry: string }>(
    'SELECT entry FROM access_log WHERE sequence = (SELECT MAX(sequence) FROM access_log) AND NOT is_sealed',
  );
  const lastEntry: AccessLogEntry | null = row && JSON.parse(row.entry);
  if (lastEntry?.action !== 'change' || lastEntry.localId !== entry.localId) {
    return insertEntry(sql, entry);
  }
  const changedFields = union(lastEntry.changedFields, entry.changedFields);
  await sql.run('UPDATE access_log SET entry = ? WHERE id = ?', [
    JSON.stringify({ ...lastEntry, changedFields }),
    lastEntry.id,
  ]);
}

export async function sealAccessLogBatch(sql: Sql): Promise<AccessLogEntry[]> {
  const rows = await sql.all<{ sequence: number; entry: string }>(
    'SELECT sequence, entry FROM access_log ORDER BY sequence LIMIT ?',
    [MAX_ACCESS_LOG_BATCH_SIZE],
  );
  await sql.run('UPDATE access_log SET is_sealed = 1 WHERE sequence <= ?', [
    rows.at(-1)?.sequence ?? 0,
  ]);
  return rows.map((row) => JSON.parse(row.entry));
}

export async function deleteAccessLogEntries(sql: Sql, ids: string[]): Promise<void> {
  await sql.run('DELETE FROM access_log WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}

export function createAccessLogRepository({
  database,
  clock,
  cryptography,
}: RepositoryDependencies): AccessLogRepository {
  return {
    recordOpen: ({ homeId, localId, remoteId }) =>
      database.write('accessLog', (sql) =>
        insertEntry(sql, {
          id: cryptography.createUuid(),
          homeId,
          localId,
          remoteId,
          action: 'open',
          changedFields: [],
          occurredAt: clock.now().toISOString(),
        }),
      ),
    sealBatch: () => database.write('accessLog', sealAccessLogBatch),
    deleteEntries: (ids) => database.write('accessLog', (sql) => deleteAccessLogEntries(sql, ids)),
  };
}
