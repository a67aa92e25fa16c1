import type { Db } from './types';

const connections = new WeakMap<Db, Db>();

/** Notes which connection a transaction runs on, so that it can use the queries already prepared there. */
export function onConnection<Tx extends Db>(connection: Db, tx: Tx): Tx {
  connections.set(tx, connection);
  return tx;
}

/**
 * Builds a hot query once for a database, or once per PostgreSQL connection when given a transaction.
 * Building SQL costs Drizzle more than running it costs PostgreSQL.
 */
export function oncePerDatabase<T>(build: (db: Db) => T): (db: Db) => T {
  const built = new WeakMap<Db, T>();
  return (dbOrTx) => {
    const db = connections.get(dbOrTx) ?? dbOrTx;
    const query = built.get(db) ?? build(db);
    built.set(db, query);
    return query;
  };
}
