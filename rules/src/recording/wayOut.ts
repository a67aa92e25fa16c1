import type { ActivityType } from '../contract/activities';
import { metresBetween } from '../route';
import type { Fix } from './fix';
import type { TimedFix } from './gaps';

const LEAVING_MS = 3000;
const SLOWEST_CLIMB_MPS = 0.2;
/** The way out may wind and falter, and so take this many times as long as a straight line would. */
const DETOUR = 8;
/** Standing is going slower, for this long before or after a fix, than both the type and the way out suggest. */
const STANDING_MS = 5000;
const STANDING_MPS: Record<ActivityType, number> = { run: 1, walk: 0.4, hike: 0.1 };
const STANDING_SHARE = 0.35;
const STANDING_RECEIVER_MPS = 0.3;
const SHORTEST_STOP_MS = 10_000;

interface Moment {
  fix: Fix;
  /** Since the stop began, without the unexplained time of gaps. */
  atMs: number;
}

const speedBetween = (a: Moment, b: Moment) =>
  (1000 * metresBetween(a.fix, b.fix)) / Math.max(1, Math.abs(b.atMs - a.atMs));

/** With hindsight, which of a stop's fixes were movement. Its last `leavingM` show how fast the runner goes. */
export function wayOut(
  type: ActivityType,
  first: Fix,
  held: readonly TimedFix[],
  leavingM: number,
): TimedFix[] {
  let atMs = 0;
  const start = { fix: first, atMs };
  const moments = [start, ...held.map(({ fix, ms }) => ({ fix, atMs: (atMs += ms) }))];
  const end = moments.at(-1) ?? start;
  const leaving = moments.findLast(
    (each) => end.atMs - each.atMs >= LEAVING_MS && metresBetween(each.fix, end.fix) >= leavingM,
  );
  const speedMps = Math.max(SLOWEST_CLIMB_MPS, speedBetween(leaving ?? start, end));
  const msBetween = (a: Moment, b: Moment) => (1000 * metresBetween(a.fix, b.fix)) / speedMps;
  const earliestMs = Math.max(0, end.atMs - DETOUR * msBetween(start, end));

  const standingMps = Math.min(STANDING_MPS[type], STANDING_SHARE * speedMps);
  const moved = moments.map(
    (moment, index) => moment.atMs > earliestMs && !stoodAt(moments, index, standingMps),
  );

  const path: TimedFix[] = [];
  let previous = { moment: start, index: 0 };
  moments.forEach((moment, index) => {
    // The first fix of a stand is kept, since people often stop at a corner.
    if (moment !== end && !moved[index] && !moved[index - 1]) return;
    const ms = moment.atMs - previous.moment.atMs;
    if (index === previous.index + 1 || ms <= SHORTEST_STOP_MS)
      path.push(...held.slice(previous.index, index));
    else path.push({ fix: moment.fix, ms: Math.min(ms, msBetween(previous.moment, moment)) });
    previous = { moment, index };
  });
  return path;
}

/** Going by the speed just before a moment, just after it, and the receiver's. */
function stoodAt(moments: readonly Moment[], index: number, standingMps: number): boolean {
  const moment = moments[index];
  if (!moment || (moment.fix.speedMps ?? Infinity) < STANDING_RECEIVER_MPS) return true;
  const speeds = [-1, 1].map((direction) => {
    let other = moment;
    for (
      let at = index + direction;
      moments[at] && Math.abs(other.atMs - moment.atMs) < STANDING_MS;
      at += direction
    ) {
      other = moments[at] ?? other;
    }
    return speedBetween(moment, other);
  });
  return Math.min(...speeds) < standingMps;
}
