import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { addDays } from 'date-fns/addDays';
import type { Client } from 'pg';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createDatabase } from '../server/db/database';
import { createMigratedDatabase } from './createMigratedDatabase';
import { connectToPostgres, getPostgresUrl } from './developmentPostgres';
import {
  getDevelopmentDatabaseUrl,
  hasUpcomingFuneral,
  prepareDevelopmentDatabase,
} from './launcher/developmentDatabase';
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

describe('the development database', () => {
  const name = `cipresso_test_${randomBytes(8).toString('hex')}`;
  let client: Client;

  beforeEach(async () => {
    vi.stubEnv('DEVELOPMENT_DATABASE', name);
    client = await connectToPostgres();
  });

  afterEach(async () => {
    await client.query(`DROP DATABASE ${name}`);
    await client.end();
  });

  function listServiceIds() {
    const database = createDatabase(getDevelopmentDatabaseUrl());
    const query = database.selectFrom('services').select('id').orderBy('id');
    return query.execute().finally(() => database.destroy());
  }

  it('keeps its data on a second start', async () => {
    await prepareDevelopmentDatabase({ reset: false });
    const expectedIds = await listServiceIds();

    await prepareDevelopmentDatabase({ reset: false });

    expect(await listServiceIds()).toEqual(expectedIds);
  });

  it('is fully seeded after an interrupted first start', async () => {
    const interruptedStart = createMigratedDatabase(client, name, () =>
      Promise.reject(new Error('Interrupted')),
    );
    await expect(interruptedStart).rejects.toThrow('Interrupted');

    await prepareDevelopmentDatabase({ reset: false });

    expect(await listServiceIds()).toHaveLength(createSampleServices(new Date()).length);
  });

  it('has an upcoming funeral only until the sample week has passed', async () => {
    await prepareDevelopmentDatabase({ reset: false });

    expect(await hasUpcomingFuneral(addDays(new Date(), 3))).toBe(true);
    expect(await hasUpcomingFuneral(addDays(new Date(), 7))).toBe(false);
  });
});
