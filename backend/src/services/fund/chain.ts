import { requestFor } from '@charity/rules/contract/endpoint';
import {
  getProof,
  type PublishedMonth,
  type PublishedPage,
  type TakeDown,
} from '@charity/rules/contract/transparency';
import { balancesOf } from '@charity/rules/fund/balances';
import { changesBetween } from '@charity/rules/fund/changes';
import { statement, type Statement } from '@charity/rules/fund/statement';
import { asc, desc, eq, isNotNull } from 'drizzle-orm';
import { notFound } from '../../core/refusals';
import { statements } from '../../db/schema/fund';
import { proofs } from '../../db/schema/proofs';
import type { Db } from '../../db/types';

export type Sealed = Statement & { hash: string };
export type TakeDowns = Map<string, TakeDown>;

const unseal = ({ text, hash }: typeof statements.$inferSelect): Sealed => ({
  ...statement.parse(JSON.parse(text)),
  hash,
});

/** Oldest first. */
export async function readStatements(db: Db, month?: string): Promise<Sealed[]> {
  const rows = await db
    .select()
    .from(statements)
    .where(month ? eq(statements.month, month) : undefined)
    .orderBy(asc(statements.sequence));
  return rows.map(unseal);
}

/** Each month's latest revision, newest month first. */
export async function readLatestStatements(db: Db, month?: string): Promise<Sealed[]> {
  const rows = await db
    .selectDistinctOn([statements.month])
    .from(statements)
    .where(month ? eq(statements.month, month) : undefined)
    .orderBy(desc(statements.month), desc(statements.revision));
  return rows.map(unseal);
}

export async function readStatementText(db: Db, sequence: number): Promise<string> {
  const [row] = await db.select().from(statements).where(eq(statements.sequence, sequence));
  if (!row) throw notFound('statement');
  return row.text;
}

export async function readTakeDowns(db: Db): Promise<TakeDowns> {
  const rows = await db
    .select({ sha256: proofs.sha256, takenDown: proofs.takenDown })
    .from(proofs)
    .where(isNotNull(proofs.takenDown))
    .orderBy(proofs.sha256);
  return new Map(rows.flatMap(({ sha256, takenDown }) => (takenDown ? [[sha256, takenDown]] : [])));
}

const listOf = (takeDowns: TakeDowns) =>
  [...takeDowns].map(([sha256, takenDown]) => ({ sha256, ...takenDown }));

export const citedHashes = ({ payments }: Statement) =>
  payments.flatMap((payment) => payment.proofs.map(({ sha256 }) => sha256));

export async function readChain(db: Db) {
  const { sequence, month, revision, hash } = statements;
  return {
    statements: await db.select({ sequence, month, revision, hash }).from(statements).orderBy(sequence),
    takenDown: listOf(await readTakeDowns(db)),
  };
}

const publicUrl = (sha256: string) => requestFor(getProof, { params: { sha256 }, query: {} }).url;

export function publishedMonthOf(sealed: Sealed, takeDowns: TakeDowns, urlOf = publicUrl): PublishedMonth {
  return {
    ...sealed,
    totalDonated: balancesOf(sealed).total.paid,
    payments: sealed.payments.map((payment) => ({
      ...payment,
      proofs: payment.proofs.map((proof) => ({
        ...proof,
        url: urlOf(proof.sha256),
        takenDown: takeDowns.get(proof.sha256) ?? null,
      })),
    })),
  };
}

/** The page that `latest` gives, after the `earlier` revisions of its month. */
export function pageOf(
  earlier: Sealed[],
  latest: Sealed,
  takeDowns: TakeDowns,
  urlOf = publicUrl,
): PublishedPage {
  const revisions = [...earlier, latest].map((sealed, index) => {
    const { sequence, month, revision, hash, kind, reason, publishedAt } = sealed;
    const before = earlier[index - 1];
    const changes = before ? changesBetween(before, sealed) : [];
    return { sequence, month, revision, hash, kind, reason, publishedAt, changes };
  });
  const cited = new Set([...earlier, latest].flatMap(citedHashes));
  return {
    state: 'published',
    month: latest.month,
    latest: publishedMonthOf(latest, takeDowns, urlOf),
    revisions: revisions.reverse(),
    takenDown: listOf(takeDowns).filter(({ sha256 }) => cited.has(sha256)),
  };
}
