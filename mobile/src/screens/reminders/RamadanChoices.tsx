import { clockAt } from '@charity/rules/clock';
import { previewRamadan, type RamadanPreview } from '@charity/rules/prayer/offers';
import { ASSUMED_RUN_MIN } from '@charity/rules/prayer/reminders';
import { RAMADAN_TIMINGS, type ReminderSettings } from '@charity/rules/prayer/settings';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { ChoiceList } from '../../components/reminders/ChoiceList';
import type { Reminders } from '../../hooks/useReminders';
import { zoneFor } from '../../services/reminders/phoneZone';

type Timing = ReminderSettings['ramadanTiming'];

interface Props {
  reminders: Reminders;
  value: Timing | null;
  onChange: (timing: Timing) => void;
}

/** The ways to plan Ramadan, each with the times that it gives. */
export function RamadanChoices({ reminders: { settings, zone, today }, value, onChange }: Props) {
  const { t } = useTranslation();
  // Four months of prayer times are too much to compute at each tick of the clock.
  const previews = useMemo(() => {
    const { place } = settings;
    return RAMADAN_TIMINGS.map(
      (ramadanTiming) =>
        place && previewRamadan({ ...settings, ramadanTiming }, place, zoneFor(zone.name), today),
    );
  }, [settings, zone.name, today]);

  function times({ first, last, duringIftar }: RamadanPreview) {
    const [from, to] = [clockAt(first.at, zone), clockAt(last.at, zone)];
    return (
      <>
        <AppText variant="label">
          {t(from === to ? 'reminders.ramadan.sameTime' : 'reminders.ramadan.times', { from, to })}
        </AppText>
        {duringIftar > 0 && (
          <AppText variant="label" tone="caution">
            {t('reminders.ramadan.duringIftar', { count: duringIftar })}
          </AppText>
        )}
      </>
    );
  }

  const blanks = {
    runMinutes: settings.runLengthMin || ASSUMED_RUN_MIN,
    waitMinutes: settings.afterIftarMin,
  };
  return (
    <ChoiceList
      label={t('reminders.ramadan.label')}
      options={RAMADAN_TIMINGS.map((timing, index) => ({
        value: timing,
        label: t(`reminders.ramadan.${timing}.label`),
        hint: t(`reminders.ramadan.${timing}.hint`, blanks),
        detail: previews[index] && times(previews[index]),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
