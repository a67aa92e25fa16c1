import { removePayment, type FundMonth } from '@charity/rules/contract/fund';
import type { DraftPayment } from '@charity/rules/fund/draft';
import { Badge } from '../../components/Badge';
import { ConfirmButton } from '../../components/ConfirmButton';
import { ProofButton } from '../../components/fund/ProofButton';
import { LinkButton } from '../../components/LinkButton';
import { changeMonth } from '../../queries/fundMonth';
import { offerTakeDown } from '../../stores/removedProofsStore';
import { forgetUnsaved } from '../../stores/unsavedStore';
import { formatDay } from '../../utils/dates';
import { moneyIn } from '../../utils/words';
import { isFrozen, isTakenDown, pathTo } from './steps';
import { formKey } from './unsaved';

export function PaymentRow({ fundMonth, payment }: { fundMonth: FundMonth; payment: DraftPayment }) {
  const { id, partner, paidOn, reference, purpose, note, proofs } = payment;
  const amount = moneyIn(fundMonth.draft.revenue?.currency ?? fundMonth.currency)(payment.amount);
  // A late payment only adds to what was published.
  const isLocked =
    fundMonth.draft.kind === 'late_payment' &&
    fundMonth.published?.latest.payments.some((old) => old.id === id);
  async function remove() {
    await changeMonth(fundMonth, removePayment, {}, id);
    forgetUnsaved(formKey(fundMonth, id));
    offerTakeDown(proofs);
  }
  return (
    <li className="inset stack close">
      <div className="row">
        <div className="grow">
          <p>
            <span className="figure">{amount}</span> to <bdi>{partner}</bdi>
          </p>
          <p className="second small">
            {formatDay(paidOn)} · <bdi>{reference}</bdi>
          </p>
          {purpose && (
            <p className="small">
              For: <bdi>{purpose}</bdi>
            </p>
          )}
          {note && (
            <p className="small">
              Note: <bdi>{note}</bdi>
            </p>
          )}
        </div>
        {isLocked ? (
          <Badge>Already published</Badge>
        ) : (
          <div>
            {isFrozen(fundMonth) && (
              <LinkButton look="quiet" to={`${pathTo(fundMonth, 'payments')}/${id}`}>
                Edit
              </LinkButton>
            )}
            <ConfirmButton
              look="quiet"
              label="Remove"
              question="Remove this payment?"
              isDestructive
              action={remove}
            >
              <p>
                {amount} to <bdi>{partner}</bdi> is taken out of the draft, with its proofs.
              </p>
            </ConfirmButton>
          </div>
        )}
      </div>
      <div className="line">
        {proofs.length === 0 && <Badge tone="bad">No proof yet</Badge>}
        {proofs.map((proof) =>
          isTakenDown(fundMonth, proof.sha256) ? (
            <Badge key={proof.sha256}>Proof taken down</Badge>
          ) : (
            <ProofButton key={proof.sha256} proof={proof} name={proof.fileName} />
          ),
        )}
      </div>
    </li>
  );
}
