import type { Db } from './types';

/**
 * Builds a hot query once for a database, or once per PostgreSQL connection when given a transaction.
 * Building SQL costs Drizzle more than running it costs PostgreSQL.
 */
export function oncePerDatabase<T>(build: (db: Db) => T): (db: Db) => T {
  const built = new WeakMap<object, T>();
  return (db) => {
    const query = built.get(db._.session) ?? build(db);
    built.set(db._.session, query);
    return query;
  };
}
