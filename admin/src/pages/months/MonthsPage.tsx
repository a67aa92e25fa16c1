import type { ReplyOf } from '@charity/rules/contract/endpoint';
import {
  getFundSettings,
  listFundMonths,
  type FundSettings,
  type MonthState,
} from '@charity/rules/contract/fund';
import { isZero } from '@charity/rules/fund/money';
import { Badge } from '../../components/Badge';
import { StateBadge } from '../../components/fund/StateBadge';
import { LinkButton } from '../../components/LinkButton';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { RowLink } from '../../components/RowLink';
import { useReply } from '../../queries/client';
import { formatDay, formatMonth } from '../../utils/dates';
import { moneyIn } from '../../utils/words';

type Listed = ReplyOf<typeof listFundMonths>['months'][number];

const NEXT_STEPS: Partial<Record<MonthState, string>> = {
  running: 'It can be closed once it has ended, at midnight UTC.',
  open: 'Enter its revenue, check the split, then close it.',
  closed: 'Record its payments and their proofs, then publish it.',
};

const isComplete = ({ partners, ...rates }: FundSettings) =>
  ![...Object.values(rates), ...Object.values(partners)].includes(null);

function MonthRow({ month, state, published, deadline }: Listed) {
  const money = moneyIn(published?.currency ?? 'EUR');
  const revision = published && published.revision > 1 ? ` · revision ${published.revision}` : '';
  const detail = published ? `${money(published.paid)} donated${revision}` : NEXT_STEPS[state];
  return (
    <RowLink to={month} title={formatMonth(month)} detail={detail}>
      {published && !isZero(published.shortfall) && (
        <Badge tone="caution">{money(published.shortfall)} to pay</Badge>
      )}
      {deadline && (
        <Badge tone={deadline.isLate ? 'bad' : 'info'}>
          {deadline.isLate ? 'Late: was due' : 'Due'} by {formatDay(deadline.dueOn)}
        </Badge>
      )}
      <StateBadge state={state} />
    </RowLink>
  );
}

export function MonthsPage() {
  const months = useReply(listFundMonths);
  const settings = useReply(getFundSettings).data;
  return (
    <Page
      title="Months"
      intro="Each month goes from revenue to a split, to payments and their proofs, to a statement that anyone can check."
    >
      {settings && !isComplete(settings) && (
        <Notice
          tone="caution"
          action={
            <LinkButton look="main" to="/settings">
              Open settings
            </LinkButton>
          }
        >
          Before the first month can close, set the rates, the direct amount and each House’s partner charity.
        </Notice>
      )}
      <Loaded query={months}>
        {(reply) => (
          <ul className="card flush rows">
            {reply.months.map((listed) => (
              <MonthRow key={listed.month} {...listed} />
            ))}
          </ul>
        )}
      </Loaded>
    </Page>
  );
}
