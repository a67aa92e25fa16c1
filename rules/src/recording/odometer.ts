import { type Position, metresBetween } from '../route';

const STEP_PER_JITTER = 24;
/** Good receivers stay under this, and their tracks need no smoothing. */
const CLEAN_JITTER_M = 0.1;
const MAX_STEP_M = 15;

/**
 * Measures a track as one walks a map with dividers. Sideways noise of `j` adds about `j² / step` to each
 * step, while long steps cut corners; so the dividers open in proportion to the jitter, and a clean signal is
 * summed fix by fix.
 */
export class Odometer {
  /** Includes the step under way, so no metre is lost at the end; it never decreases. */
  metres = 0;
  private steppedM = 0;
  private foot: Position | undefined;

  startSegment(point: Position): void {
    this.steppedM = this.metres;
    this.foot = point;
  }

  /** Whether this point completed a step. */
  add(point: Position, jitterM: number): boolean {
    const reachM = this.foot ? metresBetween(this.foot, point) : 0;
    this.metres = Math.max(this.metres, this.steppedM + reachM);
    if (reachM < Math.min(STEP_PER_JITTER * (jitterM - CLEAN_JITTER_M), MAX_STEP_M)) return false;
    this.steppedM += reachM;
    this.foot = point;
    return true;
  }
}
