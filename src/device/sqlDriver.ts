export type SqlValue = string | number | null | Uint8Array;

/**
 * One connection, with no queue and no transaction handling of its own. `parameters` bind to `?`
 * placeholders in order. A BLOB is a `Uint8Array` in both directions.
 */
export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, parameters?: SqlValue[]): Promise<{ changedRowCount: number }>;
  get<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null>;
  all<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** `name` is a file name without a directory. */
export interface SqlDriver {
  /**
   * Opens or creates an encrypted database, with foreign keys, secure delete and a busy timeout
   * on. `keyHex` is 64 hexadecimal digits. Rejects with `WrongDatabaseKeyError` when the key does
   * not decrypt the file.
   */
  openDatabase(name: string, keyHex: string): Promise<SqlConnection>;
  hasDatabase(name: string): Promise<boolean>;
  /** Deletes a closed database and its journal files. A missing database is not an error. */
  deleteDatabase(name: string): Promise<void>;
  getDatabaseSizeBytes(name: string): Promise<number>;
}

export class WrongDatabaseKeyError extends Error {
  override name = 'WrongDatabaseKeyError';

  constructor() {
    super('keyHex does not decrypt the database file');
  }
}
