import { sql } from 'drizzle-orm';
import { refusal } from '../../core/refusals';
import type { Db, Tx } from '../../db/types';

/** Fund changes are rare and share one chain, so they take turns, across servers too. */
export function inFundTransaction<T>(db: Db, work: (tx: Tx) => Promise<T>): Promise<T> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('fund'))`);
    return work(tx);
  });
}

export function requireVersion(stored: number, sent: number): void {
  if (stored === sent) return;
  throw refusal(
    409,
    'stale_version',
    'This was changed in another tab or by another operator. Reload to see the latest version.',
  );
}
