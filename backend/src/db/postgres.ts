import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { describeError } from '../core/describeError';
import { StartupError } from '../core/startupError';
import { isUnavailable } from './errors';
import { onConnection } from './prepared';
import type { Db, OpenDatabase } from './types';

const OPTIONS = { casing: 'snake_case' } as const;

/** With `queryTimeoutMs`, a database that hangs fails as one that is down does. */
export async function connectPostgres(url: string, queryTimeoutMs?: number): Promise<OpenDatabase> {
  const pool = new pg.Pool({
    connectionString: url,
    max: 16,
    connectionTimeoutMillis: 5000,
    query_timeout: queryTimeoutMs,
    keepAlive: true,
  });
  // A dropped connection is an "error" event, which ends the process unless it is heard. Queries that were
  // using it are rejected as well, and the pool replaces it.
  pool.on('connect', (client) => {
    client.on('error', (error) => console.error(`Lost a database connection: ${describeError(error)}`));
    // A database that hangs never closes its side, which would keep this process from ending.
    const { stream } = client.connection;
    stream.once('finish', () => stream.destroy());
  });
  pool.on('error', () => undefined);

  const db: Db = drizzle(pool, OPTIONS);
  const byConnection = new WeakMap<pg.PoolClient, Db>();
  // Drizzle's own version never gives a connection back if BEGIN fails, so restarts would drain the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const connection = byConnection.get(client) ?? drizzle(client, OPTIONS);
    byConnection.set(client, connection);
    let failure: unknown;
    // A connection that timed out may still be inside its transaction. Ending it rolls that back without a wait.
    const giveUp = async (error: unknown) => {
      if (isUnavailable(error)) await client.end();
      throw (failure ??= error);
    };
    return connection
      .transaction((tx) => work(onConnection(connection, tx)).catch(giveUp), config)
      .catch(giveUp)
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
