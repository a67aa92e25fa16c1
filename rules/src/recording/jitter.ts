import { METRES_PER_DEGREE } from '../route';
import { type Fix, secondsBetween } from './fix';
import { RollingMedian } from './median';

const SAMPLES = 120;
/** Until there is something to measure, the signal is taken to be as rough as a phone's in a street. */
const ASSUMED_SAMPLES = [0.5, 0.5, 0.5, 0.5, 0.5, 0.5];

/**
 * Measures how rough the signal is. Noise zigzags, bending left at one fix and right at the next, while a real
 * path bends the same way twice or not at all; so the median zigzag is near 0 on a clean track however much it
 * winds and however far apart its fixes are.
 */
export class JitterMeter {
  private readonly zigzags = new RollingMedian(SAMPLES, ASSUMED_SAMPLES);
  private latest: Fix[] = [];

  get metres(): number {
    return Math.sqrt(Math.max(0, this.zigzags.value));
  }

  add(fix: Fix, joined: boolean): void {
    this.latest = joined ? [...this.latest.slice(-3), fix] : [fix];
    const [a, b, c, d] = this.latest;
    if (a && b && c && d) this.zigzags.add(zigzag(a, b, c, d));
  }
}

/** The product of the sideways bends at `b` and `c`, in square metres: positive when they are opposite. */
function zigzag(a: Fix, b: Fix, c: Fix, d: Fix): number {
  const lonScale = Math.cos((a.lat * Math.PI) / 180);
  const heading = Math.atan2((d.lon - a.lon) * lonScale, d.lat - a.lat);
  const sideM = ({ lat, lon }: Fix) =>
    METRES_PER_DEGREE * ((lon - a.lon) * lonScale * Math.cos(heading) - (lat - a.lat) * Math.sin(heading));
  const bendAtB = sideM(b) - (sideM(c) * (b.t - a.t)) / (c.t - a.t);
  const bendAtC = sideM(c) - (sideM(b) * (d.t - c.t)) / (d.t - b.t);
  // Noise has longer to wander between sparse fixes; dividing by their spacing puts all rates on one scale.
  const secondsApart = Math.max(1, secondsBetween(a, d) / 3);
  return (-bendAtB * bendAtC) / secondsApart;
}
