import { deleteDatabaseAsync } from 'expo-sqlite';
import { openExpoSqlConnection } from '@/device/adapters/expoSqlConnection';
import type { SqlConnection, SqlDriver } from '@/device/sqlDriver';

/** expo-sqlite's web build cannot list its files, so localStorage marks each one that exists. */
function getMarkerKey(name: string): string {
  return `database:${name}`;
}

/** expo-sqlite's web build has no SQLCipher, so the key is ignored. */
export function createUnencryptedSqlDriver(): SqlDriver {
  const connections = new Map<string, SqlConnection>();
  return {
    async openDatabase(name) {
      const connection = await openExpoSqlConnection(name);
      await connection.exec('PRAGMA foreign_keys = ON');
      localStorage.setItem(getMarkerKey(name), 'exists');
      connections.set(name, connection);
      return connection;
    },
    hasDatabase: async (name) => localStorage.getItem(getMarkerKey(name)) !== null,
    async deleteDatabase(name) {
      await deleteDatabaseAsync(name);
      localStorage.removeItem(getMarkerKey(name));
      connections.delete(name);
    },
    async getDatabaseSizeBytes(name) {
      const sql = 'SELECT page_count * page_size AS size FROM pragma_page_count, pragma_page_size';
      const row = await connections.get(name)?.get<{ size: number }>(sql);
      return row?.size ?? 0;
    },
  };
}
