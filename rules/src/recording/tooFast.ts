import type { TrustedFix } from './jumpFilter';
import type { SpeedSample } from './speedometer';

/** Noise carries single fixes over the limit, and ground is dropped, from a little under it. */
const NEAR_LIMIT = 0.9;
const NOTICE_SECONDS = 15;

/** Notices a runner outpacing the speed limit of their type, and keeps what the jump filter dropped for it. */
export class TooFastWatch {
  active = false;
  private readonly lost: SpeedSample[] = [];
  /** Since the last trusted fix. They are lost only if the next is not joined to it. */
  private unmeasured: SpeedSample[] = [];
  private trustedAt = -Infinity;
  private fastSeconds = 0;

  constructor(private readonly limitMps: number) {}

  get dropped(): SpeedSample[] {
    return [...this.lost, ...this.unmeasured];
  }

  add(sample: SpeedSample): void {
    const fast = sample.speedMps > NEAR_LIMIT * this.limitMps;
    const seconds = this.fastSeconds + (fast ? sample.seconds : -sample.seconds);
    this.fastSeconds = Math.min(Math.max(0, seconds), NOTICE_SECONDS);
    this.active = this.active ? seconds > 0 : seconds >= NOTICE_SECONDS;
    if ((fast || this.active) && sample.fromAt >= this.trustedAt) this.unmeasured.push(sample);
  }

  addTrusted({ fix, joined }: TrustedFix): void {
    if (!joined) for (const sample of this.unmeasured) if (sample.toAt <= fix.t) this.lost.push(sample);
    this.unmeasured = [];
    this.trustedAt = fix.t;
  }
}
