import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { LOGIN_WINDOW_MINUTES, loginLimits } from '../../server/auth/loginThrottle';
import { disableUser, enableUser, resetPassword } from '../../server/auth/users';
import { serverTest } from '../support/server/serverTest';
import { createTestCaller, TEST_PASSWORD, type TestCaller } from '../support/server/testHome';
import type { TestServer } from '../support/server/testServer';

// The addresses only label injected requests. They come from the ranges reserved for examples.
const USER_ADDRESS = '192.0.2.1';
const STRANGER_ADDRESS = '192.0.2.2';
const UNKNOWN_EMAIL = 'nobody@example.test';

const test = serverTest.extend<{ user: TestCaller['user'] }>({
  user: async ({ server, home }, provide) => {
    await provide((await createTestCaller(server, home.id, { password: TEST_PASSWORD })).user);
    await server.database.deleteFrom('loginCounters').execute();
  },
});

function postLogin(server: TestServer, email: string, password: string, address = USER_ADDRESS) {
  return server.api.inject({
    method: 'POST',
    url: '/auth/login',
    remoteAddress: address,
    body: { email, password },
  });
}

function guessPasswords(server: TestServer, email: string, count: number, address: string) {
  return Promise.all(range(count).map(() => postLogin(server, email, 'guess', address)));
}

async function exhaustEmailLimit(server: TestServer, email: string) {
  for (const index of range(loginLimits.email / loginLimits.emailAndAddress)) {
    await guessPasswords(server, email, loginLimits.emailAndAddress, `198.51.100.${index}`);
  }
}

describe('POST /auth/login', () => {
  test('returns tokens, the user and their homes', async ({ server, home, user }) => {
    const response = await postLogin(server, user.email, TEST_PASSWORD);

    expect(response.json()).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      user,
      homes: [{ id: home.id, name: home.name }],
    });
  });

  test('accepts an email with capitals and surrounding spaces', async ({ server, user }) => {
    const response = await postLogin(server, ` ${user.email.toUpperCase()}\u00a0`, TEST_PASSWORD);

    expect(response.statusCode).toBe(200);
  });

  test('accepts an accented password in either Unicode form', async ({ server, user }) => {
    await resetPassword(server.database, user.id, 'perché così'.normalize('NFC'));

    const response = await postLogin(server, user.email, 'perché così'.normalize('NFD'));

    expect(response.statusCode).toBe(200);
  });

  test('gives every kind of failure the same answer', async ({ server, home, user }) => {
    const wrongPassword = await postLogin(server, user.email, 'wrong');
    const unknownEmail = await postLogin(server, UNKNOWN_EMAIL, TEST_PASSWORD);
    const noPassword = await postLogin(server, home.operator.user.email, '');
    await disableUser(server.database, user.id);
    const disabledUser = await postLogin(server, user.email, TEST_PASSWORD);

    for (const response of [wrongPassword, unknownEmail, noPassword, disabledUser]) {
      expect(response.statusCode).toBe(401);
      expect(response.json()).toEqual({
        code: 'invalid_credentials',
        message: 'Wrong email or password',
      });
    }
  });

  test('accepts a user who was enabled again', async ({ server, user }) => {
    await disableUser(server.database, user.id);
    await enableUser(server.database, user.id);

    expect((await postLogin(server, user.email, TEST_PASSWORD)).statusCode).toBe(200);
  });

  test('refuses the old password after a reset', async ({ server, user }) => {
    await resetPassword(server.database, user.id, 'another password');

    expect((await postLogin(server, user.email, TEST_PASSWORD)).statusCode).toBe(401);
  });

  test('stores the password as an Argon2id hash', async ({ server, user }) => {
    const { passwordHash } = await server.database
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', user.id)
      .executeTakeFirstOrThrow();

    expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });
});

describe('sign-in throttle', () => {
  const limit = loginLimits.emailAndAddress;

  test('limits concurrent guesses across instances', async ({ server, secondInstance, user }) => {
    const responses = await Promise.all([
      guessPasswords(server, user.email, limit, STRANGER_ADDRESS),
      guessPasswords(secondInstance, user.email, limit, STRANGER_ADDRESS),
    ]);

    expect(responses.flat().filter(({ statusCode }) => statusCode === 429)).toHaveLength(limit);
  });

  test('treats a known and an unknown email alike', async ({ server, user }) => {
    for (const email of [user.email, UNKNOWN_EMAIL]) {
      await guessPasswords(server, email, limit, USER_ADDRESS);

      const response = await postLogin(server, email, TEST_PASSWORD);

      expect(response.statusCode).toBe(429);
      expect(response.headers['retry-after']).toBe(String(LOGIN_WINDOW_MINUTES * 60));
    }
  });

  test('ends with its window, whatever was refused meanwhile', async ({ server, clock, user }) => {
    await guessPasswords(server, user.email, limit, USER_ADDRESS);
    clock.advanceTime({ minutes: LOGIN_WINDOW_MINUTES - 1 });
    await guessPasswords(server, user.email, limit, USER_ADDRESS);
    clock.advanceTime({ minutes: 1 });

    expect((await postLogin(server, user.email, TEST_PASSWORD)).statusCode).toBe(200);
  });

  test('forgets the failures before a success', async ({ server, user }) => {
    await guessPasswords(server, user.email, limit - 1, USER_ADDRESS);
    await postLogin(server, user.email, TEST_PASSWORD);

    expect((await postLogin(server, user.email, TEST_PASSWORD)).statusCode).toBe(200);
  });

  test('does not let one address lock a user out', async ({ server, user }) => {
    await guessPasswords(server, user.email, loginLimits.email + 1, STRANGER_ADDRESS);

    expect((await postLogin(server, user.email, TEST_PASSWORD)).statusCode).toBe(200);
  });

  test('limits guesses from many addresses, but not a known one', async ({ server, user }) => {
    await postLogin(server, user.email, TEST_PASSWORD);
    await exhaustEmailLimit(server, user.email);

    expect((await postLogin(server, user.email, 'guess', STRANGER_ADDRESS)).statusCode).toBe(429);
    expect((await postLogin(server, user.email, TEST_PASSWORD)).statusCode).toBe(200);
  });

  test('limits one address across emails, whatever it forwards', async ({ server, user }) => {
    await guessPasswords(server, UNKNOWN_EMAIL, loginLimits.address, STRANGER_ADDRESS);

    const response = await server.api.inject({
      method: 'POST',
      url: '/auth/login',
      remoteAddress: STRANGER_ADDRESS,
      headers: { 'x-forwarded-for': USER_ADDRESS },
      body: { email: user.email, password: 'guess' },
    });

    expect(response.statusCode).toBe(429);
  });
});
