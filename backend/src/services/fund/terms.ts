import type { FundSettings } from '@charity/rules/contract/fund';
import { terms, type Terms } from '@charity/rules/fund/draft';
import { HOUSE_IDS, HOUSE_NAMES, perHouse, type HouseId } from '@charity/rules/houses';
import { addMonths, monthStart } from '@charity/rules/months';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { houseHistory } from '../../db/schema/houseHistory';
import { planPeriods } from '../../db/schema/planPeriods';
import type { Db } from '../../db/types';
import { readHousePoints } from '../scoring/houseTotals';

/** Those who had paid for Solidaire at any time in the month, once each, by their House at its end. */
async function countSubscribers(db: Db, month: string): Promise<Record<HouseId, number>> {
  const end = monthStart(addMonths(month, 1));
  const isBeforeEnd = lt(houseHistory.since, end);
  const subscribers = db
    .selectDistinctOn([planPeriods.userId], { houseId: houseHistory.houseId })
    .from(planPeriods)
    .innerJoin(houseHistory, eq(houseHistory.userId, planPeriods.userId))
    .where(
      and(
        eq(planPeriods.plan, 'solidaire'),
        eq(planPeriods.source, 'paid'),
        lt(planPeriods.startsAt, end),
        gt(planPeriods.endsAt, monthStart(month)),
      ),
    )
    // The last pick before the end, or else the first one after it.
    .orderBy(
      planPeriods.userId,
      sql`case when ${isBeforeEnd} then ${houseHistory.since} end desc nulls last`,
      houseHistory.since,
    )
    .as('subscribers');
  const rows = await db
    .select({ houseId: subscribers.houseId, count: sql<number>`count(*)::int` })
    .from(subscribers)
    .groupBy(subscribers.houseId);
  return perHouse((houseId) => rows.find((row) => row.houseId === houseId)?.count ?? 0);
}

export function missingSettings(settings: FundSettings): string[] {
  const needed: [string, unknown][] = [
    ['the base rate', settings.baseSharePct],
    ['the Solidaire extra rate', settings.solidaireExtraPct],
    ['the direct amount', settings.directAmount],
    ...HOUSE_IDS.map((houseId): [string, unknown] => [
      `the ${HOUSE_NAMES[houseId]}'s partner`,
      settings.partners[houseId],
    ]),
  ];
  return needed.filter(([, value]) => value === null).map(([name]) => name);
}

/** The terms that closing the month now would freeze; null while a setting is missing. */
export async function liveTerms(db: Db, month: string, settings: FundSettings): Promise<Terms | null> {
  if (missingSettings(settings).length > 0) return null;
  const points = await readHousePoints(db, month);
  return terms.parse({ ...settings, points, subscribers: await countSubscribers(db, month) });
}
