import { mapValues } from 'es-toolkit/object';
import { type Migration, Migrator, sql } from 'kysely';
import type { Database } from './database';
import { createAccounts } from './migrations/createAccounts';
import { createServices } from './migrations/createServices';
import { createShortLivedTokens } from './migrations/createShortLivedTokens';

/** SQL scripts, applied in the order of their names. A released one never changes. */
export const migrationScripts: Record<string, string> = {
  '001_create_accounts': createAccounts,
  '002_create_services': createServices,
  '003_create_short_lived_tokens': createShortLivedTokens,
};

function createMigration(script: string): Migration {
  return {
    async up(database) {
      await sql.raw(script).execute(database);
    },
  };
}

/** Safe beside another instance: the migrator takes an advisory lock and uses one transaction. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => mapValues(migrationScripts, createMigration) },
  });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  // A connection that every address of a host refuses has a code and no message.
  const { message, code } = error as NodeJS.ErrnoException;
  throw new Error(`Cannot prepare the database at DATABASE_URL: ${message || code}`, {
    cause: error,
  });
}
