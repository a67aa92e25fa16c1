import type { Coordinates } from './settings';

/** A city and its suburbs. Across it the sun's times differ by about two minutes. */
export const SAME_AREA_KM = 40;
const KM_PER_DEGREE = 111.2;

/** Flat-earth arithmetic, which is exact enough at a city's scale. */
export function kmApart(a: Coordinates, b: Coordinates): number {
  const eastDegrees = (((a.lon - b.lon + 540) % 360) - 180) * Math.cos((a.lat * Math.PI) / 180);
  return KM_PER_DEGREE * Math.hypot(a.lat - b.lat, eastDegrees);
}

export const isSameArea = (a: Coordinates, b: Coordinates) => kmApart(a, b) <= SAME_AREA_KM;
