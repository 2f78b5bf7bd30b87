import { noop } from 'es-toolkit/function';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';
import { StatementNamingClient } from './prepareQuery';
import type { Tables } from './tables';

const CONNECTION_TIMEOUT_MS = 5000;
/** Detects a database host that vanished without closing its connections. */
const KEEP_ALIVE_DELAY_MS = 10_000;
/** Releases the locks of an instance that lost its network in mid-transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** The pool or one of its transactions. */
export type Database = Kysely<Tables>;

/** Connects on the first query. `destroy()` closes the pool. */
export function createDatabase(databaseUrl: string): Database {
  const pool = new Pool({
    Client: StatementNamingClient,
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // A lost connection emits 'error', on the pool while idle and on the client while in use, and an
  // unhandled one ends the process. The pool replaces it, and a query that was using it rejects.
  pool.on('error', noop);
  pool.on('connect', (client) => client.on('error', noop));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
