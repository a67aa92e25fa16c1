import type { Training } from '../cues/training';
import { monthOf, monthStart } from '../months';
import { METRES_PER_DEGREE } from '../route';
import { CLOCK_ERROR_MS } from '../scoring/flaws';
import type { Fix } from './fix';

export interface Stretch {
  startedAtMs: number;
  endedAtMs: number;
}

interface Wishes {
  /** A session whose target the run is to reach. */
  training?: Pick<Training, 'targetDistanceM' | 'targetSeconds'>;
  /** When the runner's plan began. An earlier run would miss its bonus. */
  planSinceMs?: number | null;
}

const SPEED_MPS = 2.65;
const MARGIN_MS = 5000;
/** Still over the 500 m that earns points. */
const SHORTEST_SECONDS = 240;
const CENTRE = { lat: 48.8316, lon: 2.4337 };

/** The latest start, before `now`, of a stretch that overlaps none of the busy ones. */
function latestFreeStart(busy: readonly Stretch[], seconds: number, now: number): number {
  let end = now - MARGIN_MS;
  for (const { startedAtMs, endedAtMs } of [...busy].sort((a, b) => b.startedAtMs - a.startedAtMs)) {
    if (endedAtMs + MARGIN_MS > end - seconds * 1000) end = Math.min(end, startedAtMs - MARGIN_MS);
  }
  return end - seconds * 1000;
}

/** The earliest start, after `from`, of a stretch that overlaps none of the busy ones. */
function earliestFreeStart(busy: readonly Stretch[], seconds: number, from: number): number {
  let start = from + MARGIN_MS;
  for (const { startedAtMs, endedAtMs } of [...busy].sort((a, b) => a.startedAtMs - b.startedAtMs)) {
    if (startedAtMs - MARGIN_MS < start + seconds * 1000) start = Math.max(start, endedAtMs + MARGIN_MS);
  }
  return start;
}

/** A plan just bought leaves no room in the past. Only the start must not be in the future, so the end may be. */
function startOf(busy: readonly Stretch[], seconds: number, now: number, planSinceMs: number): number {
  const past = latestFreeStart(busy, seconds, now);
  const underPlan = earliestFreeStart(busy, seconds, planSinceMs);
  return past < planSinceMs && underPlan < now + CLOCK_ERROR_MS ? underPlan : past;
}

/**
 * A made-up loop of a park, one fix a second; `variety`, from 0 to 1, changes its shape, length and pace.
 * It is placed where it will earn points: over no other activity, and in this month if it fits.
 */
export function simulatedRun(
  busy: readonly Stretch[],
  now: number,
  variety: number,
  { training, planSinceMs }: Wishes = {},
): Fix[] {
  const target = Math.max(training?.targetSeconds ?? 0, (training?.targetDistanceM ?? 0) / SPEED_MPS);
  const shortest = Math.max(Math.ceil(1.02 * target), SHORTEST_SECONDS);
  const wanted = target > 0 ? shortest : Math.round(1000 + 500 * variety);
  const fitsMonth = (seconds: number) => latestFreeStart(busy, seconds, now) >= +monthStart(monthOf(now));
  const seconds = [wanted, shortest].find(fitsMonth) ?? wanted;
  const startedAt = startOf(busy, seconds, now, planSinceMs ?? 0);
  const radiusM = (SPEED_MPS * seconds) / (2 * Math.PI);
  const lonScale = Math.cos((CENTRE.lat * Math.PI) / 180);

  return Array.from({ length: seconds + 1 }, (_, second) => {
    const angle = (2 * Math.PI * 0.97 * second) / seconds;
    const wiggle = 0.2 * Math.sin(2 * angle + 6 * variety) + 0.1 * Math.sin(5 * angle + 17 * variety);
    const degrees = (radiusM * (1 + wiggle)) / METRES_PER_DEGREE;
    return {
      t: startedAt + second * 1000,
      lat: CENTRE.lat + degrees * Math.sin(angle),
      lon: CENTRE.lon + (degrees * Math.cos(angle)) / lonScale,
      accuracyM: 5,
      altitudeM: 50 + 12 * Math.sin(2 * angle),
    };
  });
}
