import type { FundMonth } from '@charity/rules/contract/fund';
import { Card } from '../../components/Card';
import { PoolSum } from '../../components/fund/PoolSum';
import { LinkButton } from '../../components/LinkButton';
import { Closing } from './Closing';
import { NotYet } from './NotYet';
import { MonthSubscribers, NotableScorers } from './Review';
import { OwedCard, SplitCard } from './SplitTables';
import { isFrozen, pathTo } from './steps';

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
        <>
          <MonthSubscribers month={fundMonth.month} />
          <NotableScorers month={fundMonth.month} />
          <Closing fundMonth={fundMonth} figures={figures} terms={terms} />
        </>
      )}
    </>
  );
}
