import { getTableColumns, sql, type InferSelectModel, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias, type PgColumn, type PgTable, type PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Db } from '../../db/types';

type ColumnName<Table extends PgTable> = keyof InferSelectModel<Table> & string;

/** Between them, `key` and `amounts` give each column of the table a value, read from `from`. */
interface Additions<Table extends PgTable, Amount extends ColumnName<Table>> {
  key: Record<Exclude<ColumnName<Table>, NoInfer<Amount>>, SQLWrapper>;
  amounts: Record<Amount, SQLWrapper>;
  from: SQL;
}

/** The statement that sums the amounts by key, and adds them to a table of running totals. */
export function addTo<Table extends PgTable, Amount extends ColumnName<Table>>(
  db: Db,
  table: Table,
  { key, amounts, from }: Additions<Table, Amount>,
) {
  const columns: [string, PgColumn][] = Object.entries(getTableColumns(table));
  const excluded: Record<string, PgColumn> = getTableColumns(alias<PgTable, string>(table, 'excluded'));
  const values: Record<string, SQLWrapper> = { ...key, ...amounts };
  const selected = columns.map(([name]) => (name in key ? values[name] : sql`sum(${values[name]})`));
  const keyPositions = sql.raw(columns.flatMap(([name], index) => (name in key ? index + 1 : [])).join());
  const added = columns
    .filter(([name]) => name in amounts)
    .map(([name, column]) => [name, sql`${column} + ${excluded[name]}`] as const);
  return (
    db
      .insert(table)
      // Every transaction takes its rows in the same order, so two cannot deadlock.
      .select(
        sql`select ${sql.join(selected, sql`, `)} ${from} group by ${keyPositions} order by ${keyPositions}`,
      )
      .onConflictDoUpdate({
        target: columns.flatMap(([name, column]) => (name in key ? column : [])),
        set: Object.fromEntries(added) as PgUpdateSetSource<Table>,
      })
  );
}
