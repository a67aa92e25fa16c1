import { blocked, type Blocker, type Draft } from '@charity/rules/fund/draft';
import type { Figures } from '@charity/rules/fund/statement';
import { inArray } from 'drizzle-orm';
import { proofs } from '../../db/schema/proofs';
import type { Db } from '../../db/types';

/** What keeps a draft's proofs from being published: only the database knows it. */
export async function proofBlockers(db: Db, draft: Draft, published: Figures | null): Promise<Blocker[]> {
  const hashes = draft.payments.flatMap((payment) => payment.proofs.map(({ sha256 }) => sha256));
  const rows = await db.select().from(proofs).where(inArray(proofs.sha256, hashes));
  const stored = new Map(rows.map((row) => [row.sha256, row]));

  return draft.payments.flatMap(({ id, houseId, partner, proofs: cited }) => {
    const messages = cited
      .filter(({ sha256 }) => stored.get(sha256)?.needsCleaning)
      .map(({ fileName }) => `“${fileName}” may still hold hidden data. Remove it and upload it again.`);
    // A late payment cannot touch the payments that are already published.
    const isLocked = draft.kind === 'late_payment' && published?.payments.some((old) => old.id === id);
    if (!isLocked && cited.length > 0 && cited.every(({ sha256 }) => stored.get(sha256)?.takenDown)) {
      messages.push(
        `The proof of the payment to ${partner} was taken down. Add a copy with the personal data hidden.`,
      );
    }
    return messages.map((message) => blocked('proof_missing', message, houseId));
  });
}
