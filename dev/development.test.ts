import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { createDatabase } from '../server/db/database';
import { FIXTURE_NOW } from '../test/support/fixtures/serviceFixtures';
import { createTestDatabase } from '../test/support/server/testDatabase';
import { seedDatabase } from './backend/seedDatabase';
import { connectToPostgres, getPostgresUrl } from './developmentPostgres';
import { getAvailablePort } from './launcher/ports';
import { createSampleServices } from './sampleData/sampleServices';

afterEach(() => vi.unstubAllEnvs());

/** Returns the port of a listener that closes every connection. */
async function startOtherProgram() {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}

it('names a taken port and the variable that changes it', async () => {
  const port = await startOtherProgram();
  vi.stubEnv('SERVER_PORT', String(port));

  await expect(getAvailablePort('SERVER_PORT')).rejects.toThrow(new RegExp(`${port}.*SERVER_PORT`));
});

it('names an address where PostgreSQL does not answer', async () => {
  const port = await startOtherProgram();

  await expect(connectToPostgres(`postgres://role@127.0.0.1:${port}/postgres`)).rejects.toThrow(
    `Cannot connect to PostgreSQL at 127.0.0.1:${port}`,
  );
});

it('names a role that PostgreSQL refuses', async () => {
  const url = new URL(getPostgresUrl());
  url.username = 'cipresso_unknown_role';

  await expect(connectToPostgres(url.href)).rejects.toThrow(
    'refused the role "cipresso_unknown_role"',
  );
});

it('seeds the sample services once', async () => {
  const testDatabase = await createTestDatabase();
  const database = createDatabase(testDatabase.url);
  onTestFinished(() => database.destroy().then(testDatabase.drop));

  await seedDatabase(database, FIXTURE_NOW);
  await seedDatabase(database, FIXTURE_NOW);

  const services = await database.selectFrom('services').select('id').execute();
  expect(services).toHaveLength(createSampleServices(FIXTURE_NOW).length);
});
