import { hash, randomBytes } from 'node:crypto';
import type { Client } from 'pg';
import { createMigratedDatabase } from '../../../dev/createMigratedDatabase';
import { connectToPostgres, getDatabaseUrl } from '../../../dev/developmentPostgres';
import { migrationScripts } from '../../../server/db/migrateDatabase';

const TEMPLATE_PREFIX = 'cipresso_template_';

interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

async function runWithPostgres(operation: (client: Client) => Promise<unknown>) {
  const client = await connectToPostgres();
  try {
    await operation(client);
  } finally {
    await client.end();
  }
}

/** Returns the name of a migrated database, and drops the role's templates of other migrations. */
async function prepareTemplate(client: Client) {
  const fingerprint = hash('sha256', JSON.stringify([client.user, migrationScripts]));
  const templateName = TEMPLATE_PREFIX + fingerprint.slice(0, 16);
  const { rows } = await client.query<{ name: string }>(
    `SELECT datname AS name FROM pg_database
     WHERE starts_with(datname, $1) AND pg_get_userbyid(datdba) = current_user`,
    [TEMPLATE_PREFIX],
  );
  if (rows.some(({ name }) => name === templateName)) return templateName;

  for (const { name } of rows) await client.query(`DROP DATABASE ${name}`);
  await createMigratedDatabase(client, templateName);
  return templateName;
}

/** Creates a database with a random name, as a clone of a migrated template by default. */
export async function createTestDatabase({ isMigrated = true } = {}): Promise<TestDatabase> {
  const name = `cipresso_test_${randomBytes(8).toString('hex')}`;
  await runWithPostgres(async (client) => {
    // Test files run in parallel processes. The lock is released when the client disconnects.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [TEMPLATE_PREFIX]);
    const templateName = isMigrated ? await prepareTemplate(client) : 'DEFAULT';
    await client.query(`CREATE DATABASE ${name} TEMPLATE ${templateName}`);
  });
  return {
    url: getDatabaseUrl(name),
    drop: () => runWithPostgres((client) => client.query(`DROP DATABASE ${name}`)),
  };
}
