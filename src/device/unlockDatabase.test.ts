import { afterEach, describe, expect, it, vi } from 'vitest';
import { createFakeSqlDriver } from '../../test/fakes/fakeSqlDriver';
import { WrongDatabaseKeyError } from './sqlDriver';
import { unlockDatabase } from './unlockDatabase';

const KEY_HEX = 'ab'.repeat(32);

// The driver runs unlockDatabase on real SQLCipher.
const driver = createFakeSqlDriver();

afterEach(() => {
  driver.closeAllConnections();
  driver.deleteDirectory();
});

async function openDatabaseWithRow() {
  const connection = await driver.openDatabase('user.db', KEY_HEX);
  await connection.exec("CREATE TABLE people (name TEXT); INSERT INTO people VALUES ('Bellini')");
  return connection;
}

describe('unlockDatabase', () => {
  it('leaves no plaintext in the file', async () => {
    await openDatabaseWithRow();
    expect(driver.readRawBytes().includes('Bellini')).toBe(false);
  });

  it('makes a deleted row unrecoverable even with the key', async () => {
    const connection = await openDatabaseWithRow();
    await connection.run('DELETE FROM people');
    expect(driver.readDecryptedBytes().includes('Bellini')).toBe(false);
  });

  it('enforces foreign keys', async () => {
    const connection = await openDatabaseWithRow();
    expect(await connection.get('PRAGMA foreign_keys')).toEqual({ foreign_keys: 1 });
  });

  it('rejects a wrong key and leaves the file unchanged', async () => {
    await (await openDatabaseWithRow()).close();
    const expectedBytes = driver.readRawBytes();

    await expect(driver.openDatabase('user.db', 'cd'.repeat(32))).rejects.toThrow(
      WrongDatabaseKeyError,
    );
    expect(driver.readRawBytes().equals(expectedBytes)).toBe(true);
  });

  it.each(['', 'ab'.repeat(31), `${'a'.repeat(62)}'"`])('rejects the key %j', async (keyHex) => {
    await expect(driver.openDatabase('user.db', keyHex)).rejects.toThrow('64 hexadecimal digits');
  });

  it('refuses and closes a connection to plain SQLite', async () => {
    const plainConnection = {
      exec: vi.fn(),
      run: vi.fn(),
      get: vi.fn().mockResolvedValue(null),
      all: vi.fn(),
      close: vi.fn(),
    };
    await expect(unlockDatabase(plainConnection, KEY_HEX)).rejects.toThrow('lacks SQLCipher');
    expect(plainConnection.close).toHaveBeenCalledOnce();
  });
});
