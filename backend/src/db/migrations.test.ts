import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { connectTestDatabase } from '../testing/database';
import { appliedMigrations, knownMigrations, migrate } from './migrations';

test("migrations run once however many servers start, and a newer release's database is refused", async () => {
  const { db, close } = await connectTestDatabase();
  onTestFinished(close);
  await Promise.all([migrate(db), migrate(db), migrate(db)]);
  expect(await appliedMigrations(db)).toEqual(knownMigrations().map(({ folderMillis }) => folderMillis));

  await db.execute(
    sql`insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9000000000000)`,
  );
  await expect(migrate(db)).rejects.toThrow('this release does not know');
});
