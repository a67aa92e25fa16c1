import type { ScoringFacts } from '../contract/points';
import { DAY_MS } from '../zones';

/** A recording left open for days does not cancel the runs made meanwhile. */
export const LONGEST_OVERLAP_MS = DAY_MS;

type Timed = Pick<ScoringFacts, 'startedAtMs' | 'endedAtMs' | 'distanceM'>;

const runsInto = (earlier: Timed, later: Timed) =>
  Math.min(earlier.endedAtMs, earlier.startedAtMs + LONGEST_OVERLAP_MS) > later.startedAtMs;

/** Drops from the end until one passes, and returns that one. */
function popUntil<T>(stack: T[], passes: (item: T) => boolean): T | undefined {
  for (let last = stack.at(-1); last && !passes(last); last = stack.at(-1)) stack.pop();
  return stack.at(-1);
}

function insertByDistance(sorted: Timed[], activity: Timed): void {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sorted[middle]?.distanceM ?? 0) <= activity.distanceM) low = middle + 1;
    else high = middle;
  }
  sorted.splice(low, 0, activity);
}

/**
 * The shorter of each two that overlap in time; of equals, the later. Takes them in order of start.
 * Each is compared with two others at most, since comparing every pair would let one account stall the server.
 */
export function overlapped<T extends Timed>(activities: readonly T[]): Set<T> {
  const losers = new Set<T>();
  const earlier: T[] = [];
  for (const activity of activities) {
    const longestUnderWay = popUntil(earlier, (other) => runsInto(other, activity));
    if (longestUnderWay && longestUnderWay.distanceM >= activity.distanceM) losers.add(activity);
    insertByDistance(earlier, activity);
  }
  const later: T[] = [];
  for (const activity of [...activities].reverse()) {
    const nextLonger = popUntil(later, (other) => other.distanceM > activity.distanceM);
    if (nextLonger && runsInto(activity, nextLonger)) losers.add(activity);
    later.push(activity);
  }
  return losers;
}
