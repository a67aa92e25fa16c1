import { metresBetween, type Position, type Segments } from '../route';
import type { Stride } from './strides';

export const ROUTE_SPACING_M = 4;
export const SKETCH_POINTS = 200;
/** The newest points are under the runner's eyes, so they stay as they are. */
const EXACT_POINTS = 40;

interface SketchPoint extends Position {
  t: number;
  segment: number;
}

/** The line on the live map. Its size is bounded, so that a redraw costs the same in the sixth hour as in the first. */
export class Sketch {
  private readonly points: SketchPoint[] = [];
  private cached: Segments | undefined;
  /** A segment's first point is drawn only once it leads somewhere. */
  private origin: SketchPoint | undefined;
  private endsAt: number | undefined;

  /** The same object until the line changes. */
  get segments(): Segments {
    if (this.cached) return this.cached;
    const segments: Position[][] = [];
    this.points.forEach((point, index) => {
      if (point.segment !== this.points[index - 1]?.segment) segments.push([]);
      segments.at(-1)?.push(point);
    });
    return (this.cached = segments);
  }

  add({ from, to }: Stride): void {
    if (from.t !== this.endsAt) this.origin = { lat: from.lat, lon: from.lon, t: from.t, segment: from.t };
    this.endsAt = to.t;
    const last = this.origin ?? this.points.at(-1);
    if (!last || metresBetween(last, to) < ROUTE_SPACING_M) return;
    if (this.origin) this.append(this.origin);
    this.origin = undefined;
    this.append({ lat: to.lat, lon: to.lon, t: to.t, segment: last.segment });
  }

  windBackTo(t: number): void {
    this.endsAt = undefined;
    const removed = this.points.splice(this.points.findLastIndex((point) => point.t <= t) + 1);
    if (removed.length > 0) this.cached = undefined;
  }

  private append(point: SketchPoint): void {
    if (this.points.push(point) > SKETCH_POINTS) this.points.splice(leastMissed(this.points), 1);
    this.cached = undefined;
  }
}

/** Visvalingam's rule: the point whose triangle with its neighbours is smallest. Segments keep their ends. */
function leastMissed(points: readonly SketchPoint[]): number {
  let least = { index: 0, area: Infinity };
  for (let index = 1; index < points.length - EXACT_POINTS; index++) {
    const a = points[index - 1];
    const b = points[index];
    const c = points[index + 1];
    if (!a || !b || a.segment !== c?.segment) continue;
    const area = Math.abs((b.lon - a.lon) * (c.lat - a.lat) - (c.lon - a.lon) * (b.lat - a.lat));
    if (area < least.area) least = { index, area };
  }
  return least.index;
}
