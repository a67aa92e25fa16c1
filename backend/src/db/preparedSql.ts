import { sql, type SQL } from 'drizzle-orm';
import { PgDialect, type PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from './types';

const dialect = new PgDialect({ casing: 'snake_case' });

/** A hot statement, built once here and planned once a connection. It runs in or out of a transaction. */
export function preparedSql<Values extends object, Row>(
  name: string,
  build: (value: (key: keyof Values & string, type: string) => SQL) => SQL,
) {
  const query = dialect.sqlToQuery(build((key, type) => sql`${sql.placeholder(key)}::${sql.raw(type)}`));
  return async (db: Db, values: Values): Promise<Row[]> => {
    const prepared = db._.session.prepareQuery(query, undefined, name, false);
    const { rows } = (await prepared.execute(values as Record<string, unknown>)) as { rows: Row[] };
    return rows;
  };
}

/** A JSON array of objects as a table named `given`, whose columns have these keys and types. */
export function givenRows(json: SQL, columns: Record<string, PgColumn>): SQL {
  const definitions = Object.entries(columns).map(([key, column]) => `"${key}" ${column.getSQLType()}`);
  return sql`json_to_recordset(${json}) as given(${sql.raw(definitions.join(', '))})`;
}

export const epochMs = (column: SQL) => sql`(date_part('epoch', ${column}) * 1000)::int8`;
