import { metresBetween, offsetBetween } from '../route';
import { type Fix, MAX_ACCURACY_M, secondsBetween } from './fix';
import { SpeedScale } from './speedScale';

/** Just long enough for the zeros of a real stop to bring the auto-pause. */
const STUCK_SECONDS = 12;
/** A speed is that of one instant, and says little of a longer wait for the next fix. */
const LONGEST_SECONDS = 6;
const LEEWAY = 1.06;
/** A position may lag and then catch up, so unused allowance is kept, up to this share of its accuracy or a step. */
const SPARE_SHARE = 0.5;
const CHORD_M = 8;
/** A chord this long is no drift: the receiver has missed the movement. */
const MISSED_M = CHORD_M + MAX_ACCURACY_M;

/**
 * The receiver's own speed comes from the Doppler shift, so it does not drift with the position. But each phone
 * reads it a few percent off, and some not at all; so it never adds ground, and only caps what drift would add.
 */
export class ReceiverSpeed {
  private readonly scale = new SpeedScale();
  private changedAt: Fix | undefined;
  private chord: { from: Fix; to: Fix; reportedM: number } | undefined;
  private spareM = Infinity;

  /** The fix, without its speed if that is negative or stuck. */
  screen(fix: Fix): Fix {
    if (!this.changedAt || fix.speedMps !== this.changedAt.speedMps) this.changedAt = fix;
    if (fix.speedMps === undefined) return fix;
    const stuck = secondsBetween(this.changedAt, fix) > STUCK_SECONDS;
    return stuck || fix.speedMps < 0 ? { ...fix, speedMps: undefined } : fix;
  }

  /** As much of the ground between two fixes as their speeds bear out. */
  cap(from: Fix, to: Fix, groundM: number, stepM: number): number {
    const seconds = secondsBetween(from, to);
    // Many phones round a slow walk down to 0.
    if (!from.speedMps || !to.speedMps || seconds > LONGEST_SECONDS) return groundM;
    const reportedM = (seconds * (from.speedMps + to.speedMps)) / 2;
    this.compare(from, to, reportedM);
    const spareM = Math.min(this.spareM, SPARE_SHARE * Math.max(stepM, to.accuracyM ?? MAX_ACCURACY_M));
    const allowedM = spareM + LEEWAY * (this.scale.value ?? Infinity) * reportedM;
    this.spareM = Math.max(0, allowedM - groundM);
    return Math.min(groundM, allowedM);
  }

  private compare(from: Fix, to: Fix, reportedM: number): void {
    const soFar = this.chord?.to === from ? this.chord : { from, reportedM: 0 };
    const chord = { from: soFar.from, to, reportedM: soFar.reportedM + reportedM };
    this.chord = undefined;
    if (chord.reportedM >= CHORD_M)
      this.scale.add({ ...offsetBetween(chord.from, to), reportedM: chord.reportedM });
    else if (metresBetween(chord.from, to) > MISSED_M) this.scale.forget();
    else this.chord = chord;
  }
}
