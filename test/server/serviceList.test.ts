import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';
import type { Receipt, ServicePage } from '@/shared/contract/services';
import { createSignedContent } from '../support/fixtures/serviceFixtures';
import { serverTest as test } from '../support/server/serverTest';
import {
  createService,
  postSubmission,
  prepareEdit,
  prepareSubmission,
  readSuccessBody,
} from '../support/server/serviceRequests';
import type { TestCaller } from '../support/server/testHome';

function createNamedService(caller: TestCaller, firstName: string, lastName: string) {
  const content = createSignedContent({
    'deceased.firstName': firstName,
    'deceased.lastName': lastName,
    'deceased.taxCode': '',
    'deceased.hasNoTaxCode': true,
  });
  return createService(caller, content);
}

async function getPage(caller: TestCaller, query: Record<string, string> = {}) {
  return readSuccessBody<ServicePage>(await caller.sendRequest({ url: '/services', query }));
}

async function listNames(caller: TestCaller, query?: Record<string, string>) {
  return (await getPage(caller, query)).items.map(({ deceasedName }) => deceasedName);
}

describe('GET /services', () => {
  test('returns summaries without the content', async ({ home }) => {
    const { remoteId, reference, version, updatedAt } = await createService(home.operator);

    expect(await getPage(home.operator)).toEqual({
      items: [
        {
          remoteId,
          localId: expect.any(String),
          reference,
          version,
          updatedAt,
          deceasedName: 'Rosa Bellini',
        },
      ],
      nextCursor: null,
    });
  });

  test('returns the creating localId after an edit with another one', async ({ home }) => {
    const submission = await prepareSubmission(home.operator);
    const { remoteId } = readSuccessBody<Receipt>(await postSubmission(home.operator, submission));
    const edit = { remoteId, baseVersion: 1, content: submission.content };
    await postSubmission(home.owner, await prepareSubmission(home.owner, edit));

    const { items } = await getPage(home.operator);

    expect(items).toMatchObject([{ localId: submission.localId, version: 2 }]);
  });

  test('puts the most recently updated first', async ({ home, clock }) => {
    const oldest = await createNamedService(home.operator, 'Anna', 'Zorzi');
    clock.advanceTime({ seconds: 1 });
    await createNamedService(home.operator, 'Aldo', 'Marchetti');
    clock.advanceTime({ seconds: 1 });
    await postSubmission(home.operator, await prepareEdit(home.operator, oldest));

    expect(await listNames(home.operator)).toEqual(['Anna Zorzi', 'Aldo Marchetti']);
  });

  test('pages through equal times without a gap or a repeat', async ({ home, clock }) => {
    for (const index of range(4)) await createNamedService(home.operator, 'Anna', `Zorzi ${index}`);
    const { items: expectedItems } = await getPage(home.operator);

    const firstPage = await getPage(home.operator, { limit: '2' });
    clock.advanceTime({ seconds: 1 });
    await createNamedService(home.operator, 'Aldo', 'Marchetti');
    const lastPage = await getPage(home.operator, { limit: '2', cursor: firstPage.nextCursor! });

    expect([...firstPage.items, ...lastPage.items]).toEqual(expectedItems);
    expect(lastPage.nextCursor).toBeNull();
  });

  test.for(['nicolo', 'NICOLÒ', 'dangelo', 'D’Angelo', "  d'ang,  nic ", '2027-0001', '0001'])(
    'finds a service by %j',
    async (search, { home }) => {
      await createNamedService(home.operator, 'Nicolò', "D'Angelo");
      await createNamedService(home.operator, 'Anna', 'Zorzi');

      expect(await listNames(home.operator, { search })).toEqual(["Nicolò D'Angelo"]);
    },
  );

  test.for(['%', '_', '\\', 'r_sa', "' OR 1=1 --", 'rosa zorzi'])(
    'finds nothing by %j',
    async (search, { home }) => {
      await createService(home.operator);

      expect(await listNames(home.operator, { search })).toEqual([]);
    },
  );
});
