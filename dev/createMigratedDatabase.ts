import type { Client } from 'pg';
import { createDatabase, type Database } from '../server/db/database';
import { migrateDatabase } from '../server/db/migrateDatabase';
import { getDatabaseUrl } from './developmentPostgres';

/** The database gets `name` only when complete, so an interrupted run leaves no partial one. */
export async function createMigratedDatabase(
  client: Client,
  name: string,
  insertRows?: (database: Database) => Promise<void>,
): Promise<void> {
  const temporaryName = `${name}_incomplete`;
  const temporaryIdentifier = client.escapeIdentifier(temporaryName);
  await client.query(`DROP DATABASE IF EXISTS ${temporaryIdentifier}`);
  await client.query(`CREATE DATABASE ${temporaryIdentifier}`);
  const database = createDatabase(getDatabaseUrl(temporaryName));
  try {
    await migrateDatabase(database);
    await insertRows?.(database);
  } finally {
    await database.destroy();
  }
  await client.query(
    `ALTER DATABASE ${temporaryIdentifier} RENAME TO ${client.escapeIdentifier(name)}`,
  );
}
