import { paceSecPerKm } from '../format';
import { firstIndexWhere } from './search';
import type { Stride } from './strides';

const PACE_WINDOW_MS = 30_000;
const MIN_PACE_WINDOW_M = 15;

interface Sums {
  t: number;
  metres: number;
  ms: number;
  climbM: number;
}

const NOTHING: Sums = { t: -Infinity, metres: 0, ms: 0, climbM: 0 };

/** Rounded as the saved distance is, so that 2,000 m always has two splits. */
const wholeKilometres = ({ metres }: Sums) => Math.floor(Math.round(metres) / 1000);

/** Running sums of strides and the time of each kilometre, which can be wound back. */
export class Tally {
  private readonly history: Sums[] = [];
  private readonly secondsAtKilometre: number[] = [];

  get sums(): Sums {
    return this.history.at(-1) ?? NOTHING;
  }

  get splitSeconds(): number[] {
    return this.secondsAtKilometre.map((seconds, index, all) => seconds - (all[index - 1] ?? 0));
  }

  get lastSplit(): { km: number; seconds: number } | null {
    const [last, before = 0] = this.secondsAtKilometre.slice(-2).reverse();
    return last === undefined ? null : { km: this.secondsAtKilometre.length, seconds: last - before };
  }

  /** Over the last half minute of movement, so that it is steady; 0 until there is enough of it. */
  get currentSecPerKm(): number {
    const { metres, ms } = this.sums;
    const from = this.lastBefore((sums) => sums.ms > ms - PACE_WINDOW_MS);
    const windowM = metres - from.metres;
    return windowM < MIN_PACE_WINDOW_M ? 0 : paceSecPerKm(windowM, (ms - from.ms) / 1000);
  }

  metresAt(t: number): number {
    return this.lastBefore((sums) => sums.t > t).metres;
  }

  add({ to, metres, ms, climbM }: Stride): void {
    const before = this.sums;
    const sums = {
      t: to.t,
      metres: before.metres + metres,
      ms: before.ms + ms,
      climbM: before.climbM + climbM,
    };
    this.history.push(sums);
    for (let km = this.secondsAtKilometre.length + 1; km <= wholeKilometres(sums); km++) {
      const share = Math.min(1, (1000 * km - before.metres) / metres);
      this.secondsAtKilometre.push(Math.round((before.ms + share * ms) / 1000));
    }
  }

  windBackTo(t: number): void {
    this.history.length = firstIndexWhere(this.history, (sums) => sums.t > t);
    this.secondsAtKilometre.length = wholeKilometres(this.sums);
  }

  private lastBefore(isTooLate: (sums: Sums) => boolean): Sums {
    return this.history[firstIndexWhere(this.history, isTooLate) - 1] ?? NOTHING;
  }
}
