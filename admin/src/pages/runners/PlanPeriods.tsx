import type { Me } from '@charity/rules/contract/me';
import { findUsers } from '@charity/rules/contract/operators';
import {
  listPlanPeriods,
  paidPeriodInput,
  recordPaidPeriod,
  removePlanPeriod,
  supportPlanId,
  type PlanPeriod,
} from '@charity/rules/contract/plans';
import { listUserActivities } from '@charity/rules/contract/pointsAdmin';
import { z } from 'zod';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/ConfirmButton';
import { SelectField, TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { Loaded } from '../../components/Loaded';
import { useKeptForm } from '../../hooks/useKeptForm';
import { reread, useReply } from '../../queries/client';
import { call } from '../../services/api';
import { formatDay } from '../../utils/dates';
import { capitalized } from '../../utils/words';

const DAY_MS = 86_400_000;

const dayField = (addedDays: number) =>
  z.iso
    .date('Enter a date.')
    .transform((day) => new Date(Date.parse(day) + addedDays * DAY_MS).toISOString());

// People name a period's last day; the server takes the first instant after it.
const schema = z
  .object({
    plan: supportPlanId,
    startsAt: dayField(0),
    endsAt: dayField(1),
    reference: z.string(),
  })
  .transform((period): z.input<typeof paidPeriodInput> => period)
  .pipe(paidPeriodInput);

const PLAN_OPTIONS = supportPlanId.options.map((plan): [string, string] => [plan, capitalized(plan)]);

/** A period changes the runner's plan and the points of the activities in it. */
const rereadRunner = () => Promise.all([listPlanPeriods, findUsers, listUserActivities].map(reread));

function PeriodRow({ id, plan, source, startsAt, endsAt, reference }: PlanPeriod) {
  const summary = `${capitalized(plan)}, ${formatDay(startsAt)} to ${formatDay(Date.parse(endsAt) - 1)}`;
  return (
    <li className="row">
      <div className="grow">
        <strong>{summary}</strong>
        <p className="second small">
          <bdi>{reference}</bdi>
        </p>
      </div>
      <Badge tone={source === 'paid' ? 'good' : 'info'}>{capitalized(source)}</Badge>
      <ConfirmButton
        look="quiet"
        label="Remove"
        question="Remove this period?"
        isDestructive
        action={() => call(removePlanPeriod, { params: { id } }).then(rereadRunner)}
      >
        <p>
          {summary}. The activities in it are scored again without its bonus. Closed and published months do
          not change.
        </p>
      </ConfirmButton>
    </li>
  );
}

export function PlanPeriods({ runner: { id, username } }: { runner: Me }) {
  const query = useReply(listPlanPeriods, { params: { id } });
  const { control, status } = useKeptForm({
    key: `plan-period/${id}`,
    label: `A paid period for @${username}`,
    saved: { plan: 'solidaire', startsAt: '', endsAt: '', reference: '' },
    schema,
    save: (body) => call(recordPaidPeriod, { params: { id }, body }).then(rereadRunner),
  });
  return (
    <Card
      title="Plan periods"
      intro="Record a period once its money has arrived. A paid Solidaire runner brings one direct donation for each calendar month that their periods touch: 15 March to 14 April counts in both months, and renewing does not count April twice. Sandbox periods never count."
    >
      <Loaded query={query}>
        {({ periods }) => (
          <ul className="rows">
            {periods.map((period) => (
              <PeriodRow key={period.id} {...period} />
            ))}
          </ul>
        )}
      </Loaded>
      <Form status={status} submitLabel="Record the paid period">
        <div className="columns pairs">
          <SelectField control={control} name="plan" label="Plan" options={PLAN_OPTIONS} />
          <TextField
            control={control}
            name="reference"
            label="Reference (optional)"
            hint="Such as an invoice number."
          />
          <TextField control={control} name="startsAt" label="First day" type="date" />
          <TextField
            control={control}
            name="endsAt"
            label="Last day"
            type="date"
            hint="Included. Days are in UTC."
          />
        </div>
      </Form>
    </Card>
  );
}
