import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../sqlDriver';

/** Opens a connection that has no key yet. */
export async function openExpoSqlConnection(name: string): Promise<SqlConnection> {
  // A cached connection closes as soon as any wrapper that shares it is garbage collected.
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  return {
    exec: (sql) => database.execAsync(sql),
    async run(sql, parameters = []) {
      const { changes } = await database.runAsync(sql, parameters);
      return { changedRowCount: changes };
    },
    get: (sql, parameters = []) => database.getFirstAsync(sql, parameters),
    all: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
