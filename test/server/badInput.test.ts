import { randomUUID } from 'node:crypto';
import set from 'es-toolkit/compat/set';
import { flattenObject } from 'es-toolkit/object';
import fc from 'fast-check';
import { describe, expect } from 'vitest';
import { errorResponseSchema } from '@/shared/contract/common';
import { rejectionResponseSchema } from '@/shared/contract/services';
import { MAX_ACCESS_LOG_BATCH_SIZE, MAX_JSON_BODY_BYTES } from '@/shared/model/limits';
import { createFamilyMember, createSignedContent } from '../support/fixtures/serviceFixtures';
import { serverTest as test } from '../support/server/serverTest';
import {
  addPhoto,
  createAccessLogEntry,
  postSubmission,
  prepareSubmission,
} from '../support/server/serviceRequests';
import { listStoredVersions } from '../support/server/storedRows';
import type { TestRequest } from '../support/server/testHome';

const fuzzParameters = { seed: 20270108, numRuns: 300 };

const hostileText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    ...['', ' ', 'a\0b', "'; --", '__proto__', '{reference}', 'x'.repeat(5000), '-1', '1e99'],
    ...['1000-01-01', '2999-12-31', '2027-02-30', '0000-00-00'],
    ...['1000-01-01T00:00:00.000Z', '2999-12-31T23:59:59.999999999Z', '2027-01-07T10:00Z'],
    ...['00000000-0000-0000-0000-000000000000', '9B2E6F0A-3C1D-4E5F-8A7B-6C5D4E3F2A1B'],
  ),
);
const hostileValue = fc.oneof(
  { arbitrary: hostileText, weight: 3 },
  fc.constantFrom('\ud800', 2 ** 31, 2 ** 31 - 1, undefined),
  fc.jsonValue({ maxDepth: 2 }),
);

function expectContractAnswer(response: Awaited<ReturnType<typeof postSubmission>>) {
  expect(response.statusCode).toBeLessThan(500);
  expect(response.headers['cache-control']).toBe('no-store');
  if (response.statusCode < 400) return;
  const schema = response.statusCode === 422 ? rejectionResponseSchema : errorResponseSchema;
  schema.parse(response.json());
}

function createRawPost(url: string, body: string, contentType = 'application/json'): TestRequest {
  return { method: 'POST', url, body, headers: { 'content-type': contentType } };
}

describe('a bad request', () => {
  const oversizedBatch = Array(MAX_ACCESS_LOG_BATCH_SIZE + 1).fill(
    createAccessLogEntry(randomUUID()),
  );

  test.for<[number, string, TestRequest]>([
    [400, 'params.remoteId', { url: '/services/14' }],
    [400, 'params.kind', { method: 'PUT', url: `/media/${randomUUID()}/video` }],
    [400, 'querystring.homeId', { url: '/rules', query: { homeId: 'home' } }],
    [400, 'querystring.from', { url: '/schedule?from=2027-02-30&to=2027-03-01' }],
    [400, 'querystring.to', { url: '/schedule?from=2027-01-08&to=2027-01-07' }],
    [400, 'querystring.to', { url: '/schedule?from=2027-01-08&to=2028-01-08' }],
    [400, 'querystring.limit', { url: '/services?limit=1000' }],
    [400, 'querystring.cursor', { url: '/services?cursor=next' }],
    [400, 'querystring.search', { url: '/services?search=a%00' }],
    [400, 'body.email', createRawPost('/auth/login', '{"email":"\\u0000","password":""}')],
    [
      400,
      'body.entries',
      { method: 'POST', url: '/access-log', body: { entries: oversizedBatch } },
    ],
    [400, 'body', createRawPost('/services', '{"submissionId":')],
    [400, 'body', createRawPost('/services', '')],
    [400, 'URL', { url: '/services/%zz' }],
    [404, 'URL', { url: '/unknown' }],
    [413, 'body', createRawPost('/services', `"${'x'.repeat(MAX_JSON_BODY_BYTES)}"`)],
    [415, 'Content-Type', createRawPost('/services', '<service/>', 'application/xml')],
  ])('gets a %i that names %s', async ([statusCode, name, request], { home }) => {
    const response = await home.operator.sendRequest(request);

    expectContractAnswer(response);
    expect(response.statusCode).toBe(statusCode);
    expect(response.json().detail.split(':')[0]).toBe(name);
  });
});

describe('a submission that fails its schema', () => {
  test.for([
    ['a NUL', 'deceased.lastName', 'Bel\0lini'],
    ['an unpaired surrogate', 'procedures.0.note', '\ud83c'],
    ['an overlong text', 'death.doctor', 'x'.repeat(201)],
    ['an impossible date', 'deceased.birthDate', '1931-02-30'],
    ['too many items', 'familyMembers', Array(51).fill(createFamilyMember())],
  ] as const)('with %s gets a 422 for %s', async ([, field, value], { server, home }) => {
    const submission = await prepareSubmission(home.operator);
    set(submission.content, field, value);

    const response = await postSubmission(home.operator, submission);

    expect(response.statusCode).toBe(422);
    expect(response.json()).toMatchObject([{ field, code: 'invalid_value' }]);
    expect(await listStoredVersions(server, home.id)).toEqual([]);
  });
});

describe('with random values', () => {
  test('one value of a valid submission never gives a 500', async ({ home }) => {
    const content = addPhoto({ ...createSignedContent(), familyMembers: [createFamilyMember()] });
    content.procedures.length = 1;
    let submissionCount = 0;
    function prepareNewSubmission() {
      submissionCount += 1;
      content.deceased.taxCode = String(submissionCount).padStart(16, 'A');
      const accessLog = [createAccessLogEntry(home.id)];
      return prepareSubmission(home.operator, { content, accessLog });
    }
    const paths = Object.keys(flattenObject(await prepareNewSubmission()));

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...paths), hostileValue, async (path, value) => {
        const body = set(await prepareNewSubmission(), path, value);
        expectContractAnswer(await postSubmission(home.operator, body));
      }),
      fuzzParameters,
    );
  });

  test('query parameters never give a 500', async ({ home }) => {
    const url = fc.constantFrom('/rules', '/schedule', '/services', `/services/${randomUUID()}`);
    const name = fc.constantFrom('homeId', 'from', 'to', 'search', 'cursor', 'limit', 'purpose');

    await fc.assert(
      fc.asyncProperty(
        fc.record({ url, query: fc.dictionary(name, hostileText, { maxKeys: 2 }) }),
        async (request) => expectContractAnswer(await home.operator.sendRequest(request)),
      ),
      fuzzParameters,
    );
  });

  test('whole bodies never give a 500', async ({ home }) => {
    const urls = ['/auth/login', '/auth/refresh', '/auth/logout', '/access-log', '/services'];
    const name = fc.constantFrom('email', 'password', 'refreshToken', 'entries', 'accessLog');
    const bodies = fc.oneof(fc.dictionary(name, hostileValue), fc.jsonValue());

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...urls), bodies, async (url, body) =>
        expectContractAnswer(
          await home.operator.sendRequest(createRawPost(url, JSON.stringify(body))),
        ),
      ),
      fuzzParameters,
    );
  });
});
