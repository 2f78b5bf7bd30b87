import { randomUUID } from 'node:crypto';
import { countBy, range, uniq } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { addUserToHome, removeUserFromHome } from '../../server/auth/memberships';
import { assignService } from '../../server/services/assignService';
import { createSignedContent } from '../support/fixtures/serviceFixtures';
import { serverTest } from '../support/server/serverTest';
import {
  addPhoto,
  createService,
  postSubmission,
  prepareEdit,
  prepareSubmission,
  readSuccessBody,
} from '../support/server/serviceRequests';
import { listAuditEntries, listStoredVersions } from '../support/server/storedRows';
import { connectCaller } from '../support/server/testHome';

const COPY_COUNT = 20;

type Response = Awaited<ReturnType<typeof postSubmission>>;

const test = serverTest.extend<{ postToBothInstances(bodies: object[]): Promise<Response[]> }>({
  postToBothInstances: async ({ home, secondInstance }, provide) => {
    const callers = [home.operator, connectCaller(secondInstance, home.operator, home.id)];
    // Opens every connection first, or one post would finish while the others are connecting.
    await Promise.all(
      range(COPY_COUNT).map((index) => callers[index % 2]!.sendRequest({ url: '/health' })),
    );
    await provide((bodies) =>
      Promise.all(bodies.map((body, index) => postSubmission(callers[index % 2]!, body))),
    );
  },
});

function prepareMany(prepareBody: (index: number) => object) {
  return Promise.all(range(COPY_COUNT).map(prepareBody));
}

function createTaxCode(index: number) {
  return String(index).padStart(16, 'A');
}

function countStatusCodes(responses: Response[]) {
  return countBy(responses, ({ statusCode }) => statusCode);
}

describe('a retry after a lost response', () => {
  test('gets the same receipt and stores nothing more', async ({ server, home, clock }) => {
    const submission = await prepareSubmission(home.operator);
    const receipt = readSuccessBody(await postSubmission(home.operator, submission));
    clock.advanceTime({ minutes: 5 });

    expect((await postSubmission(home.operator, submission)).json()).toEqual(receipt);
    expect(await listStoredVersions(server, home.id)).toHaveLength(1);
    expect(await listAuditEntries(server, home.id)).toHaveLength(1);
  });

  test('of an edit does not conflict with itself', async ({ home }) => {
    const edit = await prepareEdit(home.operator, await createService(home.operator));
    const receipt = readSuccessBody(await postSubmission(home.operator, edit));

    expect((await postSubmission(home.operator, edit)).json()).toEqual(receipt);
  });

  test('gets its receipt after a later edit and a reassignment', async ({ server, home }) => {
    const service = await createService(home.operator);
    const edit = await prepareEdit(home.operator, service);
    const receipt = readSuccessBody(await postSubmission(home.operator, edit));
    await postSubmission(home.owner, await prepareEdit(home.owner, { ...service, version: 2 }));
    await assignService(server.database, service.remoteId, [], server.clock.now());

    expect((await postSubmission(home.operator, edit)).json()).toEqual(receipt);
  });

  test('gets its receipt after its author has left the home', async ({
    server,
    home,
    otherHome,
  }) => {
    const submission = await prepareSubmission(home.operator);
    const receipt = readSuccessBody(await postSubmission(home.operator, submission));
    await addUserToHome(server.database, home.operator.user.id, otherHome.id);
    await removeUserFromHome(server.database, home.operator.user.id, home.id);

    expect((await postSubmission(home.operator, submission)).json()).toEqual(receipt);
  });

  test('cannot change the accepted content', async ({ server, home }) => {
    const submission = await prepareSubmission(home.operator);
    await postSubmission(home.operator, submission);

    await postSubmission(home.operator, { ...submission, content: addPhoto(submission.content) });

    expect(await listStoredVersions(server, home.id)).toMatchObject([{ content: { photo: null } }]);
  });

  test('gives no receipt to another user', async ({ home }) => {
    const submission = await prepareSubmission(home.operator);
    await postSubmission(home.operator, submission);

    expect((await postSubmission(home.otherOperator, submission)).statusCode).toBe(404);
  });

  test('with a new submissionId gets a 409 that names the service', async ({ home }) => {
    const submission = await prepareSubmission(home.operator);
    const { remoteId } = (await postSubmission(home.operator, submission)).json();

    const response = await postSubmission(home.operator, {
      ...submission,
      submissionId: randomUUID(),
    });

    expect(response.statusCode).toBe(409);
    expect(response.json()).toMatchObject({ remoteId });
  });
});

describe('twenty concurrent posts across two instances', () => {
  test('of one submission store one service', async ({ server, home, postToBothInstances }) => {
    const submission = await prepareSubmission(home.operator);

    const responses = await postToBothInstances(await prepareMany(() => submission));

    expect(countStatusCodes(responses)).toEqual({ 200: COPY_COUNT });
    expect(uniq(responses.map(({ body }) => body))).toHaveLength(1);
    expect(await listStoredVersions(server, home.id)).toHaveLength(1);
    expect(await listAuditEntries(server, home.id)).toMatchObject([{ action: 'create' }]);
  });

  test('of one localId create one service', async ({ home, postToBothInstances }) => {
    const localId = randomUUID();
    const submissions = await prepareMany((index) => {
      const content = createSignedContent({ 'deceased.taxCode': createTaxCode(index) });
      return prepareSubmission(home.operator, { localId, content });
    });

    const responses = await postToBothInstances(submissions);

    expect(countStatusCodes(responses)).toEqual({ 200: 1, 409: COPY_COUNT - 1 });
  });

  test.for([
    ['under two names', { 'deceased.firstName': 'Rosina' }],
    ['with and without a tax code', { 'deceased.taxCode': '', 'deceased.hasNoTaxCode': true }],
  ] as const)(
    'of one deceased %s create one service',
    async ([, fields], { home, postToBothInstances }) => {
      const submissions = await prepareMany((index) =>
        prepareSubmission(home.operator, { content: createSignedContent(index % 2 ? fields : {}) }),
      );

      const responses = await postToBothInstances(submissions);

      expect(countStatusCodes(responses)).toEqual({ 200: 1, 422: COPY_COUNT - 1 });
    },
  );

  test('of edits to one version store one', async ({ home, postToBothInstances }) => {
    const service = await createService(home.operator);
    const edits = await prepareMany((index) => {
      const deceased = { ...service.content.deceased, taxCode: createTaxCode(index) };
      return prepareEdit(home.operator, service, { ...service.content, deceased });
    });

    const responses = await postToBothInstances(edits);

    expect(countStatusCodes(responses)).toEqual({ 200: 1, 409: COPY_COUNT - 1 });
  });

  test('of different services get consecutive references', async ({
    home,
    postToBothInstances,
  }) => {
    const submissions = await prepareMany((index) => {
      const content = createSignedContent({ 'deceased.taxCode': createTaxCode(index) });
      return prepareSubmission(home.operator, { content });
    });

    const responses = await postToBothInstances(submissions);

    expect(responses.map((response) => response.json().reference).sort()).toEqual(
      range(1, COPY_COUNT + 1).map((number) => `2027-${String(number).padStart(4, '0')}`),
    );
  });
});
