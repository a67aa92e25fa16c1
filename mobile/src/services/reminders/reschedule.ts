import { MAX_PENDING, MID_MORNING, planReminders, type Reminder } from '@charity/rules/prayer/reminders';
import { i18n } from '../../i18n/i18n';
import { isInBackground } from '../foreground';
import { readStoredAccountId } from '../session';
import { notifier } from './notifier';
import { comingReminders, lastDelivered, localPlannerOf, type LocalPlanner } from './localPlanner';
import { phoneZoneName } from './phoneZone';
import { describeReminder } from './reminderText';
import { updateSaved } from './savedReminders';
import { locate, type Effort } from './phoneLocation';

interface Message {
  at: number;
  body: string;
}

/** iOS throws on a time that has passed by the moment it is scheduled. */
const LEAD_MS = 1000;

function runMessages(reminders: Reminder[], { settings, zone, timetable }: LocalPlanner): Message[] {
  return reminders.map((reminder, index) => {
    const sentences = [
      // It names its time and never says "now", so that it stays true if it comes late.
      i18n.t('reminders.notification.body', { when: describeReminder(reminder, zone) }),
      settings.avoidPrayer && !timetable && `${i18n.t('reminders.off.title')}.`,
      index === MAX_PENDING - 1 && i18n.t('reminders.notification.last'),
    ];
    return { at: reminder.at, body: sentences.filter(Boolean).join(' ') };
  });
}

/** The prayer times here are unknown, so each chosen day asks for the app at an hour that is clear anywhere. */
function holdMessages(planner: LocalPlanner, now: number): Message[] {
  const settings = { ...planner.settings, time: MID_MORNING };
  const body = i18n.t('reminders.notification.travelled');
  return planReminders({ ...planner, settings }, now, MAX_PENDING).map(({ at }) => ({ at, body }));
}

async function messagesFor(accountId: string): Promise<Message[]> {
  let messages: Message[] = [];
  const allowed = (await notifier.permission()) === 'granted';
  await updateSaved(accountId, (saved) => {
    const [planner, now] = [localPlannerOf(saved), Date.now()];
    const reminders = allowed ? comingReminders(planner, saved.scheduled, now, MAX_PENDING) : [];
    messages = allowed && planner.onHold ? holdMessages(planner, now) : runMessages(reminders, planner);
    const delivered = lastDelivered(saved.scheduled, now);
    return { scheduled: delivered ? [delivered, ...reminders] : reminders };
  });
  return messages;
}

async function rebuild(): Promise<void> {
  const accountId = await readStoredAccountId();
  // Planned first, so that a failure leaves the old schedule in place.
  const messages = accountId === null ? [] : await messagesFor(accountId);
  await notifier.cancelAll();
  for (const { at, body } of messages) {
    if (at > Date.now() + LEAD_MS) await notifier.schedule(new Date(at), body);
  }
}

let latest: Promise<void> = Promise.resolve();
let waiting = false;

/**
 * Replaces every pending notification with the signed-in account's, or with none. Rebuilds take turns, and calls
 * made during one share the next, which reads the settings as they are by then.
 */
export function reschedule(): Promise<void> {
  const start = () => {
    waiting = false;
    return rebuild();
  };
  if (!waiting) latest = latest.then(start, start);
  waiting = true;
  return latest;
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
