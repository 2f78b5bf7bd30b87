import { Database, type Statement } from '@signalapp/sqlcipher';
import { mapValues } from 'es-toolkit/object';
import type { SqlConnection, SqlValue } from '@/device/sqlDriver';

type BoundValues = (string | number | null | Uint8Array<ArrayBuffer>)[];

/** The phone returns a plain Uint8Array where Node returns a Buffer. */
function convertRow<Row>(row: object) {
  return mapValues(row, (value) => (Buffer.isBuffer(value) ? new Uint8Array(value) : value)) as Row;
}

/** Opens real SQLCipher, with no key yet. `beforeStatement` can throw to fail a statement. */
export function openNodeSqlConnection(
  filePath: string,
  beforeStatement: (sql: string) => void = () => {},
): SqlConnection {
  const database = new Database(filePath);
  // SQLCipher otherwise prints an error for each wrong key that a test tries.
  database.exec('PRAGMA cipher_log_level = NONE');

  function executeStatement<Result>(sql: string, runStatement: (statement: Statement) => Result) {
    beforeStatement(sql);
    const statement = database.prepare(sql);
    try {
      return runStatement(statement);
    } finally {
      statement.close();
    }
  }

  return {
    async exec(sql) {
      beforeStatement(sql);
      database.exec(sql);
    },
    async run(sql, parameters = []) {
      const { changes } = executeStatement(sql, (statement) =>
        statement.run(parameters as BoundValues),
      );
      return { changedRowCount: changes };
    },
    async get<Row>(sql: string, parameters: SqlValue[] = []) {
      const row = executeStatement(sql, (statement) => statement.get(parameters as BoundValues));
      return row ? convertRow<Row>(row) : null;
    },
    async all<Row>(sql: string, parameters: SqlValue[] = []) {
      const rows = executeStatement(sql, (statement) => statement.all(parameters as BoundValues));
      return rows.map((row) => convertRow<Row>(row));
    },
    close: async () => database.close(),
  };
}
