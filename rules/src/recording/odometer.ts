import { metresBetween } from '../route';
import type { Fix } from './fix';

const STEP_PER_JITTER = 24;
/** Good receivers stay under this, and their tracks need no smoothing. */
const CLEAN_JITTER_M = 0.1;
const MAX_JITTER_STEP_M = 15;
const DRIFT_STEP_PER_ACCURACY = 3;
/** Irons out the sway of a carried phone. A fix with no speed has been smoothed already, as a watch's is. */
const SWAY_STEP_M = 2.5;
/** Coming back by this share of a step is a turn, not noise. */
const TURN_SHARE = 0.3;

/** Sideways noise of `n` adds about `n² / step` to each step, while long steps cut corners. */
export function stepLengthM({ accuracyM = 0, speedMps }: Fix, jitterM: number, drifting: boolean): number {
  return Math.max(
    Math.min(STEP_PER_JITTER * (jitterM - CLEAN_JITTER_M), MAX_JITTER_STEP_M),
    drifting ? DRIFT_STEP_PER_ACCURACY * accuracyM : 0,
    speedMps === undefined ? 0 : SWAY_STEP_M,
  );
}

/**
 * Measures a track as one walks a map with dividers, opened as wide as the noise calls for: a clean signal is
 * summed fix by fix. Where the runner turns back, a step ends at the farthest point, so the turn is not cut off.
 */
export class Odometer {
  /** The foot before, from which a turn shows even if it comes just after the step began. */
  private behind;
  private farthest;
  /** Of the step under way, so that no metre is lost at the end. */
  private countedM = 0;

  constructor(private foot: Fix) {
    this.behind = this.farthest = foot;
  }

  /** Gives the metres that this fix adds. */
  add(fix: Fix, stepM: number): number {
    const backM = metresBetween(this.behind, this.farthest) - metresBetween(this.behind, fix);
    if (backM < 0) this.farthest = fix;
    else if (backM > TURN_SHARE * stepM) this.stepTo(this.farthest);
    const reachM = metresBetween(this.foot, fix);
    const addedM = Math.max(0, reachM - this.countedM);
    this.countedM += addedM;
    if (reachM >= stepM) this.stepTo(fix);
    return addedM;
  }

  private stepTo(fix: Fix): void {
    this.countedM -= metresBetween(this.foot, fix);
    this.behind = this.foot;
    this.foot = this.farthest = fix;
  }
}
