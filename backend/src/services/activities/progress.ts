import { dateOfDay } from '@charity/rules/clock';
import type { Best, Progress } from '@charity/rules/contract/progress';
import { BEST_DISTANCES_KM, mondayOf, RECENT_WEEKS } from '@charity/rules/progress';
import { DAY_MS } from '@charity/rules/zones';
import { and, desc, eq, gte, isNotNull, isNull, sql, sum, type SQL } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { activities } from '../../db/schema/activities';
import { runnerTotals } from '../../db/schema/totals';
import type { Db } from '../../db/types';

const BEST_COLUMNS = {
  1: activities.best1kmSeconds,
  5: activities.best5kmSeconds,
  10: activities.best10kmSeconds,
};

const localStart = sql`((${activities.startedAt} at time zone 'UTC') + ${activities.utcOffsetMin} * interval '1 minute')`;
const dateOf = (localTime: SQL) => sql`${localTime}::date - date '1970-01-01'`.mapWith(dateOfDay);

async function readAllTime(db: Db, userId: string) {
  const [totals] = await db
    .select({ distanceM: sum(runnerTotals.distanceM), activityCount: sum(runnerTotals.activityCount) })
    .from(runnerTotals)
    .where(and(eq(runnerTotals.userId, userId), eq(runnerTotals.board, 'community')));
  return { distanceM: Number(totals?.distanceM ?? 0), activityCount: Number(totals?.activityCount ?? 0) };
}

function readWeeks(db: Db, userId: string, now: Date): Promise<Progress['weeks']> {
  const monday = dateOf(sql`date_trunc('week', ${localStart})`);
  // No zone is a whole day from UTC.
  const yesterday = Math.floor(now.getTime() / DAY_MS) - 1;
  const firstMonday = mondayOf(yesterday) - 7 * (RECENT_WEEKS - 1);
  const since = new Date((firstMonday - 1) * DAY_MS);
  return db
    .select({ monday, distanceM: sum(activities.distanceM).mapWith(Number) })
    .from(activities)
    .where(and(eq(activities.userId, userId), gte(activities.startedAt, since)))
    .groupBy(monday)
    .having(gte(monday, firstMonday))
    .orderBy(monday);
}

async function readLatestDate(db: Db, userId: string, which: SQL): Promise<string | undefined> {
  const [latest] = await db
    .select({ date: dateOf(localStart) })
    .from(activities)
    .where(and(eq(activities.userId, userId), which))
    .orderBy(desc(activities.startedAt))
    .limit(1);
  return latest?.date;
}

async function readStreak(db: Db, userId: string): Promise<Progress['streak']> {
  const firstDate = await readLatestDate(db, userId, sql`${activities.startsStreak}`);
  const lastDate = await readLatestDate(db, userId, isNull(activities.zeroReason));
  if (!firstDate || !lastDate) return null;
  // Across the date line, a later activity can have an earlier date.
  return { firstDate, lastDate: lastDate > firstDate ? lastDate : firstDate };
}

async function readBests(db: Db, userId: string): Promise<Best[]> {
  const scoringRuns = and(
    eq(activities.userId, userId),
    eq(activities.type, 'run'),
    isNull(activities.zeroReason),
  );
  const bests: Best[] = [];
  for (const km of BEST_DISTANCES_KM) {
    const [best] = await db
      .select({
        seconds: sql<number>`${BEST_COLUMNS[km]}`,
        activityId: activities.id,
        date: dateOf(localStart),
      })
      .from(activities)
      .where(and(scoringRuns, isNotNull(BEST_COLUMNS[km])))
      .orderBy(BEST_COLUMNS[km], activities.startedAt)
      .limit(1);
    if (best) bests.push({ km, ...best });
  }
  return bests;
}

export function readProgress({ db, clock }: Context, userId: string): Promise<Progress> {
  return db.transaction(
    async (tx) => ({
      ...(await readAllTime(tx, userId)),
      weeks: await readWeeks(tx, userId, clock.now()),
      streak: await readStreak(tx, userId),
      bests: await readBests(tx, userId),
    }),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
