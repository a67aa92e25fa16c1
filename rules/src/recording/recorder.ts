import type { ActivityType } from '../contract/activities';
import type { Segments } from '../route';
import { ActiveSpan } from './activeSpan';
import { arrivalOf, type Entry, type Fix, isUsable, type Mark } from './fix';
import { GapTimer } from './gaps';
import { JumpFilter, SPEED_LIMITS, type TrustedFix } from './jumpFilter';
import { Ledger } from './ledger';
import { Speedometer } from './speedometer';
import { StrideMeter } from './strides';
import { Timeline } from './timeline';
import { TooFastWatch } from './tooFast';
import { outcomeOf, type Totals } from './totals';
import { VehicleWatch } from './vehicle';

const PHASE_AFTER = {
  resume: 'recording',
  pause: 'paused',
  interrupt: 'interrupted',
  finish: 'finished',
} as const;
export type Phase = (typeof PHASE_AFTER)[Mark['mark']];

/** Everything that the live screen shows. Its size does not grow, and its times are the phone's. */
export interface Reading {
  phase: Phase;
  autoPaused: boolean;
  inVehicle: boolean;
  /** A walk or hike is going at a runner's speed, so its ground is being dropped. */
  tooFastForType: boolean;
  /** Paused or finished without a signal: a fix that comes soon will still close the gap. */
  awaitsFix: boolean;
  /** It falls when a stretch turns out to have been in a vehicle. */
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
  // The stages, in the order that a fix goes through them.
  private readonly timeline;
  private span;
  private speedometer = new Speedometer();
  private readonly vehicles = new VehicleWatch();
  private readonly tooFast;
  private jumps;
  private readonly gaps;
  private readonly strides;
  private readonly ledger = new Ledger();

  private phase: Phase = 'recording';
  private activeMs = 0;
  private signalAt;
  private stoppedAt;

  constructor(
    private readonly type: ActivityType,
    private readonly startedAt: number,
  ) {
    this.timeline = new Timeline(startedAt);
    this.span = new ActiveSpan(startedAt);
    // What is too fast for a run is a vehicle.
    this.tooFast = new TooFastWatch(type === 'run' ? Infinity : SPEED_LIMITS[type].jump);
    this.jumps = new JumpFilter(type);
    this.gaps = new GapTimer(type);
    this.strides = new StrideMeter(type, this.gaps);
    this.signalAt = this.stoppedAt = startedAt;
  }

  get reading(): Reading {
    const { phase, timeline, span, vehicles } = this;
    const { tally, sketch } = this.ledger;
    const autoPaused = phase === 'recording' && (this.strides.paused || vehicles.inVehicle);
    const movedAt = timeline.toPhone(Math.max(span.since, tally.sums.t));
    return {
      phase,
      autoPaused,
      inVehicle: vehicles.inVehicle,
      tooFastForType: this.tooFast.active && vehicles.doubtedFrom === Infinity,
      awaitsFix: span.awaitsFix,
      distanceM: Math.round(tally.sums.metres),
      settledM: Math.round(tally.metresAt(vehicles.doubtedFrom)),
      movedAt,
      movingMs: tally.sums.ms,
      clockAt: movedAt,
      paceSecPerKm: phase === 'recording' && !autoPaused ? tally.currentSecPerKm : 0,
      lastSplit: tally.lastSplit,
      activeMs: this.activeMs,
      activeSince: timeline.toPhone(span.since),
      signalAt: this.signalAt,
      sketch: sketch.segments,
    };
  }

  /** Unlike a reading, this goes over the whole activity. */
  get totals(): Totals {
    const { startedAt } = this;
    const endedAt = this.phase === 'recording' ? this.timeline.latestAt : this.stoppedAt;
    const outcome = outcomeOf(
      this.ledger,
      this.vehicles.trips,
      this.tooFast.dropped,
      (endedAt - startedAt) / 1000,
    );
    return { startedAt, endedAt, ...outcome };
  }

  /** Whether a fix could matter, under any type. Any other changes nothing, and need not be stored. */
  wants(fix: Fix): boolean {
    const listening = this.phase === 'paused' || !this.span.complete;
    return listening && isUsable(fix) && this.timeline.isNew(fix);
  }

  add(entry: Entry): void {
    if ('mark' in entry) return this.mark(entry);
    if (!this.wants(entry)) return;
    this.signalAt = arrivalOf(entry);
    this.follow(this.timeline.add(entry));
    if (this.phase !== 'recording') this.flush();
  }

  private mark({ mark, t }: Mark): void {
    const wasRecording = this.phase === 'recording';
    this.phase = PHASE_AFTER[mark];
    if (mark === 'resume' && !wasRecording) this.resume(t);
    if (mark !== 'resume' && wasRecording) this.stop(mark === 'interrupt' ? -Infinity : t);
  }

  private resume(phoneTime: number): void {
    this.span = this.span.next(this.timeline.fromPhone(phoneTime));
    this.speedometer = new Speedometer();
    this.jumps = new JumpFilter(this.type);
    this.strides.endSegment();
    this.signalAt = phoneTime;
  }

  private stop(phoneTime: number): void {
    this.follow(this.timeline.flush());
    this.stoppedAt = Math.max(this.span.since, this.timeline.fromPhone(phoneTime));
    this.activeMs += this.stoppedAt - this.span.since;
    this.span.end(this.stoppedAt);
    this.flush();
  }

  /** Settles whatever a stage holds back for fixes that may now never come. */
  private flush(): void {
    this.follow(this.timeline.flush());
    this.measure(this.jumps.flush());
    for (const stride of this.strides.flush()) this.ledger.add(stride);
    this.vehicles.close(Math.min(this.stoppedAt, this.timeline.latestAt));
    this.ledger.leaveOut(this.vehicles.trips.at(-1));
  }

  private follow(placed: Fix[]): void {
    for (const fix of placed.flatMap((each) => this.span.add(each, this.gaps.usualMps))) {
      const sample = this.speedometer.add(fix);
      if (sample) {
        this.vehicles.add(sample);
        this.ledger.leaveOut(this.vehicles.trips.at(-1));
        this.tooFast.add(sample);
        this.gaps.learn(sample);
      }
      this.measure(this.jumps.add(fix));
    }
  }

  private measure(fixes: TrustedFix[]): void {
    for (const trusted of fixes) {
      this.tooFast.addTrusted(trusted);
      for (const stride of this.strides.add(trusted)) this.ledger.add(stride);
    }
  }
}
