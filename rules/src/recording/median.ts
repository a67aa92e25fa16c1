import { firstIndexWhere } from './search';

/** Of an even number, the upper of the two in the middle; of none, 0. */
export function median(values: readonly number[]): number {
  return Float64Array.from(values).sort()[values.length >> 1] ?? 0;
}

/** The median of the latest values only. They are kept in order, as sorting at every fix is slow on a phone. */
export class RollingMedian {
  private readonly byAge: number[] = [];
  private readonly bySize: number[] = [];

  constructor(
    private readonly capacity: number,
    assumed: readonly number[] = [],
  ) {
    for (const value of assumed) this.add(value);
  }

  get value(): number {
    return this.bySize[this.bySize.length >> 1] ?? 0;
  }

  get lowerQuartile(): number {
    return this.bySize[this.bySize.length >> 2] ?? 0;
  }

  add(value: number): void {
    const oldest = this.byAge.push(value) > this.capacity ? this.byAge.shift() : undefined;
    if (oldest !== undefined) this.bySize.splice(this.bySize.indexOf(oldest), 1);
    this.bySize.splice(
      firstIndexWhere(this.bySize, (other) => other > value),
      0,
      value,
    );
  }
}
