import { hash } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import type { SessionResponse } from '@/shared/contract/auth';
import type { ProviderAccount } from '../../dev/backend/AccountChooser';
import {
  type DevelopmentProvider,
  startOpenIdProvider,
} from '../../dev/backend/startOpenIdProvider';
import { disableUser } from '../../server/auth/users';
import { APP_REDIRECT_URI, loadConfiguration, SSO_CALLBACK_PATH } from '../../server/configuration';
import { createTestClock } from '../support/server/testClock';
import { createTestHome } from '../support/server/testHome';
import {
  createTestEnvironment,
  startInstance,
  startTestServer,
  type TestServer,
} from '../support/server/testServer';

const PUBLIC_URL = 'https://office.test';
const CODE_VERIFIER = 'v'.repeat(43);
const APP_STATE = 'state & more';

const accounts: ProviderAccount[] = [];
const clock = createTestClock();
let provider: DevelopmentProvider;
let server: TestServer;

beforeAll(async () => {
  provider = await startOpenIdProvider({
    port: 0,
    callbackUrl: PUBLIC_URL + SSO_CALLBACK_PATH,
    accounts,
  });
  server = await startTestServer({ clock, environment: { ...provider.environment, PUBLIC_URL } });
});
afterAll(() => Promise.all([server.close(), provider.close()]));

function createConfiguration(environment: Record<string, string>) {
  return loadConfiguration({
    ...createTestEnvironment(server.configuration.databaseUrl),
    PUBLIC_URL,
    ...environment,
  });
}

async function startOtherInstance(configuration = server.configuration) {
  const instance = await startInstance({ configuration, clock });
  onTestFinished(() => instance.close());
  return instance;
}

function addAccount(email: string, isEmailVerified = true) {
  accounts.push({ email, isEmailVerified, description: '' });
  return email;
}

async function createOfficeUser() {
  return (await createTestHome(server)).operator.user;
}

function requestStart(instance = server, redirectUri = APP_REDIRECT_URI) {
  const codeChallenge = hash('sha256', CODE_VERIFIER, 'base64url');
  return instance.api.inject({
    url: '/auth/sso/start',
    query: { codeChallenge, state: APP_STATE, redirectUri },
  });
}

function readRedirectQuery(response: { headers: { location?: string } }) {
  return Object.fromEntries(new URL(response.headers.location!).searchParams);
}

/** Acts as a browser that chooses `email` at the provider, and returns the callback's path. */
async function signInAtProvider(email: string, instance = server) {
  const cookies = new Map<string, string>();
  let url = new URL((await requestStart(instance)).headers.location!);
  while (url.origin !== PUBLIC_URL) {
    const headers = { cookie: [...cookies.values()].join('; ') };
    const response = await fetch(url, { headers, redirect: 'manual' });
    expect(response.status, await response.text()).toBeLessThan(400);
    for (const cookie of response.headers.getSetCookie()) {
      cookies.set(cookie.split('=')[0]!, cookie.split(';')[0]!);
    }
    url = new URL(response.headers.get('location') ?? `?${new URLSearchParams({ email })}`, url);
  }
  return url.pathname + url.search;
}

async function runFlow(email: string, instance = server) {
  return readRedirectQuery(await instance.api.inject(await signInAtProvider(email, instance)));
}

function exchangeCode(code: string | undefined, codeVerifier = CODE_VERIFIER) {
  return server.api.inject({ method: 'POST', url: '/auth/sso', body: { code, codeVerifier } });
}

describe('the browser flow', () => {
  it('signs in an existing user whose email is verified', async () => {
    const user = await createOfficeUser();

    const { code, state } = await runFlow(addAccount(user.email));

    expect(state).toBe(APP_STATE);
    expect((await exchangeCode(code)).json<SessionResponse>().user).toEqual(user);
  });

  it("ignores the case of the provider's email", async () => {
    const { email } = await createOfficeUser();

    expect(await runFlow(addAccount(email.toUpperCase()))).toHaveProperty('code');
  });

  it('finishes on another instance than the one that started it', async () => {
    const callbackPath = await signInAtProvider(addAccount((await createOfficeUser()).email));
    const otherInstance = await startOtherInstance();

    const { code } = readRedirectQuery(await otherInstance.api.inject(callbackPath));

    expect((await exchangeCode(code)).statusCode).toBe(200);
  });

  it('refuses an email that the provider has not verified', async () => {
    const { email } = await createOfficeUser();

    expect(await runFlow(addAccount(email, false))).toEqual({
      error: 'unknown_user',
      state: APP_STATE,
    });
  });

  it('refuses an email that has no user', async () => {
    expect(await runFlow(addAccount('unknown@example.test'))).toEqual({
      error: 'unknown_user',
      state: APP_STATE,
    });
  });

  it('refuses a disabled user', async () => {
    const user = await createOfficeUser();
    await disableUser(server.database, user.id);

    expect(await runFlow(addAccount(user.email))).toEqual({
      error: 'unknown_user',
      state: APP_STATE,
    });
  });

  it('returns denied when the user cancels at the provider', async () => {
    expect(await runFlow('')).toEqual({ error: 'denied', state: APP_STATE });
  });

  it('returns denied after 15 minutes at the provider', async () => {
    const callbackPath = await signInAtProvider(addAccount((await createOfficeUser()).email));
    clock.advanceTime({ minutes: 15 });

    expect(readRedirectQuery(await server.api.inject(callbackPath)).error).toBe('denied');
  });

  it('gives no second code for a repeated callback', async () => {
    const callbackPath = await signInAtProvider(addAccount((await createOfficeUser()).email));
    await server.api.inject(callbackPath);

    expect(readRedirectQuery(await server.api.inject(callbackPath))).not.toHaveProperty('code');
  });

  it('returns 400 for a state that another secret signed', async () => {
    const otherDeployment = await startOtherInstance({
      ...server.configuration,
      tokenSecret: 'other',
    });
    const callbackPath = await signInAtProvider('', otherDeployment);

    expect((await server.api.inject(callbackPath)).statusCode).toBe(400);
  });

  it.each(['https://other.test/sso', `${APP_REDIRECT_URI}.other`])(
    'returns 400 for the unlisted redirectUri %s',
    async (redirectUri) => {
      expect((await requestStart(server, redirectUri)).statusCode).toBe(400);
    },
  );
});

describe('POST /auth/sso', () => {
  async function obtainCode() {
    const user = await createOfficeUser();
    return { user, code: (await runFlow(addAccount(user.email))).code };
  }

  it('accepts one of two concurrent exchanges of a code', async () => {
    const { code } = await obtainCode();

    const responses = await Promise.all([exchangeCode(code), exchangeCode(code)]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 401]);
  });

  it('returns 401 for a wrong codeVerifier', async () => {
    const { code } = await obtainCode();

    expect((await exchangeCode(code, 'w'.repeat(43))).statusCode).toBe(401);
  });

  it('returns 401 for a code that is two minutes old', async () => {
    const { code } = await obtainCode();
    clock.advanceTime({ minutes: 2 });

    expect((await exchangeCode(code)).statusCode).toBe(401);
  });

  it('returns 401 when the user was disabled after the callback', async () => {
    const { user, code } = await obtainCode();
    await disableUser(server.database, user.id);

    expect((await exchangeCode(code)).statusCode).toBe(401);
  });
});

describe('the configuration', () => {
  it('returns unavailable when no provider is set', async () => {
    const instance = await startOtherInstance(createConfiguration({}));

    expect(readRedirectQuery(await requestStart(instance)).error).toBe('unavailable');
  });

  it('returns unavailable when the issuer has no discovery document', async () => {
    const instance = await startOtherInstance(
      createConfiguration({ ...provider.environment, OIDC_ISSUER: server.url }),
    );

    expect(readRedirectQuery(await requestStart(instance)).error).toBe('unavailable');
  });

  it('returns unavailable when the provider refuses the client secret', async () => {
    const instance = await startOtherInstance(
      createConfiguration({ ...provider.environment, OIDC_CLIENT_SECRET: 'wrong' }),
    );
    const { email } = await createOfficeUser();

    expect((await runFlow(addAccount(email), instance)).error).toBe('unavailable');
  });

  it('names a missing variable', () => {
    expect(() => createConfiguration({ ...provider.environment, OIDC_CLIENT_SECRET: '' })).toThrow(
      'OIDC_CLIENT_SECRET',
    );
  });

  it('refuses a remote issuer without TLS', () => {
    expect(() =>
      createConfiguration({
        ...provider.environment,
        OIDC_ISSUER: 'http://localhost.example.test',
      }),
    ).toThrow('OIDC_ISSUER: Must use https');
  });
});
