import { describe, expect } from 'vitest';
import { isClockWrong } from '@/auth/session';
import { shiftClock } from '../support/app/shiftClock';
import { FIXTURE_NOW } from '../support/fixtures/serviceFixtures';
import { listAuditEntries } from '../support/server/storedRows';
import { dropRequest, interceptOnce } from '../support/sync/interceptors';
import { it } from './syncTest';

describe.each([-1, 1])('a device clock that is shifted by %i year', (years) => {
  it('neither postpones a retry nor ends the session', async ({ phone }) => {
    const localId = await phone.queueService();
    phone.setInterceptor(interceptOnce('PUT /media', dropRequest));
    await phone.retryNow();
    shiftClock(phone.device, { years });

    await phone.runtime.runSync();

    expect(await phone.getStatus(localId)).toBe('sent');
  });

  it('opens the stored session at launch', async ({ phone }) => {
    shiftClock(phone.device, { years });

    await phone.restart();

    expect(phone.runtime.accounts.store.getState().status).toBe('signed_in');
  });

  it("is detected from the server's time", async ({ phone }) => {
    shiftClock(phone.device, { years });

    await phone.runtime.runSync();

    const session = phone.app.session.store.getState();
    const { clockOffsetMs } = phone.runtime.connectionStore.getState();
    expect(isClockWrong(session, phone.device.clock.now(), clockOffsetMs)).toBe(true);
  });

  it('is audited beside the time of receipt', async ({ server, home, phone }) => {
    shiftClock(phone.device, { years });
    await phone.queueService();

    await phone.retryNow();

    const deviceTime = phone.device.clock.now();
    expect(await listAuditEntries(server, home.id)).toContainEqual(
      expect.objectContaining({ action: 'create', deviceTime, serverTime: FIXTURE_NOW }),
    );
  });
});
