import { getPointSettings, setPointConfig, type PointSettings } from '@charity/rules/contract/pointsAdmin';
import { pointConfig } from '@charity/rules/scoring/config';
import { z } from 'zod';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { useKeptForm } from '../../hooks/useKeptForm';
import { setReply } from '../../queries/client';
import { call } from '../../services/api';
import { formatInstant } from '../../utils/dates';
import { decimalNumber, wholeNumber } from '../../utils/typedFields';

const schema = z
  .object({
    ptsPerKmRun: wholeNumber,
    walkFactor: decimalNumber,
    paceBonusPts: wholeNumber,
    streakBonusPts: wholeNumber,
    bonusActivitiesPerDay: wholeNumber,
    planBonusPct: z.object({ essentiel: wholeNumber, solidaire: wholeNumber }),
  })
  .pipe(pointConfig);

const FIELDS = [
  { name: 'ptsPerKmRun', label: 'Points per kilometre run', unit: 'pts' },
  {
    name: 'walkFactor',
    label: 'Walk and hike factor',
    unit: '×',
    hint: 'From 0 to 1. At 0.5 they earn half of a run’s distance points.',
  },
  {
    name: 'paceBonusPts',
    label: 'Pace bonus',
    unit: 'pts',
    hint: 'For a run that beats the runner’s 30-day average.',
  },
  {
    name: 'streakBonusPts',
    label: 'Streak bonus',
    unit: 'pts',
    hint: 'When there was an activity the day before.',
  },
  { name: 'planBonusPct.essentiel', label: 'Essentiel bonus', unit: '%', hint: 'Of the distance points.' },
  { name: 'planBonusPct.solidaire', label: 'Solidaire bonus', unit: '%', hint: 'Of the distance points.' },
  {
    name: 'bonusActivitiesPerDay',
    label: 'Activities a day with bonuses',
    hint: 'Later ones earn no pace or streak bonus, so slicing a run does not pay.',
  },
] as const;

export function PointSettingsForm({ settings: { config, history, version } }: { settings: PointSettings }) {
  const { control, status } = useKeptForm({
    key: 'settings/points',
    label: 'The point parameters',
    saved: {
      ptsPerKmRun: String(config.ptsPerKmRun),
      walkFactor: String(config.walkFactor),
      paceBonusPts: String(config.paceBonusPts),
      streakBonusPts: String(config.streakBonusPts),
      bonusActivitiesPerDay: String(config.bonusActivitiesPerDay),
      planBonusPct: {
        essentiel: String(config.planBonusPct.essentiel),
        solidaire: String(config.planBonusPct.solidaire),
      },
    },
    schema,
    save: async (body) =>
      setReply(await call(setPointConfig, { body: { ...body, version } }), getPointSettings),
  });
  const since = history[0] ? `Last changed on ${formatInstant(history[0].effectiveAt)}.` : '';

  return (
    <Card
      title="Points"
      intro={`A change applies to activities that start after it. Points already earned stay as they are. ${since}`}
    >
      <Form status={status} submitLabel="Save the point parameters" look="plain">
        <div className="columns pairs">
          {FIELDS.map((field) => (
            <TextField key={field.name} control={control} inputMode="decimal" {...field} />
          ))}
        </div>
      </Form>
    </Card>
  );
}
