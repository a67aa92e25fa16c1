import { type Fix, secondsBetween } from './fix';

const SMOOTHING_SECONDS = 30;
const DEAD_BAND_M = 5;

/** Elevation gain. Raw GPS altitude sums to hundreds of metres on flat ground, so it is smoothed first. */
export class ClimbMeter {
  gainM = 0;
  private level: { fix: Fix; smoothM: number; countedM: number; climbing: boolean } | undefined;

  add(fix: Fix, joined: boolean): void {
    if (!joined) this.level = undefined;
    const { altitudeM } = fix;
    if (altitudeM === undefined) return;
    const level = (this.level ??= { fix, smoothM: altitudeM, countedM: altitudeM, climbing: false });
    const weight = 1 - Math.exp(-secondsBetween(level.fix, fix) / SMOOTHING_SECONDS);
    level.smoothM += weight * (altitudeM - level.smoothM);
    level.fix = fix;

    // A change of direction is believed only past the dead band; from then on every metre counts.
    const riseM = level.smoothM - level.countedM;
    if (Math.abs(riseM) < DEAD_BAND_M && riseM > 0 !== level.climbing) return;
    level.climbing = riseM > 0;
    level.countedM = level.smoothM;
    this.gainM += Math.max(0, riseM);
  }
}
