import { z } from 'zod';
import { type Database, openDatabase } from '@/db/database';
import { NewerFormatError } from '@/db/databaseErrors';
import type { AppDependencies } from '@/device/appDependencies';
import { WrongDatabaseKeyError } from '@/device/sqlDriver';
import { toHex } from '@/lib/toHex';

const KEY_BYTE_COUNT = 32;

export const databaseFailureSchema = z.enum(['key_lost', 'newer_format', 'unreadable']);
export type DatabaseFailure = z.infer<typeof databaseFailureSchema>;

/** One SQLCipher database and one random key for each user. Calls must not overlap. */
interface UserDatabases {
  hasDatabase(userId: string): Promise<boolean>;
  /**
   * Opens or creates the database. It stays open after the session ends, so that the last autosave
   * of an open wizard still commits.
   */
  openDatabase(userId: string): Promise<Database>;
  deleteDatabase(userId: string): Promise<void>;
}

export function classifyDatabaseFailure(error: unknown): DatabaseFailure {
  if (error instanceof WrongDatabaseKeyError) return 'key_lost';
  return error instanceof NewerFormatError ? 'newer_format' : 'unreadable';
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

  async function connectToDatabase(userId: string): Promise<Database> {
    // A key is created only with its database: a replacement would make unsent work unreadable.
    const keyHex = (await hasDatabase(userId))
      ? await secureStore.getItem(getKeyName(userId))
      : await createKey(userId);
    if (keyHex === null) throw new WrongDatabaseKeyError();
    return openDatabase(await sqlDriver.openDatabase(getDatabaseName(userId), keyHex));
  }

  return {
    hasDatabase,

    async openDatabase(userId) {
      const database = openDatabases.get(userId) ?? (await connectToDatabase(userId));
      openDatabases.set(userId, database);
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
