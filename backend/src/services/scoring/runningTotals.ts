import { getTableColumns, getTableName, sql, type InferSelectModel } from 'drizzle-orm';
import { alias, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import { oncePerDatabase } from '../../db/prepared';
import { givenRows } from '../../db/preparedSql';
import type { Db } from '../../db/types';

/**
 * Makes the function that adds rows to a table of running totals: `amounts` are summed, and the table's other
 * columns are its key. That function returns each total that it touched, and how much it added to it.
 */
export function addsToTotals<Table extends PgTable, Amount extends string>(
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

  const upsert = oncePerDatabase((db) =>
    db
      .insert(table)
      .select(sql`select * from ${given.table}`)
      .onConflictDoUpdate({
        target: key.map(([, column]) => column),
        set: Object.fromEntries(amounts.map((name) => [name, sql`${columns[name]} + ${excluded[name]}`])),
      })
      .returning()
      .prepare(`add_to_${getTableName(table)}`),
  );

  return async (tx: Db, rows: Row[]): Promise<{ total: Row; added: Row }[]> => {
    if (rows.length === 0) return [];
    const sums = new Map<string, Row>();
    for (const row of rows) {
      const sum: Record<Amount, number> | undefined = sums.get(keyOf(row));
      if (sum) for (const name of amounts) sum[name as Amount] += row[name];
      else sums.set(keyOf(row), { ...row });
    }
    // Every transaction takes its rows in the same order, so two cannot deadlock.
    const sorted = [...sums].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, sum]) => sum);
    const totals = await upsert(tx).execute(given.values(sorted));
    return totals.map((total) => ({ total: total as Row, added: sums.get(keyOf(total)) as Row }));
  };
}
