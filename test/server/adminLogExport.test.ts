import { readFile } from 'node:fs/promises';
import { describe, expect } from 'vitest';
import { FIXTURE_NOW } from '../support/fixtures/serviceFixtures';
import { adminTest as test } from '../support/server/adminTest';
import {
  createAccessLogEntry,
  createService,
  postSubmission,
  prepareEdit,
  prepareSubmission,
} from '../support/server/serviceRequests';

async function readCsvRows(filePath: string) {
  return (await readFile(filePath, 'utf8')).trimEnd().split('\r\n').slice(1);
}

describe('log export', () => {
  test("gives a draft's entry the reference of its service", async ({
    home,
    runCommand,
    filePath,
  }) => {
    const submission = await prepareSubmission(home.operator);
    const accessLog = [
      createAccessLogEntry(home.id, { localId: submission.localId }),
      createAccessLogEntry(home.id),
    ];
    await postSubmission(home.operator, { ...submission, accessLog });

    await runCommand(['log', 'export', filePath, '--service', '2027-1']);

    expect(await readCsvRows(filePath)).toEqual([
      expect.stringMatching(/"2027-0001".*"open".*"device"/),
      expect.stringMatching(/"2027-0001".*"create".*"server"/),
    ]);
  });

  test('includes the entries of an edit draft from another device', async ({
    home,
    runCommand,
    filePath,
  }) => {
    const edit = await prepareEdit(home.owner, await createService(home.operator));
    const { localId, remoteId } = edit;
    const accessLog = [createAccessLogEntry(home.id, { localId, remoteId })];
    await postSubmission(home.owner, { ...edit, accessLog });

    await runCommand(['log', 'export', filePath, '--service', '2027-1']);

    expect(await readCsvRows(filePath)).toEqual([
      expect.stringMatching(/"create".*"server","operator/),
      expect.stringContaining(`"2027-0001","${localId}","open","","device","owner`),
      expect.stringMatching(/"change".*"server","owner/),
    ]);
  });

  test('lists service show as an open by the office', async ({ home, runCommand, filePath }) => {
    const { reference } = await createService(home.operator);
    await runCommand(['service', 'show', reference]);

    await runCommand(['log', 'export', filePath]);

    expect((await readCsvRows(filePath)).at(-1)).toContain('"2027-0001","","open","","office"');
  });

  test("takes whole days in the home's time zone", async ({
    server,
    home,
    runCommand,
    filePath,
  }) => {
    const serverTimes = [
      '2027-01-07T22:59Z',
      '2027-01-07T23:00Z',
      '2027-01-08T22:59Z',
      '2027-01-08T23:00Z',
    ];
    const entries = serverTimes.map((time) => ({
      homeId: home.id,
      action: 'open' as const,
      serverTime: new Date(time),
    }));
    await server.database.insertInto('auditLog').values(entries).execute();

    await runCommand(['log', 'export', filePath, '--from', '8/1/2027', '--to', '8 gennaio 2027']);

    expect(await readCsvRows(filePath)).toEqual([
      expect.stringContaining('08/01/2027 00:00'),
      expect.stringContaining('08/01/2027 23:59'),
    ]);
  });

  test('writes every entry of a log that spans several batches', async ({
    server,
    home,
    runCommand,
    filePath,
  }) => {
    const entries = Array(4500).fill({ homeId: home.id, action: 'open', serverTime: FIXTURE_NOW });
    await server.database.insertInto('auditLog').values(entries).execute();

    await runCommand(['log', 'export', filePath]);

    expect(await readCsvRows(filePath)).toHaveLength(entries.length);
  });

  test('keeps a spreadsheet from reading a name as a formula', async ({
    server,
    home,
    runCommand,
    filePath,
  }) => {
    await createService(home.operator);
    await server.database
      .updateTable('users')
      .set({ displayName: '=1+1;@"A"' })
      .where('id', '=', home.operator.user.id)
      .execute();

    await runCommand(['log', 'export', filePath]);

    expect(await readCsvRows(filePath)).toEqual([expect.stringContaining(`,"'=1+1;'@""A"""`)]);
  });

  test('separates columns with semicolons on request', async ({ runCommand, filePath }) => {
    await runCommand(['log', 'export', filePath, '--semicolons']);

    expect(await readFile(filePath, 'utf8')).toMatch(/^\uFEFF"local_time";"server_time";/);
  });

  test('refuses a range that ends before it starts', async ({ runCommand, filePath }) => {
    const { stderr } = await runCommand([
      'log',
      'export',
      filePath,
      '--from',
      '2/1/2027',
      '--to',
      '1/1/2027',
    ]);

    expect(stderr).toContain('--from must not be after --to');
  });
});
