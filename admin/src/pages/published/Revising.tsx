import { startRevision, type FundMonth } from '@charity/rules/contract/fund';
import type { PublishedMonth } from '@charity/rules/contract/transparency';
import { balancesOf } from '@charity/rules/fund/balances';
import { isZero } from '@charity/rules/fund/money';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/ConfirmButton';
import { Notice } from '../../components/Notice';
import { changeMonth } from '../../queries/fundMonth';
import { moneyIn } from '../../utils/words';
import { useUnsavedIn } from '../month/unsaved';
import { CorrectButton } from './CorrectButton';

export function Revising({ fundMonth, latest }: { fundMonth: FundMonth; latest: PublishedMonth }) {
  const unsaved = useUnsavedIn(fundMonth).map(([, { label }]) => label);
  const { shortfall } = balancesOf(latest).total;
  return (
    <Card
      title="Put something right"
      intro="A change is published as a new revision, with its date and what changed. The earlier ones stay public."
    >
      {unsaved.length > 0 && (
        <Notice tone="caution">
          This month was published without these entries, which come back if you correct it:{' '}
          {unsaved.join('; ')}.
        </Notice>
      )}
      <div className="actions">
        {!isZero(shortfall) && (
          <ConfirmButton
            label="Record a late payment"
            confirmLabel="Start"
            question="Record a late payment?"
            action={() => changeMonth(fundMonth, startRevision, { kind: 'late_payment' })}
          >
            <p>
              {moneyIn(latest.currency)(shortfall)} is still to pay. You add the payment and its proof, check
              the preview, then publish.
            </p>
          </ConfirmButton>
        )}
        <CorrectButton fundMonth={fundMonth} />
      </div>
    </Card>
  );
}
