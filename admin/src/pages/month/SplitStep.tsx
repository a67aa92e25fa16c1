import { closeMonth, type FundMonth } from '@charity/rules/contract/fund';
import { useNavigate } from 'react-router';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/ConfirmButton';
import { PoolSum } from '../../components/fund/PoolSum';
import { LinkButton } from '../../components/LinkButton';
import { Notice } from '../../components/Notice';
import { changeMonth } from '../../queries/fundMonth';
import { formatMonth } from '../../utils/dates';
import { NotYet } from './NotYet';
import { OwedCard, SplitCard } from './SplitTables';
import { isFrozen, pathTo } from './steps';

function Closing({ fundMonth }: { fundMonth: FundMonth }) {
  const navigate = useNavigate();
  async function close() {
    await changeMonth(fundMonth, closeMonth, {});
    await navigate(pathTo(fundMonth, 'payments'));
  }
  return (
    <Card
      title="Close the month"
      intro="These figures are live: a late upload can still move them. Closing freezes them, so pay the partners only after it."
    >
      {fundMonth.blockers.map(({ code, message }) => (
        <Notice key={code} tone="caution">
          {message}
        </Notice>
      ))}
      <div className="actions">
        <ConfirmButton
          look="main"
          label="Close the month"
          confirmLabel="Close and freeze"
          question={`Close ${formatMonth(fundMonth.month)}?`}
          disabled={fundMonth.blockers.length > 0}
          action={close}
        >
          <p>
            Points, rates, partners and subscriber counts are frozen as they stand now. Nothing becomes
            public, and you can reopen the month until it is published.
          </p>
        </ConfirmButton>
      </div>
    </Card>
  );
}

export function SplitStep({ fundMonth }: { fundMonth: FundMonth }) {
  const { figures, terms, draft, currency } = fundMonth;
  if (!figures || !terms || !draft.revenue) {
    return (
      <NotYet fundMonth={fundMonth} title="The split">
        It is worked out once the rates and partners are set and the month’s revenue is entered.
      </NotYet>
    );
  }
  return (
    <>
      <Card
        title="The pool"
        intro="The base rate applies to all revenue, and the extra rate to its Solidaire part."
      >
        <PoolSum input={{ ...draft.revenue, ...terms }} currency={currency} />
      </Card>
      <SplitCard figures={figures} />
      <OwedCard figures={figures} terms={terms} />
      {isFrozen(fundMonth) ? (
        <div className="actions">
          <LinkButton look="main" to={pathTo(fundMonth, 'payments')}>
            Continue to payments
          </LinkButton>
        </div>
      ) : (
        <Closing fundMonth={fundMonth} />
      )}
    </>
  );
}
