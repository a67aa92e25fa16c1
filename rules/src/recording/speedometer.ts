import { offsetBetween } from '../route';
import { type Fix, secondsBetween, SIGNAL_GAP_SECONDS } from './fix';
import { median } from './median';

const SPARSE_SECONDS = 3;

/** How fast the phone went between two fixes, on foot or not. */
export interface SpeedSample {
  fromAt: number;
  toAt: number;
  seconds: number;
  speedMps: number;
}

export interface Velocity extends SpeedSample {
  eastMps: number;
  northMps: number;
}

/**
 * Speed over the ground, as the median of five velocities in a row, or three where fixes are sparse. Noise points
 * every way and a jump is over at once, so neither reads as speed.
 */
export class Speedometer {
  private previous: Fix | undefined;
  private latest: Velocity[] = [];

  /** The sample is two fixes old, since it needs those on both sides. */
  add(fix: Fix): SpeedSample | undefined {
    const { previous } = this;
    this.previous = fix;
    if (!previous) return undefined;
    this.latest = [...this.latest.slice(-4), velocityBetween(previous, fix)];
    const middle = this.latest.at(-3);
    if (!middle) return undefined;
    const { fromAt, toAt, seconds } = middle;
    const around = seconds < SPARSE_SECONDS ? this.latest : this.latest.slice(-4, -1);
    const speedMps = Math.hypot(
      median(around.map(({ eastMps }) => eastMps)),
      median(around.map(({ northMps }) => northMps)),
    );
    // The speed on either side of a gap says nothing of a stop within it.
    const limitMps = seconds > SIGNAL_GAP_SECONDS ? middle.speedMps : Infinity;
    return { fromAt, toAt, seconds, speedMps: Math.min(speedMps, limitMps) };
  }
}

export function velocityBetween(from: Fix, to: Fix): Velocity {
  const seconds = secondsBetween(from, to);
  const { eastM, northM } = offsetBetween(from, to);
  const [eastMps, northMps] = [eastM / seconds, northM / seconds];
  return { fromAt: from.t, toAt: to.t, seconds, eastMps, northMps, speedMps: Math.hypot(eastMps, northMps) };
}
