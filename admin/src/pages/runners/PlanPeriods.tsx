import type { Me } from '@charity/rules/contract/me';
import { findUsers } from '@charity/rules/contract/operators';
import {
  listPlanPeriods,
  paidPeriodInput,
  recordPaidPeriod,
  supportPlanId,
} from '@charity/rules/contract/plans';
import { listUserActivities } from '@charity/rules/contract/pointsAdmin';
import { memberReferenceOf } from '@charity/rules/memberReference';
import { periodOfDays } from '@charity/rules/paidPeriods';
import { z } from 'zod';
import { Card } from '../../components/Card';
import { SelectField, TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { Loaded } from '../../components/Loaded';
import { useKeptForm } from '../../hooks/useKeptForm';
import { reread, useReply } from '../../queries/client';
import { call } from '../../services/api';
import { capitalized } from '../../utils/words';
import { PeriodRow } from '../subscribers/PeriodRow';

const day = z.iso.date('Enter a date.');

const schema = z
  .object({
    plan: supportPlanId,
    startsAt: day,
    endsAt: day,
    reference: z.string(),
  })
  .transform((period): z.input<typeof paidPeriodInput> => ({
    ...period,
    ...periodOfDays(period.startsAt, period.endsAt),
  }))
  .pipe(paidPeriodInput);

const PLAN_OPTIONS = supportPlanId.options.map((plan): [string, string] => [plan, capitalized(plan)]);

/** A period changes the runner's plan and the points of the activities in it. */
const rereadRunner = () => Promise.all([listPlanPeriods, findUsers, listUserActivities].map(reread));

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
      intro={`Record a period once its money has arrived. This runner’s payments carry the reference ${memberReferenceOf(id)}. Each paid month of Solidaire brings one direct donation, in the month where it starts. Sandbox periods never count.`}
    >
      <Loaded query={query}>
        {({ periods }) => (
          <ul className="rows">
            {periods.map((period) => (
              <PeriodRow key={period.id} period={period} onRemoved={rereadRunner} />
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
