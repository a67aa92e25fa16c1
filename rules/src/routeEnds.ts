import { metresBetween, routeLengthM, type Position, type Segments } from './route';

export const HIDDEN_END_M = 200;

function between(from: Position, to: Position, part: number): Position {
  const east = ((to.lon - from.lon + 540) % 360) - 180;
  return { lat: from.lat + (to.lat - from.lat) * part, lon: from.lon + east * part };
}

/**
 * A route without its first and last 200 m, which would show where its runner lives. One under 600 m keeps its
 * middle third, so that there is always something to draw.
 */
export function withoutEnds(segments: Segments): Segments {
  const lengthM = routeLengthM(segments);
  const fromM = Math.min(HIDDEN_END_M, lengthM / 3);
  const toM = lengthM - fromM;
  if (lengthM === 0) return segments;

  let coveredM = 0;
  return segments
    .map((segment) => {
      const kept: Position[] = [];
      segment.forEach((point, index) => {
        const previous = segment[index - 1] ?? point;
        const stepM = metresBetween(previous, point);
        const startM = coveredM;
        coveredM += stepM;
        if (stepM === 0 || coveredM <= fromM || startM >= toM) return;
        const at = (metres: number) => between(previous, point, (metres - startM) / stepM);
        if (kept.length === 0) kept.push(at(Math.max(fromM, startM)));
        kept.push(at(Math.min(toM, coveredM)));
      });
      return kept;
    })
    .filter((segment) => segment.length > 0);
}
