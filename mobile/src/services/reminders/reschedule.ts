import {
  asScheduled,
  MAX_PENDING,
  MID_MORNING,
  planReminders,
  type Reminder,
} from '@charity/rules/prayer/reminders';
import { DAY_MS } from '@charity/rules/zones';
import { Mutex } from 'async-mutex';
import { i18n } from '../../i18n/i18n';
import { isInBackground } from '../foreground';
import { readStoredAccountId } from '../session';
import { notifier } from './notifier';
import { comingReminders, localPlannerOf, type LocalPlanner } from './localPlanner';
import { phoneZoneName } from './phoneZone';
import { describeOnPhoneClock } from './reminderText';
import { updateSaved } from './savedReminders';
import { locate, type Effort } from './phoneLocation';

interface Message {
  at: number;
  body: string;
}

interface Plan {
  messages: Message[];
  imminentAt?: number;
}

/** iOS throws on a time that has passed by the moment it is scheduled. */
const LEAD_MS = 1000;
/** A reminder this near may ring while it is being replaced, so it is left alone and counted as delivered. */
const IMMINENT_MS = 5000;
/** No change of settings moves a reminder further than this. */
const REMEMBER_MS = 2 * DAY_MS;

function runMessages(reminders: Reminder[], planner: LocalPlanner): Message[] {
  const { settings, timetable } = planner;
  return reminders.map((reminder, index) => {
    const sentences = [
      // It names its time and never says "now", so that it stays true if it comes late.
      i18n.t('reminders.notification.body', { when: describeOnPhoneClock(reminder, planner) }),
      settings.avoidPrayer && !timetable && `${i18n.t('reminders.off.title')}.`,
      index === MAX_PENDING - 1 && i18n.t('reminders.notification.last'),
    ];
    return { at: reminder.at, body: sentences.filter(Boolean).join(' ') };
  });
}

/** The prayer times here are unknown, so each chosen day asks for the app at an hour that is clear anywhere. */
function holdMessages(planner: LocalPlanner, now: number): Message[] {
  const settings = { ...planner.settings, time: MID_MORNING, weekdayTimes: {} };
  const body = i18n.t('reminders.notification.travelled');
  return planReminders({ ...planner, settings }, now, MAX_PENDING).map(({ at }) => ({ at, body }));
}

async function planFor(accountId: string): Promise<Plan> {
  const plan: Plan = { messages: [] };
  const allowed = (await notifier.permission()) === 'granted';
  await updateSaved(accountId, (saved) => {
    const [planner, now] = [localPlannerOf(saved), Date.now()];
    const from = now + IMMINENT_MS;
    const reminders = allowed ? comingReminders(planner, saved.scheduled, from, MAX_PENDING) : [];
    plan.messages = allowed && planner.onHold ? holdMessages(planner, now) : runMessages(reminders, planner);
    const delivered = saved.scheduled.filter(({ at }) => now - REMEMBER_MS < at && at <= from);
    plan.imminentAt = delivered.find(({ at }) => at > now - IMMINENT_MS)?.at;
    return { scheduled: [...delivered, ...reminders.map((reminder) => asScheduled(reminder, planner))] };
  });
  return plan;
}

async function rebuild(): Promise<void> {
  const accountId = await readStoredAccountId();
  // Planned first, so that a failure leaves the old schedule in place.
  const { messages, imminentAt }: Plan = accountId === null ? { messages: [] } : await planFor(accountId);
  await notifier.cancelAll(imminentAt);
  for (const { at, body } of messages) {
    if (at > Date.now() + LEAD_MS) await notifier.schedule(new Date(at), body);
  }
}

const rebuilding = new Mutex();
let isStale = false;

/**
 * Replaces every pending reminder with the signed-in account's, or with none. Calls made during one rebuild share
 * the next, which reads the settings as they are by then.
 */
export function reschedule(): Promise<void> {
  isStale = true;
  return rebuilding.runExclusive(async () => {
    if (!isStale) return;
    isStale = false;
    await rebuild();
  });
}

/** Moves the place to where the phone is, unless the user has chosen a city. */
export async function followPhone(accountId: string, effort: Exclude<Effort, 'ask'>): Promise<void> {
  const found = await locate(effort);
  await updateSaved(accountId, ({ settings }) => {
    if (settings.place?.source === 'city') return {};
    if (typeof found !== 'string') return { settings: { ...settings, place: found }, unlocatedIn: null };
    // iOS also mounts the app for a background task, where having no fix proves nothing.
    const reallyTried = effort === 'quietly' && !isInBackground();
    return reallyTried && settings.place ? { unlocatedIn: phoneZoneName() } : {};
  });
  await reschedule();
}

/** At launch, on return to the app and in the background. */
export async function topUp(effort: Exclude<Effort, 'ask'>): Promise<void> {
  // A fix can take a while, and the app may be closed before it comes.
  await reschedule();
  const accountId = await readStoredAccountId();
  if (accountId === null) return;
  const { place, weekdays, avoidPrayer } = (await updateSaved(accountId)).settings;
  if (place ? place.source === 'city' : weekdays.length === 0 || !avoidPrayer) return;
  await followPhone(accountId, effort);
}
