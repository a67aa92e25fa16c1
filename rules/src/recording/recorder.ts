import type { ActivityType } from '../contract/activities';
import type { Segments } from '../route';
import { AutoPause } from './autoPause';
import { ClimbMeter } from './climb';
import { type Entry, type Fix, FIX_LIFETIME_MS, isUsable, type Mark } from './fix';
import { JitterMeter } from './jitter';
import { JumpFilter, type TrustedFix } from './jumpFilter';
import { Odometer } from './odometer';
import { PaceMeter } from './pace';
import type { Stride, Totals } from './totals';
import { Trail } from './trail';

const PHASE_AFTER = {
  resume: 'recording',
  pause: 'paused',
  interrupt: 'interrupted',
  finish: 'finished',
} as const;
export type Phase = (typeof PHASE_AFTER)[Mark['mark']];

/** Everything that the live screen shows. Its size does not grow with the activity. */
export interface Reading {
  phase: Phase;
  autoPaused: boolean;
  inVehicle: boolean;
  /** A walk or hike is going at a runner's speed, so its ground is being dropped. */
  tooFastForType: boolean;
  /** Paused or finished without a signal: a fix that comes soon will still close the gap. */
  awaitsFix: boolean;
  /** It falls when a stretch turns out to have been in a vehicle, or drift at a stop. */
  distanceM: number;
  /** The distance without the latest stretch, while that is fast enough to prove a vehicle's. */
  settledM: number;
  /** When ground was last covered on foot, or recording last started. */
  movedAt: number;
  /** The moving time up to `clockAt`. */
  movingMs: number;
  clockAt: number;
  paceSecPerKm: number;
  lastSplit: { km: number; seconds: number } | null;
  /** Time spent recording, moving or not, before it last started at `activeSince`; all of it once stopped. */
  activeMs: number;
  activeSince: number;
  /** When a usable fix last came, or recording last started. */
  signalAt: number;
  sketch: Segments;
}

/**
 * Turns fixes and marks, one at a time, into an activity. It reads no clock, so the same entries always give
 * the same result, live or replayed after a crash; and each costs the same however many came before.
 */
export class Recorder {
  private phase: Phase = 'recording';
  private readonly jumps;
  private readonly jitter = new JitterMeter();
  private readonly odometer = new Odometer();
  private readonly climb = new ClimbMeter();
  private readonly pace = new PaceMeter();
  private readonly trail = new Trail();
  private segment: { autoPause: AutoPause; end: Fix } | undefined;
  private readonly strides: Stride[] = [];
  private movingMs = 0;
  private activeMs = 0;
  private clockAt;
  private signalAt;
  private activeSince;

  constructor(
    type: ActivityType,
    private readonly startedAt: number,
  ) {
    this.jumps = new JumpFilter(type);
    this.clockAt = this.signalAt = this.activeSince = startedAt;
  }

  get reading(): Reading {
    return {
      phase: this.phase,
      autoPaused: this.segment?.autoPause.paused ?? false,
      distanceM: Math.round(this.odometer.metres),
      settledM: Math.round(this.odometer.metres),
      inVehicle: false,
      tooFastForType: false,
      awaitsFix: false,
      movedAt: Math.max(this.activeSince, this.strides.at(-1)?.to.t ?? 0),
      movingMs: this.movingMs,
      clockAt: this.clockAt,
      paceSecPerKm: this.pace.currentSecPerKm,
      lastSplit: this.pace.splitSeconds.map((seconds, index) => ({ km: index + 1, seconds })).at(-1) ?? null,
      activeMs: this.activeMs,
      activeSince: this.activeSince,
      signalAt: this.signalAt,
      sketch: this.trail.sketch,
    };
  }

  get totals(): Totals {
    return {
      startedAt: this.startedAt,
      endedAt: this.clockAt,
      distanceM: Math.round(this.odometer.metres),
      movingSeconds: Math.round(this.movingMs / 1000),
      elevationGainM: Math.round(this.climb.gainM),
      splitSeconds: [...this.pace.splitSeconds],
      route: this.trail.route,
      strides: [...this.strides],
      leftOut: [],
    };
  }

  /** Whether a fix could count. Any other changes nothing, and need not be stored. */
  wants(fix: Fix): boolean {
    return this.phase === 'recording' && isUsable(fix) && fix.t >= this.activeSince && this.jumps.isNew(fix);
  }

  add(entry: Entry): void {
    if ('mark' in entry) return this.mark(entry);
    if (!this.wants(entry)) return;
    this.signalAt = entry.receivedAt ?? entry.t;
    for (const trusted of this.jumps.add(entry)) this.measure(trusted);
  }

  private mark({ mark, t }: Mark): void {
    const next = PHASE_AFTER[mark];
    if (this.phase === next) return;
    if (this.phase === 'recording') {
      for (const trusted of this.jumps.close()) this.measure(trusted);
      this.endSegment(mark === 'interrupt' ? this.clockAt : t);
      this.activeMs += this.clockAt - this.activeSince;
    }
    if (next === 'recording') this.clockAt = this.signalAt = this.activeSince = Math.max(t, this.clockAt);
    this.phase = next;
  }

  private measure({ fix, joined }: TrustedFix): void {
    this.jitter.add(fix, joined);
    this.climb.add(fix, joined);
    if (!joined || !this.segment) return this.startSegment(fix);

    const movement = this.segment.autoPause.add(fix, this.jitter.metres);
    this.clockAt = fix.t;
    if (movement) {
      this.movingMs += movement.ms;
      const [from, beforeM] = [this.segment.end, this.odometer.metres];
      this.segment.end = fix;
      for (const point of movement.path) {
        if (this.odometer.add(point, this.jitter.metres)) this.trail.extend(point, this.odometer.metres);
      }
      this.strides.push({
        from,
        to: fix,
        metres: this.odometer.metres - beforeM,
        ms: movement.ms,
        climbM: 0,
      });
      this.pace.add({ metres: this.odometer.metres, movingMs: this.movingMs });
    }
    if (this.segment.autoPause.paused) this.pace.forgetCurrent();
  }

  private startSegment(fix: Fix): void {
    this.endSegment(fix.t);
    this.segment = { autoPause: new AutoPause(fix), end: fix };
    this.odometer.startSegment(fix);
    this.trail.startSegment(fix, this.odometer.metres);
  }

  private endSegment(t: number): void {
    // The clock on screen runs on between fixes, so that time is kept; a longer silence proves no movement.
    if (!this.segment?.autoPause.paused) this.movingMs += unconfirmedMs(this.clockAt, t);
    this.clockAt = Math.max(this.clockAt, t);
    if (this.segment) this.trail.endAt(this.segment.end, this.odometer.metres);
    this.segment = undefined;
    this.pace.forgetCurrent();
  }
}

/** How much of the time since the last measured fix counts as moving. */
export function unconfirmedMs(clockAt: number, now: number): number {
  return Math.min(Math.max(now - clockAt, 0), FIX_LIFETIME_MS);
}
