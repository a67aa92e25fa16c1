import { reopenMonth, saveRevenue, type FundMonth } from '@charity/rules/contract/fund';
import { parseAmount } from '@charity/rules/fund/typedNumbers';
import { useWatch } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { z } from 'zod';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/ConfirmButton';
import { AmountField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { PoolSum } from '../../components/fund/PoolSum';
import { useKeptForm } from '../../hooks/useKeptForm';
import { changeMonth } from '../../queries/fundMonth';
import { formatMonth } from '../../utils/dates';
import { parsedBy } from '../../utils/typedFields';
import { pathTo } from './steps';
import { formKey } from './unsaved';

function FrozenRevenue({ fundMonth }: { fundMonth: FundMonth }) {
  const { draft, terms, currency } = fundMonth;
  return (
    <Card
      title="Revenue"
      intro="The month is closed, so its revenue is locked. Reopen it to change these figures."
    >
      {draft.revenue && terms && <PoolSum input={{ ...draft.revenue, ...terms }} currency={currency} />}
      <div className="actions">
        <ConfirmButton
          label="Reopen the month"
          confirmLabel="Reopen"
          question={`Reopen ${formatMonth(fundMonth.month)}?`}
          action={() => changeMonth(fundMonth, reopenMonth, {})}
        >
          <p>
            Points, rates, partners and subscriber counts go back to their live values, so what each House is
            owed may change. The payments that you recorded are kept.
          </p>
        </ConfirmButton>
      </div>
    </Card>
  );
}

function RevenueForm({ fundMonth }: { fundMonth: FundMonth }) {
  const { draft, terms, currency } = fundMonth;
  const navigate = useNavigate();
  const amount = parsedBy((typed) => parseAmount(typed, currency));
  const schema = z.object({ revenueAmount: amount, solidaireRevenueAmount: amount });
  const { control, status } = useKeptForm({
    key: formKey(fundMonth, 'revenue'),
    label: 'Revenue',
    saved: {
      revenueAmount: draft.revenue?.revenueAmount ?? '',
      solidaireRevenueAmount: draft.revenue?.solidaireRevenueAmount ?? '',
    },
    schema,
    save: (body) => changeMonth(fundMonth, saveRevenue, body),
    onSaved: () => navigate(pathTo(fundMonth, 'split')),
  });
  const typed = schema.safeParse(useWatch({ control })).data;

  return (
    <Card
      title="Revenue"
      intro={`What the service took in during ${formatMonth(fundMonth.month)}. It stays private unless you choose to show it when you publish.`}
    >
      <Form status={status} submitLabel="Save and see the split">
        <div className="columns">
          <AmountField
            control={control}
            name="revenueAmount"
            label="Total revenue"
            currency={currency}
            hint="All of it, Solidaire included."
          />
          <AmountField
            control={control}
            name="solidaireRevenueAmount"
            label="Solidaire part"
            currency={currency}
            hint="The part that came from Solidaire plans; 0 if none."
          />
        </div>
        {typed && terms && <PoolSum input={{ ...typed, ...terms }} currency={currency} />}
      </Form>
    </Card>
  );
}

export function RevenueStep({ fundMonth }: { fundMonth: FundMonth }) {
  return fundMonth.state === 'closed' ? (
    <FrozenRevenue fundMonth={fundMonth} />
  ) : (
    <RevenueForm fundMonth={fundMonth} />
  );
}
