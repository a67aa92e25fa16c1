import type { CheckedInputOf, ReplyOf } from '@charity/rules/contract/endpoint';
import type { getMyPoints, ScoringBasis } from '@charity/rules/contract/points';
import { HOUSE_IDS } from '@charity/rules/houses';
import { monthOf } from '@charity/rules/months';
import { configAt } from '@charity/rules/scoring/terms';
import { DAY_MS } from '@charity/rules/zones';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { runnerTotals } from '../../db/schema/totals';
import { readLines } from '../activities/activities';
import { currentPlan } from '../plans/currentPlan';
import { readHousePoints } from './houseTotals';
import { readLedger } from './ledger';
import { inRunnersTurn } from './runnerLocks';

/** An activity that is waiting to be uploaded may have started this long before the basis was fetched. */
const BASIS_REACH_MS = 2 * DAY_MS;

export function readMyPoints(
  { db, clock }: Context,
  userId: string,
  { cursor, month = monthOf(clock.now()) }: CheckedInputOf<typeof getMyPoints>['query'],
): Promise<ReplyOf<typeof getMyPoints>> {
  // From one snapshot, so that the lines add up to the total even while a save lands.
  return db.transaction(
    async (tx) => {
      const totals = await tx
        .select()
        .from(runnerTotals)
        .where(and(eq(runnerTotals.userId, userId), eq(runnerTotals.month, month)));
      const {
        points = 0,
        distanceM = 0,
        activityCount = 0,
      } = totals.find(({ board }) => board === 'community') ?? {};
      const houses = HOUSE_IDS.flatMap((houseId) => {
        const total = totals.find(({ board }) => board === houseId);
        return total?.activityCount ? { houseId, points: total.points, distanceM: total.distanceM } : [];
      });
      const lines = await readLines(tx, userId, { month, cursor });
      return { month, points, distanceM, activityCount, houses, ...lines };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

export function readScoringBasis({ db, clock }: Context, userId: string): Promise<ScoringBasis> {
  return inRunnersTurn(userId, async () => {
    const now = clock.now();
    const [{ configs, plans, housePicks, entries }, plan, housePoints] = await Promise.all([
      readLedger(db, { userId, fromMs: now.getTime() - BASIS_REACH_MS, toMs: now.getTime() }),
      currentPlan(db, userId, now),
      readHousePoints(db, monthOf(now)),
    ]);
    const config = configAt(configs, now.getTime());
    return {
      asOf: now.toISOString(),
      config,
      ...plan,
      housePoints,
      recent: entries,
      configs,
      plans,
      housePicks,
    };
  });
}
