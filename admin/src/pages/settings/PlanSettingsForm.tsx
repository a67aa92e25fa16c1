import { supportPlanId } from '@charity/rules/contract/plans';
import { getPlanSettings, savePlanSettings, type PlanSettings } from '@charity/rules/contract/subscribers';
import { perPlan } from '@charity/rules/plans';
import { useController, useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/form/Checkbox';
import { AmountField, SelectField, TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { CURRENCY_OPTIONS } from '../../components/fund/currencyOptions';
import { useKeptForm } from '../../hooks/useKeptForm';
import { setReply } from '../../queries/client';
import { call } from '../../services/api';
import { capitalized } from '../../utils/words';

const schema = savePlanSettings.body.omit({ version: true });

export function PlanSettingsForm({ settings: { version, plans, ...rest } }: { settings: PlanSettings }) {
  const { control, status } = useKeptForm({
    key: 'settings/plans',
    label: 'The prices and payment links',
    saved: {
      ...rest,
      plans: perPlan((plan) => ({
        price: plans[plan].price ?? '',
        paymentLink: plans[plan].paymentLink ?? '',
      })),
    },
    schema,
    save: async (body) =>
      setReply(await call(savePlanSettings, { body: { ...body, version } }), getPlanSettings),
  });
  const currency = useWatch({ control, name: 'currency' });
  const { field: onPhones } = useController({ control, name: 'linksOnPhones' });

  return (
    <Card
      title="Plans"
      intro="The website shows each price, and sends the member to your own payment page with a reference that names them. Put {reference} in the link where that page expects it; otherwise it is added as ?reference=."
    >
      <Form status={status} submitLabel="Save the prices" look="plain">
        {supportPlanId.options.map((plan) => (
          <div key={plan} className="columns pairs">
            <AmountField
              control={control}
              name={`plans.${plan}.price`}
              label={`${capitalized(plan)} price`}
              currency={currency}
              hint="For one month."
            />
            <TextField
              control={control}
              name={`plans.${plan}.paymentLink`}
              label={`${capitalized(plan)} payment link`}
              inputMode="url"
            />
          </div>
        ))}
        <SelectField
          control={control}
          name="currency"
          label="Currency of the prices"
          options={CURRENCY_OPTIONS}
        />
        <Checkbox
          label="Show prices and payment links in the phone apps"
          hint="Apple and Google restrict links to other ways of paying, and can remove an app for them. Check their rules for your countries first."
          checked={onPhones.value}
          onChange={onPhones.onChange}
        />
      </Form>
    </Card>
  );
}
