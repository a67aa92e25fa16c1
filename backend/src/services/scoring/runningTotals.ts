import { getTableColumns, getTableName, sql, type InferSelectModel, type SQL } from 'drizzle-orm';
import { alias, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import { oncePerDatabase } from '../../db/prepared';
import { givenRows } from '../../db/preparedSql';
import type { Db } from '../../db/types';

/** Adds rows to a table of running totals: `amounts` are summed, and the table's other columns are its key. */
export function runningTotals<Table extends PgTable, Amount extends string>(
  typedTable: Table,
  amounts: (Amount & keyof InferSelectModel<Table>)[],
) {
  type Row = InferSelectModel<Table> & Record<Amount, number>;
  const table: PgTable = typedTable;
  const columns: Record<string, PgColumn> = getTableColumns(table);
  const excluded: Record<string, PgColumn> = getTableColumns(alias(table, 'excluded'));
  const key = Object.entries(columns).filter(([name]) => !amounts.some((amount) => amount === name));
  const keyOf = (row: Record<string, unknown>) => key.map(([name]) => row[name]).join();
  const given = givenRows(columns);
  const givenKey = key.map(([name]) => given.row[name] as SQL);

  const upsert = (db: Db) =>
    db
      .insert(table)
      // Every transaction takes its rows in the same order, so two cannot deadlock.
      .select(sql`select * from ${given.table} order by ${sql.join(givenKey, sql`, `)}`)
      .onConflictDoUpdate({
        target: key.map(([, column]) => column),
        set: Object.fromEntries(amounts.map((name) => [name, sql`${columns[name]} + ${excluded[name]}`])),
      });
  const name = `add_to_${getTableName(table)}`;
  const add = oncePerDatabase((db) => upsert(db).prepare(name));
  const addAndRead = oncePerDatabase((db) => upsert(db).returning().prepare(`${name}_and_read`));

  /** One statement may touch a total only once. */
  function sumByKey(rows: Row[]): Map<string, Row> {
    const sums = new Map<string, Row>();
    for (const row of rows) {
      const rowKey = keyOf(row);
      const sum: Record<Amount, number> | undefined = sums.get(rowKey);
      if (sum) for (const name of amounts) sum[name as Amount] += row[name];
      else sums.set(rowKey, { ...row });
    }
    return sums;
  }

  return {
    async add(tx: Db, rows: Row[]): Promise<void> {
      if (rows.length > 0) await add(tx).execute(given.values([...sumByKey(rows).values()]));
    },

    /** Returns each total that it touched, and how much it added to it. */
    async addAndRead(tx: Db, rows: Row[]): Promise<{ total: Row; added: Row }[]> {
      if (rows.length === 0) return [];
      const sums = sumByKey(rows);
      const totals = await addAndRead(tx).execute(given.values([...sums.values()]));
      return totals.map((total) => ({ total: total as Row, added: sums.get(keyOf(total)) as Row }));
    },
  };
}
