import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { MIGRATIONS_DIR } from '../core/paths';
import { StartupError } from '../core/startupError';
import type { Db } from './types';

/** Any number will do, as long as every release uses the same one. */
const MIGRATION_LOCK = 7_310_001;

export const knownMigrations = () => readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });

/** The ids of the migrations that the database has had. Their count is its schema version. */
export async function appliedMigrations(db: Db): Promise<number[]> {
  const { rows } = await db.execute<{ id: string }>(
    sql`select created_at::text as id from drizzle.__drizzle_migrations order by created_at`,
  );
  return rows.map(({ id }) => Number(id));
}

/**
 * Brings the schema to `version`, the newest by default. It keeps Drizzle's own journal, but Drizzle's
 * migrator takes no lock, cannot stop part-way and cannot join the transaction of a restore.
 */
export async function migrate(db: Db, version?: number): Promise<void> {
  const known = knownMigrations();
  await db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    await tx.execute(sql`create schema if not exists drizzle`);
    await tx.execute(sql`
      create table if not exists drizzle.__drizzle_migrations
        (id serial primary key, hash text not null, created_at bigint)`);
    const applied = await appliedMigrations(tx);
    if (applied.some((id, index) => id !== known[index]?.folderMillis)) {
      throw new StartupError(
        'The database has a migration that this release does not know, so it was left untouched. ' +
          'Run the release that last used it, or choose another DATA_DIR or DATABASE_URL.',
      );
    }
    for (const migration of known.slice(applied.length, version)) {
      for (const statement of migration.sql) await tx.execute(sql.raw(statement));
      await tx.execute(sql`
        insert into drizzle.__drizzle_migrations (hash, created_at)
        values (${migration.hash}, ${migration.folderMillis})`);
    }
  });
}
