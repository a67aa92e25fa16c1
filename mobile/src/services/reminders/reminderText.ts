import { clockAt } from '@charity/rules/clock';
import { NUMBER_MARKS, type Language } from '@charity/rules/format';
import type { Convention, Twilight } from '@charity/rules/prayer/convention';
import type { hijriDate } from '@charity/rules/prayer/hijri';
import type { Planner, Reminder } from '@charity/rules/prayer/reminders';
import type { WeekdayTime } from '@charity/rules/prayer/settings';
import type { PrayerWindow } from '@charity/rules/prayer/windows';
import { MINUTE_MS } from '@charity/rules/zones';
import { i18n } from '../../i18n/i18n';
import { phoneZone } from './phoneZone';

export const prayerName = (name: PrayerWindow['name']) => i18n.t(`reminders.prayers.${name}`);

export function listed(items: string[]): string {
  const last = items.at(-1) ?? '';
  return items.length > 1
    ? i18n.t('reminders.reason.and', { first: items.slice(0, -1).join(', '), last })
    : last;
}

/** "13:30, moved from 13:00 for Dhuhr (13:10)", or just "13:00", on the place's clock. */
export function describeReminder(
  { at, wanted, movedBy, tie, cutShortBy }: Reminder,
  { zone }: Planner,
): string {
  const clock = (instant: number) => clockAt(instant, zone);
  const timed = (prayer: Pick<PrayerWindow, 'name' | 'at'>) =>
    prayer.name === 'tarawih' ? prayerName(prayer.name) : `${prayerName(prayer.name)} (${clock(prayer.at)})`;
  const from = clock(wanted);
  const parts = [clock(at)];
  // Once it has moved, "30 min after Fajr" is no longer true, but "after iftar" still is.
  if (tie && (tie.ramadan || at === wanted)) {
    const minutes = (wanted - tie.prayerAt) / MINUTE_MS;
    const prayer = timed({ name: tie.prayer, at: tie.prayerAt });
    parts.push(
      i18n.t(`reminders.reason.${tie.ramadan ?? tie.kind}`, {
        prayer,
        minutes,
        maghrib: clock(tie.prayerAt),
      }),
    );
  }
  if (at > wanted)
    parts.push(i18n.t('reminders.reason.later', { from, prayers: listed(movedBy.map(timed)) }));
  if (at < wanted) {
    parts.push(i18n.t('reminders.reason.earlier', { from, prayer: listed(movedBy.slice(-1).map(timed)) }));
  }
  if (cutShortBy) parts.push(i18n.t('reminders.reason.cutShort', { prayer: timed(cutShortBy) }));
  return parts.join(', ');
}

/** The same, led by the time on the phone's own clock where a far city's differs. */
export function describeOnPhoneClock(reminder: Reminder, planner: Planner): string {
  const { settings, zone } = planner;
  const [time, when] = [clockAt(reminder.at, phoneZone()), describeReminder(reminder, planner)];
  return settings.place?.source === 'city' && time !== clockAt(reminder.at, zone)
    ? i18n.t('reminders.far.when', { time, when, city: settings.place.name })
    : when;
}

/** "07:00", "30 min after Fajr" or "Finish before Maghrib". */
export function describeWeekdayTime(time: WeekdayTime): string {
  if (time.kind === 'clock') return time.time;
  return i18n.t(`reminders.weekTimes.${time.kind}Prayer`, { ...time, prayer: prayerName(time.prayer) });
}

/** "Fajr 18°, Isha 90 min after Maghrib, Hanafi Asr" */
export function describeConvention({
  fajr,
  isha,
  asr,
}: Pick<Convention, 'fajr' | 'isha'> & Partial<Convention>) {
  function describe(name: 'fajr' | 'isha', twilight: Twilight): string {
    const prayer = prayerName(name);
    if (twilight.kind === 'seasonal') return i18n.t('reminders.method.seasonal', { prayer });
    if (twilight.kind === 'minutes')
      return i18n.t(`reminders.method.${name}Interval`, { minutes: twilight.minutes });
    const { decimal } = NUMBER_MARKS[i18n.language as Language];
    return `${prayer} ${String(twilight.degrees).replace('.', decimal)}°`;
  }
  const school = asr === 'hanafi' ? [i18n.t('reminders.hanafi.label')] : [];
  return [describe('fajr', fajr), describe('isha', isha), ...school].join(', ');
}

/** "13 Ramadan 1448" */
export function describeHijri({ year, month, day }: ReturnType<typeof hijriDate>): string {
  return `${day} ${i18n.t('reminders.hijri.months').split(', ')[month - 1]} ${year}`;
}
