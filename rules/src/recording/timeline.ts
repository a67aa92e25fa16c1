import { metresBetween } from '../route';
import { arrivalOf, between, type Fix, FIX_LIFETIME_MS, secondsBetween } from './fix';
import { firstIndexWhere } from './search';

/** A fix this long after the one before needs a second to confirm its time. */
const UNQUESTIONED_MS = 60_000;
const DELIVERY_MS = 2000;
/** Location updates begin with the countdown. */
const BEFORE_START_MS = 5000;
/** Longer, and a train ride in the same gap as a step would be given the time to pass for a run. */
const LONGEST_GUESS_MS = 300_000;
const SLOWEST_GUESS_MPS = 1;
const SPEED_FIXES = 10;

/**
 * Puts fixes and button presses on one clock, which starts at the phone's time and only goes forward. The receiver
 * times the fixes and the phone the presses; either may be wrong, by seconds or by years, and either may step.
 */
export class Timeline {
  private readonly placed: Fix[] = [];
  /** A fix whose time does not fit, until the next shows whether it was a stray or its clock has stepped. */
  private doubted: Fix | undefined;
  private receiverBehindMs = 0;
  private phoneAheadMs = 0;

  constructor(private readonly startedAt: number) {}

  get latestAt(): number {
    return Math.max(this.startedAt, this.placed.at(-1)?.t ?? -Infinity);
  }

  fromPhone(phoneTime: number): number {
    return Math.max(this.latestAt, phoneTime - this.phoneAheadMs);
  }

  toPhone(t: number): number {
    return t + this.phoneAheadMs;
  }

  /** False for a repeat or a straggler. Unlike a fix after a step back, it lies where the track was at its time. */
  isNew(fix: Fix): boolean {
    if (fix.t === this.doubted?.t) return false;
    const t = fix.t + this.receiverBehindMs;
    const last = this.placed.at(-1);
    if (!last || t > last.t || t < this.startedAt - UNQUESTIONED_MS) return true;
    const index = firstIndexWhere(this.placed, (each) => each.t >= t);
    const [before, after = last] = [this.placed[index - 1], this.placed[index]];
    const then = before ? between(before, after, (t - before.t) / (after.t - before.t)) : after;
    return metresBetween(then, fix) >= Math.max(1, metresBetween(last, fix));
  }

  /** Takes a new fix, and gives those whose time is now known. */
  add(fix: Fix): Fix[] {
    const { doubted } = this;
    this.doubted = undefined;
    if (this.fits(fix)) return [this.place(fix)];
    if (doubted && this.confirms(doubted, fix)) {
      this.alignTo(doubted, fix);
      return [this.place(doubted), this.place(fix)];
    }
    this.doubted = fix;
    return [];
  }

  /** No second fix may come, so a lone one after a silence is believed. */
  flush(): Fix[] {
    const { doubted } = this;
    if (!doubted || !(this.msAfterLast(doubted) > 0)) return [];
    this.doubted = undefined;
    this.alignTo(doubted, doubted);
    return [this.place(doubted)];
  }

  private msAfterLast(fix: Fix): number {
    return fix.t + this.receiverBehindMs - (this.placed.at(-1)?.t ?? NaN);
  }

  private fits(fix: Fix): boolean {
    if (this.placed.length > 0) return this.msAfterLast(fix) > 0 && this.msAfterLast(fix) <= UNQUESTIONED_MS;
    const earliest = Math.min(arrivalOf(fix) - DELIVERY_MS, this.startedAt - BEFORE_START_MS);
    return fix.t >= earliest && fix.t <= arrivalOf(fix) + FIX_LIFETIME_MS;
  }

  private confirms(doubted: Fix, next: Fix): boolean {
    const wentBack = this.msAfterLast(doubted) <= 0;
    return next.t > doubted.t && (!wentBack || next.t - doubted.t <= UNQUESTIONED_MS);
  }

  private alignTo(fix: Fix, next: Fix): void {
    const last = this.placed.at(-1);
    this.receiverBehindMs = last
      ? last.t + this.realMsBetween(last, fix) - fix.t
      : Math.min(this.startedAt - fix.t, arrivalOf(fix) - fix.t, arrivalOf(next) - next.t);
  }

  /** The receiver's word where the phone's clock or the ground covered bears it out, and theirs where not. */
  private realMsBetween(last: Fix, fix: Fix): number {
    const earlier = this.placed.at(-SPEED_FIXES);
    const speedMps = earlier ? metresBetween(earlier, last) / secondsBetween(earlier, last) : 0;
    const byGround = (1000 * metresBetween(last, fix)) / Math.max(speedMps, SLOWEST_GUESS_MPS);
    const byPhone = arrivalOf(fix) - this.toPhone(last.t);
    const witnessed = Math.round(Math.max(1, byPhone, Math.min(byGround, LONGEST_GUESS_MS)));
    const byReceiver = this.msAfterLast(fix);
    return byReceiver > 0 && byReceiver <= witnessed + UNQUESTIONED_MS ? byReceiver : witnessed;
  }

  private place(fix: Fix): Fix {
    const last = this.placed.at(-1);
    const placed = { ...fix, t: fix.t + this.receiverBehindMs, receivedAt: arrivalOf(fix) };
    const lateMs = placed.receivedAt - placed.t;
    // Fixes that arrive one by one show how the clocks differ. A batch may be late, so it only sets a limit.
    const inStep =
      last && Math.abs(lateMs - (arrivalOf(last) - last.t)) < Math.min(placed.t - last.t, DELIVERY_MS) / 2;
    this.phoneAheadMs = inStep ? lateMs : Math.min(this.phoneAheadMs, Math.max(0, lateMs));
    this.placed.push(placed);
    return placed;
  }
}
