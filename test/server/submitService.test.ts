import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { publishRuleSet } from '../../server/homes/ruleSets';
import {
  createSignedContent,
  createUnsignedContent,
  FIXTURE_NOW,
  fixtureRuleSet,
} from '../support/fixtures/serviceFixtures';
import { serverTest as test } from '../support/server/serverTest';
import {
  createService,
  postSubmission,
  prepareSubmission,
} from '../support/server/serviceRequests';
import { listAuditEntries, listStoredVersions } from '../support/server/storedRows';
import type { TestCaller } from '../support/server/testHome';

async function postContent(caller: TestCaller, content = createSignedContent(), language = 'en') {
  return postSubmission(caller, await prepareSubmission(caller, { content }), language);
}

function createOtherPersonContent() {
  return createSignedContent({ 'deceased.taxCode': 'VDLTTR40A01L424X' });
}

describe('an accepted service', () => {
  test('gets a receipt that echoes submissionId', async ({ home }) => {
    const submission = await prepareSubmission(home.operator);

    const response = await postSubmission(home.operator, submission);

    expect(response.json()).toEqual({
      submissionId: submission.submissionId,
      remoteId: expect.any(String),
      reference: '2027-0001',
      version: 1,
      receivedAt: FIXTURE_NOW.toISOString(),
    });
  });

  test('is returned exactly as it was sent', async ({ home }) => {
    const content = createSignedContent({
      'deceased.firstName': 'Ștefan Nicolò 🌹',
      'deceased.lastName': `D'Angelo"; DROP TABLE services; --`,
      'deceased.birthDate': '1941-03-12',
    });
    const service = await createService(home.operator, content);

    const response = await home.operator.sendRequest({ url: `/services/${service.remoteId}` });

    expect(response.json()).toEqual(service);
  });

  test("is audited with the device's wrong time and the server's", async ({ server, home }) => {
    const submittedAt = '2028-01-08T03:00:00.000Z';
    await postSubmission(home.operator, await prepareSubmission(home.operator, { submittedAt }));

    expect(await listAuditEntries(server, home.id)).toMatchObject([
      {
        action: 'create',
        userId: home.operator.user.id,
        changedFields: expect.arrayContaining(['deceased.lastName', 'signatures']),
        deviceTime: new Date(submittedAt),
        serverTime: FIXTURE_NOW,
      },
    ]);
  });

  test('may have warnings', async ({ home }) => {
    const content = createSignedContent({ 'deceased.idDoc.expiryDate': '2001-01-01' });

    expect((await postContent(home.operator, content)).statusCode).toBe(200);
  });

  test('may have identifiers in capitals', async ({ home }) => {
    const content = createSignedContent();
    content.signatures[0]!.id = randomUUID().toUpperCase();
    const localId = randomUUID().toUpperCase();
    const submission = await prepareSubmission(home.operator, { content, localId });

    expect((await postSubmission(home.operator, submission)).statusCode).toBe(200);
  });
});

describe('reference', () => {
  test('counts in each home separately', async ({ home, otherHome }) => {
    await createService(home.operator);

    const second = await createService(home.owner, createOtherPersonContent());
    const otherHomeFirst = await createService(otherHome.operator);

    expect([second.reference, otherHomeFirst.reference]).toEqual(['2027-0002', '2027-0001']);
  });

  test('gains a digit after 9999', async ({ server, home }) => {
    const counter = { homeId: home.id, year: 2027, lastNumber: 9999 };
    await server.database.insertInto('referenceCounters').values(counter).execute();

    expect((await createService(home.operator)).reference).toBe('2027-10000');
  });

  test("restarts at New Year in the home's time zone", async ({ home, clock }) => {
    const death = { 'death.dateTime': '2026-12-31T10:00:00.000Z' };
    clock.setTime('2026-12-31T22:59:00Z');
    const last = await createService(home.operator, createSignedContent(death));
    clock.setTime('2026-12-31T23:00:00Z');

    const first = await createService(
      home.operator,
      createSignedContent({ ...death, 'deceased.taxCode': 'VDLTTR40A01L424X' }),
    );

    expect([last.reference, first.reference]).toEqual(['2026-0001', '2027-0001']);
  });
});

describe('office validation', () => {
  const futureDeath = createSignedContent({ 'death.dateTime': '2027-06-01T10:00:00.000Z' });

  test('reruns the rule set although the client reports no error', async ({ server, home }) => {
    const response = await postContent(home.operator, futureDeath);

    expect(response.statusCode).toBe(422);
    expect(response.json()).toEqual([
      {
        field: 'death.dateTime',
        step: 'death',
        code: 'in_future',
        message: "Can't be in the future",
        origin: 'office',
      },
    ]);
    expect(await listStoredVersions(server, home.id)).toEqual([]);
  });

  test.for([
    ['it', 'Non può essere nel futuro'],
    ['de-DE, en;q=0.5, IT-CH;q=0.8', 'Non può essere nel futuro'],
    ['fr', "Can't be in the future"],
  ])('follows Accept-Language: %s', async ([language, message], { home }) => {
    const response = await postContent(home.operator, futureDeath, language);

    expect(response.json()).toMatchObject([{ message }]);
  });

  test('applies a newly published rule at once', async ({ server, home }) => {
    await createService(home.operator);
    await publishRuleSet(server.database, home.id, {
      ...fixtureRuleSet,
      rules: [{ kind: 'required', field: 'death.doctor', severity: 'error' }],
    });

    const response = await postContent(home.operator, createOtherPersonContent());

    expect(response.json()).toMatchObject([{ field: 'death.doctor', code: 'required' }]);
  });

  test("requires the principal's signature", async ({ home }) => {
    const response = await postContent(home.operator, createUnsignedContent());

    expect(response.json()).toMatchObject([
      { field: 'signatures.principal', code: 'signature_required' },
    ]);
  });
});

describe('a deceased who is already recorded', () => {
  const noTaxCode = { 'deceased.taxCode': '', 'deceased.hasNoTaxCode': true };

  test('is recognised by tax code', async ({ home }) => {
    await createService(home.operator);

    const response = await postContent(home.otherOperator);

    expect(response.json()).toMatchObject([
      {
        field: 'deceased.taxCode',
        message: 'This person is already recorded in service 2027-0001',
      },
    ]);
  });

  test('is recognised by name and birth date without a tax code', async ({ home }) => {
    await createService(home.operator, createSignedContent(noTaxCode));

    const content = createSignedContent({ ...noTaxCode, 'deceased.lastName': 'BELLÌNI' });

    expect((await postContent(home.operator, content)).json()).toMatchObject([
      { field: 'deceased.lastName', code: 'deceased_already_recorded' },
    ]);
  });

  test.for([
    ['the first', {}, noTaxCode],
    ['the second', noTaxCode, {}],
  ] as const)(
    'is recognised when only %s record has a tax code',
    async ([, first, second], { home }) => {
      await createService(home.operator, createSignedContent(first));

      const response = await postContent(home.operator, createSignedContent(second));

      expect(response.json()).toMatchObject([{ code: 'deceased_already_recorded' }]);
    },
  );

  test('is not confused with a namesake who has another tax code', async ({ home }) => {
    await createService(home.operator);

    expect((await postContent(home.operator, createOtherPersonContent())).statusCode).toBe(200);
  });

  test('is not confused with a namesake born on another day', async ({ home }) => {
    await createService(home.operator, createSignedContent(noTaxCode));

    const content = createSignedContent({ ...noTaxCode, 'deceased.birthDate': '1950-01-01' });

    expect((await postContent(home.operator, content)).statusCode).toBe(200);
  });
});
