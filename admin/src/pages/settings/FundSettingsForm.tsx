import {
  getFundSettings,
  pledgeDays,
  saveFundSettings,
  typedPartner,
  type FundSettings,
} from '@charity/rules/contract/fund';
import { pledgedDays } from '@charity/rules/fund/pledge';
import { byHouse } from '@charity/rules/fund/statement';
import { parseAmount, parsePercent } from '@charity/rules/fund/typedNumbers';
import { HOUSE_IDS, perHouse } from '@charity/rules/houses';
import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { AmountField, SelectField, TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { CURRENCY_OPTIONS } from '../../components/fund/currencyOptions';
import { House } from '../../components/House';
import { useKeptForm } from '../../hooks/useKeptForm';
import { setReply } from '../../queries/client';
import { call } from '../../services/api';
import { orEmpty, parsedBy, wholeNumber } from '../../utils/typedFields';

const rate = orEmpty(parsedBy(parsePercent), '');
const schema = saveFundSettings.body
  .omit({ version: true })
  .extend({
    partners: byHouse(typedPartner.required()),
    baseSharePct: rate,
    solidaireExtraPct: rate,
    publishWithinDays: orEmpty(wholeNumber.pipe(pledgeDays), null),
  })
  .superRefine(({ directAmount, currency }, context) => {
    const parsed = parseAmount(directAmount, currency);
    if (directAmount.trim() && !parsed.ok)
      context.addIssue({ code: 'custom', path: ['directAmount'], message: parsed.message });
  });

export function FundSettingsForm({ settings }: { settings: FundSettings }) {
  const { control, status } = useKeptForm({
    key: 'settings/fund',
    label: 'The fund’s settings',
    saved: {
      currency: settings.currency,
      baseSharePct: settings.baseSharePct ?? '',
      solidaireExtraPct: settings.solidaireExtraPct ?? '',
      directAmount: settings.directAmount ?? '',
      partners: perHouse((houseId) => ({
        name: settings.partners[houseId]?.name ?? '',
        website: settings.partners[houseId]?.website ?? '',
        registrationNumber: settings.partners[houseId]?.registrationNumber ?? '',
        description: settings.partners[houseId]?.description ?? { en: '', fr: '' },
      })),
      publishWithinDays: String(pledgedDays(settings.pledges) ?? ''),
    },
    schema,
    save: async (body) =>
      setReply(
        await call(saveFundSettings, { body: { ...body, version: settings.version } }),
        getFundSettings,
      ),
  });
  const currency = useWatch({ control, name: 'currency' });

  return (
    <Card
      title="The fund"
      intro="These apply to every month that is not closed yet. A closed or published month keeps its own."
    >
      <Form status={status} submitLabel="Save the fund’s settings">
        <div className="columns pairs">
          <TextField
            control={control}
            name="baseSharePct"
            label="Base rate"
            unit="%"
            inputMode="decimal"
            hint="The part of all revenue that goes into the pool."
          />
          <TextField
            control={control}
            name="solidaireExtraPct"
            label="Solidaire extra rate"
            unit="%"
            inputMode="decimal"
            hint="Added to the base rate, on Solidaire revenue only."
          />
          <AmountField
            control={control}
            name="directAmount"
            label="Direct amount"
            currency={currency}
            hint="For each paid month of Solidaire, to the subscriber’s House."
          />
          <SelectField
            control={control}
            name="currency"
            label="Currency"
            options={CURRENCY_OPTIONS}
            hint="Amounts are never converted."
          />
          <TextField
            control={control}
            name="publishWithinDays"
            label="Publish each month within (optional)"
            unit="days"
            inputMode="numeric"
            hint="A public pledge, counted from the month’s end. A month that misses it is shown as late. Once a month has ended under a pledge, it keeps that one."
          />
        </div>
        <h3>Partner charities</h3>
        {HOUSE_IDS.map((houseId) => (
          <fieldset key={houseId} className="columns pairs">
            <legend>
              <House houseId={houseId} />
            </legend>
            <TextField control={control} name={`partners.${houseId}.name`} label="Charity" />
            <TextField
              control={control}
              name={`partners.${houseId}.website`}
              label="Website (optional)"
              inputMode="url"
            />
            <TextField
              control={control}
              name={`partners.${houseId}.description.en`}
              label="What it does, in English (optional)"
              lang="en"
              rows={2}
            />
            <TextField
              control={control}
              name={`partners.${houseId}.description.fr`}
              label="What it does, in French (optional)"
              lang="fr"
              rows={2}
            />
            <TextField
              control={control}
              name={`partners.${houseId}.registrationNumber`}
              label="Registration number (optional)"
              hint="With the register’s name, so that runners can look it up."
            />
          </fieldset>
        ))}
      </Form>
    </Card>
  );
}
