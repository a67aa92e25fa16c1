import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { describeError } from '../core/describeError';
import { StartupError } from '../core/startupError';
import { onConnection } from './prepared';
import type { Db, OpenDatabase } from './types';

const OPTIONS = { casing: 'snake_case' } as const;

export async function connectPostgres(url: string): Promise<OpenDatabase> {
  const pool = new pg.Pool({
    connectionString: url,
    max: 16,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
  });
  // A dropped connection is an "error" event, which ends the process unless it is heard. Queries that were
  // using it are rejected as well, and the pool replaces it.
  pool.on('connect', (client) =>
    client.on('error', (error) => console.error(`Lost a database connection: ${describeError(error)}`)),
  );
  pool.on('error', () => undefined);

  const db: Db = drizzle(pool, OPTIONS);
  const byConnection = new WeakMap<pg.PoolClient, Db>();
  // Drizzle's own version never gives a connection back if BEGIN fails, so restarts would drain the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const connection = byConnection.get(client) ?? drizzle(client, OPTIONS);
    byConnection.set(client, connection);
    return connection
      .transaction((tx) => work(onConnection(connection, tx)), config)
      .finally(() => client.release());
  };

  try {
    await pool.query('select 1');
  } catch (cause) {
    await pool.end();
    // A host with several addresses fails with a code and no message.
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new StartupError(`Cannot connect to the PostgreSQL in DATABASE_URL: ${message || code}`, { cause });
  }
  return { db, close: () => pool.end() };
}
