import type { ActivityLine } from '@charity/rules/contract/activities';
import { clockAt, dateAt, zoneNamed } from '@charity/rules/clock';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';

function partOfDay(time: string) {
  if (time < '04:00' || time >= '22:00') return 'night';
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

/** An activity's name and date, on the clock of the place where it was recorded. */
export function useActivityText({ title, type, startedAt, timeZone, month }: ActivityLine) {
  const { t } = useTranslation();
  const format = useFormat();
  const day = dateAt(Date.parse(startedAt), zoneNamed(timeZone));
  const time = clockAt(Date.parse(startedAt), zoneNamed(timeZone));
  const defaultTitle = t(`activities.untitled.${partOfDay(time)}`, { type: t(`common.types.${type}`) });
  return {
    title: title || defaultTitle,
    defaultTitle,
    time,
    date: format.date(day),
    dateTime: `${format.date(day)}, ${time}`,
    countsToward: day.startsWith(month)
      ? null
      : t('activities.countsToward', { month: format.month(month, 'MMMM') }),
  };
}
