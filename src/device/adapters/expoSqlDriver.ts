import { File, Paths } from 'expo-file-system';
import { deleteDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '../sqlDriver';
import { unlockDatabase } from '../unlockDatabase';
import { deleteIfExists } from './deleteIfExists';
import { openExpoSqlConnection } from './expoSqlConnection';

/** expo-sqlite's default directory, inside the document directory on both platforms. */
const DATABASE_DIRECTORY_NAME = 'SQLite';
const JOURNAL_SUFFIXES = ['-journal', '-wal', '-shm'];

function getDatabaseFile(name: string): File {
  return new File(Paths.document, DATABASE_DIRECTORY_NAME, name);
}

export const expoSqlDriver: SqlDriver = {
  async openDatabase(name, keyHex) {
    const connection = await openExpoSqlConnection(name);
    await unlockDatabase(connection, keyHex);
    return connection;
  },

  hasDatabase: async (name) => getDatabaseFile(name).exists,

  async deleteDatabase(name) {
    // deleteDatabaseAsync refuses an open database, throws for a missing one and leaves journals.
    if (getDatabaseFile(name).exists) await deleteDatabaseAsync(name);
    JOURNAL_SUFFIXES.forEach((suffix) => deleteIfExists(getDatabaseFile(name + suffix)));
  },

  getDatabaseSizeBytes: async (name) => getDatabaseFile(name).size,
};
