import type { Reminder } from '@charity/rules/prayer/reminders';
import { PRAYERS } from '@charity/rules/prayer/convention';
import type { TimetableDay } from '@charity/rules/prayer/timetable';
import { DAY_MS, MINUTE_MS } from '@charity/rules/zones';

export const HEIGHT = 140;
export const HORIZON_Y = 88;
export const WINDOW_HEIGHT = 44;
export const WINDOW_Y = HORIZON_Y - WINDOW_HEIGHT / 2;

const NOON_HEIGHT = 52;
const MARGIN_MS = 35 * MINUTE_MS;
/** A buffer of 0 still leaves a line to see. */
const LEAST_BAND = 2;
const CURVE_STEPS = 96;
const LABEL_WIDTH = 54;

/** Each label's centre, as near its prayer as the others and the edges allow. */
function spread(wanted: number[], labelWidth: number, width: number): number[] {
  let previous = -labelWidth / 2;
  return wanted.map((x, index) => {
    const furthest = width - (wanted.length - index - 0.5) * labelWidth;
    return (previous = Math.min(furthest, Math.max(x, previous + labelWidth)));
  });
}

/** Where everything in the picture of a day goes. The scale fits the day's windows and its reminder. */
export function layOutDay({ times, windows }: TimetableDay, reminder: Reminder, width: number) {
  // Last night's Isha, or tomorrow's Fajr, is drawn when it is what moved the reminder.
  const shown = [...new Set([...windows, ...reminder.movedBy])];
  const runEnd = reminder.at + reminder.runMs;
  const instants = [reminder.wanted, reminder.at, runEnd, ...shown.flatMap(({ start, end }) => [start, end])];
  const [first, last] = [Math.min(...instants) - MARGIN_MS, Math.max(...instants) + MARGIN_MS];
  const x = (at: number) => ((at - first) / (last - first)) * width;

  const noon = (times.sunrise + times.maghrib) / 2;
  const wave = (at: number) => Math.cos((2 * Math.PI * (at - noon)) / DAY_MS);
  const horizon = wave(times.sunrise);
  function sunY(at: number): number {
    const height = wave(at) - horizon;
    // Flattened under the horizon, so that a long winter night stays inside the picture.
    const scaled = (NOON_HEIGHT * height) / (1 - horizon);
    return HORIZON_Y - (height > 0 ? scaled : (WINDOW_HEIGHT / 2) * Math.tanh(scaled / (WINDOW_HEIGHT / 2)));
  }
  const curve = (from: number, to: number) =>
    Array.from({ length: CURVE_STEPS + 1 }, (_, step) => from + ((to - from) * step) / CURVE_STEPS)
      .map((at, step) => `${step === 0 ? 'M' : 'L'}${x(at).toFixed(1)} ${sunY(at).toFixed(1)}`)
      .join('');

  const labelWidth = Math.min(LABEL_WIDTH, width / PRAYERS.length);
  const centres = spread(
    PRAYERS.map((prayer) => x(times[prayer])),
    labelWidth,
    width,
  );
  const threadTop = WINDOW_Y + WINDOW_HEIGHT;
  const threadBend = (threadTop + HEIGHT) / 2;
  return {
    sunPath: curve(first, last),
    daylightPath: `${curve(times.sunrise, times.maghrib)}Z`,
    bands: shown.map(({ name, start, end }) => ({
      key: `${name} ${start}`,
      x: x(start),
      width: Math.max(LEAST_BAND, x(end) - x(start)),
    })),
    labels: PRAYERS.map((prayer, index) => {
      const [from, to = 0] = [x(times[prayer]), centres[index]];
      return {
        prayer,
        box: { minWidth: labelWidth, marginLeft: to - labelWidth - (centres[index - 1] ?? -labelWidth / 2) },
        thread: `M${from} ${threadTop}C${from} ${threadBend} ${to} ${threadBend} ${to} ${HEIGHT}`,
      };
    }),
    wantedX: x(reminder.wanted),
    reminderX: x(reminder.at),
    runEndX: x(runEnd),
  };
}
