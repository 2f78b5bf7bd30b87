import { describe, expect } from 'vitest';
import type { SessionResponse } from '@/shared/contract/auth';
import { findEnabledUser } from '../../server/auth/users';
import { adminTest as test } from '../support/server/adminTest';
import { createService } from '../support/server/serviceRequests';
import { createTestDatabase } from '../support/server/testDatabase';
import { TEST_PASSWORD } from '../support/server/testHome';
import type { TestServer } from '../support/server/testServer';

function signIn(server: TestServer, email: string) {
  return server.api.inject({
    method: 'POST',
    url: '/auth/login',
    body: { email, password: TEST_PASSWORD },
  });
}

describe('the command line', () => {
  test('prints help without a database', async ({ runCommand }) => {
    const result = await runCommand(['user', 'create', '--help'], {
      environment: { DATABASE_URL: '' },
    });

    expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('--sso-only') });
  });

  test('exits with 2 and a suggestion for a misspelt command', async ({ runCommand }) => {
    expect(await runCommand(['users'])).toMatchObject({
      exitCode: 2,
      stderr: expect.stringContaining('Did you mean user?'),
    });
  });

  test('exits with 1 and the cause when the database is unusable', async ({
    server,
    runCommand,
  }) => {
    const environment = {
      DATABASE_URL: server.configuration.databaseUrl.replace('cipresso_test_', 'missing_'),
    };

    expect(await runCommand(['home', 'list'], { environment })).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/DATABASE_URL.*missing_/),
    });
  });
});

describe('home', () => {
  test('create migrates an empty database', async ({ runCommand, onTestFinished }) => {
    const database = await createTestDatabase({ isMigrated: false });
    onTestFinished(() => database.drop());
    const environment = { DATABASE_URL: database.url };

    await runCommand(['home', 'create', 'Impresa Carsica'], { environment });

    expect((await runCommand(['home', 'list'], { environment })).stdout).toContain(
      'Impresa Carsica',
    );
  });

  test('create refuses a name that differs only in case', async ({ home, runCommand }) => {
    expect((await runCommand(['home', 'create', home.name.toUpperCase()])).stderr).toContain(
      'Home already exists',
    );
  });

  test('--home matches part of a name, without accents', async ({ runCommand, filePath }) => {
    await runCommand(['home', 'create', 'Pompe Funebri San Nicolò']);

    const { stdout } = await runCommand(['rules', 'export', filePath, '--home', 'san nicolo']);

    expect(stdout).toContain('Pompe Funebri San Nicolò');
  });

  test('--home refuses a name that matches two homes', async ({ otherHome, runCommand }) => {
    expect((await runCommand(['service', 'list', '--home', otherHome.name])).stderr).toContain(
      'must match exactly one',
    );
  });
});

describe('user', () => {
  test('create takes the password from a Windows text file', async ({
    server,
    home,
    runCommand,
  }) => {
    await runCommand(
      ['user', 'create', 'Anna@Example.test', '--name', 'Anna Zorzi', '--role', 'owner'],
      { input: `\uFEFF${TEST_PASSWORD}\r\n` },
    );

    const { user } = (await signIn(server, 'anna@example.test')).json<SessionResponse>();

    expect(user).toMatchObject({ displayName: 'Anna Zorzi', role: 'owner', homeIds: [home.id] });
  });

  test('create --sso-only needs no password', async ({ runCommand }) => {
    expect(
      (await runCommand(['user', 'create', 'sso@example.test', '--name', 'Ugo', '--sso-only']))
        .exitCode,
    ).toBe(0);
  });

  test('add-home keeps the first home', async ({ server, home, otherHome, runCommand }) => {
    await runCommand(['user', 'add-home', home.operator.user.email, otherHome.id]);

    const user = await findEnabledUser(server.database, home.operator.user.email);

    expect(new Set(user?.homeIds)).toEqual(new Set([home.id, otherHome.id]));
  });

  test('remove-home ends access to that home at once', async ({ home, otherHome, runCommand }) => {
    await runCommand(['user', 'add-home', home.owner.user.email, otherHome.id]);

    await runCommand(['user', 'remove-home', home.owner.user.email, home.id]);

    expect((await home.owner.sendRequest({ url: '/services' })).statusCode).toBe(403);
  });

  test("remove-home refuses a user's only home", async ({ home, runCommand }) => {
    const result = await runCommand(['user', 'remove-home', home.owner.user.email, home.id]);

    expect(result).toMatchObject({ exitCode: 2, stderr: expect.stringContaining('only home') });
  });

  test('remove-home refuses a home that the user is not in', async ({
    home,
    otherHome,
    runCommand,
  }) => {
    const { stderr } = await runCommand([
      'user',
      'remove-home',
      home.owner.user.email,
      otherHome.id,
    ]);

    expect(stderr).toContain('not in this home');
  });

  test("set-role ends a former owner's access to unassigned services", async ({
    home,
    runCommand,
  }) => {
    const { remoteId } = await createService(home.operator);

    await runCommand(['user', 'set-role', home.owner.user.email, 'operator']);

    expect((await home.owner.sendRequest({ url: `/services/${remoteId}` })).statusCode).toBe(404);
  });

  test('disable ends access at once', async ({ home, runCommand }) => {
    await runCommand(['user', 'disable', home.operator.user.email]);

    expect((await home.operator.sendRequest({ url: '/rules' })).statusCode).toBe(401);
  });

  test('list shows a user as enabled again after enable', async ({ home, runCommand }) => {
    const { email } = home.operator.user;
    await runCommand(['user', 'disable', email]);
    await runCommand(['user', 'enable', email]);

    expect((await runCommand(['user', 'list'])).stdout).toMatch(new RegExp(`${email}.* enabled`));
  });

  test('reset-password asks twice at a terminal and echoes nothing', async ({
    server,
    home,
    runCommand,
  }) => {
    const { email } = home.operator.user;

    const { stderr } = await runCommand(['user', 'reset-password', email], {
      isTTY: true,
      input: `${TEST_PASSWORD}\r${TEST_PASSWORD}\r`,
    });

    expect(stderr).toBe('Password: \nRepeat the password: \n');
    expect((await signIn(server, email)).statusCode).toBe(200);
  });

  test.for([
    { input: '', isTTY: false, expectedMessage: 'No password was entered' },
    { input: 'short\n', isTTY: false, expectedMessage: 'at least 10 characters' },
    {
      input: `${TEST_PASSWORD}\rmistyped\r`,
      isTTY: true,
      expectedMessage: 'The two passwords differ',
    },
  ])(
    'reset-password reports $expectedMessage',
    async ({ expectedMessage, ...options }, { home, runCommand }) => {
      const result = await runCommand(
        ['user', 'reset-password', home.operator.user.email],
        options,
      );

      expect(result).toMatchObject({
        exitCode: 2,
        stderr: expect.stringContaining(expectedMessage),
      });
    },
  );
});
