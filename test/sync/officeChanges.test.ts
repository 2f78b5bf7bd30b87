import { describe, expect } from 'vitest';
import { addUserToHome, removeUserFromHome } from '../../server/auth/memberships';
import { publishRuleSet } from '../../server/homes/ruleSets';
import { shiftClock } from '../support/app/shiftClock';
import { fixtureRuleSet } from '../support/fixtures/serviceFixtures';
import { createService } from '../support/server/serviceRequests';
import { createTestHome, type TestHome } from '../support/server/testHome';
import type { TestServer } from '../support/server/testServer';
import { dropResponse, interceptOnce } from '../support/sync/interceptors';
import { listOfficeVersions } from '../support/sync/officeRecords';
import { createRecordedService } from '../support/sync/recordedService';
import { it } from './syncTest';

async function addHome(server: TestServer, { operator }: TestHome) {
  const { id: homeId } = await createTestHome(server);
  await addUserToHome(server.database, operator.user.id, homeId);
  return homeId;
}

describe('a home that is added after sign-in', () => {
  it('has its rule set cached by the sync that refreshes the token', async ({
    server,
    home,
    phone,
  }) => {
    const addedHomeId = await addHome(server, home);
    shiftClock(phone.device, { hours: 2 });

    await phone.runtime.runSync();

    await expect
      .poll(() => phone.app.cacheStore.getState().ruleSets, { timeout: 30_000 })
      .toHaveProperty(addedHomeId);
  });

  it('receives its own services only', async ({ server, home, phone }) => {
    const addedHomeId = await addHome(server, home);
    await phone.queueService();
    await phone.queueService(createRecordedService(), addedHomeId);

    await phone.app.worker.run();

    expect(await listOfficeVersions(server, home.id)).toHaveLength(1);
    expect(await listOfficeVersions(server, addedHomeId)).toHaveLength(1);
  });
});

describe('a user who is removed from a home', () => {
  async function removeOperator(server: TestServer, home: TestHome) {
    await addHome(server, home);
    await removeUserFromHome(server.database, home.operator.user.id, home.id);
  }

  it('keeps a queued service, with the rule set that opens it', async ({ server, home, phone }) => {
    const localId = await phone.queueService();
    await removeOperator(server, home);
    shiftClock(phone.device, { hours: 2 });

    await phone.syncUntilIdle();
    await phone.restart();

    expect(await phone.loadService(localId)).toMatchObject({
      status: 'to_correct',
      errors: [{ field: 'service' }],
      draft: expect.anything(),
    });
    expect(phone.app.cacheStore.getState().ruleSets).toHaveProperty(home.id);
  });

  it('gets the receipt of a service that the office had accepted', async ({
    server,
    home,
    phone,
  }) => {
    const localId = await phone.queueService();
    phone.setInterceptor(interceptOnce('POST /services', dropResponse));
    await phone.retryNow();
    await removeOperator(server, home);

    await phone.retryNow();

    expect(await phone.getStatus(localId)).toBe('sent');
  });

  it("loses that home's cached data at the next sync", async ({ server, home, phone }) => {
    const { remoteId } = await createService(home.operator);
    await phone.runtime.runSync();
    await phone.app.officeCopies.openCopy(home.id, remoteId);
    await removeOperator(server, home);

    await phone.syncUntilIdle();

    expect(phone.device.sqlDriver.readDecryptedBytes().includes('Bellini')).toBe(false);
  });
});

describe('a rule that is published while a service is queued', () => {
  function requireDoctor({ database }: TestServer, homeId: string) {
    const rule = { kind: 'required', field: 'death.doctor', severity: 'error' };
    return publishRuleSet(database, homeId, { ...fixtureRuleSet, rules: [rule] });
  }

  it('returns the service with a message for its field', async ({ server, home, phone }) => {
    const localId = await phone.queueService();
    await requireDoctor(server, home.id);

    await phone.app.worker.run();

    expect((await phone.loadService(localId)).errors).toMatchObject([{ field: 'death.doctor' }]);
  });

  it('is cached after the rejection, for the correction', async ({ server, home, phone }) => {
    await phone.queueService();
    await requireDoctor(server, home.id);

    await phone.app.worker.run();

    await expect
      .poll(() => phone.app.cacheStore.getState().ruleSets[home.id].rules, { timeout: 30_000 })
      .toHaveLength(1);
  });
});
