import { randomBytes } from 'node:crypto';
import { buildServer } from '../../../server/buildServer';
import { loadConfiguration } from '../../../server/configuration';
import { createDatabase } from '../../../server/db/database';
import type { ApiServer } from '../../../server/http/apiServer';
import type { Clock, ServerContext } from '../../../server/serverContext';
import { createTestClock } from './testClock';
import { createTestDatabase } from './testDatabase';

const TOKEN_SECRET = randomBytes(32).toString('hex');

export interface TestServer extends ServerContext {
  api: ApiServer;
  url: string;
  close(): Promise<void>;
}

interface TestServerOptions {
  clock?: Clock;
  /** Variables that are added to, or replace, those of the test configuration. */
  environment?: Record<string, string>;
}

/** Every server of one test process has the same secret, so each accepts the others' tokens. */
export function createTestEnvironment(databaseUrl: string): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    TOKEN_SECRET,
    PORT: '0',
    LOG_LEVEL: 'error',
  };
}

/** Starts an instance with its own pool. Given a `TestServer`, it shares that one's database. */
export async function startInstance({
  configuration,
  clock,
}: Omit<ServerContext, 'database'>): Promise<TestServer> {
  const context = { database: createDatabase(configuration.databaseUrl), configuration, clock };
  const api = await buildServer(context);
  api.addHook('onClose', () => context.database.destroy());
  const url = await api.listen({ host: configuration.host, port: configuration.port });
  return { ...context, api, url, close: () => api.close() };
}

/** Starts the real server on a free port and a new database, which `close()` drops. */
export async function startTestServer({
  clock = createTestClock(),
  environment,
}: TestServerOptions = {}): Promise<TestServer> {
  const testDatabase = await createTestDatabase();
  const configuration = loadConfiguration({
    ...createTestEnvironment(testDatabase.url),
    ...environment,
  });
  const instance = await startInstance({ configuration, clock });
  return {
    ...instance,
    async close() {
      await instance.close();
      await testDatabase.drop();
    },
  };
}
