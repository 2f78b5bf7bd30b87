import { Client, DatabaseError } from 'pg';

const DEFAULT_POSTGRES_URL = 'postgres://postgres:postgres@localhost:5432/postgres';
const CONNECTION_TIMEOUT_MS = 5000;
const URL_HINT = 'set DATABASE_URL=postgres://ROLE:PASSWORD@HOST:PORT/postgres';

/** Returns the address through which development and the tests create their own databases. */
export function getPostgresUrl(): string {
  const postgresUrl = process.env.DATABASE_URL || DEFAULT_POSTGRES_URL;
  if (!/^postgres(ql)?:\/\//.test(postgresUrl) || !URL.canParse(postgresUrl)) {
    throw new Error(`DATABASE_URL is not a PostgreSQL URL. Unset it, or ${URL_HINT}`);
  }
  return postgresUrl;
}

/** Returns the address of `databaseName` on the same server, with the same role. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getPostgresUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

/**
 * Connects with a role that can create databases, or throws an error that names the cause and the
 * fix. The caller ends the client.
 */
export async function connectToPostgres(postgresUrl: string = getPostgresUrl()): Promise<Client> {
  const client = new Client({
    connectionString: postgresUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  const server = `PostgreSQL at ${client.host}:${client.port}`;
  try {
    await client.connect();
  } catch (error) {
    await client.end();
    const { code, message } = error as NodeJS.ErrnoException;
    throw new Error(
      error instanceof DatabaseError
        ? `${server} refused the role "${client.user}": ${message}. To use another role, ${URL_HINT}`
        : `Cannot connect to ${server} (${code ?? message}). Start it, or ${URL_HINT}`,
    );
  }

  const { rowCount } = await client.query(
    'SELECT FROM pg_roles WHERE rolname = current_user AND (rolcreatedb OR rolsuper)',
  );
  if (rowCount === 0) {
    await client.end();
    throw new Error(
      `The role "${client.user}" cannot create databases on ${server}. ` +
        `As a superuser, run: ALTER ROLE "${client.user}" CREATEDB`,
    );
  }
  return client;
}
