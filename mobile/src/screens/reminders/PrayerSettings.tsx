import { conventionIn, withMethod } from '@charity/rules/prayer/localConvention';
import { usualMethod } from '@charity/rules/prayer/methods';
import { RANGES } from '@charity/rules/prayer/settings';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Section } from '../../components/common/Section';
import { SettingsGroup, SettingsRow, SwitchRow } from '../../components/common/Settings';
import { showError } from '../../components/common/toast';
import { StepperRow } from '../../components/reminders/StepperRow';
import { useAccountId } from '../../hooks/useAccountId';
import type { Reminders } from '../../hooks/useReminders';
import { needsExactAlarms } from '../../services/reminders/exactAlarms';
import { describeConvention } from '../../services/reminders/reminderText';
import { allowExactAlarms } from '../../stores/reminderStore';
import { MatchMosqueRow } from './MatchMosqueRow';

export function PrayerSettings({ reminders }: { reminders: Reminders }) {
  const { t } = useTranslation();
  const accountId = useAccountId();
  const navigation = useNavigation();
  const { settings, zone, exactAlarms, countryCode, mosque, change } = reminders;
  const { place, method, bufferMin, avoidPrayer } = settings;
  const usual = usualMethod(countryCode);
  const source = mosque?.convention
    ? t('reminders.method.fromMosque')
    : t(`reminders.method.names.${method ?? usual}`);

  return (
    <Section title={t('reminders.prayerTimes')}>
      <SettingsGroup>
        <SwitchRow
          icon="moon-outline"
          label={t('reminders.avoid.label')}
          hint={t('reminders.avoid.hint')}
          value={avoidPrayer}
          onChange={(value) => change({ avoidPrayer: value })}
        />
        <SettingsRow
          icon="location-outline"
          label={t('reminders.place.label')}
          hint={
            place
              ? `${place.source === 'city' ? place.name : t('reminders.place.mine')} · ${zone.name}`
              : t('reminders.place.none')
          }
          onPress={() => navigation.navigate('CityPicker')}
        />
        <SettingsRow
          icon="sunny-outline"
          label={t('reminders.method.label')}
          hint={`${source}\n${describeConvention(mosque?.convention ?? conventionIn(countryCode, settings))}`}
          onPress={() => navigation.navigate('PrayerMethod')}
        >
          {place && method && method !== usual && !mosque?.convention && (
            <Button
              look="secondary"
              size="small"
              icon="sparkles-outline"
              label={t('reminders.method.suggest', { method: t(`reminders.method.names.${usual}`) })}
              onPress={() => change((now) => withMethod(now, null, countryCode))}
            />
          )}
        </SettingsRow>
        {place && <MatchMosqueRow reminders={reminders} />}
        {avoidPrayer && (
          <StepperRow
            icon="hourglass-outline"
            label={t('reminders.buffer.label')}
            hint={t('reminders.buffer.hint')}
            minutes={bufferMin}
            range={RANGES.bufferMin}
            step={5}
            onChange={(value) => change({ bufferMin: value })}
          />
        )}
        {/* The app cannot tell if the permission is later withdrawn, so the way back to it stays. */}
        {needsExactAlarms() && exactAlarms && (
          <SettingsRow
            icon="alarm-outline"
            label={t('reminders.exact.row')}
            hint={t('reminders.exact.rowHint')}
            onPress={() => void allowExactAlarms(accountId).catch(showError)}
          />
        )}
      </SettingsGroup>
    </Section>
  );
}
