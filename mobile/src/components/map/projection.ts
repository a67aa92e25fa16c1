import type { Position, Segments } from '@charity/rules/route';

/** So that a few metres of drift do not fill the box. */
const LEAST_SPAN_DEGREES = 0.0005;

/** Fits a route into a box, north up and in true proportion. */
export function fitRoute(
  segments: Segments,
  width: number,
  height: number,
  padding: number,
): [number, number][][] {
  const origin = segments.find((segment) => segment.length > 0)?.[0];
  if (!origin) return [];
  const lonScale = Math.cos((origin.lat * Math.PI) / 180);
  // Measured from the start, so that a route may cross the date line.
  const flatten = ({ lat, lon }: Position): [number, number] => [
    (((lon - origin.lon + 540) % 360) - 180) * lonScale,
    origin.lat - lat,
  ];
  const flat = segments.filter((segment) => segment.length > 0).map((segment) => segment.map(flatten));
  let [left, right, top, bottom] = [0, 0, 0, 0];
  for (const [x, y] of flat.flat()) {
    [left, right, top, bottom] = [
      Math.min(left, x),
      Math.max(right, x),
      Math.min(top, y),
      Math.max(bottom, y),
    ];
  }
  const scale = Math.min(
    (width - 2 * padding) / Math.max(right - left, LEAST_SPAN_DEGREES),
    (height - 2 * padding) / Math.max(bottom - top, LEAST_SPAN_DEGREES),
  );
  return flat.map((segment) =>
    segment.map(([x, y]) => [
      width / 2 + (x - (left + right) / 2) * scale,
      height / 2 + (y - (top + bottom) / 2) * scale,
    ]),
  );
}
