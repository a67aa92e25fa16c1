import { sql } from 'drizzle-orm';
import type { Db, Tx } from '../../db/types';

/** Fund changes are rare and share one chain, so they take turns, across servers too. */
export function inFundTransaction<T>(db: Db, work: (tx: Tx) => Promise<T>): Promise<T> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('fund'))`);
    return work(tx);
  });
}
