import type { SpeedSample } from './speedometer';

export interface Pacer {
  speedMps: number;
  /** The lead that settles it. */
  leadM: number;
  /** It cannot be gained faster than this, so a position that slides for a moment settles nothing. */
  seconds: number;
  /** How fast a lead is lost at most, as tired legs recover. */
  recoveryMps: number;
}

/** How far the phone has pulled ahead of a pacer who never falls far behind, and never overtakes. */
export class Lead {
  private metres = 0;

  constructor(private readonly pacer: Pacer) {}

  get level(): boolean {
    return this.metres === 0;
  }

  get clear(): boolean {
    return this.metres === this.pacer.leadM;
  }

  add({ speedMps, seconds }: SpeedSample): void {
    const { pacer } = this;
    const gainMps = Math.min(
      Math.max(speedMps - pacer.speedMps, -pacer.recoveryMps),
      pacer.leadM / pacer.seconds,
    );
    this.metres = Math.min(Math.max(0, this.metres + gainMps * seconds), pacer.leadM);
  }
}
