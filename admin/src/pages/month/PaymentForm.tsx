import { MAX_PROOFS_PER_PAYMENT, savePayment, type FundMonth } from '@charity/rules/contract/fund';
import { balancesOf } from '@charity/rules/fund/balances';
import { draftPayment, isSamePayment, type DraftPayment } from '@charity/rules/fund/draft';
import { isZero } from '@charity/rules/fund/money';
import type { Figures } from '@charity/rules/fund/statement';
import { parseAmount } from '@charity/rules/fund/typedNumbers';
import { HOUSE_NAMES, type HouseId } from '@charity/rules/houses';
import { chevronBack } from 'ionicons/icons';
import { useController, useWatch } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { Card } from '../../components/Card';
import { AmountField, TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { LinkButton } from '../../components/LinkButton';
import { Notice } from '../../components/Notice';
import { useKeptForm } from '../../hooks/useKeptForm';
import { useProofUploads } from '../../hooks/useProofUploads';
import { changeMonth } from '../../queries/fundMonth';
import { parsedBy } from '../../utils/typedFields';
import { moneyIn } from '../../utils/words';
import { ProofsField } from './ProofsField';
import { pathTo } from './steps';
import { formKey } from './unsaved';

interface Props {
  fundMonth: FundMonth;
  figures: Figures;
  houseId: HouseId;
  /** Left out for a new one. */
  payment?: DraftPayment;
}

export function PaymentForm({ fundMonth, figures, houseId, payment }: Props) {
  const { currency } = fundMonth;
  const navigate = useNavigate();
  const { owed, shortfall } = balancesOf(figures).houses[houseId];
  const title = `Payment for the ${HOUSE_NAMES[houseId]}`;
  // The amount starts empty: it is copied from the bank's record, not from what was owed.
  const blank = {
    id: '',
    houseId,
    partner: figures.partners[houseId].name,
    amount: '',
    paidOn: '',
    reference: '',
    purpose: '',
    note: '',
    proofs: [],
  };
  const recordedAs = (id: string) =>
    payment ? undefined : fundMonth.draft.payments.find((each) => each.id === id);

  const { form, control, status } = useKeptForm({
    key: formKey(fundMonth, payment?.id ?? houseId),
    label: title,
    saved: { ...blank, ...payment },
    schema: savePayment.body
      .omit({ version: true, isNew: true })
      .required()
      .extend({
        id: z.string(),
        amount: parsedBy((typed) => parseAmount(typed, currency)),
        proofs: draftPayment.shape.proofs.max(MAX_PROOFS_PER_PAYMENT),
      }),
    save: async ({ id, ...body }): Promise<void> => {
      // The id is kept with the entries, so that a retry after a lost answer cannot record the payment twice.
      // Other entries are another payment, and must not replace it.
      const recorded = recordedAs(id);
      if (!id || (recorded && !isSamePayment(recorded, body, currency))) form.setValue('id', uuid());
      await changeMonth(fundMonth, savePayment, { ...body, isNew: !payment }, form.getValues('id'));
    },
    onSaved: () => navigate(pathTo(fundMonth, 'payments', houseId)),
  });
  const { field, fieldState } = useController({ control, name: 'proofs' });
  const uploads = useProofUploads((proof, replaces) =>
    field.onChange([
      ...form
        .getValues('proofs')
        .filter(({ sha256 }) => sha256 !== proof.sha256 && sha256 !== replaces?.sha256),
      proof,
    ]),
  );
  const alreadySaved = recordedAs(useWatch({ control, name: 'id' }));
  const money = moneyIn(currency);
  const left =
    isZero(shortfall) || shortfall === owed ? '' : `, of which ${money(shortfall)} is still to pay`;

  return (
    <Card
      title={title}
      intro={`It is owed ${money(owed)}${left}. Everything here becomes public, except the files’ names.`}
      badge={
        <LinkButton look="quiet" icon={chevronBack} to={pathTo(fundMonth, 'payments')}>
          All payments
        </LinkButton>
      }
    >
      <Form
        status={status}
        submitLabel="Save the payment"
        waitingFor={uploads.isBusy ? 'Waiting for a proof: add it or dismiss it.' : undefined}
      >
        <div className="columns pairs">
          <TextField control={control} name="partner" label="Partner" hint="The charity that received it." />
          <AmountField
            control={control}
            name="amount"
            label="Amount paid"
            currency={currency}
            hint="As on the receipt."
          />
          <TextField control={control} name="paidOn" label="Date paid" type="date" />
          <TextField
            control={control}
            name="reference"
            label="Reference"
            hint="Of the transfer or the receipt; never an account number."
          />
          <TextField
            control={control}
            name="purpose"
            label="What it is for (optional)"
            hint="In the partner’s own terms. Runners read it when they choose a House."
            rows={2}
          />
          <TextField
            control={control}
            name="note"
            label="Public note (optional)"
            hint="Such as a bank fee, or the amount in another currency."
            rows={2}
          />
        </div>
        <ProofsField
          proofs={field.value}
          error={fieldState.error?.message}
          uploads={uploads}
          onChange={field.onChange}
        />
        {alreadySaved && !status.isSaving && !status.wasSaved && (
          <Notice
            tone="caution"
            action={
              <LinkButton to={`${pathTo(fundMonth, 'payments')}/${alreadySaved.id}`} onClick={status.discard}>
                Edit it instead
              </LinkButton>
            }
          >
            {money(alreadySaved.amount)} to <bdi>{alreadySaved.partner}</bdi>, reference{' '}
            <bdi>{alreadySaved.reference}</bdi>, is already recorded from this form. Saving other entries here
            adds a second payment.
          </Notice>
        )}
      </Form>
    </Card>
  );
}
