import { statement } from '@charity/rules/fund/statement';
import { listTakeDowns, type Sealed, type TakeDowns } from '@charity/rules/transparency/pages';
import { asc, desc, eq, isNotNull } from 'drizzle-orm';
import { notFound } from '../../core/refusals';
import { statements } from '../../db/schema/fund';
import { proofs } from '../../db/schema/proofs';
import type { Db } from '../../db/types';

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

export async function readChain(db: Db) {
  const { sequence, month, revision, hash } = statements;
  return {
    statements: await db.select({ sequence, month, revision, hash }).from(statements).orderBy(sequence),
    takenDown: listTakeDowns(await readTakeDowns(db)),
  };
}
