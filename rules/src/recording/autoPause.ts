import { metresBetween } from '../route';
import { type Fix, secondsBetween } from './fix';

const SLOW_SPEED = 0.5;
const SLOW_MS = 10_000;
/** Multiples of the jitter: how much of a move may be noise, and how far a standing phone may wander. */
const NOISE_PER_JITTER = 3;
const WANDER_PER_JITTER = 30;
/** A fix's accuracy is the radius that holds it two times in three; twice that, 99 times in 100. */
const WANDER_PER_ACCURACY = 2;
const MIN_WANDER_M = 4;
const MAX_WANDER_M = 25;
/** A stop left within this time was slow going, not standing, so all of its way counts. */
const HELD_MS = 30_000;
const LEAVING_SECONDS = 3;
const SLOWEST_CLIMB = 0.2;

interface Stop {
  since: number;
  first: Fix;
  /** The mean of the fixes so far, which noise disturbs far less than any one of them. */
  centre: Fix;
  count: number;
  held: Fix[];
}

/** Ground that was really covered, and the time that it took. */
export interface Movement {
  path: Fix[];
  ms: number;
}

/**
 * Tells moving from standing. It pauses after 10 s under 0.5 m/s, and resumes once the runner is farther from
 * the stop than noise could explain, however slowly they got there: drift is not a step, a steep climb is.
 */
export class AutoPause {
  private slowSince: Fix;
  private previous: Fix;
  private stop: Stop | undefined;

  constructor(first: Fix) {
    this.slowSince = this.previous = first;
  }

  get paused(): boolean {
    return this.stop !== undefined;
  }

  /** What this fix proves; null while standing. */
  add(fix: Fix, jitterM: number): Movement | null {
    const movement = this.stop ? this.addStanding(fix, jitterM, this.stop) : this.addMoving(fix, jitterM);
    this.previous = fix;
    return movement;
  }

  private addMoving(fix: Fix, jitterM: number): Movement {
    const slowReachM = SLOW_SPEED * secondsBetween(this.slowSince, fix) + NOISE_PER_JITTER * jitterM;
    if (metresBetween(this.slowSince, fix) >= slowReachM) this.slowSince = fix;
    const pauseAt = this.slowSince.t + SLOW_MS;
    if (fix.t >= pauseAt) this.stop = { since: pauseAt, first: fix, centre: fix, count: 1, held: [] };
    return { path: [fix], ms: Math.min(fix.t, pauseAt) - this.previous.t };
  }

  private addStanding(fix: Fix, jitterM: number, stop: Stop): Movement | null {
    const { centre, held } = stop;
    const awayM = metresBetween(centre, fix);
    const wanderM = Math.max(
      MIN_WANDER_M,
      WANDER_PER_ACCURACY * (fix.accuracyM ?? 0),
      WANDER_PER_JITTER * jitterM,
    );
    held.push(fix);
    while (held[0] && fix.t - held[0].t > HELD_MS) held.shift();
    if (awayM <= Math.min(wanderM, MAX_WANDER_M)) {
      stop.centre = towards(centre, fix, 1 / ++stop.count);
      return null;
    }
    this.stop = undefined;
    this.slowSince = fix;
    // The way out of the stop is about to count, so the time that it took must count too.
    const from = held.findLast((each) => secondsBetween(each, fix) >= LEAVING_SECONDS) ?? this.previous;
    const speed = Math.max(SLOWEST_CLIMB, metresBetween(from, fix) / secondsBetween(from, fix));
    const ms = Math.min(fix.t - stop.since, (1000 * metresBetween(stop.first, fix)) / speed);
    const path = fix.t - stop.since <= HELD_MS ? held : held.filter((each) => fix.t - each.t <= ms);
    return { path, ms };
  }
}

function towards(from: Fix, to: Fix, share: number): Fix {
  // The short way round, for a stop that straddles the 180th meridian.
  const eastDegrees = ((to.lon - from.lon + 540) % 360) - 180;
  return { t: to.t, lat: from.lat + share * (to.lat - from.lat), lon: from.lon + share * eastDegrees };
}
