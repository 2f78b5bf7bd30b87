import { mapValues } from 'es-toolkit/object';
import { type CompiledQuery, type Kysely, type RawBuilder, sql } from 'kysely';
import { Client } from 'pg';
import type { Tables } from './tables';

/** One SQL parameter for each of `Values`, which is bound when the query runs. */
export type Placeholders<Values> = { [Name in keyof Values]: RawBuilder<Values[Name]> };

class Placeholder {
  constructor(readonly name: PropertyKey) {}
}

const statementNamesBySql = new Map<string, string>();

/** Kysely names no statement, and PostgreSQL keeps the plan only of a named one. */
export class StatementNamingClient extends Client {
  override query = ((text: string, values: unknown[]) =>
    super.query({ name: statementNamesBySql.get(text), text, values })) as Client['query'];
}

/**
 * Returns a function that runs the query and resolves to its first row. The query is built once,
 * and planned once for each connection, so its best plan must not depend on `values`, as that of a
 * list or a search does. Every call must pass the same keys.
 */
export function prepareQuery<Values extends object, Row>(
  buildQuery: (
    database: Kysely<Tables>,
    placeholders: Placeholders<Values>,
  ) => Pick<RawBuilder<Row>, 'compile'>,
): (database: Kysely<Tables>, values: Values) => Promise<Row | undefined> {
  let query: CompiledQuery<Row> | undefined;

  function compileQuery(database: Kysely<Tables>, values: Values): CompiledQuery<Row> {
    const placeholders = mapValues(values, (_value, name) => sql.val(new Placeholder(name)));
    const compiledQuery = buildQuery(database, placeholders as Placeholders<Values>).compile(
      database,
    );
    statementNamesBySql.set(compiledQuery.sql, `statement_${statementNamesBySql.size}`);
    return compiledQuery;
  }

  return async (database, values) => {
    query ??= compileQuery(database, values);
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    const { rows } = await database.executeQuery<Row>({ ...query, parameters });
    return rows[0];
  };
}
