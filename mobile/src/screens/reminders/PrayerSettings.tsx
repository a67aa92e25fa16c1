import { NUMBER_MARKS } from '@charity/rules/format';
import { parametersOf, usualMethod } from '@charity/rules/prayer/methods';
import { METHODS, RANGES, type Method } from '@charity/rules/prayer/settings';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Section } from '../../components/common/Section';
import { SettingsGroup, SettingsRow, SwitchRow } from '../../components/common/Settings';
import { showError } from '../../components/common/toast';
import { ChoiceRow } from '../../components/reminders/ChoiceRow';
import { Stepper } from '../../components/reminders/Stepper';
import { useAccountId } from '../../hooks/useAccountId';
import type { Reminders } from '../../hooks/useReminders';
import { useFormat } from '../../i18n/useFormat';
import { needsExactAlarms } from '../../services/reminders/exactAlarms';
import { allowExactAlarms } from '../../stores/reminderStore';

export function PrayerSettings({
  reminders: { settings, zone, exactAlarms, change },
}: {
  reminders: Reminders;
}) {
  const { t } = useTranslation();
  const accountId = useAccountId();
  const navigation = useNavigation();
  const { language } = useFormat();
  const { place, method, bufferMin, avoidPrayer } = settings;
  const usual = place && usualMethod(place);
  const nameOf = (each: Method) => t(`reminders.method.names.${each}`);

  function anglesOf(each: Method): string {
    const { fajrAngle, ishaAngle, ishaInterval } = parametersOf(each);
    const degrees = (angle: number) => String(angle).replace('.', NUMBER_MARKS[language].decimal);
    return ishaInterval > 0
      ? t('reminders.method.interval', { fajr: degrees(fajrAngle), minutes: ishaInterval })
      : t('reminders.method.angles', { fajr: degrees(fajrAngle), isha: degrees(ishaAngle) });
  }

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
        <ChoiceRow
          icon="sunny-outline"
          label={t('reminders.method.label')}
          hint={`${nameOf(method)}\n${anglesOf(method)}`}
          options={METHODS.map((value) => ({ value, label: nameOf(value), hint: anglesOf(value) }))}
          value={method}
          onChange={(value) => change({ method: value })}
        >
          {usual && usual !== method && (
            <Button
              look="secondary"
              size="small"
              icon="sparkles-outline"
              label={t('reminders.method.suggest', { method: nameOf(usual) })}
              onPress={() => change({ method: usual })}
            />
          )}
        </ChoiceRow>
        {avoidPrayer && (
          <SettingsRow
            icon="hourglass-outline"
            label={t('reminders.buffer.label')}
            hint={t('reminders.buffer.hint')}
          >
            <Stepper
              label={t('reminders.buffer.label')}
              minutes={bufferMin}
              range={RANGES.bufferMin}
              step={5}
              onChange={(value) => change({ bufferMin: value })}
            />
          </SettingsRow>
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
