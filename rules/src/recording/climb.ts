import { type Fix, secondsBetween, SIGNAL_GAP_SECONDS } from './fix';

/** A phone's first altitudes can be a hundred metres out. */
const WARM_UP_MS = 60_000;
const SMOOTHING_SECONDS = 60;
const DEAD_BAND_M = 12;

/** Elevation gain. Raw GPS altitude sums to hundreds of metres on flat ground, so it is smoothed first. */
export class ClimbMeter {
  private warmAt: number | undefined;
  private level: { fix: Fix; smoothM: number; countedM: number; climbing: boolean } | undefined;

  startSegment(): void {
    this.level = undefined;
  }

  /** Gives the metres of climb that this fix adds. */
  add(fix: Fix): number {
    const { altitudeM } = fix;
    if (altitudeM === undefined || fix.t < (this.warmAt ??= fix.t + WARM_UP_MS)) return 0;
    const level = (this.level ??= { fix, smoothM: altitudeM, countedM: altitudeM, climbing: false });
    // One altitude is no surer for coming after a long gap.
    const seconds = Math.min(secondsBetween(level.fix, fix), SIGNAL_GAP_SECONDS);
    level.smoothM += (1 - Math.exp(-seconds / SMOOTHING_SECONDS)) * (altitudeM - level.smoothM);
    level.fix = fix;

    // A change of direction is believed only past the dead band; from then on every metre counts.
    const riseM = level.smoothM - level.countedM;
    if (Math.abs(riseM) < DEAD_BAND_M && riseM > 0 !== level.climbing) return 0;
    level.climbing = riseM > 0;
    level.countedM = level.smoothM;
    return Math.max(0, riseM);
  }
}
