import { metresBetween } from '../route';
import { between, CLOSING_FIX_WAIT_MS, type Fix } from './fix';

/** A press this near a fix leaves no gap worth bridging. */
const NEAR_MS = 3000;

/**
 * Keeps the fixes from Start or Resume up to Pause or Finish, by their times, so that a late batch still counts.
 * Where there was no signal at the press, the nearest fix on its other side shows where the runner was.
 */
export class ActiveSpan {
  private until = Infinity;
  private empty = true;

  constructor(
    readonly since: number,
    private previous?: Fix,
  ) {}

  /** No fix from within it can still be on its way. */
  get complete(): boolean {
    return (this.previous?.t ?? -Infinity) >= this.until;
  }

  /** It has ended in a gap that the next fix may close. */
  get awaitsFix(): boolean {
    const { previous, until } = this;
    return until < Infinity && previous !== undefined && until - previous.t > NEAR_MS;
  }

  end(t: number): void {
    this.until = t;
  }

  next(since: number): ActiveSpan {
    return new ActiveSpan(since, this.previous);
  }

  add(fix: Fix, usualMps: number | undefined): Fix[] {
    const { previous, since, until, awaitsFix } = this;
    this.previous = fix;
    if (fix.t < since) return [];
    if (fix.t > until) return previous && awaitsFix ? placeAtPress(previous, until, fix, usualMps) : [];
    const afterGap = previous && this.empty && fix.t - since > NEAR_MS;
    this.empty = false;
    return afterGap ? [...placeAtPress(fix, since, previous, usualMps), fix] : [fix];
  }
}

/** The runner is taken to have stood outside the span, unless their usual speed leaves ground unexplained. */
function placeAtPress(inside: Fix, pressedAt: number, outside: Fix, usualMps = Infinity): Fix[] {
  const insideMs = Math.abs(pressedAt - inside.t);
  const outsideMs = Math.abs(pressedAt - outside.t);
  if (outsideMs > CLOSING_FIX_WAIT_MS) return [];
  const byTime = insideMs / (insideMs + outsideMs);
  const bySpeed = (usualMps * insideMs) / 1000 / metresBetween(inside, outside);
  return [{ ...between(inside, outside, Math.min(1, Math.max(byTime, bySpeed))), t: pressedAt }];
}
