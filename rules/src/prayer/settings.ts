import { z } from 'zod';
import { ASR_SCHOOLS, conventionSchema, HIGH_LATITUDE_RULES, PRAYERS } from './convention';
import { METHODS } from './methods';

export const RAMADAN_TIMINGS = ['keep', 'beforeIftar', 'afterIftar', 'afterTarawih'] as const;

/** What the schema accepts and the screen offers. */
export const RANGES = {
  bufferMin: { min: 0, max: 60 },
  offsetMin: { min: -120, max: 120 },
  jumuahLengthMin: { min: 15, max: 180 },
  tarawihLengthMin: { min: 30, max: 180 },
  runLengthMin: { min: 0, max: 180 },
  afterPrayerMin: { min: 0, max: 180 },
  afterIftarMin: { min: 30, max: 240 },
  hijriShiftDays: { min: -2, max: 2 },
};

const within = ({ min, max }: { min: number; max: number }) => z.int().min(min).max(max);
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time as HH:mm');
export const offsetsSchema = z.record(z.enum(PRAYERS), within(RANGES.offsetMin));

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

/** Corrections to the computed times. They hold only around the place where they were made. */
const mosqueSchema = z.object({
  ...coordinatesSchema.shape,
  /** The city's, if one was chosen. */
  name: z.string().nullable(),
  /** The one that best fits the typed days. Null with none typed. */
  convention: conventionSchema.nullable(),
  days: z.array(
    z.object({
      day: z.int(),
      times: z.record(z.enum(PRAYERS), timeSchema),
      /** The typed time less the convention's. */
      leftOverMin: z.record(z.enum(PRAYERS), z.int()),
    }),
  ),
  offsetsMin: offsetsSchema,
  /** When the user last declined to type another day. */
  declinedOn: z.int().nullable(),
});

const weekdayTimeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('clock'), time: timeSchema }),
  z.object({ kind: z.literal('after'), prayer: z.enum(PRAYERS), minutes: within(RANGES.afterPrayerMin) }),
  z.object({ kind: z.literal('before'), prayer: z.enum(PRAYERS) }),
]);

/** Every field has a default, so settings saved before a field existed still open. */
export const reminderSettingsSchema = z.object({
  /** 0 is Sunday. With none chosen, reminders are off. */
  weekdays: z.array(within({ min: 0, max: 6 })).default([]),
  time: timeSchema.default('18:00'),
  /** By weekday, for those that have a time of their own. */
  weekdayTimes: z.record(z.string().regex(/^[0-6]$/), weekdayTimeSchema.optional()).default({}),
  avoidPrayer: z.boolean().default(true),
  bufferMin: within(RANGES.bufferMin).default(20),
  place: placeSchema.nullable().default(null),
  /** This and the next two are null until chosen, and follow the country meanwhile. */
  method: z.enum(METHODS).nullable().default(null),
  asr: z.enum(ASR_SCHOOLS).nullable().default(null),
  highLatitudeRule: z.enum(HIGH_LATITUDE_RULES).nullable().default(null),
  mosques: z.array(mosqueSchema).default([]),
  jumuah: z
    .object({ on: z.boolean(), start: timeSchema, lengthMin: within(RANGES.jumuahLengthMin) })
    .default({ on: false, start: '13:00', lengthMin: 60 }),
  jumuahAnswered: z.boolean().default(false),
  /** Its length counts from Isha. */
  tarawih: z
    .object({ on: z.boolean(), lengthMin: within(RANGES.tarawihLengthMin) })
    .default({ on: false, lengthMin: 90 }),
  /** 0 keeps only the reminder itself clear of prayers. */
  runLengthMin: within(RANGES.runLengthMin).default(0),
  ramadanTiming: z.enum(RAMADAN_TIMINGS).default('keep'),
  afterIftarMin: within(RANGES.afterIftarMin).default(120),
  /** The Hijri year whose Ramadan the user has planned. */
  ramadanAnsweredYear: z.int().nullable().default(null),
  /** Added to the Hijri date: -1 where the new moon is seen a day after the Umm al-Qura calendar says. */
  hijriShiftDays: within(RANGES.hijriShiftDays).default(0),
});

export type Coordinates = z.infer<typeof coordinatesSchema>;
export type Place = z.infer<typeof placeSchema>;
export type Mosque = z.infer<typeof mosqueSchema>;
export type WeekdayTime = z.infer<typeof weekdayTimeSchema>;
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const DEFAULT_REMINDER_SETTINGS = reminderSettingsSchema.parse({});
