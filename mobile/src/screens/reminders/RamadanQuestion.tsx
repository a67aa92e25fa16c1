import { ramadanToPlan } from '@charity/rules/prayer/offers';
import type { ReminderSettings } from '@charity/rules/prayer/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import type { Reminders } from '../../hooks/useReminders';
import { SPACE } from '../../theme/tokens';
import { RamadanChoices } from './RamadanChoices';
import { TarawihSwitch } from './TarawihSwitch';
import { useDayNames } from './useDayNames';

/** Asked once a year, on Home and in Reminders, from a week before Ramadan. */
export function RamadanQuestion({ reminders }: { reminders: Reminders }) {
  const { t } = useTranslation();
  const names = useDayNames();
  const [picked, setPicked] = useState<ReminderSettings['ramadanTiming'] | null>(null);
  const { settings, today, change } = reminders;
  const ramadan = ramadanToPlan(reminders, today);
  if (!ramadan) return null;

  const timing = picked ?? settings.ramadanTiming;
  const title = t(today < ramadan.first ? 'reminders.ramadan.coming' : 'reminders.ramadan.begun', {
    date: names.format(ramadan.first, 'D MMMM'),
  });
  return (
    <Card icon="moon" title={title} testID="ramadan-question">
      <AppText tone="muted">{t('reminders.ramadan.question')}</AppText>
      <View style={styles.choices}>
        <RamadanChoices reminders={reminders} value={timing} onChange={setPicked} />
      </View>
      {timing !== 'afterTarawih' && (
        <View style={styles.row}>
          <TarawihSwitch reminders={reminders} />
        </View>
      )}
      <Button
        look="secondary"
        label={t('reminders.ramadan.confirm')}
        onPress={() => change({ ramadanTiming: timing, ramadanAnsweredYear: ramadan.hijriYear })}
      />
      <AppText variant="small" tone="faint" centered>
        {t('reminders.ramadan.changeLater')}
      </AppText>
    </Card>
  );
}

// Both bring their own padding.
const styles = StyleSheet.create({
  choices: { marginHorizontal: -SPACE.md },
  row: { marginHorizontal: -SPACE.xl, marginVertical: -SPACE.sm },
});
