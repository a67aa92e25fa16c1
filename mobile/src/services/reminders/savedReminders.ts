import { changeMosque } from '@charity/rules/prayer/mosque';
import { offsetsSchema, reminderSettingsSchema, type ReminderSettings } from '@charity/rules/prayer/settings';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { accountKey, readStored, writeStored } from '../storage';

/** Release 1.0.0 kept one set of offsets for everywhere. They go to the saved place, or wait for the first one. */
const settingsSchema = reminderSettingsSchema
  .extend({ offsetsMin: offsetsSchema.optional() })
  .transform((stored): ReminderSettings => {
    const { offsetsMin, ...settings } = stored;
    if (!offsetsMin || !settings.place) return stored;
    return { ...settings, mosques: changeMosque(settings.mosques, settings.place, () => ({ offsetsMin })) };
  });

// These reveal a home and a religious practice, so they stay on the device and are never sent.
const savedSchema = z.object({
  settings: settingsSchema.prefault({}),
  /** The reminders lately delivered and those pending, so that a change neither repeats a day nor loses one. */
  scheduled: z
    .array(
      z.object({
        day: z.int(),
        at: z.number(),
        runTime: z.string().optional(),
        timeZone: z.string().optional(),
      }),
    )
    .default([]),
  /** The zone in which the open app last tried for a location and got none. */
  unlocatedIn: z.string().nullable().default(null),
  /** Android's last answer about exact alarms. */
  exactAlarms: z.boolean().default(false),
});
export type SavedReminders = z.infer<typeof savedSchema>;

/** A mirror of the device's storage: what the screens show is what was saved. */
export const savedStore = createStore<{ byAccount: Record<string, SavedReminders> }>(() => ({
  byAccount: {},
}));

const keyOf = (accountId: string) => accountKey(accountId, 'reminders/v1');
/** The screen, a location fix and the background task can all come at once. */
const updating = new Mutex();

export async function readSaved(accountId: string): Promise<SavedReminders> {
  return (await readStored(keyOf(accountId), savedSchema)) ?? savedSchema.parse({});
}

/** Applies a change, if any, to what is stored, and mirrors the result. */
export function updateSaved(
  accountId: string,
  change: (saved: SavedReminders) => Partial<SavedReminders> = () => ({}),
): Promise<SavedReminders> {
  return updating.runExclusive(async () => {
    const before = await readSaved(accountId);
    const saved = savedSchema.parse({ ...before, ...change(before) });
    if (JSON.stringify(saved) !== JSON.stringify(before)) await writeStored(keyOf(accountId), saved);
    savedStore.setState({ byAccount: { [accountId]: saved } });
    return saved;
  });
}
