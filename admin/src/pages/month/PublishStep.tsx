import { publishMonth, saveNotes, type FundMonth } from '@charity/rules/contract/fund';
import { balancesOf } from '@charity/rules/fund/balances';
import type { Figures } from '@charity/rules/fund/statement';
import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/ConfirmButton';
import { Failure } from '../../components/Failure';
import { Checkbox } from '../../components/form/Checkbox';
import { TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { BalanceTable } from '../../components/fund/BalanceTable';
import { ChangeList } from '../../components/fund/ChangeList';
import { useKeptForm } from '../../hooks/useKeptForm';
import { changeMonth } from '../../queries/fundMonth';
import { formatMonth } from '../../utils/dates';
import { countOf, moneyIn } from '../../utils/words';
import { NotYet } from './NotYet';
import { Preview } from './Preview';
import { isFrozen } from './steps';
import { formKey, useUnsavedIn } from './unsaved';

function CorrectionReason({ desk }: { desk: FundMonth }) {
  const { control, status } = useKeptForm({
    key: formKey(desk, 'reason'),
    label: 'The reason for the correction',
    saved: { reason: desk.draft.reason },
    schema: z.object({ reason: saveNotes.body.shape.reason.unwrap() }),
    save: (body) => changeMonth(desk, saveNotes, body),
  });
  return (
    <Form status={status} submitLabel="Save the reason" look="plain">
      <TextField
        control={control}
        name="reason"
        label="Public reason for the correction"
        hint="What was wrong, in a sentence. Runners read it beside the changes."
        rows={2}
      />
    </Form>
  );
}

function RevenueChoice({ desk }: { desk: FundMonth }) {
  const choose = useMutation({
    mutationFn: (showRevenue: boolean) => changeMonth(desk, saveNotes, { showRevenue }),
  });
  return (
    <>
      <Checkbox
        label="Show revenue and rates for this month"
        hint="Readers can then check the pool itself, and not only its split. Once published it cannot be taken back, and it lets them estimate revenue in other months with the same rates."
        checked={choose.isPending ? choose.variables : desk.draft.showRevenue}
        onChange={(checked) => choose.isPending || choose.mutate(checked)}
      />
      <Failure error={choose.error} onCaughtUp={choose.reset} />
    </>
  );
}

function Publishing({ desk, figures }: { desk: FundMonth; figures: Figures }) {
  const openCount = desk.blockers.length + useUnsavedIn(desk).length;
  const paid = moneyIn(desk.currency)(balancesOf(figures).total.paid);
  const proofCount = figures.payments.flatMap(({ proofs }) => proofs).length;
  return (
    <Card
      title="Publish"
      intro="A published month is never overwritten or withdrawn. A mistake is put right by a public correction."
    >
      <BalanceTable ledger={figures} />
      <div className="actions">
        <ConfirmButton
          look="main"
          label="Publish"
          confirmLabel="Publish for good"
          question={`Publish ${formatMonth(desk.month)}?`}
          disabled={openCount > 0}
          action={() => changeMonth(desk, publishMonth, {})}
        >
          <p>
            Anyone will be able to see <strong>{paid}</strong> donated in{' '}
            {countOf(figures.payments.length, 'payment')}, and open {countOf(proofCount, 'proof')}. Revenue
            and rates <strong>{figures.revenue ? 'will be shown' : 'stay private'}</strong>.
          </p>
          <p>Check that no proof shows bank details or a beneficiary’s name.</p>
        </ConfirmButton>
        {openCount > 0 && (
          <span className="second small">{countOf(openCount, 'thing')} left under “Before publishing”</span>
        )}
      </div>
    </Card>
  );
}

export function PublishStep({ desk }: { desk: FundMonth }) {
  const { figures, draft, changes } = desk;
  if (!figures || !isFrozen(desk)) {
    return (
      <NotYet desk={desk} title="Preview and publish">
        Close the month and record its payments first.
      </NotYet>
    );
  }
  return (
    <>
      {desk.state === 'revising' && (
        <Card title="What changes" intro={changes.length === 0 && 'Nothing yet.'}>
          <ChangeList changes={changes} currency={desk.currency} />
          {draft.kind === 'correction' && <CorrectionReason desk={desk} />}
        </Card>
      )}
      <Card
        title="Preview"
        intro="This is the app’s own screen, showing your draft. Scroll through it and open each proof."
      >
        {draft.kind !== 'late_payment' && !desk.published?.latest.revenue && <RevenueChoice desk={desk} />}
        <Preview desk={desk} />
      </Card>
      <Publishing desk={desk} figures={figures} />
    </>
  );
}
