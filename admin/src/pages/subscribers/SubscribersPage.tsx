import { listPaidPeriods } from '@charity/rules/contract/subscribers';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { MoreButton } from '../../components/MoreButton';
import { Page } from '../../components/Page';
import { reread, usePages } from '../../queries/client';
import { ImportCard } from './ImportCard';
import { PeriodRow } from './PeriodRow';

export function SubscribersPage() {
  const query = usePages(listPaidPeriods, (cursor) => [{ query: { cursor } }]);
  return (
    <Page
      title="Subscribers"
      intro="A member gets their plan once you record its payment: from a file here, or on their own page. Prices and payment links are in Settings."
    >
      <ImportCard />
      <Card title="Paid periods">
        <Loaded query={query}>
          {({ pages }) => (
            <ul className="rows">
              {pages[0]?.periods.length === 0 && (
                <li className="second">None yet. Import your first payments above.</li>
              )}
              {pages
                .flatMap(({ periods }) => periods)
                .map(({ member, ...period }) => (
                  <PeriodRow
                    key={period.id}
                    period={period}
                    member={member}
                    onRemoved={() => reread(listPaidPeriods)}
                  />
                ))}
            </ul>
          )}
        </Loaded>
        <MoreButton pages={query} />
      </Card>
    </Page>
  );
}
