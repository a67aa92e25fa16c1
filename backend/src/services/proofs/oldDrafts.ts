import { ApiError } from '@charity/rules/contract/errors';
import type { StatedProof } from '@charity/rules/fund/statement';
import { and, eq } from 'drizzle-orm';
import { buffer } from 'node:stream/consumers';
import type { Context } from '../../core/context';
import { fundMonths } from '../../db/schema/fund';
import { proofs } from '../../db/schema/proofs';
import type { Tx } from '../../db/types';
import { inFundTransaction } from '../fund/lock';
import { cleanProofFile } from './proofFiles';
import { isCitedByDraft, keepProof, readProof } from './proofs';

async function citeInstead(tx: Tx, oldHash: string, cleaned: StatedProof): Promise<void> {
  const isOld = ({ sha256 }: StatedProof) => sha256 === oldHash;
  for (const { month, version, draft } of await tx.select().from(fundMonths)) {
    if (!draft.payments.some((payment) => payment.proofs.some(isOld))) continue;
    const payments = draft.payments.map((payment) => ({
      ...payment,
      proofs: payment.proofs.map((proof) => (isOld(proof) ? { ...proof, ...cleaned } : proof)),
    }));
    await tx
      .update(fundMonths)
      .set({ draft: { ...draft, payments }, version: version + 1 })
      .where(eq(fundMonths.month, month));
  }
}

async function cleanOne(ctx: Context, sha256: string): Promise<void> {
  const { content } = await readProof(ctx, sha256, 'operator');
  const file = await cleanProofFile({ bytes: await buffer(content), name: '' });
  await inFundTransaction(ctx.db, async (tx) => {
    const cleaned = await keepProof(tx, file, ctx.clock.now());
    if (cleaned.sha256 === sha256) return;
    await citeInstead(tx, sha256, cleaned);
    await tx.delete(proofs).where(and(eq(proofs.sha256, sha256), eq(proofs.isPublished, false)));
  });
}

/**
 * Redraws the proofs that release 1.0 left in drafts, and erases the originals. One that cannot be redrawn is kept
 * for the treasurer to see, and blocks publishing until it is replaced.
 */
export async function cleanOldDrafts(ctx: Context): Promise<void> {
  const waiting = await ctx.db
    .select({ sha256: proofs.sha256 })
    .from(proofs)
    .where(and(eq(proofs.needsCleaning, true), isCitedByDraft));
  for (const { sha256 } of waiting) {
    await cleanOne(ctx, sha256).catch((error: unknown) => {
      if (!(error instanceof ApiError)) throw error;
      console.warn(`The draft proof ${sha256} could not be cleaned: ${error.message}`);
    });
  }
}
