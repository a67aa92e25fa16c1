import { HIGH_LATITUDE_RULES, highLatitudeRuleOf } from '@charity/rules/prayer/convention';
import { conventionIn } from '@charity/rules/prayer/localConvention';
import { RANGES, type ReminderSettings } from '@charity/rules/prayer/settings';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/common/Section';
import { SettingsGroup, SwitchRow } from '../../components/common/Settings';
import { ChoiceRow } from '../../components/reminders/ChoiceRow';
import { StepperRow } from '../../components/reminders/StepperRow';
import { TimeRow } from '../../components/reminders/TimeRow';
import type { Reminders } from '../../hooks/useReminders';
import { OffsetsRow } from './OffsetsRow';

/** What makes the computed times agree with one's own mosque. */
export function MosqueOptions({ reminders }: { reminders: Reminders }) {
  const { t } = useTranslation();
  const { settings, countryCode, mosque, timetable, change } = reminders;
  const { jumuah, place } = settings;
  // A typed table has already settled Asr and the summer rule.
  const convention = mosque?.convention ? null : conventionIn(countryCode, settings);
  const changeJumuah = (part: Partial<ReminderSettings['jumuah']>) =>
    change((now) => ({ jumuah: { ...now.jumuah, ...part }, jumuahAnswered: true }));

  return (
    <Section title={t('reminders.mosque')}>
      <SettingsGroup>
        <SwitchRow
          icon="people-outline"
          label={t('reminders.jumuah.label')}
          hint={t('reminders.jumuah.hint')}
          value={jumuah.on}
          onChange={(on) => changeJumuah({ on })}
        />
        {jumuah.on && (
          <TimeRow
            label={t('reminders.jumuah.start')}
            time={jumuah.start}
            onChange={(start) => changeJumuah({ start })}
          />
        )}
        {jumuah.on && (
          <StepperRow
            icon="hourglass-outline"
            label={t('reminders.jumuah.length')}
            minutes={jumuah.lengthMin}
            range={RANGES.jumuahLengthMin}
            step={15}
            onChange={(lengthMin) => changeJumuah({ lengthMin })}
          />
        )}
        {convention && (
          <SwitchRow
            icon="partly-sunny-outline"
            label={t('reminders.hanafi.label')}
            hint={t('reminders.hanafi.hint')}
            value={convention.asr === 'hanafi'}
            onChange={(on) => change({ asr: on ? 'hanafi' : 'standard' })}
          />
        )}
        {convention?.fajr.kind === 'angle' && (
          <ChoiceRow
            icon="earth-outline"
            label={t('reminders.latitude.label')}
            message={t('reminders.latitude.message')}
            options={HIGH_LATITUDE_RULES.map((value) => ({
              value,
              label: t(`reminders.latitude.${value}.label`),
              hint: t(`reminders.latitude.${value}.hint`),
            }))}
            value={highLatitudeRuleOf(convention)}
            onChange={(highLatitudeRule) => change({ highLatitudeRule })}
          />
        )}
        {place && timetable && <OffsetsRow reminders={reminders} place={place} timetable={timetable} />}
      </SettingsGroup>
    </Section>
  );
}
