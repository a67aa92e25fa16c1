import type { Offset } from '../route';
import { median } from './median';

const CHORDS = 150;
const MIN_CHORDS = 10;
/** Until it is known, with room for a phone that reads low. */
const ASSUMED_SCALE = 1.1;
const STRAIGHT_DEGREES = 60;
/** In multiples of the median deviation, and never under a tenth. */
const OUTLIER_DEVIATIONS = 3.7;
const MIN_TOLERANCE = 0.1;
const RECENT_CHORDS = 6;
const RECENT_AGREEING = 3;

/** The straight line across a few metres of the way, and the length that the receiver's speeds gave that way. */
interface Chord extends Offset {
  reportedM: number;
}

/** Learns how far off this phone's speeds read. */
export class SpeedScale {
  /** Metres of ground for each that the receiver reports; undefined while the two do not keep in step. */
  value: number | undefined = ASSUMED_SCALE;
  private latest: Chord[] = [];
  private ratios: number[] = [];

  forget(): void {
    this.value = undefined;
    this.ratios = [];
  }

  /** A chord cuts any corner, so only one between two that point the same way is compared. */
  add(chord: Chord): void {
    this.latest = [...this.latest.slice(-2), chord];
    const [before, middle, after] = this.latest;
    if (!before || !middle || !after || degreesBetween(before, after) > STRAIGHT_DEGREES) return;
    if (this.ratios.push(Math.hypot(middle.eastM, middle.northM) / middle.reportedM) > CHORDS)
      this.ratios.shift();
    if (this.ratios.length >= MIN_CHORDS) this.value = scaleOf(this.ratios);
  }
}

function scaleOf(ratios: readonly number[]): number | undefined {
  const usual = median(ratios);
  const deviation = median(ratios.map((ratio) => Math.abs(ratio - usual)));
  const tolerance = Math.max(MIN_TOLERANCE * usual, OUTLIER_DEVIATIONS * deviation);
  const agrees = (ratio: number) => Math.abs(ratio - usual) <= tolerance;
  const kept = ratios.filter(agrees);
  const average = mean(kept);
  // Noise is as large across the way, where it always lengthens a chord, as along it, where it shows as variance.
  const variance = mean(kept.map((ratio) => (ratio - average) ** 2));
  const inStep = ratios.slice(-RECENT_CHORDS).filter(agrees).length >= RECENT_AGREEING;
  return inStep && average ** 2 > 2 * variance ? Math.sqrt(average ** 2 - variance) : undefined;
}

const mean = (values: readonly number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

function degreesBetween(a: Offset, b: Offset): number {
  const across = a.eastM * b.northM - a.northM * b.eastM;
  return (Math.abs(Math.atan2(across, a.eastM * b.eastM + a.northM * b.northM)) * 180) / Math.PI;
}
