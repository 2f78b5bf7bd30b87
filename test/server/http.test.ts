import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { describe, expect } from 'vitest';
import { loginLimits } from '../../server/auth/loginThrottle';
import { FIXTURE_NOW } from '../support/fixtures/serviceFixtures';
import { serverTest } from '../support/server/serverTest';
import { startInstance, type TestServer } from '../support/server/testServer';

const ALLOWED_ORIGIN = 'https://office.example.test';

const test = serverTest.extend<{ proxiedServer: TestServer }>({
  proxiedServer: async ({ server }, provide) => {
    const settings = { corsOrigins: [ALLOWED_ORIGIN], trustedProxies: ['127.0.0.1'] };
    const configuration = { ...server.configuration, ...settings };
    const instance = await startInstance({ ...server, configuration });
    await provide(instance);
    await instance.close();
  },
});

function sendPreflight(server: TestServer, origin: string) {
  const headers = { origin, 'access-control-request-method': 'PUT' };
  return server.api.inject({ method: 'OPTIONS', url: '/media/id/photo', headers });
}

function sendRawRequest(server: TestServer, message: string) {
  const { hostname, port } = new URL(server.url);
  return text(connect(Number(port), hostname).end(message));
}

describe('GET /health', () => {
  test("answers with the server's time in the Date header", async ({ server }) => {
    const response = await fetch(`${server.url}/health`);

    expect(await response.json()).toEqual({ status: 'ok' });
    expect(response.headers.get('date')).toBe(FIXTURE_NOW.toUTCString());
  });
});

describe('CORS', () => {
  test('lets a configured origin upload and read Date', async ({ proxiedServer }) => {
    expect((await sendPreflight(proxiedServer, ALLOWED_ORIGIN)).headers).toMatchObject({
      'access-control-allow-origin': ALLOWED_ORIGIN,
      'access-control-allow-methods': expect.stringContaining('PUT'),
      'access-control-expose-headers': expect.stringContaining('Date'),
      'cache-control': 'no-store',
    });
  });

  test('allows no other origin', async ({ server, proxiedServer }) => {
    for (const instance of [server, proxiedServer]) {
      const { headers } = await sendPreflight(instance, 'https://other.example.test');

      expect(headers).not.toHaveProperty('access-control-allow-origin');
    }
  });
});

describe('behind a trusted proxy', () => {
  test('the sign-in throttle tells clients apart', async ({ proxiedServer }) => {
    const guessPassword = (address: string) =>
      proxiedServer.api.inject({
        method: 'POST',
        url: '/auth/login',
        headers: { 'x-forwarded-for': address },
        body: { email: 'nobody@example.test', password: 'guess' },
      });
    await Promise.all(Array(loginLimits.emailAndAddress).fill('192.0.2.1').map(guessPassword));

    expect((await guessPassword('192.0.2.1')).statusCode).toBe(429);
    expect((await guessPassword('192.0.2.2')).statusCode).toBe(401);
  });
});

describe('a broken HTTP message', () => {
  test("gets the contract's error, uncached", async ({ server }) => {
    const response = await sendRawRequest(server, 'not HTTP\r\n\r\n');

    expect(response).toMatch(/^HTTP\/1.1 400 .*Cache-Control: no-store.*"invalid_request"/s);
  });

  test('with a truncated body gets a status that the app retries', async ({ server }) => {
    const headers = 'Host: office\r\nContent-Type: application/json\r\nContent-Length: 99';

    const response = await sendRawRequest(
      server,
      `POST /auth/login HTTP/1.1\r\n${headers}\r\n\r\n{`,
    );

    expect(response).toMatch(/^HTTP\/1.1 408 /);
  });
});

describe('GET /openapi.json', () => {
  test('describes the body, the answers and the security of a route', async ({ server }) => {
    const { paths } = (await server.api.inject('/openapi.json')).json();
    const { requestBody, responses, security } = paths['/services'].post;

    expect(requestBody.content['application/json'].schema.required).toContain('submissionId');
    expect(Object.keys(responses)).toEqual(['200', '409', '422', 'default']);
    expect(security).toEqual([{ accessToken: [] }]);
  });
});
