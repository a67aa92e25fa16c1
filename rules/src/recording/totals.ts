import type { Position, Segments } from '../route';
import type { Fix } from './fix';

const ROUTE_SPACING_M = 4;

/** A short piece of the way that counts. It goes on from the one before if it starts when that one ended. */
export interface Stride {
  from: Fix;
  to: Fix;
  metres: number;
  /** Moving time. */
  ms: number;
  climbM: number;
}

/** All the ground that did not count for one reason. */
export interface LeftOut {
  reason: 'vehicle' | 'too_fast_for_type';
  distanceM: number;
  seconds: number;
}

interface Figures {
  distanceM: number;
  movingSeconds: number;
  elevationGainM: number;
  splitSeconds: number[];
  route: Segments;
  /** What the other figures are the sums of. */
  strides: readonly Stride[];
}

export interface Totals extends Figures {
  startedAt: number;
  endedAt: number;
  leftOut: LeftOut[];
}

export function figuresOf(strides: readonly Stride[]): Figures {
  const sum = { metres: 0, ms: 0, climbM: 0 };
  const kilometreSeconds: number[] = [];
  for (const { metres, ms, climbM } of strides) {
    // Rounded as the saved distance is, so that 2,000 m always has two splits.
    while (Math.round(sum.metres + metres) >= 1000 * (kilometreSeconds.length + 1)) {
      const share = Math.min(1, (1000 * (kilometreSeconds.length + 1) - sum.metres) / metres);
      kilometreSeconds.push(Math.round((sum.ms + share * ms) / 1000));
    }
    sum.metres += metres;
    sum.ms += ms;
    sum.climbM += climbM;
  }
  return {
    distanceM: Math.round(sum.metres),
    movingSeconds: Math.round(sum.ms / 1000),
    elevationGainM: Math.round(sum.climbM),
    splitSeconds: kilometreSeconds.map((second, index) => second - (kilometreSeconds[index - 1] ?? 0)),
    route: routeOf(strides),
    strides,
  };
}

function routeOf(strides: readonly Stride[]): Segments {
  const segments: Position[][] = [];
  let undrawnM = 0;
  strides.forEach(({ from, to, metres }, index) => {
    if (strides[index - 1]?.to.t !== from.t) segments.push([{ lat: from.lat, lon: from.lon }]);
    undrawnM += metres;
    if (undrawnM < ROUTE_SPACING_M && strides[index + 1]?.from.t === to.t) return;
    segments.at(-1)?.push({ lat: to.lat, lon: to.lon });
    undrawnM = 0;
  });
  return segments;
}
