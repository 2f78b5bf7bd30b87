import { describe, expect, vi } from 'vitest';
import { isClockWrong } from '@/auth/session';
import { createDraftFromContent } from '@/intake/draft/createDraft';
import { shiftClock } from '../support/app/shiftClock';
import { FIXTURE_NOW, fixtureRuleSet } from '../support/fixtures/serviceFixtures';
import { listAuditEntries } from '../support/server/storedRows';
import { dropRequest, interceptOnce } from '../support/sync/interceptors';
import { createRecordedService } from '../support/sync/recordedService';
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

it("returns a date and a time unchanged after a change of the device's time zone", async ({
  home,
  phone,
  onTestFinished,
}) => {
  onTestFinished(() => void vi.unstubAllEnvs());
  vi.stubEnv('TZ', 'Pacific/Kiritimati');
  // The funeral is 30 minutes after daylight saving starts in the home's time zone.
  const fields = {
    'deceased.birthDate': '1941-03-12',
    'funeral.dateTime': '2027-03-28T01:30:00.000Z',
  };
  const localId = await phone.queueService(createRecordedService({ fields }));
  await phone.retryNow();
  const { remoteId } = await phone.loadService(localId);

  vi.stubEnv('TZ', 'America/Los_Angeles');
  const { content } = await phone.app.api.getOfficeCopy(home.id, remoteId!, 'open');

  expect(createDraftFromContent(content, fixtureRuleSet.timeZone).fields).toMatchObject({
    'deceased.birthDate': '12/03/1941',
    'funeral.dateTime': { date: '28/03/2027', time: '03:30' },
  });
});
