import { millisecondsInMinute } from 'date-fns/constants';
import { expect, vi } from 'vitest';
import { startSyncTriggers } from '@/startup/syncTriggers';
import { FIXTURE_NOW } from '../support/fixtures/serviceFixtures';
import { dropRequest, interceptOnce, stallRequest } from '../support/sync/interceptors';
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

it('restarts on reconnect an upload that stalled on the previous network', async ({ phone }) => {
  const localId = await phone.queueService();
  phone.setInterceptor(interceptOnce('PUT /media', stallRequest));
  startSyncTriggers(phone.runtime);
  await vi.waitUntil(() => phone.listRequests('PUT /media').length > 0, 30_000);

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
