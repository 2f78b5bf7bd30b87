import { describe, expect } from 'vitest';
import { createSession } from '../../server/auth/sessions';
import { resetPassword } from '../../server/auth/users';
import { shiftClock } from '../support/app/shiftClock';
import { TEST_PASSWORD } from '../support/server/testHome';
import { dropResponse, interceptOnce } from '../support/sync/interceptors';
import type { TestPhone } from '../support/sync/testPhone';
import { it } from '../sync/syncTest';

const REFRESH_ROUTE = 'POST /auth/refresh';

function requestRuleSet({ app }: TestPhone) {
  return app.api.getRuleSet(app.session.store.getState().user.homeIds[0]!);
}

describe('a token refresh against the real server', () => {
  it('runs once for concurrent requests', async ({ phone }) => {
    shiftClock(phone.device, { hours: 2 });

    await Promise.all(Array.from({ length: 10 }, () => requestRuleSet(phone)));

    expect(phone.listRequests(REFRESH_ROUTE)).toHaveLength(1);
  });

  it('succeeds the day after its response was lost', async ({ phone }) => {
    shiftClock(phone.device, { hours: 2 });
    phone.setInterceptor(interceptOnce(REFRESH_ROUTE, dropResponse));
    await expect(requestRuleSet(phone)).rejects.toThrow('kind=network');

    shiftClock(phone.device, { days: 1 });
    await phone.restart();

    await expect(requestRuleSet(phone)).resolves.toHaveProperty('rules');
  });

  it('does not use a token that the secure store failed to keep', async ({ phone }) => {
    shiftClock(phone.device, { hours: 2 });
    phone.device.secureStore.setFailing({ writes: true });
    await expect(requestRuleSet(phone)).rejects.toThrow('secure store');

    phone.device.secureStore.setFailing({});
    await phone.restart();

    await expect(requestRuleSet(phone)).resolves.toHaveProperty('rules');
  });

  it('keeps each rotated token across a restart', async ({ phone }) => {
    for (let rotationIndex = 0; rotationIndex < 3; rotationIndex += 1) {
      shiftClock(phone.device, { hours: 2 });
      await phone.restart();
      await requestRuleSet(phone);
    }

    expect(new Set(phone.listRequests(REFRESH_ROUTE).map(({ body }) => body)).size).toBe(3);
  });

  it("keeps the session after a captive portal's 401", async ({ phone }) => {
    shiftClock(phone.device, { hours: 2 });
    phone.setInterceptor(async () => new Response('<html>Log in</html>', { status: 401 }));

    await phone.runtime.runSync();
    await phone.restart();

    expect(phone.runtime.accounts.store.getState().status).toBe('signed_in');
  });

  it('is not repeated after a password reset', async ({ server, home, phone }) => {
    await phone.queueService();
    await phone.queueService();
    await resetPassword(server.database, home.operator.user.id, TEST_PASSWORD);

    await phone.runtime.runSync();
    await phone.runtime.runSync();

    expect(phone.listRequests(REFRESH_ROUTE)).toHaveLength(1);
  });

  it('leaves a refused send to the next sign-in', async ({ server, home, phone }) => {
    const localId = await phone.queueService();
    await resetPassword(server.database, home.operator.user.id, TEST_PASSWORD);
    await phone.runtime.runSync();

    await phone.runtime.accounts.startSession(await createSession(server, home.operator.user.id));
    await phone.syncUntilIdle();

    expect(await phone.getStatus(localId)).toBe('sent');
  });
});
