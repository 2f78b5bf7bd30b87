import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createFakeDependencies, type FakeDependencies } from './createFakeDependencies';

// The wipe and restart tests prove something only if these fakes can expose a fault.

const KEY_HEX = 'ab'.repeat(32);
let dependencies: FakeDependencies;

beforeEach(() => {
  dependencies = createFakeDependencies({ fetch: async () => new Response('') });
});
afterEach(() => dependencies.disposeDevice());

async function openDatabaseWithRow() {
  const connection = await dependencies.sqlDriver.openDatabase('user.db', KEY_HEX);
  await connection.exec('CREATE TABLE people (name TEXT)');
  await connection.run('INSERT INTO people VALUES (?)', ['Bellini']);
  return connection;
}

describe('readDecryptedBytes', () => {
  it('finds a row that was deleted without secure delete', async () => {
    const connection = await openDatabaseWithRow();
    await connection.exec('PRAGMA secure_delete = OFF; DELETE FROM people');
    expect(dependencies.sqlDriver.readDecryptedBytes().includes('Bellini')).toBe(true);
  });
});

describe('restart', () => {
  it('keeps committed rows and rolls back an open transaction', async () => {
    const connection = await openDatabaseWithRow();
    await connection.exec("BEGIN; INSERT INTO people VALUES ('Ferrante')");

    const nextConnection = await dependencies
      .restartProcess()
      .sqlDriver.openDatabase('user.db', KEY_HEX);

    expect(await nextConnection.all('SELECT name FROM people')).toEqual([{ name: 'Bellini' }]);
  });

  it("cancels the killed launch's timers", async () => {
    const callback = vi.fn();
    dependencies.clock.startTimer(callback, 500);
    await dependencies.restartProcess().clock.advance(500);
    expect(callback).not.toHaveBeenCalled();
  });

  it("never settles the killed launch's request", async () => {
    const onSettled = vi.fn();
    void dependencies.fetch('https://office.test/health', {}).finally(onSettled);
    await dependencies.restartProcess().clock.advance(0);
    expect(onSettled).not.toHaveBeenCalled();
  });
});
