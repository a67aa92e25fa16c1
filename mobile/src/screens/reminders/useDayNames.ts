import type { Day } from '@charity/rules/clock';
import { DAY_MS } from '@charity/rules/zones';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';

/** Names days of the place's calendar, which need not be the phone's. */
export function useDayNames() {
  const { t } = useTranslation();
  const { language } = useFormat();
  const format = (day: Day, pattern: string) =>
    moment
      .utc(day * DAY_MS)
      .locale(language)
      .format(pattern);
  const title = (day: Day, pattern = 'dddd D MMMM') =>
    format(day, pattern).replace(/^./, (letter) => letter.toUpperCase());
  return {
    format,
    /** Standing alone, with a capital. */
    title,
    relative(day: Day, today: Day): string {
      if (day === today || day === today + 1)
        return t(day === today ? 'reminders.today' : 'reminders.tomorrow');
      return title(day);
    },
  };
}
