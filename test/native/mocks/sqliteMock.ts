import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { File, Paths } from 'expo-file-system';
import type { SqlConnection, SqlValue } from '@/device/sqlDriver';
import { openNodeSqlConnection } from '../../fakes/nodeSqlConnection';
import { createNativeModule } from './createNativeModule';

// expo-sqlite's native layer over real SQLCipher. Each database also gets an entry in
// expo-file-system's own in-memory mock, where the app looks for it.

type ValuesByIndex = Record<number, SqlValue>;

const directory = mkdtempSync(join(tmpdir(), 'cipresso-sqlite-'));
const openDatabases = new Set<NativeDatabase>();
const getFilePath = (databasePath: string) => join(directory, basename(databasePath));

afterAll(() => rmSync(directory, { recursive: true }));

class NativeDatabase {
  readonly connection: SqlConnection;

  constructor(readonly databasePath: string) {
    this.connection = openNodeSqlConnection(getFilePath(databasePath));
  }

  async initAsync() {
    new File(this.databasePath).create({ intermediates: true, overwrite: true });
    openDatabases.add(this);
  }

  execAsync(sql: string) {
    return this.connection.exec(sql);
  }

  async prepareAsync(statement: NativeStatement, sql: string) {
    statement.sql = sql;
  }

  closeAsync() {
    openDatabases.delete(this);
    return this.connection.close();
  }
}

class NativeStatement {
  sql = '';
  private rows: object[] = [];

  async runAsync({ connection }: NativeDatabase, primitives: ValuesByIndex, blobs: ValuesByIndex) {
    this.rows = await connection.all(this.sql, Object.values({ ...primitives, ...blobs }));
    const counts = await connection.get<object>('SELECT changes() AS changes');
    return { ...counts, firstRowValues: Object.values(this.rows[0] ?? {}) };
  }

  getColumnNamesAsync = async () => Object.keys(this.rows[0] ?? {});
  getAllAsync = async () => this.rows.slice(1).map(Object.values);
  stepAsync = async () => null;
  finalizeAsync = async () => {};
}

export const sqliteModules = {
  ExpoSQLite: createNativeModule({
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: Paths.join(Paths.document, 'SQLite'),
    ensureDatabasePathExistsAsync: async () => {},

    async deleteDatabaseAsync(databasePath: string) {
      if ([...openDatabases].some((database) => database.databasePath === databasePath)) {
        throw new Error('Unable to delete the database that is currently open');
      }
      new File(databasePath).delete();
      rmSync(getFilePath(databasePath));
    },
  }),
};
