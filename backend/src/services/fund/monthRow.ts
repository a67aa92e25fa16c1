import { differencesOf } from '@charity/rules/fund/balances';
import { EMPTY_DRAFT, figuresOf, type Draft, type Terms } from '@charity/rules/fund/draft';
import { perHouse } from '@charity/rules/houses';
import { showsNothing } from '@charity/rules/invisibles';
import { eq } from 'drizzle-orm';
import { fundMonths, type FundMonthRow } from '../../db/schema/fund';
import type { Db } from '../../db/types';

/**
 * Release 1.0 did not note which difference a reason was given for. One that was carried over from the published
 * draft explained that draft's difference; any other is taken to explain the present one.
 */
function upgraded(
  stored: Omit<Draft, 'explainedDifferences'>,
  terms: Terms | null,
  published?: Draft,
): Draft {
  const figures = terms && figuresOf({ ...EMPTY_DRAFT, ...stored }, terms);
  const explainedDifferences = perHouse((houseId) => {
    const reason = stored.differenceReasons[houseId];
    if (reason === published?.differenceReasons[houseId]) return published.explainedDifferences[houseId];
    return figures && !showsNothing(reason) ? differencesOf(figures)[houseId] : null;
  });
  return { explainedDifferences, ...stored };
}

export async function readMonthRow(db: Db, month: string): Promise<FundMonthRow> {
  const [row] = await db.select().from(fundMonths).where(eq(fundMonths.month, month));
  if (!row) return { month, version: 0, stage: 'open', draft: EMPTY_DRAFT, terms: null, lastPublished: null };
  const last = row.lastPublished;
  const lastPublished = last && { ...last, draft: upgraded(last.draft, last.terms) };
  return { ...row, lastPublished, draft: upgraded(row.draft, row.terms, lastPublished?.draft) };
}
