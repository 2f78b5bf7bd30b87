import { noop } from 'es-toolkit/function';
import type { SqlConnection, SqlValue } from '@/device/sqlDriver';
import { DatabaseError } from './databaseErrors';

/** The connection as a repository sees it, for the duration of one `read` or `write`. */
export type Sql = Omit<SqlConnection, 'close'>;

function rejectWithDatabaseError(statement: string): (driverError: unknown) => never {
  return (driverError) => {
    throw new DatabaseError(statement, driverError);
  };
}

export function createSql(connection: SqlConnection): Sql {
  return {
    exec: (script) => connection.exec(script).catch(rejectWithDatabaseError(script)),
    run: (statement, parameters) =>
      connection.run(statement, parameters).catch(rejectWithDatabaseError(statement)),
    get: <Row>(statement: string, parameters?: SqlValue[]) =>
      connection.get<Row>(statement, parameters).catch(rejectWithDatabaseError(statement)),
    all: <Row>(statement: string, parameters?: SqlValue[]) =>
      connection.all<Row>(statement, parameters).catch(rejectWithDatabaseError(statement)),
  };
}

export async function runInTransaction<Result>(
  sql: Sql,
  operation: (sql: Sql) => Promise<Result>,
): Promise<Result> {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    const result = await operation(sql);
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, so ROLLBACK fails and would hide `error`.
    await sql.exec('ROLLBACK').catch(noop);
    throw error;
  }
}
