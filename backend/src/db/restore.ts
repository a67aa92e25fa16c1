import { sql } from 'drizzle-orm';
import { createReadStream } from 'node:fs';
import { createGunzip } from 'node:zlib';
import { z } from 'zod';
import { StartupError } from '../core/startupError';
import { BACKUP_FORMAT } from './backup';
import { knownMigrations, migrate } from './migrations';
import { listTables } from './tables';
import type { Db } from './types';

const BATCH_CHARACTERS = 2_000_000;

const fileHeader = z.object({ format: z.literal(BACKUP_FORMAT), schemaVersion: z.int().min(1) });
const tableHeader = z.tuple([z.string(), z.array(z.string())]);
type TableHeader = z.infer<typeof tableHeader>;

type Section = { schemaVersion: number } | { table: TableHeader; rows: string[] };

/** Node's readline would read a thousand lines ahead, and one line may hold a 20 MB proof. */
async function* readLines(path: string): AsyncGenerator<string> {
  const text = createGunzip().setEncoding('utf8');
  createReadStream(path)
    .on('error', (error) => text.destroy(error))
    .pipe(text);
  let unfinished = '';
  for await (const chunk of text as AsyncIterable<string>) {
    const [first, ...others] = chunk.split('\n');
    const lines = [unfinished + first, ...others];
    unfinished = lines.pop() ?? '';
    yield* lines;
  }
  if (unfinished) yield unfinished;
}

/** The header, then the rows in batches. gzip's checksum catches a file that was cut short or altered. */
async function* readSections(path: string): AsyncGenerator<Section> {
  let hasHeader = false;
  let table: TableHeader | undefined;
  let rows: string[] = [];
  let characters = 0;
  try {
    for await (const line of readLines(path)) {
      const startsTable = line.startsWith('[');
      if (table && (startsTable || characters > BATCH_CHARACTERS)) {
        yield { table, rows };
        [rows, characters] = [[], 0];
      }
      if (!hasHeader) {
        yield fileHeader.parse(JSON.parse(line));
        hasHeader = true;
      } else if (startsTable) table = tableHeader.parse(JSON.parse(line));
      else {
        rows.push(line);
        characters += line.length;
      }
    }
    if (!table) throw new Error('It holds no table.');
  } catch (cause) {
    throw new StartupError(`${path} is not a whole backup, so nothing was restored.`, { cause });
  }
  yield { table, rows };
}

async function insertRows(tx: Db, [name, columnNames]: TableHeader, rows: string[]): Promise<void> {
  const table = sql.identifier(name);
  const columns = sql.join(
    columnNames.map((column) => sql.identifier(column)),
    sql`, `,
  );
  await tx.execute(sql`
    insert into ${table} (${columns}) overriding system value
    select ${columns} from json_populate_recordset(null::${table}, ${`[${rows.join(',')}]`}::text::json)`);
}

/** Without this, the next row of a numbered table would be given an id that was just restored. */
async function advanceSequences(tx: Db): Promise<void> {
  for (const { name, columns } of await listTables(tx)) {
    const { rows: numbered } = await tx.execute<{ name: string; sequence: string }>(sql`
      select name, sequence
      from json_array_elements_text(${JSON.stringify(columns)}::text::json) name,
        pg_get_serial_sequence(quote_ident(${name}), name) sequence
      where sequence is not null`);
    for (const column of numbered) {
      await tx.execute(
        sql`select setval(${column.sequence}, max(${sql.identifier(column.name)})) from ${sql.identifier(name)}`,
      );
    }
  }
}

/**
 * Fills a database that has no tables, wholly or not at all, and returns the number of rows. The rows go
 * into the schema that they came from, and later migrations then run over them, so old backups stay good.
 */
export async function restoreBackup(db: Db, path: string): Promise<number> {
  let rowCount = 0;
  await db.transaction(async (tx) => {
    if ((await listTables(tx)).length > 0) {
      throw new StartupError(
        'This database is already in use. Restore into a new DATA_DIR or an empty database.',
      );
    }
    for await (const section of readSections(path)) {
      if ('rows' in section) {
        await insertRows(tx, section.table, section.rows);
        rowCount += section.rows.length;
      } else if (section.schemaVersion > knownMigrations().length) {
        throw new StartupError('A newer release wrote this backup. Restore it with that release.');
      } else await migrate(tx, section.schemaVersion);
    }
    await advanceSequences(tx);
    await migrate(tx);
  });
  await db.execute(sql`analyze`);
  return rowCount;
}
