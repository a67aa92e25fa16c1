import { requestFor } from '@charity/rules/contract/endpoint';
import type { FundMonth } from '@charity/rules/contract/fund';
import { getDraftProof } from '@charity/rules/contract/proofs';
import type { PublishedPage } from '@charity/rules/contract/transparency';
import { formatFor, hashOf, statementText, type Statement } from '@charity/rules/fund/statement';
import { perHouse } from '@charity/rules/houses';
import { citedHashes, pageOf, type Sealed } from '@charity/rules/transparency/pages';
import { desc, inArray } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { statements } from '../../db/schema/fund';
import { proofs } from '../../db/schema/proofs';
import type { Db } from '../../db/types';
import { readStatements, readTakeDowns } from './chain';
import { readFundMonth } from './fundMonth';
import { present, requireState, requireUnblocked, takeStep, type MonthCall } from './step';

/** The statement that publishing now would add to the chain. The preview shows this very thing. */
async function nextStatement(
  db: Db,
  { month, draft, figures, published }: FundMonth,
  now: Date,
): Promise<Sealed> {
  const [head] = await db.select().from(statements).orderBy(desc(statements.sequence)).limit(1);
  const stated: Statement = {
    ...present(figures),
    format: formatFor(present(figures)),
    sequence: (head?.sequence ?? 0) + 1,
    previousHash: head?.hash ?? null,
    month,
    revision: (published?.latest.revision ?? 0) + 1,
    kind: draft.kind,
    reason: (published && draft.reason) || null,
    publishedAt: now.toISOString(),
  };
  return { ...stated, hash: hashOf(statementText(stated)) };
}

export async function preview(ctx: Context, month: string): Promise<PublishedPage> {
  const { db } = ctx;
  const fundMonth = await readFundMonth(ctx, month);
  if (fundMonth.state === 'published') return present(fundMonth.published);
  requireState(fundMonth, ['closed', 'revising']);
  const next = await nextStatement(db, fundMonth, ctx.clock.now());
  const draftUrl = (sha256: string) => requestFor(getDraftProof, { params: { sha256 }, query: {} }).url;
  return pageOf(await readStatements(db, month), next, await readTakeDowns(db), draftUrl);
}

export function publish(ctx: Context, call: MonthCall) {
  return takeStep(ctx, call, {
    action: 'month_published',
    from: ['closed', 'revising'],
    isRepeat: ({ lastPublished }) => lastPublished?.version === call.version,
    async apply(fundMonth, tx) {
      requireUnblocked(fundMonth);
      const sealed = await nextStatement(tx, fundMonth, ctx.clock.now());
      const { sequence, month, revision, kind, reason, hash } = sealed;
      await tx.insert(statements).values({ sequence, month, revision, hash, text: statementText(sealed) });
      await tx
        .update(proofs)
        .set({ isPublished: true })
        .where(inArray(proofs.sha256, citedHashes(sealed)));
      // A reason that no longer applies must not come back to excuse some later difference.
      const differenceReasons = perHouse((houseId) => sealed.differenceReasons[houseId] ?? '');
      const draft = { ...fundMonth.draft, differenceReasons };
      const lastPublished = { version: call.version, draft, terms: present(fundMonth.terms) };
      return { set: { stage: 'published', draft, lastPublished }, details: { revision, kind, reason, hash } };
    },
  });
}
