import { clockAt } from '@charity/rules/clock';
import { PRAYERS, type Prayer } from '@charity/rules/prayer/convention';
import { changeMosque } from '@charity/rules/prayer/mosque';
import { RANGES, type Place } from '@charity/rules/prayer/settings';
import type { Timetable } from '@charity/rules/prayer/timetable';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { SettingsRow } from '../../components/common/Settings';
import { Column, Row } from '../../components/common/Stack';
import { Stepper } from '../../components/reminders/Stepper';
import type { Reminders } from '../../hooks/useReminders';
import { prayerName } from '../../services/reminders/reminderText';

interface Props {
  reminders: Reminders;
  place: Place;
  timetable: Timetable;
}

export function OffsetsRow({ reminders: { mosque, today, zone, change }, place, timetable }: Props) {
  const { t } = useTranslation();
  const setOffset = (prayer: Prayer, minutes: number) =>
    change(({ mosques }) => ({
      mosques: changeMosque(mosques, place, ({ offsetsMin }) => ({
        offsetsMin: { ...offsetsMin, [prayer]: minutes },
      })),
    }));
  return (
    <SettingsRow
      icon="swap-horizontal-outline"
      label={t('reminders.offsets.label')}
      hint={t('reminders.offsets.hint')}
    >
      <Column gap="sm">
        {PRAYERS.map((prayer) => (
          <Row key={prayer} wrap gap="sm">
            <Column style={styles.prayer}>
              <AppText variant="label">{prayerName(prayer)}</AppText>
              <AppText variant="small" tone="faint">
                {clockAt(timetable(today).times[prayer], zone)}
              </AppText>
            </Column>
            <Column style={styles.stepper}>
              <Stepper
                label={t('reminders.offsets.of', { prayer: prayerName(prayer) })}
                minutes={mosque?.offsetsMin[prayer] ?? 0}
                range={RANGES.offsetMin}
                step={1}
                onChange={(minutes) => setOffset(prayer, minutes)}
              />
            </Column>
          </Row>
        ))}
      </Column>
    </SettingsRow>
  );
}

const styles = StyleSheet.create({ prayer: { minWidth: 56 }, stepper: { flexGrow: 1, flexBasis: 180 } });
