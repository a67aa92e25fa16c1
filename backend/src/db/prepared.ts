import type { Db } from './types';

/** Builds a hot query once per database. Building SQL costs Drizzle more than running it costs PostgreSQL. */
export function oncePerDatabase<T>(build: (db: Db) => T): (db: Db) => T {
  const built = new WeakMap<Db, T>();
  return (db) => {
    const query = built.get(db) ?? build(db);
    built.set(db, query);
    return query;
  };
}
