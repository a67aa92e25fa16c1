import { clockAt, minutesOfTime, type Day, type Zone } from '../clock';
import {
  angle,
  ASR_SCHOOLS,
  byPrayer,
  HIGH_LATITUDE_RULES,
  highLatitudeRuleOf,
  interval,
  SEASONAL,
  type Convention,
  type Prayer,
  type Twilight,
} from './convention';
import { conventionIn, countryOf } from './localConvention';
import { changeMosque } from './mosque';
import { prayerDay, type Observer } from './prayerDay';
import type { Mosque, Place, ReminderSettings } from './settings';
import { observerAt } from './timetable';

/** One row of a mosque's table, as "HH:mm". An Isha after midnight stands under its evening's day. */
export interface TypedDay {
  day: Day;
  times: Record<Prayer, string>;
}

/** A fit computes each typed day some fifty times, which a phone must do at a tap. */
export const MAX_TYPED_DAYS = 36;

const DAY_MIN = 24 * 60;

/** From one time of day to another by the shorter way, which may cross midnight. */
export const minutesBetween = (from: string, to: string) =>
  ((minutesOfTime(to) - minutesOfTime(from) + 1.5 * DAY_MIN) % DAY_MIN) - DAY_MIN / 2;

const COMMON_DEGREES = [12, 15, 17, 18];
const RARE_DEGREES = [13, 14, 16, 19, 20];
const INTERVALS = [interval(60), interval(75), interval(90), interval(90, 120), interval(105), interval(120)];

/** A candidate must fit this many minutes better for each step that it takes from the local custom. */
const STEP_COST_MIN = 2;
/** A steady difference is likely a margin of caution; one that varies shows the wrong convention. */
const STEADY_WEIGHT = 0.5;

/** Each way of setting Fajr and Isha, with how many steps it is from what is expected here. */
function candidatesFor(local: Convention): { convention: Convention; steps: number }[] {
  const localRule = highLatitudeRuleOf(local);
  const candidate = (twilight: Twilight, steps: number) => ({
    convention: {
      ...local,
      fajr: twilight,
      isha: twilight,
      marginsMin: { ...local.marginsMin, fajr: 0, isha: 0 },
    },
    steps,
  });
  const angles = (allDegrees: number[], steps: number) =>
    HIGH_LATITUDE_RULES.flatMap((rule) =>
      allDegrees.map((degrees) => candidate(angle(degrees, rule), steps + (rule === localRule ? 0 : 2))),
    );
  return [
    { convention: local, steps: 0 },
    ...angles(COMMON_DEGREES, 1),
    ...angles(RARE_DEGREES, 2),
    ...[SEASONAL, ...INTERVALS].map((twilight) => candidate(twilight, 2)),
  ];
}

function leftOver({ day, times }: TypedDay, observer: Observer, convention: Convention) {
  const computed = prayerDay(day, observer, convention).times;
  return byPrayer((prayer) => minutesBetween(clockAt(computed[prayer], observer.zone), times[prayer]));
}

/** Measured from the median, so that one mistyped day does not choose the convention. */
function misfitMin(leftOvers: number[]): number {
  const sorted = [...leftOvers].sort((a, b) => a - b);
  const steady = ((sorted[sorted.length >> 1] ?? 0) + (sorted[(sorted.length - 1) >> 1] ?? 0)) / 2;
  return sorted.reduce((sum, each) => sum + Math.abs(each - steady), STEADY_WEIGHT * Math.abs(steady));
}

/** The convention nearest to the typed days, chosen apart for Fajr, Asr and Isha, and what it leaves over. */
export function fitMosque(
  typed: TypedDay[],
  observer: Observer,
  local: Convention,
): Pick<Mosque, 'convention' | 'days'> {
  if (typed.length === 0) return { convention: null, days: [] };
  const tryOut = (candidate: { convention: Convention; steps: number }) => ({
    ...candidate,
    leftOvers: typed.map((day) => leftOver(day, observer, candidate.convention)),
  });
  const bestFor = (prayer: Prayer, tried: ReturnType<typeof tryOut>[]) =>
    tried
      .map(({ convention, steps, leftOvers }) => ({
        convention,
        cost: steps * STEP_COST_MIN + misfitMin(leftOvers.map((each) => each[prayer])),
      }))
      .reduce((best, each) => (each.cost < best.cost ? each : best)).convention;

  const twilights = candidatesFor(local).map(tryOut);
  const schools = ASR_SCHOOLS.map((asr) =>
    tryOut({ convention: { ...local, asr }, steps: asr === local.asr ? 0 : 2 }),
  );
  const [dawn, dusk] = [bestFor('fajr', twilights), bestFor('isha', twilights)];
  const convention: Convention = {
    ...local,
    fajr: dawn.fajr,
    isha: dusk.isha,
    asr: bestFor('asr', schools).asr,
    marginsMin: { ...local.marginsMin, fajr: dawn.marginsMin?.fajr ?? 0, isha: dusk.marginsMin?.isha ?? 0 },
  };
  const days = typed.map((each) => ({ ...each, leftOverMin: leftOver(each, observer, convention) }));
  return { convention, days: days.sort((a, b) => a.day - b.day) };
}

/** Changes the days typed for the mosque at a place and fits them afresh. Typing one clears its offsets. */
export function withTypedDays(
  settings: ReminderSettings,
  place: Place,
  zone: Zone,
  change: (days: TypedDay[]) => TypedDay[],
): ReminderSettings {
  const [observer, local] = [observerAt(place, zone, settings), conventionIn(countryOf(place), settings)];
  const mosques = changeMosque(settings.mosques, place, ({ days, offsetsMin }) => {
    const typed = change(days);
    return {
      ...fitMosque(typed, observer, local),
      offsetsMin: typed.length < days.length ? offsetsMin : byPrayer(() => 0),
    };
  });
  return { ...settings, mosques };
}
