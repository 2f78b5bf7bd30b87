import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import type { Fetch } from '@/device/network';
import { createFakeClock } from '../../test/fakes/fakeClock';
import { FIXTURE_NOW } from '../../test/support/fixtures/serviceFixtures';
import { getApiFailure } from './apiError';
import { createAuthorizedClient } from './authorizedClient';
import { createHttpClient } from './httpClient';

const request = {
  method: 'GET',
  path: '/health',
  responseSchema: z.object({ status: z.string() }),
} as const;
const errorBody = { code: 'code', message: 'Rosa Bellini is already recorded' };

function createClient(createResponse: () => Response) {
  const clock = createFakeClock(FIXTURE_NOW);
  const fetch = vi.fn<Fetch>(async () => createResponse());
  const onServerTime = vi.fn();
  const client = createHttpClient({
    serverUrl: 'https://office.test',
    getLanguage: () => 'it',
    getTooLargeMessage: () => 'Too large',
    fetch,
    clock,
    onServerTime,
  });
  return { client, clock, fetch, onServerTime };
}

describe('a request', () => {
  it('asks for the language, for no caching and for no redirect', async () => {
    const { client, fetch } = createClient(() => Response.json({ status: 'ok' }));

    await client.sendRequest(request);

    expect(fetch.mock.calls[0][1]).toMatchObject({
      redirect: 'error',
      headers: { 'Accept-Language': 'it', 'Cache-Control': 'no-store' },
    });
  });

  it('keeps typed text as text in the query, and omits undefined values', async () => {
    const { client, fetch } = createClient(() => Response.json({ status: 'ok' }));
    const search = "D'Àngelo + 100% &homeId=#";

    await client.sendRequest({ ...request, query: { search, cursor: undefined } });

    expect([...new URL(fetch.mock.calls[0][0]).searchParams]).toEqual([['search', search]]);
  });

  it('times out after 15 s when the body never ends, even if the abort is ignored', async () => {
    const { client, clock } = createClient(() => new Response(new ReadableStream()));
    const onFailure = vi.fn();
    client.sendRequest(request).catch((error: unknown) => onFailure(getApiFailure(error)));

    await clock.advance(14_999);
    expect(onFailure).not.toHaveBeenCalled();
    await clock.advance(1);
    expect(onFailure).toHaveBeenCalledWith({ kind: 'network' });
  });

  it('is repeated only once after a 401, with the refreshed token', async () => {
    const { client, fetch } = createClient(() => Response.json(errorBody, { status: 401 }));
    const authorizedClient = createAuthorizedClient(client, {
      getAccessToken: async () => 'old',
      refreshAccessToken: async (rejectedToken) => `after-${rejectedToken}`,
    });

    await expect(authorizedClient.sendRequest(request)).rejects.toThrow('kind=unauthorized');

    expect(fetch.mock.calls.map(([, { headers }]) => headers)).toMatchObject([
      { Authorization: 'Bearer old' },
      { Authorization: 'Bearer after-old' },
    ]);
  });
});

describe('a failure', () => {
  it.each([
    [401, errorBody, 'unauthorized'],
    [404, errorBody, 'refused'],
    [409, { ...errorBody, remoteId: crypto.randomUUID() }, 'conflict'],
    [422, [{ ...errorBody, field: 'service', step: 'summary', origin: 'office' }], 'rejected'],
    [429, errorBody, 'rate_limited'],
    [500, errorBody, 'server'],
    [200, { portal: true }, 'network'],
    [401, { error: 'proxy login' }, 'network'],
    [413, { error: 'proxy limit' }, 'refused'],
    [422, [], 'network'],
  ])('with status %i and body %j is of kind %s', async (status, body, kind) => {
    const { client } = createClient(() => Response.json(body, { status }));

    expect(await client.sendRequest(request).catch(getApiFailure)).toMatchObject({ kind });
  });

  it("keeps the server's text out of its message and its stack", async () => {
    const { client } = createClient(() => Response.json(errorBody, { status: 403 }));

    const stack = await client.sendRequest(request).catch((error: Error) => error.stack);

    expect(stack).toContain('kind=refused');
    expect(stack).not.toContain('Bellini');
  });
});

describe('the Date header', () => {
  const headers = { Date: 'Sat, 08 Jan 2028 03:00:00 GMT' };

  it('is reported for a valid response', async () => {
    const { client, onServerTime } = createClient(() =>
      Response.json({ status: 'ok' }, { headers }),
    );

    await client.sendRequest(request);

    expect(onServerTime).toHaveBeenCalledWith(new Date('2028-01-08T03:00:00Z'));
  });

  it("is ignored on a captive portal's page", async () => {
    const { client, onServerTime } = createClient(() => new Response('<html></html>', { headers }));

    await expect(client.sendRequest(request)).rejects.toThrow('kind=network');

    expect(onServerTime).not.toHaveBeenCalled();
  });
});
