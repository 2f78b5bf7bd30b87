import { type Database, openDatabase } from '@/db/database';
import type { AppDependencies } from '@/device/appDependencies';
import { WrongDatabaseKeyError } from '@/device/sqlDriver';
import { toHex } from '@/lib/toHex';

const KEY_BYTE_COUNT = 32;

/** One SQLCipher database and one random key for each user. Calls must not overlap. */
interface UserDatabases {
  hasDatabase(userId: string): Promise<boolean>;
  /**
   * Opens or creates the database. Resolves to null when it exists and its key is lost. It stays
   * open after the session ends, so that the last autosave of an open wizard still commits.
   */
  openDatabase(userId: string): Promise<Database | null>;
  deleteDatabase(userId: string): Promise<void>;
}

export function getDatabaseName(userId: string): string {
  return `user-${userId}.db`;
}

function getKeyName(userId: string): string {
  return `databaseKey.${userId}`;
}

export function createUserDatabases({
  sqlDriver,
  secureStore,
  cryptography,
}: AppDependencies): UserDatabases {
  const openDatabases = new Map<string, Database>();

  function hasDatabase(userId: string): Promise<boolean> {
    return sqlDriver.hasDatabase(getDatabaseName(userId));
  }

  async function createKey(userId: string): Promise<string> {
    const keyHex = toHex(await cryptography.getRandomBytes(KEY_BYTE_COUNT));
    await secureStore.setItem(getKeyName(userId), keyHex);
    return keyHex;
  }

  async function connectToDatabase(userId: string): Promise<Database | null> {
    // A key is created only with its database: a replacement would make unsent work unreadable.
    const keyHex = (await hasDatabase(userId))
      ? await secureStore.getItem(getKeyName(userId))
      : await createKey(userId);
    if (keyHex === null) return null;
    try {
      return await openDatabase(await sqlDriver.openDatabase(getDatabaseName(userId), keyHex));
    } catch (error) {
      if (error instanceof WrongDatabaseKeyError) return null;
      throw error;
    }
  }

  return {
    hasDatabase,

    async openDatabase(userId) {
      const database = openDatabases.get(userId) ?? (await connectToDatabase(userId));
      if (database) openDatabases.set(userId, database);
      return database;
    },

    async deleteDatabase(userId) {
      await openDatabases.get(userId)?.close();
      openDatabases.delete(userId);
      await sqlDriver.deleteDatabase(getDatabaseName(userId));
      await secureStore.deleteItem(getKeyName(userId));
    },
  };
}
