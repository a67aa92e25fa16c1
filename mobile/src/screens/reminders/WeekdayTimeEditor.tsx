import { ASSUMED_RUN_MIN } from '@charity/rules/prayer/reminders';
import { RANGES, type WeekdayTime } from '@charity/rules/prayer/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/common/Stack';
import { ChoiceList } from '../../components/reminders/ChoiceList';
import { PrayerChips } from '../../components/reminders/PrayerChips';
import { Stepper } from '../../components/reminders/Stepper';
import { TimeRow } from '../../components/reminders/TimeRow';
import type { Reminders } from '../../hooks/useReminders';
import { SPACE } from '../../theme/tokens';

export function WeekdayTimeEditor({
  reminders: { settings, change },
  weekday,
}: {
  reminders: Reminders;
  weekday: number;
}) {
  const { t } = useTranslation();
  const own = settings.weekdayTimes[weekday];
  const kind = own?.kind ?? 'usual';
  const set = (time?: WeekdayTime) =>
    change(({ weekdayTimes }) => ({ weekdayTimes: { ...weekdayTimes, [weekday]: time } }));
  const starters = {
    usual: undefined,
    clock: { kind: 'clock', time: settings.time },
    after: { kind: 'after', prayer: 'fajr', minutes: 30 },
    before: { kind: 'before', prayer: 'maghrib' },
  } as const;

  return (
    <>
      <Column gap="sm" style={styles.editor}>
        <ChoiceList<keyof typeof starters>
          label={t('reminders.when.field')}
          options={[
            { value: 'usual', label: t('reminders.weekTimes.usual', { time: settings.time }) },
            { value: 'clock', label: t('reminders.weekTimes.clock') },
            { value: 'after', label: t('reminders.weekTimes.after') },
            {
              value: 'before',
              label: t('reminders.weekTimes.before'),
              hint: t('reminders.weekTimes.beforeHint', {
                minutes: settings.runLengthMin || ASSUMED_RUN_MIN,
              }),
            },
          ]}
          value={kind}
          onChange={(picked) => picked !== kind && set(starters[picked])}
        />
        {own && own.kind !== 'clock' && (
          <PrayerChips value={own.prayer} onChange={(prayer) => set({ ...own, prayer })} />
        )}
        {own?.kind === 'after' && (
          <Stepper
            label={t('reminders.weekTimes.wait')}
            minutes={own.minutes}
            range={RANGES.afterPrayerMin}
            step={5}
            onChange={(minutes) => set({ ...own, minutes })}
          />
        )}
      </Column>
      {own?.kind === 'clock' && (
        <TimeRow
          label={t('reminders.when.field')}
          time={own.time}
          onChange={(time) => set({ ...own, time })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ editor: { padding: SPACE.md } });
