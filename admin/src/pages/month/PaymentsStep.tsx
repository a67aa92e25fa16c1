import type { FundMonth } from '@charity/rules/contract/fund';
import { HOUSE_IDS } from '@charity/rules/houses';
import { Navigate, useParams } from 'react-router';
import { Card } from '../../components/Card';
import { LinkButton } from '../../components/LinkButton';
import { HousePayments } from './HousePayments';
import { NotYet } from './NotYet';
import { PaymentForm } from './PaymentForm';
import { PaymentRow } from './PaymentRow';
import { isDone, isFrozen, pathTo } from './steps';

export function PaymentsStep({ fundMonth }: { fundMonth: FundMonth }) {
  // A payment's id, or the House that a new payment is for.
  const { payment: chosen } = useParams();
  const { figures } = fundMonth;
  if (!figures || !isFrozen(fundMonth)) {
    return (
      <>
        <NotYet fundMonth={fundMonth} title="Payments">
          Close the month first. Until then, what each House is owed can still change.
        </NotYet>
        {fundMonth.draft.payments.length > 0 && (
          <Card title="Kept from before it was reopened">
            <ul className="stack close">
              {fundMonth.draft.payments.map((payment) => (
                <PaymentRow key={payment.id} fundMonth={fundMonth} payment={payment} />
              ))}
            </ul>
          </Card>
        )}
      </>
    );
  }

  if (chosen) {
    const payment = fundMonth.draft.payments.find(({ id }) => id === chosen);
    const houseId = payment?.houseId ?? HOUSE_IDS.find((id) => id === chosen);
    if (!houseId) return <Navigate to={pathTo(fundMonth, 'payments')} replace />;
    return (
      <PaymentForm key={chosen} fundMonth={fundMonth} figures={figures} houseId={houseId} payment={payment} />
    );
  }

  return (
    <>
      <p className="second">
        Pay each partner through your bank, then record the payment here with its receipt.
      </p>
      {HOUSE_IDS.map((houseId) => (
        <HousePayments key={houseId} fundMonth={fundMonth} figures={figures} houseId={houseId} />
      ))}
      <div className="actions">
        <LinkButton look={isDone(fundMonth, 'payments') ? 'main' : 'plain'} to={pathTo(fundMonth, 'publish')}>
          Continue to the preview
        </LinkButton>
      </div>
    </>
  );
}
