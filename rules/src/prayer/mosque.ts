import { instantAt, type Day, type Zone } from '../clock';
import { metresBetween } from '../route';
import { byPrayer, type Prayer } from './convention';
import { isRamadan } from './hijri';
import { isSameArea } from './sameArea';
import type { Coordinates, Mosque, Place } from './settings';

const YEAR_DAYS = 365.2425;

/** Planning relies on a day's windows staying between the noons either side. */
export const MAX_CORRECTION_MIN = 180;

/** Four typed days, one in each season, leave no day further than this from one. */
const SEASON_DAYS = 50;

/** The mosque whose corrections hold at a place, if any. */
export function mosqueAt(mosques: Mosque[], where: Coordinates): Mosque | undefined {
  return mosques
    .filter((mosque) => isSameArea(mosque, where))
    .sort((a, b) => metresBetween(a, where) - metresBetween(b, where))[0];
}

/** Changes the mosque at a place, making one if need be, and drops one that no longer corrects anything. */
export function changeMosque(mosques: Mosque[], place: Place, change: (mosque: Mosque) => Partial<Mosque>) {
  const before = mosqueAt(mosques, place) ?? {
    lat: place.lat,
    lon: place.lon,
    name: place.source === 'city' ? place.name : null,
    convention: null,
    days: [],
    offsetsMin: byPrayer(() => 0),
    declinedOn: null,
  };
  const after: Mosque = { ...before, ...change(before) };
  const corrects = after.days.length > 0 || Object.values(after.offsetsMin).some(Boolean);
  return [...mosques.filter((mosque) => mosque !== before), ...(corrects ? [after] : [])];
}

/** How far on in the year `to` lies from `from`, whichever years they are in. */
const daysOn = (from: Day, to: Day) => to - from - YEAR_DAYS * Math.floor((to - from) / YEAR_DAYS);

const daysFromTyped = ({ days }: Mosque, day: Day) =>
  Math.min(...days.flatMap((typed) => [daysOn(typed.day, day), daysOn(day, typed.day)]));

/** What the convention left over, in a straight line between the typed days either side in the year. */
function leftOverOn(days: Mosque['days'], day: Day): (prayer: Prayer) => number {
  const sinceEach = days.map((typed) => daysOn(typed.day, day));
  const [least, most] = [Math.min(...sinceEach), Math.max(...sinceEach)];
  const [before, after] = [days[sinceEach.indexOf(least)], days[sinceEach.indexOf(most)]];
  if (!before || !after) return () => 0;
  const share = least / (least + YEAR_DAYS - most);
  return (prayer) => Math.round((1 - share) * before.leftOverMin[prayer] + share * after.leftOverMin[prayer]);
}

/** Gives the minutes to add to each of a day's computed prayers. */
export function createCorrections({ days, offsetsMin }: Mosque, hijriShiftDays: number) {
  // Mosques move Fajr and Isha for Ramadan alone, and Ramadan moves through the seasons.
  const fasting = days.filter(({ day }) => isRamadan(day, hijriShiftDays));
  const ordinary = days.filter((typed) => !fasting.includes(typed));
  const hasBoth = fasting.length > 0 && ordinary.length > 0;
  const daysLike = (day: Day) => (isRamadan(day, hijriShiftDays) ? fasting : ordinary);
  return (day: Day): Record<Prayer, number> => {
    const leftOver = leftOverOn(hasBoth ? daysLike(day) : days, day);
    return byPrayer((prayer) =>
      Math.max(-MAX_CORRECTION_MIN, Math.min(MAX_CORRECTION_MIN, leftOver(prayer) + offsetsMin[prayer])),
    );
  };
}

/** The day of the coming year that the typed ones say least about. Null once every season has one. */
export function dayWorthTyping(mosque: Mosque, today: Day): Day | null {
  const weeks = Array.from({ length: 52 }, (_, week) => today + 7 * week);
  const furthest = weeks.reduce((a, b) => (daysFromTyped(mosque, b) > daysFromTyped(mosque, a) ? b : a));
  return daysFromTyped(mosque, furthest) > SEASON_DAYS ? furthest : null;
}

/** No typed day is of this season, or none is on this side of a clock change, when fixed times jump. */
export function hasSeasonChanged(mosque: Mosque, today: Day, zone: Zone): boolean {
  const { days, declinedOn } = mosque;
  if (days.length === 0 || (declinedOn !== null && today - declinedOn <= SEASON_DAYS)) return false;
  const offsetOn = (day: Day) => zone.offsetMin(instantAt(day, '12:00', zone));
  return (
    daysFromTyped(mosque, today) > SEASON_DAYS || days.every(({ day }) => offsetOn(day) !== offsetOn(today))
  );
}
