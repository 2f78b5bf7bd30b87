import { inspect } from 'node:util';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import type { SqlConnection } from '@/device/sqlDriver';
import { openNodeSqlConnection } from '../../test/fakes/nodeSqlConnection';
import { type Database, openDatabase } from './database';
import { NewerFormatError } from './databaseErrors';
import { migrateDatabase } from './migrations';

let connection: SqlConnection;

beforeEach(() => {
  connection = openNodeSqlConnection(':memory:');
});

describe('an open database', () => {
  let database: Database;

  const insertNote = (text: string) =>
    database.write('services', (sql) => sql.run('INSERT INTO notes VALUES (?)', [text]));
  const listNotes = () => database.read((sql) => sql.all('SELECT text FROM notes'));
  const failAfterInsert = () =>
    database.write('services', async (sql) => {
      await sql.run("INSERT INTO notes VALUES ('uncommitted')");
      throw new Error('operation failed');
    });

  beforeEach(async () => {
    database = await openDatabase(connection);
    await connection.exec('CREATE TABLE notes (text TEXT)');
  });
  afterEach(() => database.close());

  it('rolls back a failed write and commits one that overlaps it', async () => {
    await Promise.allSettled([failAfterInsert(), insertNote('committed')]);

    expect(await listNotes()).toEqual([{ text: 'committed' }]);
  });

  it('shows no uncommitted row to a read', async () => {
    const [, notes] = await Promise.allSettled([failAfterInsert(), listNotes()]);

    expect(notes).toEqual({ status: 'fulfilled', value: [] });
  });

  it('notifies a listener only of the commits of its topic', async () => {
    const listener = vi.fn();
    const unsubscribe = database.subscribe('services', listener);

    await Promise.allSettled([failAfterInsert(), database.write('cache', async () => {})]);
    await insertNote('notified');
    unsubscribe();
    await insertNote('not notified');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('keeps the last commit when the disk is full, and writes again later', async () => {
    await insertNote('before');
    await connection.exec('PRAGMA max_page_count = 1');

    await expect(insertNote('x'.repeat(100_000))).rejects.toThrow('reason=disk is full');
    await insertNote('after');

    expect(await listNotes()).toEqual([{ text: 'before' }, { text: 'after' }]);
  });

  it('leaves bound values out of its errors', async () => {
    vi.spyOn(connection, 'run').mockRejectedValue(new Error("Cannot convert 'Rosa Bellini'"));

    const error = await insertNote('Rosa Bellini').catch((reason: unknown) => reason);

    expect(inspect(error)).toContain('INSERT INTO notes');
    expect(inspect(error)).not.toContain('Bellini');
  });
});

describe('migration', () => {
  const firstScript = 'CREATE TABLE first (id)';
  const listTables = () => connection.all('SELECT name FROM sqlite_master');

  it('runs only the scripts that the database lacks', async () => {
    await migrateDatabase(connection, [firstScript]);
    await migrateDatabase(connection, [firstScript, 'CREATE TABLE second (id)']);

    expect(await listTables()).toEqual([{ name: 'first' }, { name: 'second' }]);
  });

  it('leaves the old format intact when a script fails', async () => {
    await migrateDatabase(connection, [firstScript]);

    const upgrade = migrateDatabase(connection, [firstScript, 'DROP TABLE first; invalid']);

    await expect(upgrade).rejects.toThrow();
    expect(await listTables()).toEqual([{ name: 'first' }]);
    expect(await connection.get('PRAGMA user_version')).toEqual({ user_version: 1 });
  });

  it('refuses the format of a later release', async () => {
    await connection.exec('PRAGMA user_version = 999');

    await expect(openDatabase(connection)).rejects.toThrow(NewerFormatError);
  });
});
