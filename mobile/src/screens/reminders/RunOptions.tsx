import { hijriDate } from '@charity/rules/prayer/hijri';
import { IFTAR_RUN_MIN } from '@charity/rules/prayer/reminders';
import { RAMADAN_TIMINGS, RANGES } from '@charity/rules/prayer/settings';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Section } from '../../components/common/Section';
import { Segmented } from '../../components/common/Segmented';
import { SettingsGroup, SettingsRow } from '../../components/common/Settings';
import { Column } from '../../components/common/Stack';
import { ChoiceList } from '../../components/reminders/ChoiceList';
import { Stepper } from '../../components/reminders/Stepper';
import type { Reminders } from '../../hooks/useReminders';
import { describeHijri } from '../../services/reminders/reminderText';

const HIJRI_SHIFTS = [-2, -1, 0, 1, 2].map((value) => ({
  value,
  label: `${value > 0 ? '+' : ''}${value}`.replace('-', '−'),
}));

/** How the run itself fits around the prayers and the fast. */
export function RunOptions({ reminders: { settings, today, change } }: { reminders: Reminders }) {
  const { t } = useTranslation();
  const { runLengthMin, ramadanTiming, afterIftarMin, hijriShiftDays } = settings;
  return (
    <Section title={t('reminders.yourRun')}>
      <SettingsGroup>
        <SettingsRow
          icon="stopwatch-outline"
          label={t('reminders.runLength.label')}
          hint={t('reminders.runLength.hint')}
        >
          <Stepper
            label={t('reminders.runLength.label')}
            minutes={runLengthMin}
            range={RANGES.runLengthMin}
            step={15}
            onChange={(value) => change({ runLengthMin: value })}
          />
        </SettingsRow>
        <SettingsRow icon="moon-outline" label={t('reminders.ramadan.label')}>
          <Column gap="sm">
            <ChoiceList
              label={t('reminders.ramadan.label')}
              options={RAMADAN_TIMINGS.map((value) => ({
                value,
                label: t(`reminders.ramadan.${value}.label`),
                hint: t(`reminders.ramadan.${value}.hint`, { minutes: runLengthMin || IFTAR_RUN_MIN }),
              }))}
              value={ramadanTiming}
              onChange={(value) => change({ ramadanTiming: value })}
            />
            <AppText variant="small" tone="faint">
              {t('reminders.ramadan.notLimits')}
            </AppText>
          </Column>
        </SettingsRow>
        {ramadanTiming === 'afterIftar' && (
          <SettingsRow
            icon="restaurant-outline"
            label={t('reminders.ramadan.wait')}
            hint={t('reminders.ramadan.waitHint')}
          >
            <Stepper
              label={t('reminders.ramadan.wait')}
              minutes={afterIftarMin}
              range={RANGES.afterIftarMin}
              step={15}
              onChange={(value) => change({ afterIftarMin: value })}
            />
          </SettingsRow>
        )}
        <SettingsRow
          icon="calendar-outline"
          label={t('reminders.hijri.label')}
          hint={t('reminders.hijri.hint', { date: describeHijri(hijriDate(today, hijriShiftDays)) })}
        >
          <Segmented
            orange
            label={t('reminders.hijri.label')}
            options={HIJRI_SHIFTS}
            value={hijriShiftDays}
            onChange={(value) => change({ hijriShiftDays: value })}
          />
        </SettingsRow>
      </SettingsGroup>
    </Section>
  );
}
