import { paceSecPerKm } from '../format';

const WINDOW_MS = 30_000;
const MIN_WINDOW_M = 15;

interface Progress {
  metres: number;
  movingMs: number;
}

/** Turns progress over time into the current pace and the time of each kilometre. */
export class PaceMeter {
  readonly splitSeconds: number[] = [];
  private lastSplitSecond = 0;
  private last: Progress = { metres: 0, movingMs: 0 };
  private window: Progress[] = [];

  /** Over the last half minute of movement, so that it is steady; 0 until there is enough of it. */
  get currentSecPerKm(): number {
    const [from = this.last] = this.window;
    const metres = this.last.metres - from.metres;
    return metres < MIN_WINDOW_M ? 0 : paceSecPerKm(metres, (this.last.movingMs - from.movingMs) / 1000);
  }

  add(now: Progress): void {
    // Rounded as the saved distance is, so that 2,000 m always has two splits.
    while (Math.round(now.metres) >= 1000 * (this.splitSeconds.length + 1)) this.addSplit(now);
    this.last = now;
    this.window.push(now);
    while (this.window[1] && now.movingMs - this.window[1].movingMs >= WINDOW_MS) this.window.shift();
  }

  /** After a stop, the pace from before it says nothing. */
  forgetCurrent(): void {
    this.window = [];
  }

  private addSplit(now: Progress): void {
    const { last } = this;
    const share = (1000 * (this.splitSeconds.length + 1) - last.metres) / (now.metres - last.metres);
    const second = Math.round((last.movingMs + Math.min(share, 1) * (now.movingMs - last.movingMs)) / 1000);
    this.splitSeconds.push(second - this.lastSplitSecond);
    this.lastSplitSecond = second;
  }
}
