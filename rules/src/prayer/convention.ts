import { z } from 'zod';

export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export const ASR_SCHOOLS = ['standard', 'hanafi'] as const;
export const HIGH_LATITUDE_RULES = [
  'twilightangle',
  'diyanet',
  'seventhofthenight',
  'middleofthenight',
] as const;

export type Prayer = (typeof PRAYERS)[number];
export type HighLatitudeRule = (typeof HIGH_LATITUDE_RULES)[number];

export function byPrayer<Value>(valueOf: (prayer: Prayer) => Value): Record<Prayer, Value> {
  return {
    fajr: valueOf('fajr'),
    dhuhr: valueOf('dhuhr'),
    asr: valueOf('asr'),
    maghrib: valueOf('maghrib'),
    isha: valueOf('isha'),
  };
}

/** The ways that tables set Fajr and Isha. */
const twilightSchema = z.discriminatedUnion('kind', [
  /** The sun this far under the horizon, bounded on short nights by a rule. */
  z.object({ kind: z.literal('angle'), degrees: z.number(), rule: z.enum(HIGH_LATITUDE_RULES) }),
  /** Before sunrise, or after Maghrib. */
  z.object({ kind: z.literal('minutes'), minutes: z.int(), ramadanMinutes: z.int().optional() }),
  /** The Moonsighting Committee's curves of latitude and season. */
  z.object({ kind: z.literal('seasonal') }),
]);

/** Everything that turns the sun's positions into a table of prayers. */
export const conventionSchema = z.object({
  fajr: twilightSchema,
  isha: twilightSchema,
  asr: z.enum(ASR_SCHOOLS),
  /** Where Maghrib waits for the sun to sink this far. */
  maghribDegrees: z.number().optional(),
  /** What the publisher adds for caution. */
  marginsMin: z.partialRecord(z.enum([...PRAYERS, 'sunrise']), z.int()).optional(),
  roundsUp: z.boolean().optional(),
});

export type Twilight = z.infer<typeof twilightSchema>;
export type Convention = z.infer<typeof conventionSchema>;

export const SEASONAL: Twilight = { kind: 'seasonal' };

export const angle = (degrees: number, rule: HighLatitudeRule = 'twilightangle'): Twilight => ({
  kind: 'angle',
  degrees,
  rule,
});

export const interval = (minutes: number, ramadanMinutes?: number): Twilight => ({
  kind: 'minutes',
  minutes,
  ramadanMinutes,
});

export const highLatitudeRuleOf = ({ fajr }: Pick<Convention, 'fajr'>): HighLatitudeRule =>
  fajr.kind === 'angle' ? fajr.rule : 'twilightangle';
