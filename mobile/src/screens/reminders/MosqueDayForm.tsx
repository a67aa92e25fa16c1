import type { Day } from '@charity/rules/clock';
import { PRAYERS, type Prayer } from '@charity/rules/prayer/convention';
import type { TypedDay } from '@charity/rules/prayer/mosqueFit';
import type { TypedReading } from '@charity/rules/prayer/typedTimes';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInput } from 'react-native';
import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/Dialog';
import { LeaveGuard } from '../../components/common/LeaveGuard';
import { TextField } from '../../components/common/TextField';
import { showError } from '../../components/common/toast';
import { prayerName } from '../../services/reminders/reminderText';
import { DayChooser } from './DayChooser';
import type { MosqueTable } from './useMosqueTable';

/** Both have a separator, and "542" needs none. */
const TIME_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface Props {
  table: MosqueTable;
  /** Its times are empty for a new day. */
  start: TypedDay;
  today: Day;
  onSaved: () => void;
  onCancel?: () => void;
}

/** The five times of one day, as the mosque's table prints them. */
export function MosqueDayForm({ table, start, today, onSaved, onCancel }: Props) {
  const { t } = useTranslation();
  const fields = useRef<Partial<Record<Prayer, TextInput | null>>>({});
  const [typed, setTyped] = useState(start);
  // Found on Save, so that a time is not questioned while it is half typed.
  const [problems, setProblems] = useState<TypedReading['problems']>({});
  const [doubted, setDoubted] = useState<Prayer[]>([]);
  const [busy, setBusy] = useState(false);
  const reading = table.read(typed);
  const read = { day: typed.day, times: reading.times };
  const blanks = (prayer: Prayer) => ({
    prayer: prayerName(prayer),
    time: read.times[prayer],
    expected: reading.expected[prayer],
  });

  function save() {
    setDoubted([]);
    setBusy(true);
    void table
      .save(read, start.times.fajr ? start.day : undefined)
      .then(onSaved, showError)
      .finally(() => setBusy(false));
  }

  function check() {
    setProblems(reading.problems);
    const firstWrong = PRAYERS.find((prayer) => reading.problems[prayer]);
    if (firstWrong) return fields.current[firstWrong]?.focus();
    const unusual = table.unusualTimes(read);
    if (unusual.length > 0) setDoubted(unusual);
    else save();
  }

  function errorOf(prayer: Prayer): string | undefined {
    const problem = problems[prayer];
    if (!problem) return undefined;
    const other = 'other' in problem ? `${prayerName(problem.other)} (${read.times[problem.other]})` : '';
    return t(`reminders.match.problems.${problem.kind}`, { ...blanks(prayer), other });
  }

  function hintOf(prayer: Prayer): string | undefined {
    const isPlain = typed.times[prayer].trim().padStart(5, '0') === read.times[prayer];
    return isPlain || reading.problems[prayer]?.kind === 'unreadable'
      ? undefined
      : t('reminders.match.readAs', blanks(prayer));
  }

  return (
    <>
      <DayChooser day={typed.day} today={today} onChange={(day) => setTyped({ ...typed, day })} />
      {PRAYERS.map((prayer, index) => {
        const next = PRAYERS[index + 1];
        return (
          <TextField
            key={prayer}
            ref={(field) => void (fields.current[prayer] = field)}
            label={prayerName(prayer)}
            placeholder={t('reminders.match.example', blanks(prayer))}
            value={typed.times[prayer]}
            hint={hintOf(prayer)}
            error={errorOf(prayer)}
            keyboardType={TIME_KEYPAD}
            autoCorrect={false}
            returnKeyType={next ? 'next' : 'done'}
            submitBehavior={next ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={() => (next ? fields.current[next]?.focus() : check())}
            onChangeText={(text) => {
              setTyped(({ day, times }) => ({ day, times: { ...times, [prayer]: text } }));
              setProblems((before) => ({ ...before, [prayer]: undefined }));
            }}
          />
        );
      })}
      <Button label={t('reminders.match.save')} busy={busy} onPress={check} />
      {onCancel && <Button label={t('common.cancel')} look="secondary" onPress={onCancel} />}
      <LeaveGuard unsaved={PRAYERS.some((prayer) => typed.times[prayer] !== start.times[prayer])} />
      {doubted.length > 0 && (
        <ConfirmDialog
          title={t('reminders.match.doubtTitle')}
          message={[
            ...doubted.map((prayer) => t('reminders.match.doubt', blanks(prayer))),
            t('reminders.match.doubtAdvice'),
          ].join('\n')}
          confirmLabel={t('reminders.match.doubtConfirm')}
          cancelLabel={t('reminders.match.doubtCancel')}
          onConfirm={save}
          onClose={() => setDoubted([])}
        />
      )}
    </>
  );
}
