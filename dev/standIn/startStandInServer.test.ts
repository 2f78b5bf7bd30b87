import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { scheduleResponseSchema } from '@/shared/contract/schedule';
import { receiptSchema, rejectionResponseSchema } from '@/shared/contract/services';
import { createUnsignedContent, FIXTURE_NOW } from '../../test/support/fixtures/serviceFixtures';
import { triesteHome } from '../sampleData/sampleAccounts';
import { ACCESS_TOKEN } from './authRoutes';
import { type StandInServer, startStandInServer } from './startStandInServer';

let server: StandInServer;

beforeEach(async () => {
  server = await startStandInServer({ getNow: () => FIXTURE_NOW });
});
afterEach(() => server.close());

const headers = { authorization: `Bearer ${ACCESS_TOKEN}`, 'content-type': 'application/json' };

function postJson(path: string, body: unknown, signal?: AbortSignal) {
  const url = `${server.url}${path}?homeId=${triesteHome.id}`;
  return fetch(url, { method: 'POST', headers, body: JSON.stringify(body), signal });
}

function createSubmission(overrides: object = {}) {
  return {
    submissionId: randomUUID(),
    localId: randomUUID(),
    remoteId: null,
    baseVersion: null,
    submittedAt: FIXTURE_NOW.toISOString(),
    content: createUnsignedContent(),
    ruleOutcomes: [],
    accessLog: [],
    ...overrides,
  };
}

it('lists the transfers and funerals of the requested days', async () => {
  const query = `homeId=${triesteHome.id}&from=2027-01-08&to=2027-01-08`;
  const response = await fetch(`${server.url}/schedule?${query}`, { headers });

  expect(scheduleResponseSchema.parse(await response.json())).toMatchObject([
    { type: 'funeral', deceasedName: 'Aldo Marchetti' },
    { type: 'transfer', deceasedName: 'Lucia De Santis' },
  ]);
});

it('returns the same receipt for a repeated submissionId', async () => {
  const submission = createSubmission();
  const receipt = receiptSchema.parse(await (await postJson('/services', submission)).json());

  expect(await (await postJson('/services', submission)).json()).toEqual(receipt);
});

it('returns 409 when baseVersion is stale', async () => {
  const { remoteId, version } = server.office.addService(createUnsignedContent());
  server.office.updateService(remoteId, (content) => content);

  const response = await postJson(
    '/services',
    createSubmission({ remoteId, baseVersion: version }),
  );

  expect(response.status).toBe(409);
});

it.each([401, 409, 422, 503])('answers %i once after the control call', async (answer) => {
  await postJson('/control/next-answer', { answer });

  expect((await postJson('/services', createSubmission())).status).toBe(answer);
  expect((await postJson('/services', createSubmission())).status).toBe(200);
});

it('names a field in a scripted 422', async () => {
  server.setNextAnswer({ answer: 422 });

  const response = await postJson('/services', createSubmission());

  expect(rejectionResponseSchema.parse(await response.json())).toMatchObject([
    { field: 'funeral.cemetery', origin: 'office' },
  ]);
});

it('leaves the call unanswered for a scripted timeout', async () => {
  server.setNextAnswer({ answer: 'timeout' });

  const response = postJson('/services', createSubmission(), AbortSignal.timeout(200));

  await expect(response).rejects.toMatchObject({ name: 'TimeoutError' });
  expect(server.office.receipts.size).toBe(0);
});
