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

export function PaymentsStep({ desk }: { desk: FundMonth }) {
  // A payment's id, or the House that a new payment is for.
  const { payment: chosen } = useParams();
  const { figures } = desk;
  if (!figures || !isFrozen(desk)) {
    return (
      <>
        <NotYet desk={desk} title="Payments">
          Close the month first. Until then, what each House is owed can still change.
        </NotYet>
        {desk.draft.payments.length > 0 && (
          <Card title="Kept from before it was reopened">
            <ul className="stack close">
              {desk.draft.payments.map((payment) => (
                <PaymentRow key={payment.id} desk={desk} payment={payment} />
              ))}
            </ul>
          </Card>
        )}
      </>
    );
  }

  if (chosen) {
    const payment = desk.draft.payments.find(({ id }) => id === chosen);
    const houseId = payment?.houseId ?? HOUSE_IDS.find((id) => id === chosen);
    if (!houseId) return <Navigate to={pathTo(desk, 'payments')} replace />;
    return <PaymentForm key={chosen} desk={desk} figures={figures} houseId={houseId} payment={payment} />;
  }

  return (
    <>
      <p className="second">
        Pay each partner through your bank, then record the payment here with its receipt.
      </p>
      {HOUSE_IDS.map((houseId) => (
        <HousePayments key={houseId} desk={desk} figures={figures} houseId={houseId} />
      ))}
      <div className="actions">
        <LinkButton look={isDone(desk, 'payments') ? 'main' : 'plain'} to={pathTo(desk, 'publish')}>
          Continue to the preview
        </LinkButton>
      </div>
    </>
  );
}
