import { readFile, writeFile } from 'node:fs/promises';
import { describe, expect } from 'vitest';
import type { OfficeCopy } from '@/shared/contract/services';
import { getRuleSet } from '../../server/homes/ruleSets';
import { createSignedContent, fixtureRuleSet } from '../support/fixtures/serviceFixtures';
import { adminTest as test } from '../support/server/adminTest';
import { createService } from '../support/server/serviceRequests';

describe('service', () => {
  test("list finds only the home's services", async ({ home, otherHome, runCommand }) => {
    await createService(home.operator);
    await createService(otherHome.operator);

    const { stdout } = await runCommand(['service', 'list', 'bellini', 'rosa']);

    expect(stdout.match(/2027-0001 +1 +08\/01\/2027 04:00 +Rosa Bellini/g)).toHaveLength(1);
  });

  test('show escapes control characters in a value', async ({ home, runCommand }) => {
    await createService(home.operator, createSignedContent({ 'death.place': 'A\r\u009B2J\u202E' }));

    expect((await runCommand(['service', 'show', '1/2027'])).stdout).toContain(
      'A\\u000d\\u009b2J\\u202e',
    );
  });

  test('show names a reference that the home lacks', async ({ otherHome, runCommand }) => {
    await createService(otherHome.operator);

    expect((await runCommand(['service', 'show', '2027-1'])).stderr).toContain(
      'Unknown service: reference=2027-1',
    );
  });

  test('assign gives access to the new assignee only', async ({ home, runCommand }) => {
    const { reference, remoteId } = await createService(home.operator);
    const request = { url: `/services/${remoteId}` };

    await runCommand(['service', 'assign', reference, home.otherOperator.user.email]);

    expect((await home.otherOperator.sendRequest(request)).statusCode).toBe(200);
    expect((await home.operator.sendRequest(request)).statusCode).toBe(404);
  });

  test('assign names a user of another home', async ({ home, otherHome, runCommand }) => {
    const { reference } = await createService(home.operator);
    const { email } = otherHome.operator.user;

    expect((await runCommand(['service', 'assign', reference, email])).stderr).toContain(
      `email=${email}`,
    );
  });

  test('update stores a new version', async ({ home, runCommand }) => {
    const { reference, remoteId } = await createService(home.operator);

    await runCommand(['service', 'update', reference, 'funeral.dateTime=11/1/2027 15.30']);

    const response = await home.operator.sendRequest({ url: `/services/${remoteId}` });
    expect(response.json<OfficeCopy>()).toMatchObject({
      version: 2,
      content: { funeral: { dateTime: '2027-01-11T14:30:00.000Z' } },
    });
  });

  test('update refuses a value that breaks a rule', async ({ home, runCommand }) => {
    const { reference } = await createService(home.operator);

    const result = await runCommand([
      'service',
      'update',
      reference,
      'funeral.dateTime=1/1/2027 9',
    ]);

    expect(result).toMatchObject({
      exitCode: 2,
      stderr: expect.stringContaining('funeral.dateTime: Must be after the death'),
    });
  });

  test('link prints an address that opens the document', async ({ home, runCommand }) => {
    const { reference } = await createService(home.operator);

    const { stdout } = await runCommand(['service', 'link', reference, 'mandate']);

    expect(await (await fetch(stdout.trim())).text()).toContain('Rosa Bellini');
  });

  test('link lists the documents that apply instead', async ({ home, runCommand }) => {
    const { reference } = await createService(home.operator);

    expect((await runCommand(['service', 'link', reference, 'death_notice'])).stderr).toContain(
      'It has: mandate, death_declaration, burial_request',
    );
  });
});

describe('rules', () => {
  const editedRuleSet = { ...fixtureRuleSet, firmName: 'Onoranze Città di Opčine' };
  const windowsText = JSON.stringify(editedRuleSet, null, 2).replaceAll('\n', '\r\n');

  test('export writes the current rule set', async ({ runCommand, filePath }) => {
    await runCommand(['rules', 'export', filePath]);

    expect(JSON.parse(await readFile(filePath, 'utf8'))).toEqual(fixtureRuleSet);
  });

  test('export keeps an existing file', async ({ runCommand, filePath }) => {
    await writeFile(filePath, 'edited');

    expect((await runCommand(['rules', 'export', filePath])).exitCode).toBe(2);
    expect(await readFile(filePath, 'utf8')).toBe('edited');
  });

  test.for<[string, Buffer]>([
    ['UTF-8', Buffer.from(windowsText)],
    ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${windowsText}`)],
    ['UTF-8 with decomposed accents', Buffer.from(windowsText.normalize('NFD'))],
    ['UTF-16 LE', Buffer.from(`\uFEFF${windowsText}`, 'utf16le')],
    ['UTF-16 BE', Buffer.from(`\uFEFF${windowsText}`, 'utf16le').swap16()],
  ])('publish reads %s', async ([, bytes], { server, home, runCommand, filePath }) => {
    await writeFile(filePath, bytes);

    await runCommand(['rules', 'publish', filePath]);

    expect(await getRuleSet(server.database, home.id)).toEqual(editedRuleSet);
  });

  test.for<[string, string | Buffer]>([
    ['Save it with the encoding UTF-8', Buffer.from(windowsText, 'latin1')],
    ['at line 4', windowsText.replace('"it",', '"it"')],
    [
      'rules[1].field: Unknown field',
      windowsText.replace('principal.lastName', 'principal.surname'),
    ],
  ])(
    'publish changes nothing and reports "%s"',
    async ([expectedMessage, fileContent], { server, home, runCommand, filePath }) => {
      await writeFile(filePath, fileContent);

      const result = await runCommand(['rules', 'publish', filePath]);

      expect(result).toMatchObject({
        exitCode: 2,
        stderr: expect.stringContaining(expectedMessage),
      });
      expect(await getRuleSet(server.database, home.id)).toEqual(fixtureRuleSet);
    },
  );
});
