import { describe, expect } from 'vitest';
import type { ScheduleItem } from '@/shared/contract/schedule';
import { publishRuleSet } from '../../server/homes/ruleSets';
import { createSignedContent, fixtureRuleSet } from '../support/fixtures/serviceFixtures';
import { serverTest as test } from '../support/server/serverTest';
import {
  createService,
  postSubmission,
  prepareEdit,
  readSuccessBody,
} from '../support/server/serviceRequests';
import type { TestCaller } from '../support/server/testHome';

async function getSchedule(caller: TestCaller, from: string, to = from) {
  const response = await caller.sendRequest({ url: '/schedule', query: { from, to } });
  return readSuccessBody<ScheduleItem[]>(response);
}

function createFuneral(caller: TestCaller, dateTime: string) {
  return createService(caller, createSignedContent({ 'funeral.dateTime': dateTime }));
}

describe('GET /schedule', () => {
  test('lists the transfer and the funeral in order', async ({ home }) => {
    const content = createSignedContent({
      'death.place': 'Ospedale Maggiore',
      'funeral.transferDateTime': '2027-01-08T14:00:00.000Z',
      'funeral.ceremonyPlace': 'San Giusto',
      'funeral.dateTime': '2027-01-11T08:00:00.000Z',
    });
    const { remoteId } = await createService(home.operator, content);
    const service = { serviceRemoteId: remoteId, serviceVersion: 1, deceasedName: 'Rosa Bellini' };

    expect(await getSchedule(home.operator, '2027-01-08', '2027-01-14')).toMatchObject([
      {
        ...service,
        type: 'transfer',
        dateTime: '2027-01-08T14:00:00.000Z',
        place: 'Ospedale Maggiore',
      },
      { ...service, type: 'funeral', dateTime: '2027-01-11T08:00:00.000Z', place: 'San Giusto' },
    ]);
  });

  test('follows an edit', async ({ home }) => {
    const service = await createFuneral(home.operator, '2027-01-11T08:00:00.000Z');
    service.content.funeral.dateTime = '2027-01-12T08:00:00.000Z';

    await postSubmission(home.operator, await prepareEdit(home.operator, service));

    expect(await getSchedule(home.operator, '2027-01-11', '2027-01-12')).toMatchObject([
      { dateTime: '2027-01-12T08:00:00.000Z', serviceVersion: 2 },
    ]);
  });

  // In Rome, 28 March 2027 has 23 hours and 31 October has 25.
  test.for([
    ['2027-03-27T22:59:00.000Z', '2027-03-28', 0],
    ['2027-03-27T23:00:00.000Z', '2027-03-28', 1],
    ['2027-03-28T21:59:00.000Z', '2027-03-28', 1],
    ['2027-03-28T22:00:00.000Z', '2027-03-28', 0],
    ['2027-10-31T22:59:00.000Z', '2027-10-31', 1],
  ] as const)('counts %s on %s %i times', async ([dateTime, date, expectedCount], { home }) => {
    await createFuneral(home.operator, dateTime);

    expect(await getSchedule(home.operator, date)).toHaveLength(expectedCount);
  });

  test("uses the time zone of the home's rule set", async ({ server, home }) => {
    await publishRuleSet(server.database, home.id, { ...fixtureRuleSet, timeZone: 'Asia/Tokyo' });
    await createFuneral(home.operator, '2027-01-11T20:00:00.000Z');

    expect(await getSchedule(home.operator, '2027-01-12')).toHaveLength(1);
  });

  test.for(['1000-01-01', '2999-12-31'])(
    'answers for the extreme date %s',
    async (date, { home }) => {
      expect(await getSchedule(home.operator, date)).toEqual([]);
    },
  );
});
