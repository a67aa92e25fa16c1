import { weekdayOf } from '@charity/rules/clock';
import { hijriDate } from '@charity/rules/prayer/hijri';
import { reminderOn } from '@charity/rules/prayer/reminders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/Button';
import { Card, Divider } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { Column, Row } from '../../components/common/Stack';
import { DayTimeline } from '../../components/reminders/DayTimeline';
import type { Reminders } from '../../hooks/useReminders';
import { describeHijri, describeReminder } from '../../services/reminders/reminderText';
import { SPACE } from '../../theme/tokens';
import { useDayNames } from './useDayNames';

/** Today's prayer times as a picture, with the following days an arrow away. */
export function DayCard({ reminders }: { reminders: Reminders }) {
  const { t } = useTranslation();
  const names = useDayNames();
  const [ahead, setAhead] = useState(0);
  const { settings, timetable, today, zone } = reminders;
  if (!timetable) return null;

  const day = today + ahead;
  const prayers = timetable(day);
  // Today's may be keeping the time that it had before a change of settings.
  const reminder = reminders.coming(1).find((next) => next.day === day) ?? reminderOn(day, reminders);
  const fires = settings.weekdays.includes(weekdayOf(day));
  const where = settings.place?.source === 'city' ? settings.place.name : t('reminders.place.mine');

  return (
    <Card
      testID="day-card"
      style={{ paddingTop: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg }}
    >
      <Row style={{ marginHorizontal: -SPACE.md }}>
        <IconButton
          icon="chevron-back"
          label={t('reminders.day.previous')}
          disabled={ahead === 0}
          repeatable
          onPress={() => setAhead(ahead - 1)}
        />
        <Column fill aria-live="polite">
          <AppText role="heading" variant="strong" centered>
            {ahead === 0 ? t('reminders.day.today') : names.relative(day, today)}
          </AppText>
          <AppText variant="caption" tone="faint" centered>
            {`${where} · ${describeHijri(hijriDate(day, settings.hijriShiftDays))}`}
          </AppText>
        </Column>
        <IconButton
          icon="chevron-forward"
          label={t('reminders.day.next')}
          repeatable
          onPress={() => setAhead(ahead + 1)}
        />
      </Row>
      <DayTimeline day={prayers} zone={zone} reminder={reminder} fires={fires} />
      <Divider />
      <AppText variant="small" tone="muted" centered style={{ maxWidth: 260, alignSelf: 'center' }}>
        {t(fires ? 'reminders.day.fires' : 'reminders.day.would', {
          when: describeReminder(reminder, reminders),
        })}
      </AppText>
      {prayers.estimated && (
        <Notice title={t('reminders.day.estimatedTitle')} message={t('reminders.day.estimated')} />
      )}
      {prayers.ramadanIsha && <Notice icon="moon" message={t('reminders.day.ramadanIsha')} />}
    </Card>
  );
}
