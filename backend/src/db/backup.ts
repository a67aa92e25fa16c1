import { sql } from 'drizzle-orm';
import { createWriteStream, existsSync, openSync, rmSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { putInPlace } from '../core/putInPlace';
import { StartupError } from '../core/startupError';
import { appliedMigrations } from './migrations';
import { listTables, type Table } from './tables';
import type { Db } from './types';

/**
 * A backup is gzipped JSON lines: `{format, schemaVersion}`, then for each table a line `[name, columns]`
 * followed by one object per row. PostgreSQL writes and reads the rows itself, so no value is rounded.
 */
export const BACKUP_FORMAT = 'charity-running-tracker backup 1';

async function* rowBatches(tx: Db, table: Table): AsyncGenerator<string[]> {
  await tx.execute(sql`
    declare backup no scroll cursor for
    select row_to_json(whole_row)::text as json from ${sql.identifier(table.name)} whole_row`);
  for (;;) {
    const { rows } = await tx.execute<{ json: string }>(
      sql.raw(`fetch ${table.holdsFiles ? 1 : 50} from backup`),
    );
    if (rows.length === 0) break;
    // Only a json column's own layout can hold a raw line break.
    yield rows.map(({ json }) => json.replaceAll('\n', ' '));
  }
  await tx.execute(sql`close backup`);
}

/** Writes one consistent snapshot, even while servers write, and returns its number of rows. */
export async function writeBackup(db: Db, path: string): Promise<number> {
  if (existsSync(path)) throw new StartupError(`${path} already exists. Choose another name.`);
  let rowCount = 0;

  async function* lines(tx: Db) {
    const tables = await listTables(tx);
    if (tables.length === 0)
      throw new StartupError('This database is empty, so there is nothing to back up.');
    yield `${JSON.stringify({ format: BACKUP_FORMAT, schemaVersion: (await appliedMigrations(tx)).length })}\n`;
    for (const table of tables) {
      yield `${JSON.stringify([table.name, table.columns])}\n`;
      for await (const rows of rowBatches(tx, table)) {
        rowCount += rows.length;
        yield `${rows.join('\n')}\n`;
      }
    }
  }

  const draft = `${path}.${process.pid}.part`;
  // Opened here, since a stream would make the file later, perhaps after a failure had been cleared up.
  const file = createWriteStream(draft, { fd: openSync(draft, 'w', 0o600) });
  const removeDraft = () => rmSync(draft, { force: true });
  process.once('exit', removeDraft);
  try {
    await db.transaction((tx) => pipeline(lines(tx), createGzip(), file), {
      isolationLevel: 'repeatable read',
      accessMode: 'read only',
    });
    putInPlace(draft, path);
  } finally {
    file.destroy();
    removeDraft();
    process.off('exit', removeDraft);
  }
  return rowCount;
}
