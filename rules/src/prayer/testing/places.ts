import { clockAt, dateAt, dayOfDate, zoneNamed } from '../../clock';
import { byPrayer, PRAYERS } from '../convention';
import { changeMosque } from '../mosque';
import { withTypedDays } from '../mosqueFit';
import { reminderOn } from '../reminders';
import { DEFAULT_REMINDER_SETTINGS } from '../settings';
import { createTimetable } from '../timetable';

export const PLACES = {
  apia: [-13.833, -171.767, 'Pacific/Apia'],
  berlin: [52.524, 13.411, 'Europe/Berlin'],
  birmingham: [52.481, -1.9, 'Europe/London'],
  bodo: [67.28, 14.405, 'Europe/Oslo'],
  cairo: [30.063, 31.25, 'Africa/Cairo'],
  casablanca: [33.588, -7.611, 'Africa/Casablanca'],
  chatham: [-43.953, -176.56, 'Pacific/Chatham'],
  dearborn: [42.322, -83.176, 'America/Detroit'],
  dubai: [25.077, 55.309, 'Asia/Dubai'],
  istanbul: [41.014, 28.95, 'Europe/Istanbul'],
  jakarta: [-6.215, 106.845, 'Asia/Jakarta'],
  karachi: [24.861, 67.01, 'Asia/Karachi'],
  kashgar: [39.467, 75.987, 'Asia/Shanghai'],
  kathmandu: [27.702, 85.321, 'Asia/Kathmandu'],
  longyearbyen: [78.223, 15.647, 'Arctic/Longyearbyen'],
  makkah: [21.427, 39.826, 'Asia/Riyadh'],
  oslo: [59.913, 10.746, 'Europe/Oslo'],
  paris: [48.853, 2.349, 'Europe/Paris'],
  santiago: [-33.457, -70.648, 'America/Santiago'],
  suva: [-18.137, 178.425, 'Pacific/Fiji'],
  tromso: [69.649, 18.955, 'Europe/Oslo'],
  umea: [63.828, 20.26, 'Europe/Stockholm'],
  ushuaia: [-54.811, -68.316, 'America/Argentina/Ushuaia'],
} as const;

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** "2027-01-15 06:20 12:15 14:02 16:24 18:01" as a typed day. */
export function tableRow(row: string) {
  const [date, ...times] = row.split(' ');
  return { day: dayOfDate(date), times: byPrayer((prayer) => times[PRAYERS.indexOf(prayer)]) };
}

/** A planner for a place, with its answers as they read on the local clock. The method is MWL unless given. */
export function runnerIn(name: keyof typeof PLACES, { typedDays, offsetsMin, ...changes } = {}) {
  const [lat, lon, timeZone] = PLACES[name];
  const [place, zone] = [{ source: 'gps', lat, lon, timeZone }, zoneNamed(timeZone)];
  let settings = { ...DEFAULT_REMINDER_SETTINGS, method: 'MWL', weekdays: EVERY_DAY, place, ...changes };
  if (typedDays) settings = withTypedDays(settings, place, zone, () => typedDays);
  if (offsetsMin) {
    const allOffsets = { offsetsMin: byPrayer((prayer) => offsetsMin[prayer] ?? 0) };
    settings = { ...settings, mosques: changeMosque(settings.mosques, place, () => allOffsets) };
  }
  const timetable = createTimetable(place, zone, settings);
  const planner = { settings, zone, timetable };
  const local = (at: number) => `${dateAt(at, zone)} ${clockAt(at, zone)}`;
  const day = (date: string) => timetable(dayOfDate(date));
  return {
    ...planner,
    local,
    day,
    clocks: (date: string) =>
      Object.fromEntries(Object.entries(day(date).times).map(([prayer, at]) => [prayer, clockAt(at, zone)])),
    reminder(date: string) {
      const { at, movedBy } = reminderOn(dayOfDate(date), planner);
      return [local(at), ...movedBy.map((window) => window.name)].join(' ');
    },
  };
}
