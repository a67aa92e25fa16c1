import { z } from 'zod';

export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export const METHODS = ['MWL', 'ISNA', 'UmmAlQura', 'Egypt', 'France'] as const;
export const HIGH_LATITUDE_RULES = ['twilightangle', 'seventhofthenight', 'middleofthenight'] as const;
export const RAMADAN_TIMINGS = ['keep', 'beforeIftar', 'afterIftar'] as const;

export type Prayer = (typeof PRAYERS)[number];
export type Method = (typeof METHODS)[number];

/** What the schema accepts and the screen offers. Even at their widest, windows leave part of every day free. */
export const RANGES = {
  bufferMin: { min: 0, max: 60 },
  offsetMin: { min: -45, max: 45 },
  jumuahLengthMin: { min: 15, max: 180 },
  runLengthMin: { min: 0, max: 180 },
  afterIftarMin: { min: 30, max: 240 },
  hijriShiftDays: { min: -2, max: 2 },
};

const within = ({ min, max }: { min: number; max: number }) => z.int().min(min).max(max);
const time = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time as HH:mm');

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

const placeFields = { ...coordinatesSchema.shape, timeZone: z.string() };
const placeSchema = z.discriminatedUnion('source', [
  z.object({ source: z.literal('city'), ...placeFields, name: z.string(), countryCode: z.string() }),
  // Its zone is the one the phone was in at the fix, which is how a later journey is noticed.
  z.object({ source: z.literal('gps'), ...placeFields }),
]);

/** Every field has a default, so settings saved before a field existed still open. */
export const reminderSettingsSchema = z.object({
  /** 0 is Sunday. With none chosen, reminders are off. */
  weekdays: z.array(within({ min: 0, max: 6 })).default([]),
  time: time.default('18:00'),
  avoidPrayer: z.boolean().default(true),
  method: z.enum(METHODS).default('MWL'),
  bufferMin: within(RANGES.bufferMin).default(20),
  place: placeSchema.nullable().default(null),
  asr: z.enum(['standard', 'hanafi']).default('standard'),
  highLatitudeRule: z.enum(HIGH_LATITUDE_RULES).default('twilightangle'),
  offsetsMin: z
    .record(z.enum(PRAYERS), within(RANGES.offsetMin))
    .default({ fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 }),
  jumuah: z
    .object({ on: z.boolean(), start: time, lengthMin: within(RANGES.jumuahLengthMin) })
    .default({ on: false, start: '13:00', lengthMin: 60 }),
  /** 0 keeps only the reminder itself clear of prayers. */
  runLengthMin: within(RANGES.runLengthMin).default(0),
  ramadanTiming: z.enum(RAMADAN_TIMINGS).default('keep'),
  afterIftarMin: within(RANGES.afterIftarMin).default(120),
  /** Added to the Hijri date: -1 where the new moon is seen a day after the Umm al-Qura calendar says. */
  hijriShiftDays: within(RANGES.hijriShiftDays).default(0),
});

export type Coordinates = z.infer<typeof coordinatesSchema>;
export type Place = z.infer<typeof placeSchema>;
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const DEFAULT_REMINDER_SETTINGS = reminderSettingsSchema.parse({});
