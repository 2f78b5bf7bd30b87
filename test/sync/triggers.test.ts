import { millisecondsInMinute } from 'date-fns/constants';
import { expect } from 'vitest';
import { startSyncTriggers } from '@/startup/syncTriggers';
import { FIXTURE_NOW } from '../support/fixtures/serviceFixtures';
import { createTestHome } from '../support/server/testHome';
import { dropRequest, interceptOnce } from '../support/sync/interceptors';
import { listOfficeVersions } from '../support/sync/officeRecords';
import { createRecordedService } from '../support/sync/recordedService';
import type { TestPhone } from '../support/sync/testPhone';
import { it } from './syncTest';

/** Starts the triggers with one service, whose first attempt fails. Resolves to its `localId`. */
async function launchWithFailedAttempt(phone: TestPhone) {
  const localId = await phone.queueService();
  phone.setInterceptor(interceptOnce('PUT /media', dropRequest));
  startSyncTriggers(phone.runtime);
  await phone.syncUntilIdle();
  expect(await phone.getStatus(localId)).toBe('to_send');
  return localId;
}

it('skips the backoff on reconnect', async ({ phone }) => {
  const localId = await launchWithFailedAttempt(phone);
  phone.device.network.setOnline(false);

  phone.device.network.setOnline(true);

  await expect.poll(() => phone.getStatus(localId), { timeout: 30_000 }).toBe('sent');
});

it('makes a retry that fell due while suspended on the return to the foreground', async ({
  phone,
}) => {
  const localId = await launchWithFailedAttempt(phone);
  phone.device.lifecycle.setForeground(false);
  phone.device.clock.setTime(new Date(FIXTURE_NOW.getTime() + millisecondsInMinute));

  phone.device.lifecycle.setForeground(true);

  await expect.poll(() => phone.getStatus(localId), { timeout: 30_000 }).toBe('sent');
});

it('sends each service of one run to its own home', async ({ server, home, phone }) => {
  const otherHome = await createTestHome(server);
  const membership = { homeId: otherHome.id, userId: home.operator.user.id };
  await server.database.insertInto('memberships').values(membership).execute();
  await phone.queueService();
  await phone.queueService(createRecordedService(), otherHome.id);

  await phone.app.worker.run();

  expect(await listOfficeVersions(server, home.id)).toHaveLength(1);
  expect(await listOfficeVersions(server, otherHome.id)).toHaveLength(1);
});
