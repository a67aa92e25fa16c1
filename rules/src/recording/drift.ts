import { type Fix, secondsBetween } from './fix';
import { RollingMedian } from './median';
import { type Velocity, velocityBetween } from './speedometer';

const SPAN_SECONDS = 10;
const DRIFT_SAMPLES = 90;
/** More than the switchbacks of a steep path change a velocity by, or the bends of a faster one. */
const DRIFT_MPS = 0.3;
const DRIFT_PER_SPEED = 0.25;

/**
 * Notices the smooth wander that a phone's own filter leaves, which has no zigzag to show as jitter. Even on a
 * winding way, people often hold their speed and heading from one moment to the next; a wandering position never does.
 */
export class DriftMeter {
  private readonly changes = new RollingMedian(DRIFT_SAMPLES, [0, 0, 0]);
  private span: { from: Fix; before?: Velocity } | undefined;

  get drifting(): boolean {
    return this.changes.lowerQuartile > 1;
  }

  add(fix: Fix, joined: boolean): void {
    if (!joined || !this.span) this.span = { from: fix };
    const { from, before } = this.span;
    if (secondsBetween(from, fix) < SPAN_SECONDS) return;
    const now = velocityBetween(from, fix);
    this.span = { from: fix, before: now };
    if (!before) return;
    const changeMps = Math.hypot(now.eastMps - before.eastMps, now.northMps - before.northMps);
    this.changes.add(changeMps / Math.max(DRIFT_MPS, DRIFT_PER_SPEED * now.speedMps));
  }
}
