import { clockAt, type Zone } from '@charity/rules/clock';
import type { hijriDate } from '@charity/rules/prayer/hijri';
import type { Reminder } from '@charity/rules/prayer/reminders';
import { i18n } from '../../i18n/i18n';

function listed(items: string[]): string {
  const last = items.at(-1) ?? '';
  return items.length > 1
    ? i18n.t('reminders.reason.and', { first: items.slice(0, -1).join(', '), last })
    : last;
}

/** "13:30, moved from 13:00 for Dhuhr (13:10)", or just "13:00". */
export function describeReminder({ at, wanted, movedBy, iftar }: Reminder, zone: Zone): string {
  const clock = (instant: number) => clockAt(instant, zone);
  const prayers = listed(
    movedBy.map(({ name, at }) => `${i18n.t(`reminders.prayers.${name}`)} (${clock(at)})`),
  );
  return [
    clock(at),
    iftar && i18n.t(`reminders.reason.${iftar.timing}`, { maghrib: clock(iftar.maghrib) }),
    prayers && i18n.t('reminders.reason.moved', { from: clock(wanted), prayers }),
  ]
    .filter(Boolean)
    .join(', ');
}

/** "13 Ramadan 1448" */
export function describeHijri({ year, month, day }: ReturnType<typeof hijriDate>): string {
  return `${day} ${i18n.t('reminders.hijri.months').split(', ')[month - 1]} ${year}`;
}
