// Reads one JSON question a line and prints one JSON answer a line. docs/reminders.md gives the format.
import { clockAt, dateAt, dayOfDate, zoneNamed } from '@charity/rules/clock';
import { reminderOn } from '@charity/rules/prayer/reminders';
import { coordinatesSchema, reminderSettingsSchema } from '@charity/rules/prayer/settings';
import { createTimetable } from '@charity/rules/prayer/timetable';
import { isKnownZone } from '@charity/rules/zones';
import { createInterface } from 'node:readline';
import { z } from 'zod';

const questionSchema = reminderSettingsSchema.extend({
  ...coordinatesSchema.shape,
  timeZone: z.string().refine(isKnownZone, 'Expected an IANA time zone, such as Europe/Paris'),
  date: z.iso.date('Expected a date as YYYY-MM-DD'),
  time: reminderSettingsSchema.shape.time.unwrap().optional(),
});

function answer(line: string) {
  const { lat, lon, timeZone, date, time, ...rest } = questionSchema.parse(JSON.parse(line));
  const settings = { ...rest, time: time ?? '00:00' };
  const [day, zone] = [dayOfDate(date), zoneNamed(timeZone)];
  const timetable = createTimetable({ lat, lon }, zone, settings);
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
