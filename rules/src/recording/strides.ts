import type { ActivityType } from '../contract/activities';
import { AutoPause } from './autoPause';
import { ClimbMeter } from './climb';
import { DriftMeter } from './drift';
import type { Fix } from './fix';
import type { GapTimer, TimedFix } from './gaps';
import { JitterMeter } from './jitter';
import type { TrustedFix } from './jumpFilter';
import { Odometer, stepLengthM } from './odometer';
import { ReceiverSpeed } from './receiverSpeed';

/** A short piece of the way. It goes on from the one before if it starts when that one ended. */
export interface Stride {
  from: Fix;
  to: Fix;
  metres: number;
  /** Moving time. */
  ms: number;
  climbM: number;
}

interface Segment {
  autoPause: AutoPause;
  odometer: Odometer;
  latest: Fix;
  measuredTo: Fix;
}

/** Turns trusted fixes into strides: it leaves out the standing, and measures the rest. */
export class StrideMeter {
  private readonly jitter = new JitterMeter();
  private readonly drift = new DriftMeter();
  private readonly receiver = new ReceiverSpeed();
  private readonly climb = new ClimbMeter();
  private segment: Segment | undefined;

  constructor(
    private readonly type: ActivityType,
    private readonly gaps: GapTimer,
  ) {}

  get paused(): boolean {
    return this.segment?.autoPause.paused ?? false;
  }

  add(trusted: TrustedFix): Stride[] {
    const fix = this.receiver.screen(trusted.fix);
    const segment = trusted.joined ? this.segment : undefined;
    this.jitter.add(fix, trusted.joined);
    this.drift.add(fix, trusted.joined);
    if (!segment) {
      const held = this.flush();
      // A position that jumps during a stop does not end the stop.
      const autoPause = new AutoPause(this.type, fix, this.paused);
      this.segment = { autoPause, odometer: new Odometer(fix), latest: fix, measuredTo: fix };
      this.climb.startSegment();
      return held;
    }
    const movement = segment.autoPause.add(this.gaps.time(segment.latest, fix), this.jitter.metres);
    segment.latest = fix;
    return this.measure(segment, movement);
  }

  flush(): Stride[] {
    return this.segment ? this.measure(this.segment, this.segment.autoPause.flush()) : [];
  }

  endSegment(): void {
    this.segment = undefined;
  }

  private measure(segment: Segment, movement: TimedFix[]): Stride[] {
    return movement.map(({ fix: to, ms }) => {
      const from = segment.measuredTo;
      segment.measuredTo = to;
      const stepM = stepLengthM(to, this.jitter.metres, this.drift.drifting);
      const metres = this.receiver.cap(from, to, segment.odometer.add(to, stepM), stepM);
      return { from, to, metres, ms, climbM: this.climb.add(to) };
    });
  }
}
