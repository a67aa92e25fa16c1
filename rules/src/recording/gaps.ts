import type { ActivityType } from '../contract/activities';
import { metresBetween } from '../route';
import { type Fix, secondsBetween, SIGNAL_GAP_SECONDS } from './fix';
import type { SpeedSample } from './speedometer';

/** On the slow side, for a gap that comes before the runner's own speed is known. */
const ASSUMED_MPS: Record<ActivityType, number> = { run: 2, walk: 1, hike: 0.6 };
const ON_FOOT_MPS = { slowest: 0.3, fastest: 6.5 };
/** By distance, not time, so that drift during a long stop hardly counts. */
const MEMORY_M = 60;
const MEMORY_FIXES = 5;
const GAP_PER_SPACING = 4;
/** The way through a gap is seldom straight, so explaining this much of its time explains it all. */
const EXPLAINED_SHARE = 0.7;

/** A fix, and how much of the time since the one before can have been spent moving. */
export interface TimedFix {
  fix: Fix;
  ms: number;
}

/** Counts the time in a gap only as far as the ground explains it: all of a tunnel, and none of a shop. */
export class GapTimer {
  /** The runner's recent speed while moving. */
  usualMps: number | undefined;
  private spacingSeconds = SIGNAL_GAP_SECONDS;

  constructor(private readonly type: ActivityType) {}

  learn({ speedMps, seconds }: SpeedSample): void {
    if (speedMps < ON_FOOT_MPS.slowest || speedMps > ON_FOOT_MPS.fastest) return;
    const usualMps = this.usualMps ?? speedMps;
    this.usualMps = usualMps + (speedMps - usualMps) * (1 - Math.exp((-speedMps * seconds) / MEMORY_M));
  }

  time(previous: Fix, fix: Fix): TimedFix {
    const seconds = secondsBetween(previous, fix);
    const isGap = seconds > Math.min(SIGNAL_GAP_SECONDS, GAP_PER_SPACING * this.spacingSeconds);
    this.spacingSeconds += (seconds - this.spacingSeconds) / MEMORY_FIXES;
    const explained = isGap
      ? metresBetween(previous, fix) / (this.usualMps ?? ASSUMED_MPS[this.type])
      : seconds;
    return { fix, ms: 1000 * (explained < EXPLAINED_SHARE * seconds ? explained : seconds) };
  }
}
