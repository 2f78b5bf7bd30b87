import { createHash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { sampleUsers } from '../../dev/sampleData/sampleAccounts';
import { createStandInSession } from '../../dev/standIn/authRoutes';
import type { TestDevice } from '../support/app/createTestDevice';
import { followStartUrl, interruptSso } from './ssoBrowser';
import { startDevice } from './startDevice';

const { operator, multiHome } = sampleUsers;

describe('password sign-in', () => {
  it('caches the rule set of every home', async () => {
    const device = await startDevice({ user: null });
    await device.signIn(multiHome);

    device.dependencies.network.setOnline(false);
    await device.restartRuntime();

    const { ruleSets } = device.getUserRuntime().cacheStore.getState();
    expect(new Set(Object.keys(ruleSets))).toEqual(new Set(multiHome.homeIds));
  });

  it('stores no session when a rule set cannot be downloaded', async () => {
    const device = await startDevice({ user: null });
    device.server.setNextAnswer({ route: 'GET /rules', answer: 503 });

    expect(await device.signIn(operator)).toBe('unreachable');

    await device.restartRuntime();
    expect(device.getAccount().status).toBe('signed_out');
  });

  it('trims and lower-cases the email, and leaves the password as typed', async () => {
    const device = await startDevice({ user: null });

    await device.signIn({ ...operator, email: ' Giulia@Example.test ' }, ' Secret ');

    expect(device.server.requests[0]?.body).toEqual({
      email: 'giulia@example.test',
      password: ' Secret ',
    });
  });

  it.each([
    [401, 'invalid_credentials'],
    [429, 'rate_limited'],
    [500, 'unreachable'],
  ])('reports a %i as %s', async (answer, expected) => {
    const device = await startDevice({ user: null });
    device.server.setNextAnswer({ route: 'POST /auth/login', answer });

    expect(await device.signIn(operator)).toBe(expected);
  });

  it('reports a full disk', async () => {
    const device = await startDevice({ user: null });
    device.dependencies.sqlDriver.setWritesFailing(true);

    expect(await device.signIn(operator)).toBe('unreadable');
  });

  it('creates no database when its key cannot be stored', async () => {
    const device = await startDevice({ user: null });
    device.dependencies.secureStore.setFailing({ writes: true });

    expect(await device.signIn(operator)).toBe('device_error');
    expect(device.dependencies.sqlDriver.listFileNames()).toEqual([]);
  });

  it('refuses a user who has no home', async () => {
    const { runtime } = await startDevice({ user: null });
    const response = createStandInSession({ ...operator, homeIds: [] });

    expect(await runtime.accounts.startSession(response)).toBe('no_home');
  });
});

describe('single sign-on', () => {
  function listExchanges({ server }: TestDevice) {
    return server.requests.filter(({ route }) => route === 'POST /auth/sso');
  }

  it('signs in with the verifier of its PKCE challenge', async () => {
    const device = await startDevice({ user: null });
    device.dependencies.browser.setAuthHandler((url) => followStartUrl(device.dependencies, url));

    expect(await device.runtime.authenticator.signInWithSso()).toBe('signed_in');

    const { codeVerifier } = listExchanges(device)[0]!.body as { codeVerifier: string };
    expect(device.server.requests[0]?.query).toMatchObject({
      codeChallenge: createHash('sha256').update(codeVerifier).digest('base64url'),
      redirectUri: 'cipresso://sso',
    });
  });

  it('is cancelled when the user closes the browser', async () => {
    const { runtime } = await startDevice({ user: null });

    expect(await runtime.authenticator.signInWithSso()).toBe('cancelled');
  });

  it('completes after the app was killed behind the browser', async () => {
    const device = await startDevice({ user: null });
    const callback = await interruptSso(device);

    await device.restartRuntime();

    expect(await device.runtime.authenticator.completeSso(callback)).toBe('signed_in');
  });

  it('exchanges a code once when its redirect arrives twice', async () => {
    const device = await startDevice({ user: null });
    const callback = await interruptSso(device);

    await Promise.all([callback, callback].map(device.runtime.authenticator.completeSso));

    expect(listExchanges(device)).toHaveLength(1);
  });

  it('does not exchange a code that comes with another state', async () => {
    const device = await startDevice({ user: null });
    const callback = await interruptSso(device);

    await device.runtime.authenticator.completeSso({ ...callback, state: 'other' });

    expect(listExchanges(device)).toEqual([]);
  });

  it.each(['unknown_user', 'denied', 'unavailable'])('reports the error %s', async (error) => {
    const device = await startDevice({ user: null });
    const { state } = await interruptSso(device);

    expect(await device.runtime.authenticator.completeSso({ state, error })).toBe(`sso_${error}`);
  });
});
