import { firstIndexWhere } from './search';
import { Sketch } from './sketch';
import type { Stride } from './strides';
import { Tally } from './tally';
import type { Trip } from './vehicle';

/** Keeps every stride, and counts those outside a trip. A trip is known only once under way, so it takes some back. */
export class Ledger {
  readonly all: Stride[] = [];
  readonly onFoot: Stride[] = [];
  readonly tally = new Tally();
  readonly sketch = new Sketch();
  private trip: Trip | undefined;

  add(stride: Stride): void {
    this.all.push(stride);
    this.count(stride);
  }

  /** Takes the latest trip, each time that it may have changed. */
  leaveOut(trip: Trip | undefined): void {
    if (!trip || trip === this.trip) return;
    this.trip = trip;
    this.onFoot.length = firstIndexWhere(this.onFoot, ({ to }) => to.t > trip.from.t);
    this.tally.windBackTo(trip.from.t);
    this.sketch.windBackTo(trip.from.t);
    const after = this.all.slice(firstIndexWhere(this.all, ({ from }) => from.t >= trip.to.t));
    for (const stride of after) this.count(stride);
  }

  private count(stride: Stride): void {
    const { trip } = this;
    if (trip && stride.to.t > trip.from.t && (trip.open || stride.from.t < trip.to.t)) return;
    this.onFoot.push(stride);
    this.tally.add(stride);
    this.sketch.add(stride);
  }
}
