import { asStored } from '@charity/rules/recording/codec';
import { isUsable, type Fix } from '@charity/rules/recording/fix';
import { Mutex } from 'async-mutex';
import { setLanguage } from '../../i18n/i18n';
import { readPreferences } from '../preferences';
import { readStoredAccountId } from '../session';
import { openTracker, trackerOf } from './currentTracker';
import { BRIDGED_DOWNTIME_MS, downtimeBefore } from './downtime';
import { Journal } from './journal';
import { stopUpdates } from './locationSource';

/*
 * Once Android has restarted the app with no screen, expo-task-manager ends JavaScript 2 s after each batch, so
 * every batch may find a new process. Measuring means replaying the whole run. Past the first hour, a wake-up
 * therefore only stores its fixes, and measures now and then for the sake of the voice and the notifications.
 */
const ALWAYS_MEASURED_FIXES = 3600;
const MEASURE_EVERY_FIXES = 120;
/** A process that has lasted this long is being kept, so one replay will serve it for good. */
const KEPT_PROCESS_MS = 10_000;

const startedAt = Date.now();
const waking = new Mutex();

/** False if the fixes are for the tracker instead. */
async function storeUnmeasured(accountId: string, fixes: readonly Fix[]): Promise<boolean> {
  if (Date.now() - startedAt > KEPT_PROCESS_MS) return false;
  // The tracker will meet the same fault, and knows what to do about it.
  const journal = await Journal.open(accountId).catch(() => null);
  if (!journal?.header.running || journal.entryCount < ALWAYS_MEASURED_FIXES) return false;
  // An interval's cue cannot wait.
  if (journal.header.training?.repeats) return false;
  if ((journal.entryCount % MEASURE_EVERY_FIXES) + fixes.length >= MEASURE_EVERY_FIXES) return false;
  if (!fixes[0] || downtimeBefore(fixes[0], journal) > BRIDGED_DOWNTIME_MS || openTracker()) return false;

  for (const fix of fixes.map(asStored)) {
    if (isUsable(fix)) journal.append(fix);
    else journal.skip(fix);
  }
  await journal.flush();
  return true;
}

/** Returns the tracker that is to take the fixes, or nothing if they have been dealt with. */
async function wake(fixes: readonly Fix[]) {
  const accountId = await readStoredAccountId();
  if (accountId === null) return stopUpdates();
  if (await storeUnmeasured(accountId, fixes)) return;
  await readPreferences()
    .then(({ language }) => setLanguage(language))
    .catch((error: unknown) => console.warn("Using the phone's language", error));
  return trackerOf(accountId);
}

/** For the background task, which may run before any launch has restored the session. */
export async function receiveFixes(fixes: readonly Fix[], unattended: boolean): Promise<void> {
  const tracker = await waking.runExclusive(() => openTracker() ?? wake(fixes));
  await tracker?.receive(fixes, unattended);
}
