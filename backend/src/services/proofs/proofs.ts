import type { TakeDown } from '@charity/rules/contract/transparency';
import type { StatedProof } from '@charity/rules/fund/statement';
import { and, eq, lt, notExists, sql } from 'drizzle-orm';
import type { Context, Operator } from '../../core/context';
import { sha256 as hashOf } from '../../core/hash';
import { notFound, refusal } from '../../core/refusals';
import { fundMonths } from '../../db/schema/fund';
import { proofs } from '../../db/schema/proofs';
import type { Tx } from '../../db/types';
import { recordAudit } from '../operators/audit';
import { cleanProofFile } from './proofFiles';
import { inFundTransaction } from '../fund/lock';

const UNCITED_LIFETIME_MS = 7 * 86_400_000;

export const takenDownRefusal = () =>
  refusal(409, 'proof_taken_down', 'This file was taken down. Upload a copy with the personal data hidden.');

/** Uploads that no draft came to cite may hold bank details, so they are not kept. */
async function eraseUncited(tx: Tx, now: Date): Promise<void> {
  const citingDrafts = tx
    .select({ month: fundMonths.month })
    .from(fundMonths)
    .where(sql`strpos(${fundMonths.draft}::text, ${proofs.sha256}) > 0`);
  const isOld = lt(proofs.uploadedAt, new Date(now.getTime() - UNCITED_LIFETIME_MS));
  await tx.delete(proofs).where(and(eq(proofs.isPublished, false), isOld, notExists(citingDrafts)));
}

export async function storeProof(
  { db, clock }: Context,
  operator: Operator,
  upload: Parameters<typeof cleanProofFile>[0],
): Promise<StatedProof> {
  const { bytes, mediaType } = await cleanProofFile(upload);
  const proof = { sha256: hashOf(bytes), mediaType, sizeBytes: bytes.length };
  const at = clock.now();
  return inFundTransaction(db, async (tx) => {
    const [stored] = await tx
      .insert(proofs)
      .values({ ...proof, bytes, uploadedAt: at })
      .onConflictDoUpdate({ target: proofs.sha256, set: { uploadedAt: at } })
      .returning({ takenDown: proofs.takenDown });
    if (stored?.takenDown) throw takenDownRefusal();
    await eraseUncited(tx, at);
    const { sha256, ...details } = proof;
    await recordAudit(tx, { operator, at, action: 'proof_uploaded', subject: sha256, details });
    return proof;
  });
}

/** A draft's proof does not exist as far as the public can tell. */
export async function readProof({ db }: Context, sha256: string, reader: 'public' | 'operator') {
  const [proof] = await db
    .select()
    .from(proofs)
    .where(and(eq(proofs.sha256, sha256), reader === 'public' ? eq(proofs.isPublished, true) : undefined));
  if (!proof) throw notFound('proof');
  if (!proof.bytes)
    throw refusal(410, 'proof_taken_down', `This proof was taken down: ${proof.takenDown?.note}`);
  return { bytes: proof.bytes, mediaType: proof.mediaType };
}

export function takeDown(
  { db, clock }: Context,
  operator: Operator,
  sha256: string,
  note: string,
): Promise<TakeDown> {
  return inFundTransaction(db, async (tx) => {
    const isThisProof = and(eq(proofs.sha256, sha256), eq(proofs.isPublished, true));
    const [proof] = await tx.select({ takenDown: proofs.takenDown }).from(proofs).where(isThisProof);
    if (!proof) throw notFound('published proof');
    if (proof.takenDown) return proof.takenDown;
    const at = clock.now();
    const takenDown = { note, takenDownAt: at.toISOString() };
    await tx.update(proofs).set({ bytes: null, takenDown }).where(isThisProof);
    await recordAudit(tx, { operator, at, action: 'proof_taken_down', subject: sha256, details: { note } });
    return takenDown;
  });
}
