import type { ActivityType } from '../contract/activities';
import { metresBetween } from '../route';
import { type Fix, secondsBetween } from './fix';
import type { TimedFix } from './gaps';
import { Stop } from './stop';

const SLOW_MPS = 0.5;
const SLOW_SECONDS = 10;
/** How much of a short move may be noise, in multiples of the jitter and of the accuracy. */
const NOISE_PER_JITTER = 3;
const NOISE_PER_ACCURACY = 0.4;
/** A standing receiver may read a speed of its accuracy in about this time. */
const DRIFT_SECONDS = 20;

/**
 * Tells moving from standing, and pauses after 10 s under 0.5 m/s. Slow fixes are held back until it is known
 * which they were, so the time that it takes to notice a stop never counts.
 */
export class AutoPause {
  private slow: TimedFix[] = [];
  private stop: Stop | undefined;

  constructor(
    private readonly type: ActivityType,
    private lastMoving: Fix,
    paused: boolean,
  ) {
    if (paused) this.stop = new Stop(type, lastMoving);
  }

  get paused(): boolean {
    return this.stop !== undefined;
  }

  /** The movement that this fix proves. */
  add(timed: TimedFix, jitterM: number): TimedFix[] {
    const { fix } = timed;
    if (!this.stop) {
      const moving = this.isMoving(fix, jitterM);
      if (moving || secondsBetween(this.lastMoving, fix) < SLOW_SECONDS) {
        this.slow.push(timed);
        return moving ? this.flush() : [];
      }
      this.stop = new Stop(this.type, this.lastMoving, this.slow.splice(0));
    }
    return this.follow(this.stop.add(timed, jitterM));
  }

  /** What has been held back, unless it was standing. */
  flush(): TimedFix[] {
    return this.follow(this.stop ? this.stop.close() : this.slow.splice(0));
  }

  private follow(movement: TimedFix[]): TimedFix[] {
    if (movement.length > 0) this.stop = undefined;
    this.lastMoving = movement.at(-1)?.fix ?? this.lastMoving;
    return movement;
  }

  private isMoving(fix: Fix, jitterM: number): boolean {
    const { speedMps, accuracyM = 0 } = fix;
    if (speedMps !== undefined && speedMps >= Math.max(SLOW_MPS, accuracyM / DRIFT_SECONDS)) return true;
    const slowM = SLOW_MPS * secondsBetween(this.lastMoving, fix) + NOISE_PER_JITTER * jitterM;
    const driftM = NOISE_PER_ACCURACY * accuracyM;
    // Against the receiver's word, the ground must show more than drift could.
    const saysStanding = speedMps !== undefined && speedMps < SLOW_MPS;
    const neededM = saysStanding
      ? slowM + driftM
      : Math.max(slowM, Math.min(driftM, SLOW_MPS * SLOW_SECONDS));
    return metresBetween(this.lastMoving, fix) >= neededM;
  }
}
