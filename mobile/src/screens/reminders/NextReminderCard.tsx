import { dayAt } from '@charity/rules/clock';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { Column, Row } from '../../components/common/Stack';
import { ReminderLine } from '../../components/reminders/ReminderLine';
import { useReminders, type Reminders } from '../../hooks/useReminders';
import { needsExactAlarms } from '../../services/reminders/exactAlarms';
import { phoneZone } from '../../services/reminders/phoneZone';
import { describeOnPhoneClock } from '../../services/reminders/reminderText';
import { RamadanQuestion } from './RamadanQuestion';
import { useDayNames } from './useDayNames';

function NextReminder({ reminders }: { reminders: Reminders }) {
  const { t } = useTranslation();
  const names = useDayNames();
  const { settings, now, timetable, permission, exactAlarms, farCity, onHold } = reminders;
  const [next] = reminders.coming(1);
  if (!next) {
    const isHeld = onHold && settings.weekdays.length > 0;
    return <AppText tone="muted">{t(isHeld ? 'reminders.hold.message' : 'reminders.home.none')}</AppText>;
  }

  const warnings = [
    permission !== 'granted' && t('reminders.permission.title'),
    permission === 'granted' && needsExactAlarms() && !exactAlarms && t('reminders.exact.title'),
    !(settings.avoidPrayer && timetable) && t('reminders.off.title'),
    farCity && t('reminders.far.title', { city: farCity }),
  ].filter((warning) => typeof warning === 'string');
  return (
    <Column gap="xs">
      <AppText variant="label" tone="muted">
        {names.relative(dayAt(next.at, phoneZone()), dayAt(now, phoneZone()))}
      </AppText>
      <ReminderLine large text={describeOnPhoneClock(next, reminders)} />
      {warnings.length > 0 && (
        <Row wrap gap="xs">
          {warnings.map((warning) => (
            <Badge key={warning} tone="caution" label={warning} />
          ))}
        </Row>
      )}
    </Column>
  );
}

export function NextReminderCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reminders = useReminders();
  return (
    <>
      <Card
        title={t('reminders.home.title')}
        icon="notifications-outline"
        testID="next-reminder"
        onPress={() => navigation.navigate('Reminders')}
      >
        {reminders && <NextReminder reminders={reminders} />}
      </Card>
      {reminders && <RamadanQuestion reminders={reminders} />}
    </>
  );
}
