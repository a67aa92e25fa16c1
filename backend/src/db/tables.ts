import { sql } from 'drizzle-orm';
import type { Db } from './types';

export type Table = {
  name: string;
  /** Without the generated ones, which cannot be written. */
  columns: string[];
  /** The other tables that it refers to. */
  parents: string[];
  holdsFiles: boolean;
};

/** Every table, each after those it refers to. It asks the catalogue, so a new table cannot be forgotten. */
export async function listTables(db: Db): Promise<Table[]> {
  const { rows } = await db.execute<Table>(sql`
    select t.relname as name,
      array(select attname::text from pg_attribute
            where attrelid = t.oid and attnum > 0 and not attisdropped and attgenerated = ''
            order by attnum) as columns,
      array(select p.relname::text from pg_constraint join pg_class p on p.oid = confrelid
            where conrelid = t.oid and confrelid <> t.oid) as parents,
      exists(select from pg_attribute where attrelid = t.oid and atttypid = 'bytea'::regtype) as "holdsFiles"
    from pg_class t
    where t.relkind = 'r' and t.relnamespace = 'public'::regnamespace
    order by t.relname`);
  const ordered = new Set<Table>();
  function add(table: Table) {
    rows.filter(({ name }) => table.parents.includes(name)).forEach(add);
    ordered.add(table);
  }
  rows.forEach(add);
  return [...ordered];
}
