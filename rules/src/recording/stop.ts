import type { ActivityType } from '../contract/activities';
import { metresBetween } from '../route';
import { between, type Fix, secondsBetween } from './fix';
import type { TimedFix } from './gaps';
import { wayOut } from './wayOut';

/** How far a standing phone may wander, in multiples of its jitter and of the accuracy that it claims. */
const WANDER_PER_JITTER = 30;
const MAX_JITTER_WANDER_M = 25;
const WANDER_PER_ACCURACY = 2.5;
const MIN_WANDER_M = 4;
/** Given time, drift strays farther: the allowance doubles over this long. */
const SETTLING_MS = 600_000;
const HELD_FIXES = 1800;
const PROGRESS_PER_ACCURACY = 1.75;
/** As the crow flies, up switchbacks. */
const SLOWEST_PROGRESS_MPS = 0.1;

/** A stop lasts until the runner is farther from it than drift could explain, however slowly they got there. */
export class Stop {
  /** The mean of the fixes so far, which noise disturbs far less than any one of them. */
  private centre: Fix;
  private accuracyM: number;
  private count = 1;

  constructor(
    private readonly type: ActivityType,
    private readonly first: Fix,
    private readonly held: TimedFix[] = [],
  ) {
    this.centre = first;
    this.accuracyM = first.accuracyM ?? 0;
  }

  /** The way out, once there is one. */
  add(timed: TimedFix, jitterM: number): TimedFix[] {
    const { fix } = timed;
    const { accuracyM = 0 } = fix;
    if (this.held.push(timed) > HELD_FIXES) this.held.shift();
    const wanderM = Math.max(
      MIN_WANDER_M,
      WANDER_PER_ACCURACY * Math.max(this.accuracyM, accuracyM),
      Math.min(WANDER_PER_JITTER * jitterM, MAX_JITTER_WANDER_M),
    );
    const settled = Math.min(1, (fix.t - this.first.t) / SETTLING_MS);
    if (metresBetween(this.centre, fix) > wanderM * (1 + settled))
      return wayOut(this.type, this.first, this.held, wanderM / 2);
    this.centre = between(this.centre, fix, 1 / ++this.count);
    this.accuracyM += (accuracyM - this.accuracyM) / this.count;
    return [];
  }

  /** With no more fixes to come, steady progress is enough. */
  close(): TimedFix[] {
    const last = this.held.at(-1)?.fix ?? this.first;
    const awayM = metresBetween(this.first, last);
    const neededM = Math.max(
      MIN_WANDER_M,
      PROGRESS_PER_ACCURACY * this.accuracyM,
      SLOWEST_PROGRESS_MPS * secondsBetween(this.first, last),
    );
    return awayM > neededM ? wayOut(this.type, this.first, this.held, awayM / 2) : [];
  }
}
