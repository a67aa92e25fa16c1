import polyline from '@mapbox/polyline';

export interface Position {
  lat: number;
  lon: number;
}

/** Stretches of a route. No line joins one to the next: a pause lies between them. */
export type Segments = readonly (readonly Position[])[];

interface EncodedRoute {
  polyline: string;
  segmentBreaks: number[];
}

type LatLon = [number, number];

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

const THUMBNAIL_POINTS = 48;
const THUMBNAIL_SEGMENTS = 12;

/** Along the great circle, by the haversine formula. */
export function metresBetween(from: Position, to: Position): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lon - from.lon) * RADIANS) / 2);
  const haversine = north ** 2 + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(Math.max(0, haversine))));
}

export interface Offset {
  eastM: number;
  northM: number;
}

/** The short way round, for places either side of the 180th meridian. */
const wrapped = (degrees: number) => degrees - 360 * Math.round(degrees / 360);

/** On a flat map centred on `from`, so only for places near each other. */
export function offsetBetween(from: Position, to: Position): Offset {
  return {
    eastM: wrapped(to.lon - from.lon) * METRES_PER_DEGREE * Math.cos(from.lat * RADIANS),
    northM: (to.lat - from.lat) * METRES_PER_DEGREE,
  };
}

export function shifted(from: Position, { eastM, northM }: Offset): Position {
  return {
    lat: from.lat + northM / METRES_PER_DEGREE,
    lon: wrapped(from.lon + eastM / (METRES_PER_DEGREE * Math.cos(from.lat * RADIANS))),
  };
}

/** Its steps are short, so each is measured on a flat map, which is cheaper. */
function lengthOf<Point>(segments: readonly (readonly Point[])[], positionOf: (point: Point) => Position) {
  let lengthM = 0;
  for (const segment of segments) {
    for (let index = 1; index < segment.length; index++) {
      const step = offsetBetween(
        positionOf(segment[index - 1] as Point),
        positionOf(segment[index] as Point),
      );
      lengthM += Math.sqrt(step.eastM * step.eastM + step.northM * step.northM);
    }
  }
  return lengthM;
}

export const routeLengthM = (segments: Segments) => lengthOf(segments, (position) => position);

// Destructuring each pair would take nearly as long as decoding it.
const toPosition = (pair: LatLon): Position => ({ lat: pair[0], lon: pair[1] });

/** One polyline, such as a segment of a thumbnail. */
export const decodeLine = (encoded: string) => polyline.decode(encoded).map(toPosition);

export function encodeRoute(segments: Segments): EncodedRoute {
  const drawn = segments.filter((segment) => segment.length > 0);
  let pointCount = 0;
  return {
    polyline: polyline.encode(drawn.flat().map(({ lat, lon }) => [lat, lon])),
    segmentBreaks: drawn.slice(0, -1).map((segment) => (pointCount += segment.length)),
  };
}

function decodeSegments(route: EncodedRoute): LatLon[][] {
  const points = polyline.decode(route.polyline);
  const starts = [0, ...route.segmentBreaks].sort((a, b) => a - b);
  return starts
    .map((start, index) => points.slice(start, starts[index + 1]))
    .filter((segment) => segment.length > 0);
}

export const decodeRoute = (route: EncodedRoute) =>
  decodeSegments(route).map((segment) => segment.map(toPosition));

/** A few dozen points of the longest segments, as one polyline each. */
function thumbnailOf(segments: LatLon[][]): string[] {
  const longest = new Set([...segments].sort((a, b) => b.length - a.length).slice(0, THUMBNAIL_SEGMENTS));
  const kept = segments.filter((segment) => longest.has(segment));
  const stride = Math.ceil(kept.reduce((sum, segment) => sum + segment.length, 0) / THUMBNAIL_POINTS);
  return kept.map((segment) =>
    polyline.encode(segment.filter((_, index) => index % stride === 0 || index === segment.length - 1)),
  );
}

/** All that scoring and lists need of a route. It keeps no positions, since making them costs as much as decoding. */
export function summarizeRoute(route: EncodedRoute) {
  const segments = decodeSegments(route);
  return { lengthM: lengthOf(segments, toPosition), thumbnail: thumbnailOf(segments) };
}
