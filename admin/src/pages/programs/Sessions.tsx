import { MAX_PROGRAM_WEEKS, type ProgramEdit } from '@charity/rules/contract/programs';
import { add, trashOutline } from 'ionicons/icons';
import { useFieldArray, useFormState, useWatch, type Control } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SelectField, TextField } from '../../components/form/fields';
import { Notice } from '../../components/Notice';
import { KIND_NAMES, sessionValues, type ProgramValues } from './programValues';

type ProgramControl = Control<ProgramValues, unknown, ProgramEdit>;

const upTo = (last: number) => Array.from({ length: last }, (_, index) => index + 1);
const numbered = (last: number) =>
  upTo(last).map((number): [string, string] => [String(number), String(number)]);

function SessionFields({
  control,
  index,
  onRemove,
}: {
  control: ProgramControl;
  index: number;
  onRemove: () => void;
}) {
  const at = `sessions.${index}` as const;
  const day = useWatch({ control, name: `${at}.day` });
  return (
    <div className="inset stack close" role="group" aria-label={`Day ${day}`}>
      <div className="line spread">
        <h3>Day {day}</h3>
        <Button look="quiet" icon={trashOutline} onClick={onRemove}>
          Remove
        </Button>
      </div>
      <div className="columns narrow">
        <SelectField
          control={control}
          name={`${at}.kind`}
          label="Kind"
          options={Object.entries(KIND_NAMES)}
        />
        <TextField control={control} name={`${at}.km`} label="Distance" unit="km" inputMode="decimal" />
        <TextField control={control} name={`${at}.minutes`} label="Duration" unit="min" />
        <SelectField
          control={control}
          name={`${at}.week`}
          label="Week"
          options={numbered(MAX_PROGRAM_WEEKS)}
        />
        <SelectField control={control} name={`${at}.day`} label="Day" options={numbered(7)} />
      </div>
      <div className="columns narrow">
        <TextField
          control={control}
          name={`${at}.intervals.repeats`}
          label="Intervals"
          unit="×"
          inputMode="numeric"
        />
        <TextField
          control={control}
          name={`${at}.intervals.workSeconds`}
          label="Effort"
          unit="sec"
          inputMode="numeric"
        />
        <TextField
          control={control}
          name={`${at}.intervals.recoverySeconds`}
          label="Recovery"
          unit="sec"
          inputMode="numeric"
        />
      </div>
      <div className="columns">
        <TextField control={control} name={`${at}.notes.en`} label="Notes in English" rows={2} />
        <TextField control={control} name={`${at}.notes.fr`} label="Notes in French" lang="fr" rows={2} />
      </div>
    </div>
  );
}

export function Sessions({
  control,
  week,
  onWeek,
}: {
  control: ProgramControl;
  week: number;
  onWeek: (week: number) => void;
}) {
  const { fields, append, remove } = useFieldArray({ control, name: 'sessions' });
  const sessions = useWatch({ control, name: 'sessions' });
  const { errors } = useFormState({ control });
  const listError = errors.sessions?.root?.message ?? errors.sessions?.message;
  const lastWeek = Math.max(week, ...sessions.map((session) => Number(session.week)));
  const isShown = (index: number) => sessions[index]?.week === String(week);
  const freeDay = upTo(7).find(
    (day) => !sessions.some((session, index) => isShown(index) && session.day === String(day)),
  );

  function addSession(toWeek: number, day: number) {
    append(sessionValues({ week: toWeek, day }), { shouldFocus: false });
    onWeek(toWeek);
  }

  return (
    <Card
      title="Sessions"
      intro="A session that you edit or move stays done for those who have done it. One that you remove is gone from their program. The time that intervals leave in a session is timed as a warm-up, and a cool-down of about 5 minutes."
    >
      <fieldset className="chips">
        <legend>Week</legend>
        {upTo(lastWeek).map((number) => (
          <Button
            key={number}
            aria-label={`Week ${number}`}
            aria-pressed={number === week}
            onClick={() => onWeek(number)}
          >
            {number}
          </Button>
        ))}
        {lastWeek < MAX_PROGRAM_WEEKS && (
          <Button look="quiet" icon={add} onClick={() => addSession(lastWeek + 1, 1)}>
            Add a week
          </Button>
        )}
      </fieldset>
      {fields.map(
        ({ id }, index) =>
          isShown(index) && (
            <SessionFields key={id} control={control} index={index} onRemove={() => remove(index)} />
          ),
      )}
      {listError && <Notice tone="bad">{listError}</Notice>}
      {freeDay && (
        <div className="actions">
          <Button icon={add} onClick={() => addSession(week, freeDay)}>
            Add a session to week {week}
          </Button>
        </div>
      )}
    </Card>
  );
}
