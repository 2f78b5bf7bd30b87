import { describe, expect, it, vi } from 'vitest';
import { muggiaHome, sampleUsers } from '../../dev/sampleData/sampleAccounts';
import type { TestDevice } from '../support/app/createTestDevice';
import { seedDraft, seedQueuedService } from '../support/app/seedServices';
import { shiftClock } from '../support/app/shiftClock';
import { startDevice } from './startDevice';

const { operator, owner, multiHome } = sampleUsers;
/** The deceased of a service in the stand-in's sample week. */
const OFFICE_NAME = 'Marchetti';

function isTextOnDisk({ dependencies }: TestDevice, text: string) {
  return dependencies.sqlDriver.readDecryptedBytes().includes(text);
}

async function expireSession(device: TestDevice) {
  device.dependencies.network.setOnline(false);
  shiftClock(device.dependencies, { days: 14 });
  await device.restartRuntime();
  device.dependencies.network.setOnline(true);
}

async function revokeSession({ server, dependencies, runtime }: TestDevice) {
  server.setNextAnswer({ route: 'POST /auth/refresh', answer: 401 });
  shiftClock(dependencies, { hours: 2 });
  await runtime.runSync();
  await vi.waitUntil(() => runtime.accounts.store.getState().status === 'signed_out', 20_000);
}

describe('a stored session', () => {
  it('opens after 13 days without a request', async () => {
    const device = await startDevice({ isOnline: false });
    shiftClock(device.dependencies, { days: 13 });

    await device.restartRuntime();

    expect(device.getAccount().status).toBe('signed_in');
    expect(device.dependencies.network.requests).toEqual([]);
  });

  it('gains 14 days from a sync', async () => {
    const device = await startDevice();
    shiftClock(device.dependencies, { days: 13 });
    await device.runtime.runSync();

    shiftClock(device.dependencies, { days: 13 });
    await device.restartRuntime();

    expect(device.getAccount().status).toBe('signed_in');
  });

  it('expires while the app stays open', async () => {
    const device = await startDevice({ isOnline: false });
    shiftClock(device.dependencies, { days: 14 });

    await device.runtime.runSync();

    expect(device.getAccount().status).toBe('signed_out');
  });

  it('gains no time from a clock that is set back', async () => {
    const device = await startDevice({ isOnline: false });

    for (const days of [13, -10, 1]) {
      shiftClock(device.dependencies, { days });
      await device.restartRuntime();
    }

    expect(device.getAccount().status).toBe('signed_out');
  });

  it('expires when its last refresh gets no response within 5 s', async () => {
    const { server, dependencies, runtime, getAccount } = await startDevice();
    server.setNextAnswer({ route: 'POST /auth/refresh', answer: 'timeout' });
    shiftClock(dependencies, { days: 14 });

    await Promise.all([runtime.accounts.checkSession(), dependencies.clock.advance(5000)]);

    expect(getAccount().status).toBe('signed_out');
  });
});

describe.each([
  ['14 days offline', expireSession],
  ['a 401 on refresh', revokeSession],
])('after %s', (_cause, endSession) => {
  async function startLockedDevice() {
    const device = await startDevice();
    const draftId = await seedDraft(device.getUserRuntime());
    await seedQueuedService(device.getUserRuntime());
    expect(isTextOnDisk(device, OFFICE_NAME)).toBe(true);
    await endSession(device);
    return { device, draftId };
  }

  it('the account is locked with its count of unsent services', async () => {
    const { device } = await startLockedDevice();

    await device.restartRuntime();

    expect(device.getAccount()).toMatchObject({
      lockedAccounts: [{ userId: operator.id, reason: 'session_ended', unsentCount: 2 }],
    });
  });

  it('the cached office data is deleted', async () => {
    const { device } = await startLockedDevice();

    expect(isTextOnDisk(device, OFFICE_NAME)).toBe(false);
  });

  it('a colleague neither sees nor sends the unsent work', async () => {
    const { device } = await startLockedDevice();

    await device.signIn(owner);
    await device.runtime.runSync({ skipBackoff: true });

    expect(await device.getUserRuntime().services.listUnsent()).toEqual([]);
    expect(device.server.office.receipts.size).toBe(0);
  });

  it('the work resumes when its author follows the colleague', async () => {
    const { device, draftId } = await startLockedDevice();
    await device.signIn(owner);
    await device.runtime.accounts.signOut({ discardUnsent: true });

    await device.signIn(operator);
    await device.runtime.runSync();

    expect(device.server.office.receipts.size).toBe(1);
    expect(await device.getUserRuntime().services.listUnsent()).toMatchObject([
      { localId: draftId },
    ]);
  });

  it("removing the account's data deletes its database and its key", async () => {
    const { device } = await startLockedDevice();
    const { sqlDriver, secureStore } = device.dependencies;

    await device.runtime.accounts.removeLockedAccount(operator.id);

    expect(sqlDriver.listFileNames()).toEqual([]);
    expect(JSON.stringify([...secureStore.entries])).not.toContain(operator.id);
  });
});

it('wipes a service whose receipt arrives just after the session ends', async () => {
  const device: TestDevice = await startDevice({
    async fetch(url, init) {
      const response = await fetch(url, init);
      if (init.method === 'POST' && url.includes('/services')) {
        device.getUserRuntime().session.end();
      }
      return response;
    },
  });
  const userRuntime = device.getUserRuntime();
  const localId = await seedQueuedService(userRuntime);

  await userRuntime.worker.run();

  expect(await userRuntime.services.loadService(localId)).toMatchObject({
    status: 'sent',
    draft: null,
  });
});

describe('sign-out', () => {
  it('is refused while a draft exists in another home', async () => {
    const device = await startDevice({ user: multiHome });
    await seedDraft(device.getUserRuntime(), { homeId: muggiaHome.id });

    expect(await device.runtime.accounts.signOut({ discardUnsent: false })).toBe(false);
    expect(await device.getUserRuntime().services.listUnsent()).toHaveLength(1);
  });

  it('deletes the tokens and revokes them on the server', async () => {
    const { runtime, dependencies } = await startDevice();

    await runtime.accounts.signOut({ discardUnsent: false });

    expect(dependencies.secureStore.entries.has('session')).toBe(false);
    expect(dependencies.network.requests.map(({ path }) => path)).toContain('/auth/logout');
  });

  it('leaves no office data, even from a response that arrives later', async () => {
    let beforeScheduleResponse = async () => {};
    const device = await startDevice({
      async fetch(url, init) {
        const response = await fetch(url, init);
        if (url.includes('/schedule')) await beforeScheduleResponse();
        return response;
      },
    });
    beforeScheduleResponse = async () => {
      await device.runtime.accounts.signOut({ discardUnsent: false });
    };

    await device.runtime.runSync();

    expect(isTextOnDisk(device, OFFICE_NAME)).toBe(false);
  });

  it('uploads the access log first', async () => {
    const device = await startDevice();
    const localId = await seedDraft(device.getUserRuntime());

    await device.runtime.accounts.signOut({ discardUnsent: true });

    expect([...device.server.office.accessLog.values()]).toMatchObject([{ localId }]);
  });

  it("keeps the access log offline for the user's next sign-in", async () => {
    const device = await startDevice({ isOnline: false });
    const localId = await seedDraft(device.getUserRuntime());
    await device.runtime.accounts.signOut({ discardUnsent: true });

    device.dependencies.network.setOnline(true);
    await device.signIn(operator);
    await device.runtime.runSync();

    expect([...device.server.office.accessLog.values()]).toMatchObject([{ localId }]);
  });

  it('waits at most 3 s for the upload of the access log', async () => {
    const device = await startDevice();
    await seedDraft(device.getUserRuntime());
    device.server.setNextAnswer({ route: 'POST /access-log', answer: 'timeout' });

    void device.runtime.accounts.signOut({ discardUnsent: true });
    await vi.waitUntil(() => device.server.requests.length > 0, 20_000);
    await device.dependencies.clock.advance(3000);

    await expect.poll(() => device.getAccount().status, { timeout: 20_000 }).toBe('signed_out');
  });

  it.each(['/media/', '/services?'])(
    'leaves no trace of a service that is discarded during a request to %s',
    async (urlPart) => {
      const device: TestDevice = await startDevice({
        services: [],
        async fetch(url, init) {
          const response = await fetch(url, init);
          if (init.method !== 'GET' && url.includes(urlPart)) {
            await device.runtime.accounts.signOut({ discardUnsent: true });
          }
          return response;
        },
      });
      await seedQueuedService(device.getUserRuntime());

      await device.runtime.runSync();
      await device.runtime.accounts.checkSession();

      expect(isTextOnDisk(device, 'Bellini')).toBe(false);
      expect(device.dependencies.notifier.calls).toEqual([]);
      expect(device.dependencies.crashReporter.reports).toEqual([]);
    },
  );

  it('deletes the temporary images', async () => {
    const { runtime, dependencies } = await startDevice();
    dependencies.temporaryImages.addImage({});

    await runtime.accounts.signOut({ discardUnsent: false });

    expect(dependencies.temporaryImages.listUris()).toEqual([]);
  });
});
