import type { TakeDown } from '@charity/rules/contract/transparency';
import type { StatedProof } from '@charity/rules/fund/statement';
import { and, eq, inArray, lt, not, sql } from 'drizzle-orm';
import type { Context, Operator } from '../../core/context';
import { sha256 as hashOf } from '../../core/hash';
import { notFound, refusal } from '../../core/refusals';
import { batched } from '../../db/batched';
import { fundMonths } from '../../db/schema/fund';
import { proofs } from '../../db/schema/proofs';
import type { Tx } from '../../db/types';
import { inFundTransaction } from '../fund/lock';
import { recordAudit } from '../operators/audit';
import { eraseChunks, streamChunks, writeChunks } from './proofChunks';
import { cleanProofFile, type ProofFile, type Upload } from './proofFiles';

const UNCITED_LIFETIME_MS = 7 * 86_400_000;

export const takenDownRefusal = () =>
  refusal(409, 'proof_taken_down', 'This file was taken down. Upload a copy with the personal data hidden.');

export const isCitedByDraft = sql`exists (
  select from ${fundMonths} where strpos(${fundMonths.draft}::text, ${proofs.sha256}) > 0)`;

/** Uploads that no draft came to cite may hold bank details, so they are not kept. */
async function eraseUncited(tx: Tx, now: Date): Promise<void> {
  const isOld = lt(proofs.uploadedAt, new Date(now.getTime() - UNCITED_LIFETIME_MS));
  await tx.delete(proofs).where(and(eq(proofs.isPublished, false), isOld, not(isCitedByDraft)));
}

/** Keeps a cleaned file under its hash. */
export async function keepProof(tx: Tx, { bytes, mediaType }: ProofFile, at: Date): Promise<StatedProof> {
  const proof = { sha256: hashOf(bytes), mediaType, sizeBytes: bytes.length };
  const [known] = await tx
    .update(proofs)
    .set({ uploadedAt: at, needsCleaning: false })
    .where(eq(proofs.sha256, proof.sha256))
    .returning({ takenDown: proofs.takenDown });
  if (known?.takenDown) throw takenDownRefusal();
  if (known) return proof;
  await tx.insert(proofs).values({ ...proof, uploadedAt: at });
  await writeChunks(tx, proof.sha256, bytes);
  return proof;
}

export async function storeProof(
  { db, clock }: Context,
  operator: Operator,
  upload: Upload,
): Promise<StatedProof> {
  const file = await cleanProofFile(upload);
  const at = clock.now();
  return inFundTransaction(db, async (tx) => {
    const proof = await keepProof(tx, file, at);
    await eraseUncited(tx, at);
    const { sha256, ...details } = proof;
    await recordAudit(tx, { operator, at, action: 'proof_uploaded', subject: sha256, details });
    return proof;
  });
}

const findProof = batched(1, async (db, hashes: readonly string[]) => {
  const found = await db
    .select()
    .from(proofs)
    .where(inArray(proofs.sha256, [...hashes]));
  return hashes.map((hash) => found.find(({ sha256 }) => sha256 === hash));
});

/** A draft's proof does not exist as far as the public can tell. */
export async function readProof({ db }: Context, sha256: string, reader: 'public' | 'operator') {
  const proof = await findProof(db, sha256);
  if (!proof || (reader === 'public' && !proof.isPublished)) throw notFound('proof');
  const { takenDown, mediaType, sizeBytes } = proof;
  if (takenDown) throw refusal(410, 'proof_taken_down', `This proof was taken down: ${takenDown.note}`);
  return { mediaType, sizeBytes, content: streamChunks(db, sha256, sizeBytes) };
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
    await tx.update(proofs).set({ takenDown }).where(isThisProof);
    await eraseChunks(tx, sha256);
    await recordAudit(tx, { operator, at, action: 'proof_taken_down', subject: sha256, details: { note } });
    return takenDown;
  });
}
