import { monthOf } from '@charity/rules/months';
import { Mutex } from 'async-mutex';
import { isNotNull, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Context } from '../../core/context';
import { sha256 } from '../../core/hash';
import { batched } from '../../db/batched';
import { oncePerDatabase } from '../../db/prepared';
import { fundSettings, statements } from '../../db/schema/fund';
import { proofs } from '../../db/schema/proofs';

const CACHE_BYTES = 16 * 2 ** 20;

export interface PublicDocument {
  plain: Buffer;
  gzipped: Buffer;
  hash: string;
}

type Write = () => Promise<string>;

const editionQuery = oncePerDatabase((db) =>
  db
    .select({
      chain: sql`md5(string_agg(${statements.hash}, '' order by ${statements.sequence}))`,
      takenDown: db.$count(proofs, isNotNull(proofs.takenDown)),
      settings: db.$count(fundSettings),
    })
    .from(statements)
    .prepare('transparency_edition'),
);

const readEdition = batched(1, async (db, readers: readonly string[]) => {
  const edition = JSON.stringify(await editionQuery(db).execute());
  return readers.map(() => edition);
});

const documents = oncePerDatabase(() => {
  const writer = new Mutex();
  return new LRUCache<string, PublicDocument, Write>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ plain, gzipped }) => plain.length + gzipped.length,
    // A document that is pushed out while it is being written must still reach those who wait for it.
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: write }) {
      const plain = Buffer.from(await writer.runExclusive(write));
      return { plain, gzipped: await promisify(gzip)(plain), hash: sha256(plain) };
    },
  });
});

/**
 * What the public reads changes only with a publication, a take-down, the fund's settings or a new month. So each
 * document is written and compressed once for all its readers, and a request only asks whether it still holds.
 */
export async function currentEdition({ db, clock }: Context, name: string, write: Write) {
  const key = [name, monthOf(clock.now()), await readEdition(db, name)].join();
  return documents(db).forceFetch(key, { context: write });
}
