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
import { isFrozen, isTakenDown } from './steps';
import { formKey, useUnsavedIn } from './unsaved';

function CorrectionReason({ fundMonth }: { fundMonth: FundMonth }) {
  const { control, status } = useKeptForm({
    key: formKey(fundMonth, 'reason'),
    label: 'The reason for the correction',
    saved: { reason: fundMonth.draft.reason },
    schema: z.object({ reason: saveNotes.body.shape.reason.unwrap() }),
    save: (body) => changeMonth(fundMonth, saveNotes, body),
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

function RevenueChoice({ fundMonth }: { fundMonth: FundMonth }) {
  const choose = useMutation({
    mutationFn: (showRevenue: boolean) => changeMonth(fundMonth, saveNotes, { showRevenue }),
  });
  return (
    <>
      <Checkbox
        label="Show revenue and rates for this month"
        hint="Readers can then check the pool itself, and not only its split. Once published it cannot be taken back, and it lets them estimate revenue in other months with the same rates."
        checked={choose.isPending ? choose.variables : fundMonth.draft.showRevenue}
        onChange={(checked) => choose.isPending || choose.mutate(checked)}
      />
      <Failure error={choose.error} onCaughtUp={choose.reset} />
    </>
  );
}

function Publishing({ fundMonth, figures }: { fundMonth: FundMonth; figures: Figures }) {
  const openCount = fundMonth.blockers.length + useUnsavedIn(fundMonth).length;
  const paid = moneyIn(fundMonth.currency)(balancesOf(figures).total.paid);
  const hashes = figures.payments.flatMap(({ proofs }) => proofs.map(({ sha256 }) => sha256));
  const proofCount = new Set(hashes.filter((sha256) => !isTakenDown(fundMonth, sha256))).size;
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
          question={`Publish ${formatMonth(fundMonth.month)}?`}
          disabled={openCount > 0}
          action={() => changeMonth(fundMonth, publishMonth, {})}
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

export function PublishStep({ fundMonth }: { fundMonth: FundMonth }) {
  const { figures, draft, changes } = fundMonth;
  if (!figures || !isFrozen(fundMonth)) {
    return (
      <NotYet fundMonth={fundMonth} title="Preview and publish">
        Close the month and record its payments first.
      </NotYet>
    );
  }
  return (
    <>
      {fundMonth.state === 'revising' && (
        <Card title="What changes" intro={changes.length === 0 && 'Nothing yet.'}>
          <ChangeList changes={changes} currency={fundMonth.currency} />
          {draft.kind === 'correction' && <CorrectionReason fundMonth={fundMonth} />}
        </Card>
      )}
      <Card
        title="Preview"
        intro="This is the app’s own screen, showing your draft. Scroll through it and open each proof."
      >
        {draft.kind !== 'late_payment' && !fundMonth.published?.latest.revenue && (
          <RevenueChoice fundMonth={fundMonth} />
        )}
        <Preview fundMonth={fundMonth} />
      </Card>
      <Publishing fundMonth={fundMonth} figures={figures} />
    </>
  );
}
