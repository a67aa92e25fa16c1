import type { Position, Segments } from '../route';

const ROUTE_SPACING_M = 4;
export const SKETCH_POINTS = 200;
/** The newest points are under the runner's eyes, so they stay as they are. */
const EXACT_POINTS = 40;

interface SketchPoint extends Position {
  segment: number;
}

/**
 * The line covered so far, twice: in full for saving, and as a sketch of bounded size for the live map, whose
 * redraw must cost the same in the sixth hour as in the first.
 */
export class Trail {
  private readonly segments: Position[][] = [];
  private sketchPoints: SketchPoint[] = [];
  private cachedSketch: Segments | undefined;
  private lastAtM = 0;
  /** A segment's first point is drawn only once it leads somewhere. */
  private origin: Position | undefined;

  get route(): Segments {
    return this.segments;
  }

  /** The same object until the line changes. */
  get sketch(): Segments {
    if (this.cachedSketch) return this.cachedSketch;
    const segments: Position[][] = [];
    this.sketchPoints.forEach((point, index) => {
      if (point.segment !== this.sketchPoints[index - 1]?.segment) segments.push([]);
      segments.at(-1)?.push(point);
    });
    return (this.cachedSketch = segments);
  }

  startSegment(point: Position, atM: number): void {
    this.origin = point;
    this.lastAtM = atM;
  }

  extend(point: Position, atM: number): void {
    if (atM - this.lastAtM >= ROUTE_SPACING_M) this.endAt(point, atM);
  }

  /** Draws up to this point, however near the last one is. */
  endAt(point: Position, atM: number): void {
    if (atM === this.lastAtM) return;
    if (this.origin) {
      this.segments.push([]);
      this.append(this.origin);
      this.origin = undefined;
    }
    this.append(point);
    this.lastAtM = atM;
  }

  private append({ lat, lon }: Position): void {
    this.segments.at(-1)?.push({ lat, lon });
    this.sketchPoints.push({ lat, lon, segment: this.segments.length });
    if (this.sketchPoints.length > SKETCH_POINTS) this.sketchPoints.splice(leastMissed(this.sketchPoints), 1);
    this.cachedSketch = undefined;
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
