import { type Position, routeLengthM, type Segments } from '../route';
import { MIN_SCORING_DISTANCE_M } from '../scoring/flaws';
import type { Ledger } from './ledger';
import { isRide } from './ride';
import { ROUTE_SPACING_M } from './sketch';
import type { SpeedSample } from './speedometer';
import type { Stride } from './strides';
import { Tally } from './tally';
import type { Trip } from './vehicle';

/** Less is a jump of the position, and not worth telling. */
const MIN_LEFT_OUT_M = 100;
/** At most this much of a bicycle ride is slow enough to pass for running. */
const SLOW_SHARE_OF_RIDE = 0.25;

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
  const tally = new Tally();
  for (const stride of strides) tally.add(stride);
  return {
    distanceM: Math.round(tally.sums.metres),
    movingSeconds: Math.round(tally.sums.ms / 1000),
    elevationGainM: Math.round(tally.sums.climbM),
    splitSeconds: tally.splitSeconds,
    route: routeOf(strides),
    strides: [...strides],
  };
}

/** What counts and what does not. A ride is kept whole, so that scoring sees it and its slow parts earn nothing. */
export function outcomeOf(
  ledger: Ledger,
  trips: readonly Trip[],
  tooFast: readonly SpeedSample[],
  elapsedSeconds: number,
): Figures & Pick<Totals, 'leftOut'> {
  const onFoot = figuresOf(ledger.onFoot);
  const whole = trips.length > 0 ? figuresOf(ledger.all) : onFoot;
  const boarded = trips.every((trip) => trip.boarded);
  const neverOnFoot =
    onFoot.distanceM < (boarded ? MIN_SCORING_DISTANCE_M : SLOW_SHARE_OF_RIDE * whole.distanceM);
  if (neverOnFoot && isRide(whole, elapsedSeconds)) return { ...whole, leftOut: [] };

  const driven = trips.map(({ from, to }) => ({
    metres: to.groundM - from.groundM,
    seconds: (to.t - from.t) / 1000,
  }));
  const outpaced = tooFast
    .filter(({ toAt }) => !trips.some(({ from, to }) => toAt > from.t && toAt <= to.t))
    .map(({ speedMps, seconds }) => ({ metres: speedMps * seconds, seconds }));
  const leftOut = [summed('vehicle', driven), summed('too_fast_for_type', outpaced)];
  return { ...onFoot, leftOut: leftOut.filter(({ distanceM }) => distanceM >= MIN_LEFT_OUT_M) };
}

function summed(reason: LeftOut['reason'], stretches: { metres: number; seconds: number }[]): LeftOut {
  return {
    reason,
    distanceM: Math.round(stretches.reduce((sum, { metres }) => sum + metres, 0)),
    seconds: Math.round(stretches.reduce((sum, { seconds }) => sum + seconds, 0)),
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
  return segments.filter((segment) => segment.length > 2 || routeLengthM([segment]) >= ROUTE_SPACING_M);
}
