import { randomUUID } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { SqlConnection } from '@/device/sqlDriver';
import { unlockDatabase } from '@/device/unlockDatabase';
import { decryptPages, PAGE_BYTES } from './decryptPages';
import { openNodeSqlConnection } from './nodeSqlConnection';

const WRITE_PATTERN = /\b(INSERT|UPDATE|DELETE|REPLACE|CREATE|ALTER|DROP)\s/i;

/** Real SQLCipher, on files in a temporary directory that the first open creates. */
export function createFakeSqlDriver() {
  const directory = join(tmpdir(), `cipresso-device-${randomUUID()}`);
  const openConnections = new Map<SqlConnection, { name: string }>();
  const keysByName = new Map<string, string>();
  let areWritesFailing = false;
  let statementHook: ((sql: string) => void) | null = null;

  const getPath = (name: string) => join(directory, name);
  const listFileNames = () => (existsSync(directory) ? readdirSync(directory) : []);

  function beforeStatement(sql: string) {
    statementHook?.(sql);
    if (areWritesFailing && WRITE_PATTERN.test(sql)) throw new Error('database or disk is full');
  }

  function closeConnection(connection: SqlConnection) {
    openConnections.delete(connection);
    return connection.close();
  }

  return {
    async openDatabase(name: string, keyHex: string): Promise<SqlConnection> {
      mkdirSync(directory, { recursive: true });
      const nodeConnection = openNodeSqlConnection(getPath(name), beforeStatement);
      openConnections.set(nodeConnection, { name });
      const connection = { ...nodeConnection, close: () => closeConnection(nodeConnection) };
      await unlockDatabase(connection, keyHex);
      keysByName.set(name, keyHex);
      return connection;
    },
    hasDatabase: async (name: string) => existsSync(getPath(name)),
    async deleteDatabase(name: string) {
      if ([...openConnections.values()].some((connection) => connection.name === name)) {
        throw new Error(`Cannot delete an open database: name=${name}`);
      }
      rmSync(getPath(name), { force: true });
      keysByName.delete(name);
    },
    getDatabaseSizeBytes: async (name: string) => statSync(getPath(name)).size,

    /** Simulates a full disk. */
    setWritesFailing(value: boolean) {
      areWritesFailing = value;
    },
    /** `hook` runs before each statement. It can record it, throw, or kill the process. */
    setStatementHook(hook: typeof statementHook) {
      statementHook = hook;
    },
    /** Overwrites every page but the first, so that the key still opens the file. */
    corruptFiles() {
      for (const path of listFileNames().map(getPath)) {
        writeFileSync(path, readFileSync(path).fill(0xff, PAGE_BYTES));
      }
    },
    listFileNames,
    /** Returns every file as it is on disk, journals included. */
    readRawBytes: () => Buffer.concat(listFileNames().map((name) => readFileSync(getPath(name)))),
    /** Returns every page of every database in plaintext, free pages included. */
    readDecryptedBytes: () =>
      Buffer.concat(
        [...keysByName].map(([name, keyHex]) => decryptPages(readFileSync(getPath(name)), keyHex)),
      ),
    /** Rolls back open transactions, as the next launch does after a kill. */
    closeAllConnections: () => [...openConnections.keys()].forEach(closeConnection),
    deleteDirectory: () => rmSync(directory, { recursive: true, force: true }),
  };
}
