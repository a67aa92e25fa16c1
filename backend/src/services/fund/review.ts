import type { NotableScorer } from '@charity/rules/contract/fundReview';
import { addMonths, monthStart } from '@charity/rules/months';
import { and, count, desc, eq, gt, gte, lt, or, sql, sum } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { pageOf, readCursor } from '../../core/cursor';
import { activities } from '../../db/schema/activities';
import { directDonations } from '../../db/schema/directDonations';
import { runnerTotals } from '../../db/schema/totals';
import { users } from '../../db/schema/users';
import type { Db } from '../../db/types';
import { listColumns, toLine } from '../activities/activityViews';
import { memberColumns } from '../plans/paidPlans';
import { donationHouse, dueIn } from './directDonations';
import { readMonthRow } from './monthRow';

const SUBSCRIBERS_PAGE_SIZE = 50;
const MAX_SCORERS = 10;
const ACTIVITIES_PER_SCORER = 3;

/** More than most runners cover in the hardest month of training for a marathon. */
const HIGH_MONTH_M = 300_000;
/** Where most run little, far less moves the split: this many times the median stands out, from this distance on. */
const HIGH_TIMES_MEDIAN = 5;
const LEAST_HIGH_MONTH_M = 100_000;

/** An easy ride's speed, which few club runners hold, and one that nobody walks at. */
const RIDE_KMH = { run: 16, walkOrHike: 10 };
const isRideLike = sql<boolean>`${activities.distanceM} * 3.6 > ${activities.movingSeconds} *
  case when ${activities.type} = 'run' then ${RIDE_KMH.run}::int else ${RIDE_KMH.walkOrHike}::int end`;

export async function readMonthSubscribers({ db }: Context, month: string, cursor?: string) {
  const { stage } = await readMonthRow(db, month);
  const inMonth = stage === 'open' ? await dueIn(db, month) : eq(directDonations.countedIn, month);
  const after = readCursor(cursor);
  const key = sql<number>`replace(${directDonations.month}, '-', '')::int`;
  const found = await db
    .select({
      key,
      id: directDonations.id,
      month: directDonations.month,
      houseId: donationHouse,
      member: memberColumns,
    })
    .from(directDonations)
    .leftJoin(users, eq(users.id, directDonations.userId))
    .where(and(inMonth, sql`(${key}, ${directDonations.id}) < (${after.key}::bigint, ${after.id})`))
    .orderBy(desc(key), desc(directDonations.id))
    .limit(SUBSCRIBERS_PAGE_SIZE + 1);
  const { rows, nextCursor } = pageOf(found, SUBSCRIBERS_PAGE_SIZE, (row) => row);
  return { subscribers: rows, nextCursor };
}

async function highDistanceM(db: Db, month: string): Promise<number> {
  const [row] = await db
    .select({
      medianM: sql<number | null>`percentile_cont(0.5) within group (order by ${runnerTotals.distanceM})`,
    })
    .from(runnerTotals)
    .where(
      and(eq(runnerTotals.month, month), eq(runnerTotals.board, 'community'), gt(runnerTotals.points, 0)),
    );
  return Math.min(
    HIGH_MONTH_M,
    Math.max(LEAST_HIGH_MONTH_M, Math.round(HIGH_TIMES_MEDIAN * (row?.medianM ?? 0))),
  );
}

/** Only activities that earn points are judged, so a runner leaves the list once the doubtful ones are voided. */
export async function readNotableScorers({ db }: Context, month: string): Promise<NotableScorer[]> {
  const scoresInMonth = and(
    gte(activities.startedAt, monthStart(month)),
    lt(activities.startedAt, monthStart(addMonths(month, 1))),
    gt(activities.points, 0),
  );
  const points = sum(activities.points).mapWith(Number);
  const distanceM = sum(activities.distanceM).mapWith(Number);
  const isHigh = sql<boolean>`${distanceM} >= ${await highDistanceM(db, month)}`;
  const hasRide = sql<boolean>`bool_or(${isRideLike})`;
  const scorers = await db
    .select({ member: memberColumns, points, distanceM, activityCount: count(), isHigh, hasRide })
    .from(activities)
    .innerJoin(users, eq(users.id, activities.userId))
    .where(scoresInMonth)
    .groupBy(users.id)
    .having(or(isHigh, hasRide))
    .orderBy(desc(points), users.id)
    .limit(MAX_SCORERS);
  return Promise.all(
    scorers.map(async ({ isHigh, hasRide, ...scorer }) => {
      const rows = await db
        .select(listColumns)
        .from(activities)
        .where(and(eq(activities.userId, scorer.member.id), scoresInMonth, isHigh ? undefined : isRideLike))
        .orderBy(desc(isRideLike), desc(activities.points), activities.id)
        .limit(ACTIVITIES_PER_SCORER);
      const reasons = ([isHigh && 'high_total', hasRide && 'ride_speed'] as const).filter(
        (found) => found !== false,
      );
      return { ...scorer, reasons, activities: rows.map(toLine) };
    }),
  );
}
