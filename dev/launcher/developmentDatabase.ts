import { createDatabase } from '../../server/db/database';
import { seedDatabase } from '../backend/seedDatabase';
import { createMigratedDatabase } from '../createMigratedDatabase';
import { connectToPostgres, getDatabaseUrl } from '../developmentPostgres';

function getDatabaseName(): string {
  return process.env.DEVELOPMENT_DATABASE || 'cipresso_development';
}

export function getDevelopmentDatabaseUrl(): string {
  return getDatabaseUrl(getDatabaseName());
}

/** Creates and seeds the development database if it is missing. `reset` drops it first. */
export async function prepareDevelopmentDatabase({ reset }: { reset: boolean }): Promise<void> {
  const client = await connectToPostgres();
  const name = getDatabaseName();
  try {
    if (reset) await client.query(`DROP DATABASE IF EXISTS ${client.escapeIdentifier(name)}`);
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
      await createMigratedDatabase(client, name, (database) => seedDatabase(database, new Date()));
    }
  } finally {
    await client.end();
  }
}

export async function hasUpcomingFuneral(now: Date): Promise<boolean> {
  const database = createDatabase(getDevelopmentDatabaseUrl());
  const service = await database
    .selectFrom('services')
    .select('id')
    .where('funeralAt', '>', now)
    .executeTakeFirst()
    .finally(() => database.destroy());
  return service !== undefined;
}
