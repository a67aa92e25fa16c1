import { between } from './fix';
import type { Stride } from './strides';
import { figuresOf, type Totals } from './totals';

/** Metres of the measured distance to cut off each end. */
export interface Trim {
  startM: number;
  endM: number;
}

export const NO_TRIM: Trim = { startM: 0, endM: 0 };

function partOf({ from, to, metres, ms, climbM }: Stride, fromShare: number, toShare: number): Stride {
  const share = toShare - fromShare;
  return {
    from: between(from, to, fromShare),
    to: between(from, to, toShare),
    metres: share * metres,
    ms: share * ms,
    climbM: share * climbM,
  };
}

/** The activity without its ends. No fix is measured again, so this can follow a slider. */
export function trimmed(totals: Totals, { startM, endM }: Trim): Totals {
  if (startM <= 0 && endM <= 0) return totals;
  const firstM = startM > 0 ? startM : -Infinity;
  const lastM = endM > 0 ? totals.distanceM - endM : Infinity;
  const kept: Stride[] = [];
  let toM = 0;
  for (const stride of totals.strides) {
    const fromM = toM;
    toM += stride.metres;
    const [keptFromM, keptToM] = [Math.max(fromM, firstM), Math.min(toM, lastM)];
    if (fromM >= firstM && toM <= lastM) kept.push(stride);
    else if (keptToM > keptFromM)
      kept.push(partOf(stride, (keptFromM - fromM) / stride.metres, (keptToM - fromM) / stride.metres));
  }
  const startedAt = startM > 0 ? (kept[0]?.from.t ?? totals.startedAt) : totals.startedAt;
  const endedAt = endM > 0 ? (kept.at(-1)?.to.t ?? startedAt) : totals.endedAt;
  return { ...totals, ...figuresOf(kept), startedAt, endedAt };
}
