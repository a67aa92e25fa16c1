import { month as monthField } from '@charity/rules/contract/fields';
import { getFundMonth } from '@charity/rules/contract/fund';
import { Navigate, useParams } from 'react-router';
import { StateBadge } from '../../components/fund/StateBadge';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useReply } from '../../queries/client';
import { formatMonth } from '../../utils/dates';
import { LostPage } from '../LostPage';
import { PublishedMonth } from '../published/PublishedMonth';
import { MonthFlow } from './MonthFlow';

function Month({ month }: { month: string }) {
  const { step } = useParams();
  const query = useReply(getFundMonth, { params: { month } });
  return (
    <Page
      title={formatMonth(month)}
      back={{ to: '/months', label: 'Months' }}
      badge={query.data && <StateBadge state={query.data.state} />}
    >
      <Loaded query={query}>
        {(fundMonth) => {
          if (fundMonth.state === 'running')
            return (
              <Notice>
                Runners are still earning points. Come back once the month has ended, at midnight UTC, to
                enter its revenue and close it.
              </Notice>
            );
          if (fundMonth.state !== 'published' || !fundMonth.published)
            return <MonthFlow fundMonth={fundMonth} />;
          if (step) return <Navigate to={`/months/${month}`} replace />;
          return <PublishedMonth fundMonth={fundMonth} page={fundMonth.published} />;
        }}
      </Loaded>
    </Page>
  );
}

export function MonthPage() {
  const month = monthField.safeParse(useParams().month).data;
  return month ? <Month key={month} month={month} /> : <LostPage />;
}
