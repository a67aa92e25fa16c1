import { PGlite } from '@electric-sql/pglite';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import manifest from '../../package.json';
import { drizzleOver } from '../db/embedded';
import { migrate } from '../db/migrations';
import { connectPostgres } from '../db/postgres';
import type { Db, OpenDatabase } from '../db/types';

const EMPTY_CLUSTER = fileURLToPath(
  new URL(
    `../../../node_modules/.cache/pglite-${manifest.dependencies['@electric-sql/pglite']}.tar`,
    import.meta.url,
  ),
);

/** Loading an empty cluster is several times quicker than making one. */
async function emptyCluster(): Promise<Blob> {
  if (!existsSync(EMPTY_CLUSTER)) {
    const client = await PGlite.create();
    const draft = `${EMPTY_CLUSTER}.${randomUUID()}`;
    await mkdir(dirname(draft), { recursive: true });
    await writeFile(draft, Buffer.from(await (await client.dumpDataDir('none')).arrayBuffer()));
    await rename(draft, EMPTY_CLUSTER);
    await client.close();
  }
  return new Blob([await readFile(EMPTY_CLUSTER)]);
}

export async function runStatement(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new, empty database in the PostgreSQL at `serverUrl`. */
export async function createScratchDatabase(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runStatement(serverUrl, `create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { url, drop: () => runStatement(serverUrl, `drop database ${name}`) };
}

/** Without tables. In memory, or in the PostgreSQL that TEST_DATABASE_URL names: only there can a race show. */
export async function connectTestDatabase(): Promise<OpenDatabase> {
  if (!process.env.TEST_DATABASE_URL) {
    const client = await PGlite.create({ loadDataDir: await emptyCluster() });
    return { db: drizzleOver(client), close: () => client.close() };
  }
  const scratch = await createScratchDatabase(process.env.TEST_DATABASE_URL);
  const database = await connectPostgres(scratch.url);
  return { db: database.db, close: () => database.close().then(scratch.drop) };
}

export async function openTestDatabase(): Promise<OpenDatabase> {
  const database = await connectTestDatabase();
  await migrate(database.db);
  return database;
}

/** Every row of every table in PostgreSQL's own text form, read without any of the backup's code. */
export async function readAllTables(db: Db): Promise<Record<string, string[]>> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`set local time zone 'UTC'`);
    const tables = await tx.execute<{ tablename: string }>(
      sql`select tablename from pg_tables where schemaname = 'public'`,
    );
    const contents: Record<string, string[]> = {};
    for (const { tablename } of tables.rows) {
      const { rows } = await tx.execute<{ row: string }>(
        sql`select t::text as row from ${sql.identifier(tablename)} t`,
      );
      contents[tablename] = rows.map(({ row }) => row).sort();
    }
    return contents;
  });
}
