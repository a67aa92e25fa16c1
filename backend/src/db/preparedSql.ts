import { sql, type GetColumnData, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { oncePerDatabase } from './prepared';
import type { Db } from './types';

/** A hot read that the query builder cannot express, planned once a connection. Its rows come back as JSON. */
export function preparedSql<Values extends Record<string, unknown>, Row>(
  name: string,
  build: (value: (key: keyof Values & string, type: string) => SQL) => SQL,
) {
  const read = build((key, type) => sql`${sql.placeholder(key)}::${sql.raw(type)}`);
  const query = oncePerDatabase((db) =>
    db
      .select({ row: sql<Row>`to_json(found)` })
      .from(sql`(${read}) as found`)
      .prepare(name),
  );
  return async (db: Db, values: Values) => (await query(db).execute(values)).map(({ row }) => row);
}

// A prepared statement has a fixed number of parameters and columns, so lists go in and come out as JSON.

type Fields = Record<string, PgColumn | SQL>;
type ValueOf<Field> = Field extends PgColumn ? GetColumnData<Field> : Field extends SQL<infer T> ? T : number;
type RowOf<F> = { [Key in keyof F]: ValueOf<F[Key]> };

const listOf = <T>(fields: Record<string, T>, write: (name: SQL, field: T) => SQL) =>
  sql.join(
    Object.entries(fields).map(([key, field]) => write(sql`${sql.identifier(key)}`, field)),
    sql`, `,
  );

/** Rows that a statement reads like a table. Each field has a column's type, or is a number. Pass it `values(rows)`. */
export function givenRows<Columns extends Record<string, PgColumn | 'bigint'>>(columns: Columns) {
  const definitions = listOf(
    columns,
    (name, type) => sql`${name} ${sql.raw(type === 'bigint' ? type : type.getSQLType())}`,
  );
  const fields = Object.keys(columns).map((key) => [key, sql`given.${sql.identifier(key)}`]);
  return {
    table: sql`json_to_recordset(${sql.placeholder('rows')}::json) as given (${definitions})`,
    row: Object.fromEntries(fields) as Record<keyof Columns, SQL>,
    values: (rows: readonly RowOf<Columns>[]) => ({ rows: JSON.stringify(rows) }),
  };
}

const named = (fields: Fields) => listOf(fields, (name, field) => sql`${field} as ${name}`);

/** A subquery whose rows arrive as one array. */
export const selectList = <F extends Fields>(fields: F, from: SQL) =>
  sql<RowOf<F>[]>`(select coalesce(json_agg(listed), '[]') from (select ${named(fields)} ${from}) as listed)`;

/** Fields that arrive as one object, which is quicker to read than a column for each. */
export const selectObject = <F extends Fields>(fields: F) =>
  sql<RowOf<F>>`(select to_json(found) from (select ${named(fields)}) as found)`;

// JSON has no dates, so instants travel as milliseconds.

export const epochMs = (column: PgColumn) => sql<number>`(date_part('epoch', ${column}) * 1000)::int8`;
export const instantAt = (ms: SQL) => sql`(timestamptz 'epoch' + (${ms}) * interval '1 millisecond')`;
