import { RANGES } from '@charity/rules/prayer/settings';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/common/Section';
import { SettingsGroup, SettingsRow } from '../../components/common/Settings';
import { StepperRow } from '../../components/reminders/StepperRow';
import type { Reminders } from '../../hooks/useReminders';

/** How the run itself fits into the week and around the prayers. */
export function RunOptions({ reminders: { settings, change } }: { reminders: Reminders }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('reminders.yourRun')}>
      <SettingsGroup>
        <SettingsRow
          icon="calendar-outline"
          label={t('reminders.weekTimes.title')}
          hint={t('reminders.weekTimes.hint')}
          onPress={() => navigation.navigate('WeekTimes')}
        />
        {settings.avoidPrayer && (
          <StepperRow
            icon="stopwatch-outline"
            label={t('reminders.runLength.label')}
            hint={t('reminders.runLength.hint')}
            minutes={settings.runLengthMin}
            range={RANGES.runLengthMin}
            step={15}
            onChange={(runLengthMin) => change({ runLengthMin })}
          />
        )}
      </SettingsGroup>
    </Section>
  );
}
