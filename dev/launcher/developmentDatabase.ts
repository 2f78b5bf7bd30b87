import { connectToPostgres, getDatabaseUrl } from '../developmentPostgres';

function getDatabaseName(): string {
  return process.env.DEVELOPMENT_DATABASE || 'cipresso_development';
}

export function getDevelopmentDatabaseUrl(): string {
  return getDatabaseUrl(getDatabaseName());
}

/** Creates the development database if it is missing. `reset` drops the existing one first. */
export async function prepareDevelopmentDatabase({ reset }: { reset: boolean }): Promise<void> {
  const client = await connectToPostgres();
  const name = getDatabaseName();
  const identifier = client.escapeIdentifier(name);
  try {
    if (reset) await client.query(`DROP DATABASE IF EXISTS ${identifier}`);
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${identifier}`);
  } finally {
    await client.end();
  }
}
