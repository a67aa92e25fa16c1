import { saveNotes, type FundMonth } from '@charity/rules/contract/fund';
import { HOUSE_NAMES, type HouseId } from '@charity/rules/houses';
import { z } from 'zod';
import { TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { Notice } from '../../components/Notice';
import { useKeptForm } from '../../hooks/useKeptForm';
import { changeMonth } from '../../queries/fundMonth';
import { formKey } from './unsaved';

const reasons = saveNotes.body.shape.differenceReasons.unwrap().shape;

export const differenceKey = (fundMonth: FundMonth, houseId: HouseId) =>
  formKey(fundMonth, `difference/${houseId}`);

export function DifferenceForm({ fundMonth, houseId }: { fundMonth: FundMonth; houseId: HouseId }) {
  const given = fundMonth.draft.differenceReasons[houseId];
  const standing = fundMonth.figures?.differenceReasons[houseId] ?? '';
  const { control, status } = useKeptForm({
    key: differenceKey(fundMonth, houseId),
    label: `The reason for the ${HOUSE_NAMES[houseId]}`,
    saved: { reason: standing },
    schema: z.object({ reason: reasons[houseId].unwrap() }),
    save: ({ reason }) => changeMonth(fundMonth, saveNotes, { differenceReasons: { [houseId]: reason } }),
  });
  return (
    <Form status={status} submitLabel="Save the reason" look="plain">
      {given !== standing && (
        <Notice tone="caution">
          The difference has changed, so it needs a new reason. The earlier one was: “<bdi>{given}</bdi>”
        </Notice>
      )}
      <TextField
        control={control}
        name="reason"
        label="Public reason for the difference"
        hint="Runners read this beside the amounts. A shortfall stays visible until it is paid."
        rows={2}
      />
    </Form>
  );
}
