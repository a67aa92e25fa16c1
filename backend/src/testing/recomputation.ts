import { DEFAULT_POINT_CONFIG } from '@charity/rules/scoring/config';
import { deepStrictEqual } from 'node:assert';
import { activities, type ActivityRow } from '../db/schema/activities';
import { houseHistory } from '../db/schema/houseHistory';
import { planPeriods } from '../db/schema/planPeriods';
import { pointConfigs } from '../db/schema/pointConfigs';
import { houseTotals, rankBands, runnerTotals } from '../db/schema/totals';
import type { Db } from '../db/types';

// The rules written a second time, in the slowest and plainest way, sharing no logic with the product.

const DAY_MS = 86_400_000;
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** The names in tests that `Intl` does not know. */
const INTL_NAMES: Record<string, string> = {
  'GMT+01:00': 'Etc/GMT-1',
  'Mars/Olympus_Mons': 'UTC',
  '': 'UTC',
};

const calendars = new Map<string, Intl.DateTimeFormat>();
function dayIn(timeZone: string, instant: Date): number {
  const calendar =
    calendars.get(timeZone) ??
    new Intl.DateTimeFormat('sv-SE', { timeZone: INTL_NAMES[timeZone] ?? timeZone });
  calendars.set(timeZone, calendar);
  return Date.parse(calendar.format(instant)) / DAY_MS;
}

async function readEverything(db: Db) {
  return {
    rows: await db.select().from(activities).orderBy(activities.startedAt, activities.id),
    picks: await db.select().from(houseHistory).orderBy(houseHistory.since),
    periods: await db.select().from(planPeriods),
    configs: await db.select().from(pointConfigs).orderBy(pointConfigs.effectiveAt),
    runners: await db.select().from(runnerTotals),
    houses: await db.select().from(houseTotals),
    bands: await db.select().from(rankBands),
  };
}
type Stored = Awaited<ReturnType<typeof readEverything>>;

/** Takes one runner's activities in order of start. */
function zeroReasons(own: ActivityRow[]) {
  const ownReason = (row: ActivityRow) => (row.voidNote === null ? row.flaw : 'voided');
  const end = (row: ActivityRow) => Math.min(+row.endedAt, +row.startedAt + DAY_MS);
  return own.map((row, index) => {
    const isBeaten = own.some(
      (other, otherIndex) =>
        !ownReason(other) &&
        +other.startedAt < end(row) &&
        +row.startedAt < end(other) &&
        (other.distanceM > row.distanceM || (other.distanceM === row.distanceM && otherIndex < index)),
    );
    return ownReason(row) ?? (isBeaten ? 'overlap' : null);
  });
}

function linesOf(row: ActivityRow, earlier: ActivityRow[], { configs, periods }: Stored): number[] {
  const { startedAt, timeZone } = row;
  const config =
    configs.findLast(({ effectiveAt }) => effectiveAt <= startedAt && effectiveAt <= row.receivedAt)
      ?.config ?? DEFAULT_POINT_CONFIG;
  const plans = periods
    .filter(
      (period) => period.userId === row.userId && period.startsAt <= startedAt && startedAt < period.endsAt,
    )
    .map((period) => period.plan);
  const plan = plans.includes('solidaire') ? 'solidaire' : plans[0];

  const hundredths = row.type === 'run' ? 100n : BigInt(config.walkFactor.toFixed(2).replace('.', ''));
  const distance = Number((BigInt(row.distanceM * config.ptsPerKmRun) * hundredths) / 100_000n);
  const daysAgo = earlier
    .filter((other) => +startedAt - +other.startedAt < 3 * DAY_MS)
    .map((other) => dayIn(timeZone, startedAt) - dayIn(timeZone, other.startedAt));
  const mayEarnBonus = daysAgo.filter((days) => days === 0).length < config.bonusActivitiesPerDay;
  const runs = earlier.filter(
    (other) => other.type === 'run' && +startedAt - +other.startedAt <= 30 * DAY_MS,
  );
  const usualPace = sum(runs.map((run) => run.movingSeconds)) / sum(runs.map((run) => run.distanceM));
  const isFaster = row.type === 'run' && row.movingSeconds / row.distanceM < usualPace;
  return [
    distance,
    mayEarnBonus && isFaster ? config.paceBonusPts : 0,
    plan ? Math.trunc((distance * config.planBonusPct[plan]) / 100) : 0,
    mayEarnBonus && daysAgo.includes(1) ? config.streakBonusPts : 0,
  ];
}

function checkScores(stored: Stored): void {
  for (const userId of new Set(stored.rows.map((row) => row.userId))) {
    const own = stored.rows.filter((row) => row.userId === userId);
    const picks = stored.picks.filter((pick) => pick.userId === userId);
    const reasons = zeroReasons(own);
    own.forEach((row, index) => {
      const earlier = own.slice(0, index).filter((_, earlierIndex) => !reasons[earlierIndex]);
      const lines = reasons[index] ? [0, 0, 0, 0] : linesOf(row, earlier, stored);
      const { id, zeroReason, points, distancePoints, pacePoints, planPoints, streakPoints } = row;
      deepStrictEqual(
        { id, zeroReason, points, lines: [distancePoints, pacePoints, planPoints, streakPoints] },
        { id, zeroReason: reasons[index], points: sum(lines), lines },
      );
      const daysSince = (other: ActivityRow) =>
        dayIn(row.timeZone, row.startedAt) - dayIn(row.timeZone, other.startedAt);
      const startsStreak = !zeroReason && earlier.slice(-1).every((other) => daysSince(other) > 1);
      deepStrictEqual({ id, startsStreak: row.startsStreak }, { id, startsStreak });
      if (row.startedAt >= row.receivedAt) return;
      const pick = picks.findLast(({ since }) => since <= row.startedAt) ?? picks[0];
      deepStrictEqual([id, row.houseIdAtTime], [id, pick?.houseId]);
    });
  }
}

function checkProgressColumns({ id, startedAt, timeZone, splitSeconds, ...row }: ActivityRow): void {
  const best = (km: number) => {
    const stretches = splitSeconds
      .slice(km - 1)
      .map((_, first) => sum(splitSeconds.slice(first, first + km)));
    return stretches.length > 0 ? Math.min(...stretches) : null;
  };
  const day = Math.floor((+startedAt + row.utcOffsetMin * 60_000) / DAY_MS);
  deepStrictEqual(
    { id, day, bests: [row.best1kmSeconds, row.best5kmSeconds, row.best10kmSeconds] },
    { id, day: dayIn(timeZone, startedAt), bests: [1, 5, 10].map(best) },
  );
}

/** Sums by key, leaving out what comes to 0. */
function tally(entries: [key: string, value: number][]) {
  const sums = new Map<string, number>();
  for (const [key, value] of entries) sums.set(key, (sums.get(key) ?? 0) + value);
  return Object.fromEntries([...sums].filter(([, value]) => value !== 0));
}

function checkTotals({ rows, runners, houses, bands }: Stored): void {
  const counted = rows.map((row) => ({
    ...row,
    month: row.startedAt.toISOString().slice(0, 7),
    activityCount: 1,
  }));
  for (const field of ['points', 'distanceM', 'activityCount'] as const) {
    deepStrictEqual(
      tally(runners.map((total) => [`${field} ${total.month} ${total.board} ${total.userId}`, total[field]])),
      tally(
        ['community', null].flatMap((board) =>
          counted.map((row): [string, number] => [
            `${field} ${row.month} ${board ?? row.houseIdAtTime} ${row.userId}`,
            row[field],
          ]),
        ),
      ),
    );
  }
  deepStrictEqual(
    tally(houses.map((total) => [`${total.month} ${total.houseId}`, total.points])),
    tally(counted.map((row) => [`${row.month} ${row.houseIdAtTime}`, row.points])),
  );
  deepStrictEqual(
    tally(bands.map(({ month, board, band, runners }) => [`${month} ${board} ${band}`, runners])),
    tally(
      runners.map(({ month, board, points }) => [
        `${month} ${board} ${Math.floor(4 * Math.sqrt(points))}`,
        points > 0 ? 1 : 0,
      ]),
    ),
  );
}

/** Throws unless every stored score and total equals a recomputation from the activities. Returns them. */
export async function expectTotalsToMatch(db: Db): Promise<ActivityRow[]> {
  const stored = await db.transaction(readEverything, { isolationLevel: 'repeatable read' });
  checkScores(stored);
  stored.rows.forEach(checkProgressColumns);
  checkTotals(stored);
  return stored.rows;
}
