import { Lead, type Pacer } from './lead';
import type { SpeedSample } from './speedometer';

/** Beaten by 400 m in 49 s, 800 m in 1:50 or a mile in 3:55. */
const CHAMPION: Pacer = { speedMps: 6.5, leadM: 80, seconds: 20, recoveryMps: 0.5 };
/** Beaten by a good runner's sprint, and by a slow bus from one stop to the next. */
const SPRINTER: Pacer = { speedMps: 6, leadM: 15, seconds: 10, recoveryMps: Infinity };
/** A bus halts and is off again, time after time. A sprinter needs longer to recover, or jogs. */
const BUS_BURSTS = 4;
const BUS_STOP_MS = 55_000;
const HALT_MPS = 0.8;
/** Pulling away and parking: slow going between a burst and a halt this near it is part of the trip. */
const MANOEUVRE_MS = 60_000;
/** With less movement than this between them, two bursts are one trip through slow traffic. */
const TRAFFIC_SECONDS = 120;
/** The live screen takes a trip to be over after this much slow movement, or this long a wait. */
const ALIGHTED_SECONDS = 20;
const PARKED_MS = 120_000;
const LONGEST_DOUBT_MS = 300_000;

/** A moment, and the ground covered by then by any means. */
export interface Milestone {
  t: number;
  groundM: number;
}

export interface Trip {
  from: Milestone;
  to: Milestone;
  /** Still at speed, so whatever comes after `to` belongs to it as well. */
  open: boolean;
  /** It began at a halt, as it must for someone who was on foot before. */
  boarded: boolean;
}

/** Finds the stretches covered in a vehicle: from the halt before speeds that no runner holds to the halt after. */
export class VehicleWatch {
  /** Only the last one ever changes, and it is then a new object. */
  readonly trips: Trip[] = [];
  private readonly champion = new Lead(CHAMPION);
  private readonly sprinter = new Lead(SPRINTER);
  private now: Milestone = { t: -Infinity, groundM: 0 };
  private halt = this.now;
  private burst = { from: this.now, beganAt: this.now.t, boarded: false, rested: true, counted: false };
  /** Bursts with only a short halt between each and the next. */
  private series = { ...this.burst, bursts: 0, lastAt: -Infinity };
  private movedSinceProofSeconds = Infinity;
  private movedSinceTripSeconds = Infinity;

  get inVehicle(): boolean {
    const sinceMs = this.now.t - (this.trips.at(-1)?.to.t ?? -Infinity);
    return this.movedSinceTripSeconds < ALIGHTED_SECONDS && sinceMs < PARKED_MS;
  }

  /** The time from which what has been counted may well be taken back. */
  get doubtedFrom(): number {
    const trip = this.trips.at(-1);
    if (trip && this.movedSinceProofSeconds < TRAFFIC_SECONDS) return trip.to.t;
    const { t } = this.burst.from;
    return this.sprinter.level || this.now.t - t > LONGEST_DOUBT_MS ? Infinity : t;
  }

  add(sample: SpeedSample): void {
    const before = { t: sample.fromAt, groundM: this.now.groundM };
    this.now = { t: sample.toAt, groundM: before.groundM + sample.speedMps * sample.seconds };
    if (this.sprinter.level) {
      const boarded = before.t - this.halt.t <= MANOEUVRE_MS;
      this.burst = {
        from: boarded ? this.halt : before,
        beganAt: before.t,
        boarded,
        rested: this.champion.level,
        counted: false,
      };
    }
    this.champion.add(sample);
    this.sprinter.add(sample);
    if (sample.speedMps < HALT_MPS) return this.addHalt(before);
    this.movedSinceProofSeconds += sample.seconds;
    this.movedSinceTripSeconds += sample.seconds;
    if (this.sprinter.clear) this.addBurst();
    else if (this.trips.at(-1)?.open) this.extendTrip(before, false);
  }

  /** At a pause, after which the runner may be anywhere. */
  close(t: number): void {
    this.addHalt({ ...this.now, t });
    this.movedSinceTripSeconds = Infinity;
  }

  private addHalt(at: Milestone): void {
    const trip = this.trips.at(-1);
    const parking = trip && this.halt.t < trip.to.t && at.t - trip.to.t <= MANOEUVRE_MS;
    if (trip?.open || parking) this.extendTrip(at, false);
    this.halt = at.t > this.now.t ? at : this.now;
  }

  private addBurst(): void {
    const { burst, now } = this;
    if (!burst.counted) {
      const { lastAt } = this.series;
      const afterBusStop = this.halt.t > lastAt && burst.beganAt - lastAt <= BUS_STOP_MS;
      const tired = !burst.rested && burst.beganAt - lastAt <= PARKED_MS;
      if (!afterBusStop && !tired) this.series = { ...burst, bursts: 0, lastAt };
      this.series.bursts = afterBusStop ? this.series.bursts + 1 : 1;
      burst.counted = true;
    }
    this.series.lastAt = now.t;

    const { from, boarded, bursts } = this.series;
    const proved = this.champion.clear || bursts >= BUS_BURSTS;
    const goesOn =
      this.movedSinceProofSeconds < TRAFFIC_SECONDS || from.t <= (this.trips.at(-1)?.to.t ?? NaN);
    if (goesOn) this.extendTrip(now, true);
    else if (proved) this.trips.push({ from, to: now, open: true, boarded });
    if (proved) this.movedSinceProofSeconds = this.movedSinceTripSeconds = 0;
  }

  private extendTrip(to: Milestone, open: boolean): void {
    const trip = this.trips.pop();
    if (trip) this.trips.push({ ...trip, to, open });
    this.movedSinceTripSeconds = 0;
  }
}
