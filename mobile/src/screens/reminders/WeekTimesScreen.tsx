import { nextWeekday } from '@charity/rules/clock';
import { reminderOn } from '@charity/rules/prayer/reminders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/common/EmptyState';
import { Icon } from '../../components/common/Icon';
import { Screen } from '../../components/common/Screen';
import { SettingsGroup, SettingsRow } from '../../components/common/Settings';
import { MONDAY_FIRST } from '../../components/reminders/WeekdayPicker';
import { useReminders, type Reminders } from '../../hooks/useReminders';
import { describeReminder, describeWeekdayTime } from '../../services/reminders/reminderText';
import { JumuahOffer } from './JumuahOffer';
import { PlaceNotice } from './PlaceNotice';
import { RemindersUnloaded } from './RemindersUnloaded';
import { useDayNames } from './useDayNames';
import { WeekdayTimeEditor } from './WeekdayTimeEditor';

function WeekTimes({ reminders }: { reminders: Reminders }) {
  const { t } = useTranslation();
  const names = useDayNames();
  const [open, setOpen] = useState<number | null>(null);
  const { settings, today } = reminders;
  if (settings.weekdays.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('reminders.weekTimes.noneTitle')}
        message={t('reminders.weekTimes.none')}
      />
    );
  }

  return (
    <>
      <AppText tone="muted">{t('reminders.weekTimes.intro')}</AppText>
      <PlaceNotice reminders={reminders} />
      {MONDAY_FIRST.filter((weekday) => settings.weekdays.includes(weekday)).map((weekday) => {
        const day = nextWeekday(today, weekday);
        const time = settings.weekdayTimes[weekday] ?? { kind: 'clock', time: settings.time };
        return (
          <SettingsGroup key={weekday}>
            <SettingsRow
              icon={time.kind === 'clock' ? 'time-outline' : 'moon-outline'}
              label={`${names.title(day, 'dddd')} · ${describeWeekdayTime(time)}`}
              hint={t('reminders.weekTimes.example', {
                date: names.format(day, 'D MMM'),
                when: describeReminder(reminderOn(day, reminders), reminders),
              })}
              right={<Icon name={open === weekday ? 'chevron-up' : 'chevron-down'} size={18} tone="faint" />}
              onPress={() => setOpen(open === weekday ? null : weekday)}
            />
            {open === weekday && <WeekdayTimeEditor reminders={reminders} weekday={weekday} />}
          </SettingsGroup>
        );
      })}
      <JumuahOffer reminders={reminders} />
    </>
  );
}

export function WeekTimesScreen() {
  const { t } = useTranslation();
  const reminders = useReminders();
  return (
    <Screen title={t('reminders.weekTimes.title')}>
      {reminders ? <WeekTimes reminders={reminders} /> : <RemindersUnloaded />}
    </Screen>
  );
}
