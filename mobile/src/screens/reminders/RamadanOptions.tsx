import { ramadanFrom } from '@charity/rules/prayer/hijri';
import { ramadanToPlan } from '@charity/rules/prayer/offers';
import { RANGES } from '@charity/rules/prayer/settings';
import { keepsTarawih } from '@charity/rules/prayer/timetable';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/common/Section';
import { SettingsGroup, SettingsRow } from '../../components/common/Settings';
import { ChoiceRow } from '../../components/reminders/ChoiceRow';
import { StepperRow } from '../../components/reminders/StepperRow';
import type { Reminders } from '../../hooks/useReminders';
import { RamadanChoices } from './RamadanChoices';
import { TarawihSwitch } from './TarawihSwitch';
import { useDayNames } from './useDayNames';

/** In the order of the dates that they give. */
const HIJRI_SHIFTS = [2, 1, 0, -1, -2];

export function RamadanOptions({ reminders }: { reminders: Reminders }) {
  const { t } = useTranslation();
  const names = useDayNames();
  const { settings, today, change } = reminders;
  const { ramadanTiming, hijriShiftDays } = settings;
  const unshiftedFirstDay = ramadanFrom(today, hijriShiftDays).first + hijriShiftDays;
  const ramadanAnsweredYear = ramadanToPlan(reminders, today)?.hijriYear ?? settings.ramadanAnsweredYear;

  function shiftHint(shift: number): string {
    if (shift === 0) return t('reminders.hijri.calendar');
    return t(shift > 0 ? 'reminders.hijri.earlier' : 'reminders.hijri.later', { count: Math.abs(shift) });
  }

  return (
    <Section title={t('reminders.ramadan.title')}>
      <SettingsGroup>
        <SettingsRow icon="moon-outline" label={t('reminders.ramadan.label')}>
          <RamadanChoices
            reminders={reminders}
            value={ramadanTiming}
            onChange={(timing) => change({ ramadanTiming: timing, ramadanAnsweredYear })}
          />
        </SettingsRow>
        {ramadanTiming === 'afterIftar' && (
          <StepperRow
            icon="restaurant-outline"
            label={t('reminders.ramadan.wait')}
            minutes={settings.afterIftarMin}
            range={RANGES.afterIftarMin}
            step={15}
            onChange={(afterIftarMin) => change({ afterIftarMin })}
          />
        )}
        {ramadanTiming !== 'afterTarawih' && <TarawihSwitch reminders={reminders} />}
        {keepsTarawih(settings) && (
          <StepperRow
            icon="hourglass-outline"
            label={t('reminders.tarawih.length')}
            minutes={settings.tarawih.lengthMin}
            range={RANGES.tarawihLengthMin}
            step={15}
            onChange={(lengthMin) => change(({ tarawih }) => ({ tarawih: { ...tarawih, lengthMin } }))}
          />
        )}
        <ChoiceRow
          icon="calendar-outline"
          label={t('reminders.hijri.label')}
          message={t('reminders.hijri.message')}
          options={HIJRI_SHIFTS.map((shift) => ({
            value: shift,
            label: names.title(unshiftedFirstDay - shift),
            hint: shiftHint(shift),
          }))}
          value={hijriShiftDays}
          onChange={(shift) => change({ hijriShiftDays: shift })}
        />
      </SettingsGroup>
    </Section>
  );
}
