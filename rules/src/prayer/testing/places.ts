import { clockAt, dateAt, dayOfDate, zoneNamed } from '../../clock';
import { reminderOn } from '../reminders';
import { DEFAULT_REMINDER_SETTINGS, type ReminderSettings } from '../settings';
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
  istanbul: [41.014, 28.95, 'Europe/Istanbul'],
  jakarta: [-6.215, 106.845, 'Asia/Jakarta'],
  kashgar: [39.467, 75.987, 'Asia/Shanghai'],
  kathmandu: [27.702, 85.321, 'Asia/Kathmandu'],
  longyearbyen: [78.223, 15.647, 'Arctic/Longyearbyen'],
  makkah: [21.427, 39.826, 'Asia/Riyadh'],
  oslo: [59.913, 10.746, 'Europe/Oslo'],
  paris: [48.853, 2.349, 'Europe/Paris'],
  santiago: [-33.457, -70.648, 'America/Santiago'],
  suva: [-18.137, 178.425, 'Pacific/Fiji'],
  tromso: [69.649, 18.955, 'Europe/Oslo'],
  ushuaia: [-54.811, -68.316, 'America/Argentina/Ushuaia'],
} as const;

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** A planner for a place, with its answers as they read on the local clock. */
export function runnerIn(name: keyof typeof PLACES, changes: Partial<ReminderSettings> = {}) {
  const [lat, lon, timeZone] = PLACES[name];
  const settings = { ...DEFAULT_REMINDER_SETTINGS, weekdays: EVERY_DAY, ...changes };
  const zone = zoneNamed(timeZone);
  const timetable = createTimetable({ lat, lon }, zone, settings);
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
