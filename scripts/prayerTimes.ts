// Reads one JSON question a line and prints one JSON answer a line. docs/reminders.md gives the format.
import { clockAt, dateAt, dayOfDate, zoneNamed } from '@charity/rules/clock';
import { byPrayer } from '@charity/rules/prayer/convention';
import { conventionIn } from '@charity/rules/prayer/localConvention';
import { changeMosque } from '@charity/rules/prayer/mosque';
import { MAX_TYPED_DAYS, withTypedDays } from '@charity/rules/prayer/mosqueFit';
import { reminderOn } from '@charity/rules/prayer/reminders';
import {
  coordinatesSchema,
  offsetsSchema,
  reminderSettingsSchema,
  timeSchema,
  type Place,
} from '@charity/rules/prayer/settings';
import { createTimetable, observerAt } from '@charity/rules/prayer/timetable';
import { readTypedTimes } from '@charity/rules/prayer/typedTimes';
import { isKnownZone } from '@charity/rules/zones';
import { createInterface } from 'node:readline';
import { z } from 'zod';

const dateSchema = z.iso.date('Expected a date as YYYY-MM-DD');
const questionSchema = reminderSettingsSchema.omit({ place: true, mosques: true }).extend({
  ...coordinatesSchema.shape,
  timeZone: z.string().refine(isKnownZone, 'Expected an IANA time zone, such as Europe/Paris'),
  date: dateSchema,
  time: timeSchema.optional(),
  countryCode: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'Expected an ISO code, such as GB')
    .default(''),
  mosqueDays: z
    .array(z.object({ date: dateSchema, ...byPrayer(() => z.string()) }))
    .max(MAX_TYPED_DAYS)
    .default([]),
  offsetsMin: offsetsSchema.default(byPrayer(() => 0)),
});

const PROBLEMS = {
  unreadable: 'is not a time',
  tooFar: 'is over three hours from the computed time',
  mustFollow: 'is not after the prayer before it',
  mustPrecede: 'is not before the prayer after it',
};

function answer(line: string) {
  const { lat, lon, timeZone, countryCode, date, time, mosqueDays, offsetsMin, ...rest } =
    questionSchema.parse(JSON.parse(line));
  const [day, zone] = [dayOfDate(date), zoneNamed(timeZone)];
  const place: Place = { source: 'city', name: '', lat, lon, timeZone, countryCode };
  const chosen = { ...rest, time: time ?? '00:00', place, mosques: [] };

  const [observer, local] = [observerAt(place, zone, chosen), conventionIn(countryCode, chosen)];
  const typed = mosqueDays.map((row) => {
    const { times, problems } = readTypedTimes({ day: dayOfDate(row.date), times: row }, observer, local);
    const faults = Object.entries(problems).map(([prayer, { kind }]) => `${prayer} ${PROBLEMS[kind]}`);
    if (faults.length > 0) throw new Error(`mosqueDays, ${row.date}: ${faults.join('; ')}`);
    return { day: dayOfDate(row.date), times };
  });
  const { mosques } = withTypedDays(chosen, place, zone, () => typed);
  const settings = { ...chosen, mosques: changeMosque(mosques, place, () => ({ offsetsMin })) };

  const timetable = createTimetable(place, zone, settings);
  const { times, estimated } = timetable(day);
  const clocks = Object.fromEntries(Object.entries(times).map(([name, at]) => [name, clockAt(at, zone)]));
  if (!time) return { ...clocks, estimated };
  const { at } = reminderOn(day, { settings, zone, timetable });
  return { ...clocks, estimated, reminderLocal: `${dateAt(at, zone)}T${clockAt(at, zone)}` };
}

function describe(error: unknown): string {
  if (!(error instanceof z.ZodError)) return String(error);
  return error.issues.map(({ path, message }) => [...path, message].join(': ')).join('; ');
}

let lineNumber = 0;
for await (const line of createInterface({ input: process.stdin })) {
  lineNumber++;
  if (!line.trim()) continue;
  try {
    console.log(JSON.stringify(answer(line)));
  } catch (error) {
    // A bad line still gets its one line of output, so that later answers stay beside their questions.
    console.log(JSON.stringify({ error: `Line ${lineNumber}: ${describe(error)}` }));
    process.exitCode = 1;
  }
}
