import type { OfficeCopy } from '@/shared/contract/services';
import type { RepositoryDependencies } from './repositoryDependencies';
import type { Sql } from './sql';

export interface OfficeCopyRepository {
  findCopy(homeId: string, remoteId: string): Promise<OfficeCopy | null>;
  saveCopy(copy: OfficeCopy): Promise<void>;
  /** False when `version` is cached, or when this device sent the service and wiped it. */
  isPrefetchNeeded(remoteId: string, version: number): Promise<boolean>;
  /** Checks `isPrefetchNeeded` again, because a send can finish during the download. */
  savePrefetchedCopy(copy: OfficeCopy): Promise<void>;
  /** Restarts the lifetime of each copy. */
  markCopiesUsed(remoteIds: string[]): Promise<void>;
  /** Deletes the copy and the list row of a service that the user can no longer open. */
  deleteOfficeService(remoteId: string): Promise<void>;
}

async function isPrefetchNeeded(sql: Sql, remoteId: string, version: number): Promise<boolean> {
  const cachedRow = await sql.get<{ version: number }>(
    'SELECT version FROM office_copies WHERE remote_id = ?',
    [remoteId],
  );
  if (cachedRow) return cachedRow.version < version;
  const sentRow = await sql.get("SELECT 1 FROM services WHERE remote_id = ? AND status = 'sent'", [
    remoteId,
  ]);
  return sentRow === null;
}

export function createOfficeCopyRepository({
  database,
  clock,
}: RepositoryDependencies): OfficeCopyRepository {
  async function saveCopy(sql: Sql, copy: OfficeCopy): Promise<void> {
    await sql.run(
      `REPLACE INTO office_copies (remote_id, home_id, version, used_at, office_copy)
       VALUES (?, ?, ?, ?, ?)`,
      [copy.remoteId, copy.homeId, copy.version, clock.now().toISOString(), JSON.stringify(copy)],
    );
  }

  return {
    findCopy: (homeId, remoteId) =>
      database.read(async (sql) => {
        const row = await sql.get<{ copy: string }>(
          'SELECT office_copy AS copy FROM office_copies WHERE home_id = ? AND remote_id = ?',
          [homeId, remoteId],
        );
        return row && JSON.parse(row.copy);
      }),

    saveCopy: (copy) => database.write('officeCopies', (sql) => saveCopy(sql, copy)),

    isPrefetchNeeded: (remoteId, version) =>
      database.read((sql) => isPrefetchNeeded(sql, remoteId, version)),

    savePrefetchedCopy: (copy) =>
      database.write('officeCopies', async (sql) => {
        if (await isPrefetchNeeded(sql, copy.remoteId, copy.version)) await saveCopy(sql, copy);
      }),

    markCopiesUsed: (remoteIds) =>
      database.write('officeCopies', async (sql) => {
        await sql.run(
          'UPDATE office_copies SET used_at = ? WHERE remote_id IN (SELECT value FROM json_each(?))',
          [clock.now().toISOString(), JSON.stringify(remoteIds)],
        );
      }),

    deleteOfficeService: (remoteId) =>
      database.write('cache', async (sql) => {
        await sql.run('DELETE FROM office_copies WHERE remote_id = ?', [remoteId]);
        await sql.run('DELETE FROM office_services WHERE remote_id = ?', [remoteId]);
      }),
  };
}
