import { describe, expect } from 'vitest';
import type { SessionResponse } from '@/shared/contract/auth';
import { ACCESS_TOKEN_LIFETIME_MINUTES } from '../../server/auth/accessTokens';
import { createSession } from '../../server/auth/sessions';
import { disableUser, resetPassword } from '../../server/auth/users';
import { deleteExpiredRows } from '../../server/deleteExpiredRows';
import { serverTest as test } from '../support/server/serverTest';
import { readSuccessBody } from '../support/server/serviceRequests';
import { connectCaller, type TestCaller } from '../support/server/testHome';
import type { TestServer } from '../support/server/testServer';

function postToken(server: TestServer, url: string, { refreshToken }: { refreshToken: string }) {
  return server.api.inject({ method: 'POST', url, body: { refreshToken } });
}

async function refreshTokens(server: TestServer, session: SessionResponse) {
  return readSuccessBody<SessionResponse>(await postToken(server, '/auth/refresh', session));
}

async function getRefreshStatus(server: TestServer, session: { refreshToken: string }) {
  return (await postToken(server, '/auth/refresh', session)).statusCode;
}

async function getAccessStatus(caller: TestCaller) {
  return (await caller.sendRequest({ url: '/rules' })).statusCode;
}

describe('access token', () => {
  test('works on another instance', async ({ secondInstance, home }) => {
    expect(await getAccessStatus(connectCaller(secondInstance, home.operator, home.id))).toBe(200);
  });

  test('expires', async ({ home, clock }) => {
    clock.advanceTime({ minutes: ACCESS_TOKEN_LIFETIME_MINUTES });

    expect(await getAccessStatus(home.operator)).toBe(401);
  });

  test('is refused when another secret signed it', async ({ server, home }) => {
    const configuration = { ...server.configuration, tokenSecret: 'x'.repeat(32) };
    const session = await createSession({ ...server, configuration }, home.operator.user.id);

    expect(await getAccessStatus(connectCaller(server, session, home.id))).toBe(401);
  });
});

describe('POST /auth/refresh', () => {
  test('returns a working access token', async ({ server, home, clock }) => {
    clock.advanceTime({ days: 1 });

    const session = await refreshTokens(server, home.operator);

    expect(await getAccessStatus(connectCaller(server, session, home.id))).toBe(200);
  });

  test('accepts the old token a day after a lost response', async ({ server, home, clock }) => {
    await refreshTokens(server, home.operator);
    clock.advanceTime({ days: 1 });

    const session = await refreshTokens(server, home.operator);

    expect(await getRefreshStatus(server, session)).toBe(200);
  });

  test('refuses the old token once its successor is used', async ({ server, home }) => {
    await refreshTokens(server, await refreshTokens(server, home.operator));

    expect(await getRefreshStatus(server, home.operator)).toBe(401);
  });

  test('gives concurrent refreshes one successor', async ({ server, secondInstance, home }) => {
    const [first, second] = await Promise.all([
      refreshTokens(server, home.operator),
      refreshTokens(secondInstance, home.operator),
    ]);

    expect(second.refreshToken).toBe(first.refreshToken);
  });

  test('refuses a token after 14 days unused', async ({ server, home, clock }) => {
    clock.advanceTime({ days: 14 });

    expect(await getRefreshStatus(server, home.operator)).toBe(401);
  });

  test('counts the 14 days from the last refresh', async ({ server, home, clock }) => {
    clock.advanceTime({ days: 13 });
    const session = await refreshTokens(server, home.operator);
    clock.advanceTime({ days: 13 });
    await deleteExpiredRows(server.database, clock.now());

    expect(await getRefreshStatus(server, session)).toBe(200);
  });

  test('stores no token in clear text', async ({ server, home }) => {
    const session = await refreshTokens(server, home.operator);

    const rows = JSON.stringify(await server.database.selectFrom('sessions').selectAll().execute());

    expect(rows).not.toContain(session.refreshToken);
    expect(rows).not.toContain(home.operator.refreshToken);
  });
});

describe('end of a session', () => {
  const endings: Record<string, (server: TestServer, caller: TestCaller) => Promise<unknown>> = {
    logout: (server, caller) => postToken(server, '/auth/logout', caller),
    'disabling the user': ({ database }, { user }) => disableUser(database, user.id),
    'a password reset': ({ database }, { user }) =>
      resetPassword(database, user.id, 'new password'),
  };

  for (const [name, endSession] of Object.entries(endings)) {
    test(`${name} invalidates both tokens at once`, async ({ server, home }) => {
      await endSession(server, home.operator);

      expect(await getAccessStatus(home.operator)).toBe(401);
      expect(await getRefreshStatus(server, home.operator)).toBe(401);
    });
  }

  test("logout leaves the user's other devices signed in", async ({ server, home }) => {
    await postToken(server, '/auth/logout', await createSession(server, home.operator.user.id));

    expect(await getAccessStatus(home.operator)).toBe(200);
  });

  test('logout works with the old token after a lost refresh', async ({ server, home }) => {
    const lostSession = await refreshTokens(server, home.operator);

    await postToken(server, '/auth/logout', home.operator);

    expect(await getRefreshStatus(server, lostSession)).toBe(401);
  });

  test('logout returns 204 for an unknown token', async ({ server }) => {
    expect((await postToken(server, '/auth/logout', { refreshToken: 'x' })).statusCode).toBe(204);
  });
});
