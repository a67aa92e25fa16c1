import { reminderSettingsSchema } from '@charity/rules/prayer/settings';
import { z } from 'zod';
import { accountKey, readStored, writeStored } from '../storage';

// These reveal a home and a religious practice, so they stay on the device and are never sent.
const savedSchema = z.object({
  settings: reminderSettingsSchema.prefault({}),
  /** The last reminder delivered and those pending, so that a day is never reminded twice. */
  scheduled: z.array(z.object({ day: z.int(), at: z.number() })).default([]),
  /** The zone in which the open app last tried for a location and got none. */
  unlocatedIn: z.string().nullable().default(null),
  /** Android's last answer about exact alarms. */
  exactAlarms: z.boolean().default(false),
});
export type SavedReminders = z.infer<typeof savedSchema>;

type Listener = (accountId: string, saved: SavedReminders) => void;
const listeners = new Set<Listener>();
const keyOf = (accountId: string) => accountKey(accountId, 'reminders/v1');
let lastWrite: Promise<unknown> = Promise.resolve();

export function onSaved(listener: Listener): void {
  listeners.add(listener);
}

export async function readSaved(accountId: string): Promise<SavedReminders> {
  return (await readStored(keyOf(accountId), savedSchema)) ?? savedSchema.parse({});
}

/**
 * Applies a change, if any, to what is stored and tells the listeners. Calls take turns, because the screen,
 * a location fix and the background task can all come at once.
 */
export function updateSaved(
  accountId: string,
  change: (saved: SavedReminders) => Partial<SavedReminders> = () => ({}),
): Promise<SavedReminders> {
  async function apply() {
    const before = await readSaved(accountId);
    const saved = savedSchema.parse({ ...before, ...change(before) });
    if (JSON.stringify(saved) !== JSON.stringify(before)) await writeStored(keyOf(accountId), saved);
    for (const listener of listeners) listener(accountId, saved);
    return saved;
  }
  const result = lastWrite.then(apply, apply);
  lastWrite = result;
  return result;
}
