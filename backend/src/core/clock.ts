export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Stands still until it is moved. Tests and the sample community use it. */
export class SettableClock implements Clock {
  private nowMs: number;

  constructor(start: Date | string | number) {
    this.nowMs = new Date(start).getTime();
  }

  now(): Date {
    return new Date(this.nowMs);
  }

  set(instant: Date | string | number): void {
    this.nowMs = new Date(instant).getTime();
  }

  advance({ days = 0, hours = 0, minutes = 0, seconds = 0 }): void {
    this.nowMs += (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000;
  }
}
