import { cacheSchema } from './cacheSchema';
import { NewerFormatError } from './databaseErrors';
import { serviceSchema } from './serviceSchema';
import { runInTransaction, type Sql } from './sql';

/**
 * The script at index N takes a database from format version N to N + 1. A released script never
 * changes. A release that changes the shape of a JSON column adds a script that rewrites it.
 */
export const migrationScripts: readonly string[] = [serviceSchema + cacheSchema];

export async function migrateDatabase(sql: Sql, scripts: readonly string[]): Promise<void> {
  const row = await sql.get<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > scripts.length) throw new NewerFormatError(version, scripts.length);
  if (version === scripts.length) return;

  await runInTransaction(sql, async () => {
    for (const script of scripts.slice(version)) await sql.exec(script);
    await sql.exec(`PRAGMA user_version = ${scripts.length}`);
  });
}
