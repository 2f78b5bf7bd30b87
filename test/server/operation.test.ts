import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { connectToPostgres } from '../../dev/developmentPostgres';
import { loadConfiguration } from '../../server/configuration';
import { startServer } from '../../server/startServer';
import { systemClock } from '../../server/serverContext';
import { createSignedContent } from '../support/fixtures/serviceFixtures';
import { type ServerProcess, startServerProcess } from '../support/server/serverProcess';
import { serverTest } from '../support/server/serverTest';
import { prepareSubmission } from '../support/server/serviceRequests';
import { listStoredVersions } from '../support/server/storedRows';
import { createTestDatabase } from '../support/server/testDatabase';
import { createTestCaller, type TestCaller } from '../support/server/testHome';
import { createTestEnvironment } from '../support/server/testServer';

const test = serverTest.extend<{
  serverProcess: ServerProcess;
  operator: TestCaller;
  body: string;
}>({
  serverProcess: async ({ server }, provide) => {
    const environment = createTestEnvironment(server.configuration.databaseUrl);
    const serverProcess = await startServerProcess(environment);
    await provide(serverProcess);
    await serverProcess.stop();
  },
  // The process has the real clock, so the token and the date of death must be valid by it.
  operator: async ({ server, home, clock }, provide) => {
    clock.setTime(systemClock.now());
    await provide(await createTestCaller(server, home.id));
  },
  body: async ({ operator }, provide) => {
    const content = createSignedContent({ 'death.dateTime': '2020-01-07T21:40:00.000Z' });
    await provide(JSON.stringify(await prepareSubmission(operator, { content })));
  },
});

function getHeaders(operator: TestCaller) {
  return { authorization: `Bearer ${operator.accessToken}`, 'content-type': 'application/json' };
}

async function getStatus(
  { url }: ServerProcess,
  operator: TestCaller,
  path: string,
  body?: string,
) {
  const target = new URL(path, url);
  target.searchParams.set('homeId', operator.homeId);
  const method = body ? 'POST' : 'GET';
  return (await fetch(target, { method, headers: getHeaders(operator), body })).status;
}

describe('start-up', () => {
  test('stops with the name of each missing setting', async () => {
    await expect(startServerProcess({})).rejects.toThrow(
      /code=1, output=Invalid configuration:\n {2}DATABASE_URL: .*\n {2}TOKEN_SECRET: .*\n$/,
    );
  });

  test.for([
    ['DATABASE_URL', 'mysql://office:hidden@localhost/office'],
    ['TOKEN_SECRET', 'hidden'],
    ['PORT', 'hidden'],
    ['CORS_ORIGINS', 'https://example.test, hidden'],
    ['TRUSTED_PROXIES', 'hidden'],
  ] as const)('names an invalid %s without repeating it', ([name, value]) => {
    const environment = { ...createTestEnvironment('postgres://localhost/office'), [name]: value };

    expect(() => loadConfiguration(environment)).toThrow(name);
    expect(() => loadConfiguration(environment)).not.toThrow('hidden');
  });

  test('names a database that does not exist', async ({ server }) => {
    const environment = createTestEnvironment(`${server.configuration.databaseUrl}_absent`);

    await expect(startServer(loadConfiguration(environment))).rejects.toThrow(
      /DATABASE_URL: .*_absent/,
    );
  });

  test('migrates an empty database beside other instances', async ({ onTestFinished }) => {
    const { url, drop } = await createTestDatabase({ isMigrated: false });
    onTestFinished(drop);
    const configuration = loadConfiguration(createTestEnvironment(url));

    const instances = await Promise.all([1, 2, 3].map(() => startServer(configuration)));

    const body = { refreshToken: 'unknown' };
    for (const instance of instances) {
      const response = await instance.inject({ method: 'POST', url: '/auth/logout', body });
      await instance.close();
      expect(response.statusCode).toBe(204);
    }
  });
});

describe('the server process', () => {
  test('finishes a request in progress on SIGTERM', async ({ serverProcess, operator, body }) => {
    const request = createHttpRequest(`${serverProcess.url}/services?homeId=${operator.homeId}`, {
      method: 'POST',
      headers: { ...getHeaders(operator), expect: '100-continue' },
    });
    await once(request, 'continue');

    const exitCode = serverProcess.stop();
    await serverProcess.waitForOutput(/Draining/);
    const [response] = await once(request.end(body), 'response');

    expect(response).toMatchObject({ statusCode: 200, headers: { connection: 'close' } });
    expect(await exitCode).toBe(0);
  });

  test('survives a PostgreSQL restart', async ({ server, serverProcess, operator, body }) => {
    const name = new URL(server.configuration.databaseUrl).pathname.slice(1);
    const postgres = await connectToPostgres();

    await postgres.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    await postgres.query(
      `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
       WHERE datname = $1 AND usename = current_user`,
      [name],
    );
    const statusWhileStopped = await getStatus(serverProcess, operator, '/health');
    await postgres.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    await postgres.end();

    expect(statusWhileStopped).toBe(503);
    expect(await getStatus(serverProcess, operator, '/services', body)).toBe(200);
  });

  test('stores nothing of a transaction that loses its connection', async ({
    server,
    serverProcess,
    operator,
    body,
  }) => {
    const firstStatus = await server.database.transaction().execute(async (transaction) => {
      // The submission waits here, after it has inserted the service.
      await sql`LOCK TABLE audit_log`.execute(transaction);
      const status = getStatus(serverProcess, operator, '/services', body);
      const terminateWaitingBackend = sql`
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'`;
      await expect
        .poll(async () => (await terminateWaitingBackend.execute(server.database)).rows, {
          timeout: 30_000,
        })
        .toHaveLength(1);
      return status;
    });

    expect(firstStatus).toBe(500);
    expect(await listStoredVersions(server, operator.homeId)).toEqual([]);
    expect(await getStatus(serverProcess, operator, '/services', body)).toBe(200);
  });

  test('logs no personal data, search text or token', async ({
    server,
    serverProcess,
    operator,
    body,
  }) => {
    // PostgreSQL quotes the failing value in this error's message.
    await sql`ALTER TABLE services ADD CONSTRAINT fails CHECK (deceased_name::int = 0) NOT VALID`.execute(
      server.database,
    );
    await getStatus(serverProcess, operator, '/services', body);
    await sql`ALTER TABLE services DROP CONSTRAINT fails`.execute(server.database);
    for (const path of [
      '/services?search=Bellini',
      '/documents/Bellini',
      '/Bellini',
      '/Bellini%zz',
    ]) {
      await getStatus(serverProcess, operator, path);
    }
    await getStatus(
      serverProcess,
      operator,
      '/auth/login',
      '{"email":"Bellini","password":"Bellini"}',
    );
    await getStatus(serverProcess, operator, '/auth/login', '{"email":Bellini');
    await getStatus(serverProcess, operator, '/auth/refresh', JSON.stringify(operator));
    await serverProcess.stop();

    const output = serverProcess.getOutput();
    expect(output).toContain('"code":"22P02"');
    expect(output).toContain('"route":"/documents/:token"');
    expect(output).not.toMatch(/bellini/i);
    expect(output).not.toContain(operator.accessToken);
    expect(output).not.toContain(operator.refreshToken);
  });
});
