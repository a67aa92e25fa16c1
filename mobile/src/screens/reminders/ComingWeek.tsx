import { dayAt } from '@charity/rules/clock';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Section } from '../../components/common/Section';
import { SettingsGroup } from '../../components/common/Settings';
import { Column, Row } from '../../components/common/Stack';
import { ReminderLine } from '../../components/reminders/ReminderLine';
import type { Reminders } from '../../hooks/useReminders';
import { phoneZone } from '../../services/reminders/phoneZone';
import { describeOnPhoneClock } from '../../services/reminders/reminderText';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/tokens';
import { useDayNames } from './useDayNames';

export function ComingWeek({ reminders }: { reminders: Reminders }) {
  const { t } = useTranslation();
  const names = useDayNames();
  const week = reminders.coming(reminders.settings.weekdays.length);
  const today = dayAt(reminders.now, phoneZone());
  if (week.length === 0) return null;

  return (
    <Section title={t('reminders.week')}>
      <SettingsGroup>
        {week.map((reminder) => {
          const day = dayAt(reminder.at, phoneZone());
          return (
            <Row key={reminder.day} gap="md" accessible testID="coming-reminder" style={styles.row}>
              <Column style={styles.date}>
                <AppText
                  variant="caption"
                  tone={day === today ? 'accent' : 'faint'}
                  centered
                  style={styles.weekday}
                >
                  {names.format(day, 'ddd').replace('.', '')}
                </AppText>
                <AppText variant="value" tone={day === today ? 'accent' : 'text'} centered>
                  {names.format(day, 'D')}
                </AppText>
              </Column>
              <ReminderLine text={describeOnPhoneClock(reminder, reminders)} />
            </Row>
          );
        })}
      </SettingsGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingVertical: SPACE.sm + 2 },
  date: { minWidth: 36 },
  weekday: { textTransform: 'uppercase' },
});
