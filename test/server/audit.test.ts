import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { addUserToHome, removeUserFromHome } from '../../server/auth/memberships';
import { createUnsignedContent, FIXTURE_NOW } from '../support/fixtures/serviceFixtures';
import { serverTest as test } from '../support/server/serverTest';
import {
  createAccessLogEntry,
  createService,
  postSubmission,
  prepareEdit,
} from '../support/server/serviceRequests';
import { listAuditEntries } from '../support/server/storedRows';
import type { TestCaller } from '../support/server/testHome';

function postAccessLog(caller: TestCaller, entries: object[]) {
  return caller.sendRequest({ method: 'POST', url: '/access-log', body: { entries } });
}

describe('a read', () => {
  test.for([
    ['', 'open'],
    ['?purpose=cache', 'download'],
    ['/media/:mediaId', 'open_media'],
  ] as const)(
    'of /services/:remoteId%s is logged as %s',
    async ([suffix, action], { server, home }) => {
      const { remoteId, content } = await createService(home.operator);

      await home.owner.sendRequest({
        url: `/services/${remoteId}${suffix.replace(':mediaId', content.signatures[0]!.id)}`,
      });

      expect(await listAuditEntries(server, home.id)).toMatchObject([
        { action: 'create' },
        { action, serviceId: remoteId, userId: home.owner.user.id, serverTime: FIXTURE_NOW },
      ]);
    },
  );
});

describe('POST /access-log', () => {
  test('stores who, what, the changed fields and both times', async ({ server, home }) => {
    const { remoteId } = await createService(home.operator);
    const change = { action: 'change' as const, changedFields: ['death.doctor'] };
    const occurredAt = '2026-01-08T03:00:00.000Z';

    await postAccessLog(home.operator, [
      createAccessLogEntry(home.id, { ...change, remoteId, occurredAt }),
    ]);

    expect((await listAuditEntries(server, home.id)).at(-1)).toMatchObject({
      ...change,
      serviceId: remoteId,
      userId: home.operator.user.id,
      deviceTime: new Date(occurredAt),
      serverTime: FIXTURE_NOW,
    });
  });

  test('accepts a time with more decimals than PostgreSQL reads', async ({ home }) => {
    const occurredAt = `2027-01-08T03:00:00.${'1'.repeat(200)}Z`;

    const response = await postAccessLog(home.operator, [
      createAccessLogEntry(home.id, { occurredAt }),
    ]);

    expect(response.statusCode).toBe(200);
  });

  test('stores each entry of overlapping batches once', async ({ server, home }) => {
    const [first, second] = [createAccessLogEntry(home.id), createAccessLogEntry(home.id)];

    const [response] = await Promise.all([
      postAccessLog(home.operator, [first, second]),
      postAccessLog(home.operator, [second, first, first]),
    ]);

    expect(response.json()).toEqual({ receivedIds: [first.id, second.id] });
    expect(await listAuditEntries(server, home.id)).toHaveLength(2);
  });

  test("acknowledges and ignores another home's entry", async ({ server, home, otherHome }) => {
    const entry = createAccessLogEntry(otherHome.id);

    const response = await postAccessLog(home.operator, [entry]);

    expect(response.json()).toEqual({ receivedIds: [entry.id] });
    expect(await listAuditEntries(server, otherHome.id)).toEqual([]);
  });

  test('stores an entry for a home that the user has since left', async ({
    server,
    home,
    otherHome,
  }) => {
    await addUserToHome(server.database, home.operator.user.id, otherHome.id);
    await removeUserFromHome(server.database, home.operator.user.id, home.id);

    await postAccessLog(home.operator, [createAccessLogEntry(home.id)]);

    expect(await listAuditEntries(server, home.id)).toHaveLength(1);
  });

  test('links no entry to a service outside its home', async ({ server, home, otherHome }) => {
    const { remoteId } = await createService(otherHome.operator);

    await postAccessLog(home.operator, [
      createAccessLogEntry(home.id, { remoteId }),
      createAccessLogEntry(home.id, { remoteId: randomUUID() }),
    ]);

    expect(await listAuditEntries(server, home.id)).toMatchObject([
      { serviceId: null },
      { serviceId: null },
    ]);
  });
});

describe('the access log of a submission', () => {
  test.for([
    ['an acceptance', 200, {}],
    ['a conflict', 409, { baseVersion: 7 }],
    ['a broken rule', 422, { content: createUnsignedContent() }],
    ['unreadable content', 422, { content: null }],
  ] as const)('is stored once on %s', async ([, statusCode, overrides], { server, home }) => {
    const edit = await prepareEdit(home.operator, await createService(home.operator));
    const body = { ...edit, ...overrides, accessLog: [createAccessLogEntry(home.id)] };

    await postSubmission(home.operator, body);
    const response = await postSubmission(home.operator, body);

    const entries = await listAuditEntries(server, home.id);
    expect(response.statusCode).toBe(statusCode);
    expect(entries.filter(({ deviceEntryId }) => deviceEntryId !== null)).toHaveLength(1);
  });
});

describe('the database', () => {
  test.for([
    "UPDATE audit_log SET action = 'open'",
    'DELETE FROM audit_log',
    'TRUNCATE audit_log',
    "UPDATE service_versions SET content = '{}'",
    'DELETE FROM service_versions',
    'TRUNCATE services CASCADE',
  ])('refuses %s', async (statement, { server }) => {
    await expect(sql.raw(statement).execute(server.database)).rejects.toThrow('append-only');
  });
});
