import { millisecondsInHour } from 'date-fns/constants';
import { buildServer } from './buildServer';
import type { Configuration } from './configuration';
import { createDatabase } from './db/database';
import { migrateDatabase } from './db/migrateDatabase';
import { deleteExpiredRows } from './deleteExpiredRows';
import type { ApiServer } from './http/apiServer';
import { systemClock } from './serverContext';

const CLEANUP_INTERVAL_MS = millisecondsInHour;

/** Migrates the database and listens. `close()` finishes the requests in progress first. */
export async function startServer(configuration: Configuration): Promise<ApiServer> {
  const database = createDatabase(configuration.databaseUrl);
  const server = await buildServer({ database, configuration, clock: systemClock });

  function runCleanup(): Promise<void> {
    return deleteExpiredRows(database, systemClock.now()).catch((error: unknown) =>
      server.log.error({ err: error }, 'Deleting expired rows failed'),
    );
  }
  const cleanupTimer = setInterval(runCleanup, CLEANUP_INTERVAL_MS);
  server.addHook('onClose', async () => {
    clearInterval(cleanupTimer);
    await database.destroy();
  });

  try {
    await migrateDatabase(database);
    await runCleanup();
    await server.listen({ host: configuration.host, port: configuration.port });
  } catch (error) {
    await server.close();
    throw error;
  }
  return server;
}
