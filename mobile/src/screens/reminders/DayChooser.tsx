import type { Day } from '@charity/rules/clock';
import { DAY_MS } from '@charity/rules/zones';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/Button';
import { Column, Row } from '../../components/common/Stack';
import { useDayNames } from './useDayNames';

/** A table for any other year says the same. */
const REACH_DAYS = 366;

const monthsOn = (day: Day, months: number) =>
  moment
    .utc(day * DAY_MS)
    .add(months, 'month')
    .valueOf() / DAY_MS;

/** A date, stepped by the day or by the month. */
export function DayChooser({ day, today, onChange }: { day: Day; today: Day; onChange: (day: Day) => void }) {
  const { t } = useTranslation();
  const names = useDayNames();
  const stepTo = (to: Day) => ({
    repeatable: true,
    disabled: Math.abs(to - today) > Math.max(REACH_DAYS, Math.abs(day - today)),
    onPress: () => onChange(to),
  });
  return (
    <Row>
      <IconButton
        icon="play-back-outline"
        label={t('reminders.day.previousMonth')}
        {...stepTo(monthsOn(day, -1))}
      />
      <IconButton icon="chevron-back" label={t('reminders.day.previous')} {...stepTo(day - 1)} />
      <Column fill aria-live="polite">
        <AppText role="heading" variant="strong" centered maxFontSizeMultiplier={1.4}>
          {names.format(day, 'D MMM')}
        </AppText>
        <AppText variant="caption" tone="faint" centered maxFontSizeMultiplier={1.4}>
          {day === today ? t('reminders.today') : names.title(day, 'dddd, YYYY')}
        </AppText>
      </Column>
      <IconButton icon="chevron-forward" label={t('reminders.day.next')} {...stepTo(day + 1)} />
      <IconButton
        icon="play-forward-outline"
        label={t('reminders.day.nextMonth')}
        {...stepTo(monthsOn(day, 1))}
      />
    </Row>
  );
}
