import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/Dialog';
import { IconDisc } from '../../components/common/Icon';
import { Column, Row } from '../../components/common/Stack';
import { showError } from '../../components/common/toast';
import { Touchable } from '../../components/common/Touchable';
import { TimeDialog } from '../../components/reminders/TimeDialog';
import { WeekdayPicker } from '../../components/reminders/WeekdayPicker';
import { useAccountId } from '../../hooks/useAccountId';
import type { Reminders } from '../../hooks/useReminders';
import { tick } from '../../services/haptics';
import { needsExactAlarms } from '../../services/reminders/exactAlarms';
import { allowExactAlarms, allowNotifications } from '../../stores/reminderStore';

const PENCIL = 32;

/** The time and the days. Choosing the first day is what turns reminders on, so it asks for the permissions. */
export function WhenPicker({ reminders: { settings, exactAlarms, change } }: { reminders: Reminders }) {
  const { t } = useTranslation();
  const accountId = useAccountId();
  const [dialog, setDialog] = useState<'time' | 'exactAlarms' | null>(null);
  const navigation = useNavigation();
  const dayCount = settings.weekdays.length;
  const ownTimeCount = settings.weekdays.filter((weekday) => settings.weekdayTimes[weekday]).length;

  async function turnOn() {
    const allowed = (await allowNotifications()) === 'granted';
    if (allowed && needsExactAlarms() && !exactAlarms) setDialog('exactAlarms');
  }

  function toggle(weekday: number) {
    tick();
    change(({ weekdays }) => ({
      weekdays: weekdays.includes(weekday)
        ? weekdays.filter((day) => day !== weekday)
        : [...weekdays, weekday],
    }));
    if (dayCount === 0) turnOn().catch(showError);
  }

  return (
    <Column gap="sm">
      <Touchable
        aria-label={t('reminders.when.change', { time: settings.time })}
        onPress={() => setDialog('time')}
        style={styles.time}
      >
        <AppText variant="section" tone="faint" centered>
          {t('reminders.when.time')}
        </AppText>
        <Row gap="sm" justify="center">
          <View style={styles.balance} />
          <AppText variant="hero">{settings.time}</AppText>
          <IconDisc name="create-outline" size={PENCIL} />
        </Row>
      </Touchable>
      <WeekdayPicker chosen={settings.weekdays} onToggle={toggle} />
      <AppText variant="small" tone="faint" centered>
        {dayCount === 0 ? t('reminders.when.none') : t('reminders.when.count', { count: dayCount })}
      </AppText>
      {ownTimeCount > 0 && (
        <Button
          look="text"
          size="small"
          label={t('reminders.when.ownTimes', { count: ownTimeCount })}
          onPress={() => navigation.navigate('WeekTimes')}
        />
      )}

      {dialog === 'time' && (
        <TimeDialog
          title={t('reminders.when.time')}
          time={settings.time}
          onDone={(time) => {
            setDialog(null);
            if (time) change({ time });
          }}
        />
      )}
      {dialog === 'exactAlarms' && (
        <ConfirmDialog
          title={t('reminders.exact.askTitle')}
          message={t('reminders.exact.message')}
          confirmLabel={t('reminders.exact.allow')}
          cancelLabel={t('reminders.notNow')}
          onClose={() => setDialog(null)}
          onConfirm={() => {
            setDialog(null);
            allowExactAlarms(accountId).catch(showError);
          }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ time: { alignSelf: 'center' }, balance: { width: PENCIL } });
