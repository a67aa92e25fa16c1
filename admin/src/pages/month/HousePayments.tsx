import type { FundMonth } from '@charity/rules/contract/fund';
import { balancesOf } from '@charity/rules/fund/balances';
import { isZero } from '@charity/rules/fund/money';
import type { Figures } from '@charity/rules/fund/statement';
import type { HouseId } from '@charity/rules/houses';
import { add } from 'ionicons/icons';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { BalanceBadge } from '../../components/fund/BalanceBadge';
import { House } from '../../components/House';
import { LinkButton } from '../../components/LinkButton';
import { useUnsavedStore } from '../../stores/unsavedStore';
import { moneyIn } from '../../utils/words';
import { DifferenceForm, differenceKey } from './DifferenceForm';
import { PaymentRow } from './PaymentRow';
import { pathTo } from './steps';

export function HousePayments({
  fundMonth,
  figures,
  houseId,
}: {
  fundMonth: FundMonth;
  figures: Figures;
  houseId: HouseId;
}) {
  const money = moneyIn(fundMonth.currency);
  const balance = balancesOf(figures).houses[houseId];
  const payments = fundMonth.draft.payments.filter((payment) => payment.houseId === houseId);
  const [isExplaining, setIsExplaining] = useState(
    () => differenceKey(fundMonth, houseId) in useUnsavedStore.getState().forms,
  );
  const differs = balance.owed !== balance.paid;
  const showsReason =
    differs && (isExplaining || payments.length > 0 || fundMonth.draft.differenceReasons[houseId] !== '');
  const canAdd = fundMonth.draft.kind !== 'late_payment' || !isZero(balance.shortfall);

  return (
    <Card
      id={houseId}
      title={<House houseId={houseId} />}
      badge={<BalanceBadge balance={balance} currency={fundMonth.currency} />}
      intro={
        <>
          {money(balance.owed)} is owed to <bdi>{figures.partners[houseId].name}</bdi>, and{' '}
          {money(balance.paid)} is paid.
        </>
      }
    >
      <ul className="stack close">
        {payments.map((payment) => (
          <PaymentRow key={payment.id} fundMonth={fundMonth} payment={payment} />
        ))}
      </ul>
      <div className="actions">
        {canAdd && (
          <LinkButton
            look={isZero(balance.shortfall) ? 'quiet' : 'plain'}
            icon={add}
            to={`${pathTo(fundMonth, 'payments')}/${houseId}`}
          >
            Record {payments.length > 0 ? 'another' : 'a'} payment
          </LinkButton>
        )}
        {differs && !showsReason && (
          <Button look="quiet" onClick={() => setIsExplaining(true)}>
            Explain why it is unpaid
          </Button>
        )}
      </div>
      {showsReason && <DifferenceForm fundMonth={fundMonth} houseId={houseId} />}
    </Card>
  );
}
