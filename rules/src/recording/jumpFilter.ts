import type { ActivityType } from '../contract/activities';
import { metresBetween } from '../route';
import { type Fix, MAX_ACCURACY_M, secondsBetween, SIGNAL_GAP_SECONDS } from './fix';

/** Metres a second: `jump` between two fixes, `bridge` as an average across a stretch without any. */
export const SPEED_LIMITS: Record<ActivityType, { jump: number; bridge: number }> = {
  run: { jump: 12, bridge: 6.5 },
  walk: { jump: 4, bridge: 4 },
  hike: { jump: 4, bridge: 4 },
};
const AGREEING_FIXES = 4;
/** How far apart two usable fixes of one spot can lie: their errors add in quadrature. */
const POSITION_SLACK_M = Math.SQRT2 * MAX_ACCURACY_M;

export interface TrustedFix {
  fix: Fix;
  /** False where a new segment starts: the way here is unknown, or was not covered on foot. */
  joined: boolean;
}

/**
 * Drops jumps. A fix that does not follow from the last trusted one (the first, one after a jump, one after a
 * gap) waits until a few more agree with it, so one bad fix never anchors the track, and the far side of a
 * real jump starts a new segment instead of being joined once enough time has passed.
 */
export class JumpFilter {
  private readonly limits;
  private trusted: Fix | undefined;
  private waiting: Fix[] = [];

  constructor(type: ActivityType) {
    this.limits = SPEED_LIMITS[type];
  }

  /** Takes a new fix, and gives those that can be trusted now that it has come, oldest first. */
  add(fix: Fix): TrustedFix[] {
    const { trusted } = this;
    const latest = this.waiting.at(-1);
    if (latest && this.follows(latest, fix)) {
      this.waiting.push(fix);
      return this.waiting.length < AGREEING_FIXES ? [] : this.release();
    }
    if (trusted && secondsBetween(trusted, fix) <= SIGNAL_GAP_SECONDS && this.follows(trusted, fix)) {
      this.waiting = [];
      this.trusted = fix;
      return [{ fix, joined: true }];
    }
    this.waiting = [fix];
    return [];
  }

  /** No more witnesses may come, so it is enough that two fixes agree, the last trusted one included. */
  flush(): TrustedFix[] {
    const [first, second] = this.waiting;
    return second || (first && this.trusted && this.follows(this.trusted, first)) ? this.release() : [];
  }

  private follows(from: Fix, to: Fix): boolean {
    const seconds = secondsBetween(from, to);
    if (seconds > SIGNAL_GAP_SECONDS && !this.inReach(from, to)) return false;
    return metresBetween(from, to) <= this.limits.jump * seconds;
  }

  private release(): TrustedFix[] {
    const { trusted } = this;
    const [first] = this.waiting;
    const joined = trusted !== undefined && first !== undefined && this.inReach(trusted, first);
    // After a small jump, the track goes on from the first fix that keeps to the speed limit.
    const fixes = joined ? this.waiting.filter((fix) => this.follows(trusted, fix)) : this.waiting;
    if (fixes.length === 0) return [];
    this.trusted = fixes.at(-1);
    this.waiting = [];
    return fixes.map((fix, index) => ({ fix, joined: joined || index > 0 }));
  }

  /** Whether the way could have been covered on foot, allowing for the error of a usable fix. */
  private inReach(from: Fix, to: Fix): boolean {
    return metresBetween(from, to) <= this.limits.bridge * secondsBetween(from, to) + POSITION_SLACK_M;
  }
}
