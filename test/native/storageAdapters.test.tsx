import './mocks/nativeModules';
import { File, Paths } from 'expo-file-system';
import { expoCryptography } from '@/device/adapters/expoCryptography';
import { expoSecureStore } from '@/device/adapters/expoSecureStore';
import { expoSqlDriver } from '@/device/adapters/expoSqlDriver';
import { expoTemporaryImages } from '@/device/adapters/expoTemporaryImages';
import { WrongDatabaseKeyError } from '@/device/sqlDriver';
import { toHex } from '@/lib/toHex';
import { keychain } from './mocks/keychainMock';

const KEY_HEX = 'ab'.repeat(32);

function createFile(...pathParts: ConstructorParameters<typeof File>) {
  const file = new File(...pathParts);
  file.parentDirectory.create({ idempotent: true });
  file.create();
  return file;
}

describe('expoSqlDriver', () => {
  it('returns text, numbers, nulls and BLOBs as they were bound', async () => {
    const connection = await expoSqlDriver.openDatabase('values.db', KEY_HEX);
    const expectedRow = { name: 'Nicolò', bytes: new Uint8Array([0, 255]), age: 95, note: null };
    await connection.exec('CREATE TABLE people (name, bytes, age, note)');

    await connection.run('INSERT INTO people VALUES (?, ?, ?, ?)', Object.values(expectedRow));

    expect(await connection.all('SELECT * FROM people')).toEqual([expectedRow]);
  });

  it('counts the changed rows', async () => {
    const connection = await expoSqlDriver.openDatabase('count.db', KEY_HEX);
    await connection.exec('CREATE TABLE numbers (value); INSERT INTO numbers VALUES (1), (2)');
    expect(await connection.run('DELETE FROM numbers')).toEqual({ changedRowCount: 2 });
  });

  it('finds a database only once it is created', async () => {
    expect(await expoSqlDriver.hasDatabase('new.db')).toBe(false);
    await expoSqlDriver.openDatabase('new.db', KEY_HEX);
    expect(await expoSqlDriver.hasDatabase('new.db')).toBe(true);
  });

  it('can delete a database after rejecting a wrong key', async () => {
    const connection = await expoSqlDriver.openDatabase('lost.db', KEY_HEX);
    await connection.exec('CREATE TABLE people (name)');
    await connection.close();

    await expect(expoSqlDriver.openDatabase('lost.db', 'cd'.repeat(32))).rejects.toThrow(
      WrongDatabaseKeyError,
    );
    await expoSqlDriver.deleteDatabase('lost.db');

    expect(await expoSqlDriver.hasDatabase('lost.db')).toBe(false);
  });

  it('deletes the journal of a database that is already gone', async () => {
    const journal = createFile(Paths.document, 'SQLite', 'missing.db-journal');
    await expoSqlDriver.deleteDatabase('missing.db');
    expect(journal.exists).toBe(false);
  });
});

describe('expoSecureStore', () => {
  it('rejects a write that does not reach the disk', async () => {
    keychain.isDiskFull = true;
    await expect(expoSecureStore.setItem('key', KEY_HEX)).rejects.toThrow();
  });

  it('reads an entry while the iPhone is locked', async () => {
    await expoSecureStore.setItem('databaseKey', KEY_HEX);
    keychain.isDeviceLocked = true;
    expect(await expoSecureStore.getItem('databaseKey')).toBe(KEY_HEX);
  });
});

describe('expoCryptography', () => {
  it('does not take key bytes from Math.random in a development build', async () => {
    const random = jest.spyOn(Math, 'random');
    expect(await expoCryptography.getRandomBytes(32)).toHaveLength(32);
    expect(random).not.toHaveBeenCalled();
  });

  it('computes the SHA-256 of the standard test vector', async () => {
    const digest = await expoCryptography.computeSha256(new TextEncoder().encode('abc'));
    expect(toHex(digest)).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
  });
});

describe('expoTemporaryImages', () => {
  it('deletes the same image twice without an error', async () => {
    const image = createFile(Paths.cache, 'Camera', 'front.jpg');
    await expoTemporaryImages.deleteImage(image.uri);
    await expoTemporaryImages.deleteImage(image.uri);
    expect(image.exists).toBe(false);
  });

  it.each(['Camera', 'ImagePicker', 'ImageManipulator'])(
    'sweeps the %s directory',
    async (name) => {
      const image = createFile(Paths.cache, name, 'left.jpg');
      await expoTemporaryImages.deleteAllImages();
      expect(image.exists).toBe(false);
    },
  );

  it('keeps the cached fonts in a sweep', async () => {
    const font = createFile(Paths.cache, 'ExponentAsset-1.ttf');
    await expoTemporaryImages.deleteAllImages();
    expect(font.exists).toBe(true);
  });
});
