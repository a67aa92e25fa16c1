import type { Overview, PublishedMonth } from '@charity/rules/contract/transparency';
import { totalsByCurrency } from '@charity/rules/fund/balances';
import { pledgedDays } from '@charity/rules/fund/pledge';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { PagedList } from '../../components/common/PagedList';
import { LastUpdated } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { Segmented } from '../../components/common/Segmented';
import { Column } from '../../components/common/Stack';
import { AllTimeCard } from '../../components/transparency/AllTimeCard';
import { CurrentShares } from '../../components/transparency/CurrentShares';
import { MonthEntry, UnpublishedEntry } from '../../components/transparency/MonthEntry';
import { useDeadline } from '../../hooks/useDeadline';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { TRANSPARENCY_KEY, useMonthPage, useTransparency } from '../../queries/transparency';
import { SPACE } from '../../theme/tokens';
import type { ScreenProps } from '../../types/navigation';
import { SampleNotice } from '../shell/SampleNotice';
import { Breaches } from './Breaches';
import { CheckItYourself } from './CheckItYourself';
import { FullCheck } from './FullCheck';
import { Partners } from './Partners';

const VIEWS = ['months', 'partners', 'check'] as const;

function CurrentMonth({ month }: { month: string }) {
  const { data } = useMonthPage(month);
  return data?.state === 'current' && <CurrentShares month={month} houses={data.houses} />;
}

function Totals({ overview, onOpenMonth }: { overview: Overview; onOpenMonth: (month: string) => void }) {
  const { t } = useTranslation();
  const { months, currentMonth, pledges = [] } = overview;
  const days = pledgedDays(pledges);
  return (
    <>
      {totalsByCurrency(months).map((totals) => (
        <AllTimeCard key={totals.currency} totals={totals} months={months} onOpen={onOpenMonth} />
      ))}
      <AppText variant="small" tone="muted">
        {t('common.fundWording')} {t('transparency.steering')}
      </AppText>
      {days !== null && <Notice icon="calendar" message={t('transparency.pledge.made', { count: days })} />}
      <Section title={t('transparency.monthByMonth')}>
        <CurrentMonth month={currentMonth} />
      </Section>
    </>
  );
}

export function TransparencyScreen({ navigation }: ScreenProps<'Transparency'>) {
  const { t } = useTranslation();
  const client = useQueryClient();
  const query = useTransparency();
  const deadlineFor = useDeadline();
  const [view, setView] = useState<(typeof VIEWS)[number]>('months');
  const { data } = query;
  useRefreshOnFocus(TRANSPARENCY_KEY);
  const entries = useMemo(
    () =>
      data &&
      [...data.months, ...data.unpublishedMonths.map((month) => ({ month }))].sort((a, b) =>
        a.month < b.month ? 1 : -1,
      ),
    [data],
  );
  const open = (month: string) => navigation.navigate('DonationMonth', { month });
  const refetch = () => client.refetchQueries({ queryKey: TRANSPARENCY_KEY, type: 'active' });

  const header = data && (
    <Column gap="md">
      <Segmented
        label={t('transparency.title')}
        options={VIEWS.map((value) => ({ value, label: t(`transparency.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <SampleNotice />
      <Breaches />
      {view !== 'partners' && data.months.length === 0 && (
        <Card>
          <EmptyState
            icon="receipt-outline"
            title={t('transparency.empty')}
            message={t('transparency.emptyHint')}
          />
        </Card>
      )}
      {view === 'months' && <Totals overview={data} onOpenMonth={open} />}
      {view === 'partners' && <Partners overview={data} onOpenMonth={open} />}
      {view === 'check' && data.months.length > 0 && (
        <>
          <FullCheck months={data.months} />
          <CheckItYourself />
        </>
      )}
    </Column>
  );

  return (
    <Screen title={t('transparency.title')} bare>
      <PagedList<PublishedMonth | { month: string }>
        query={{ ...query, refetch }}
        data={view === 'months' ? entries : []}
        keyExtractor={({ month }) => month}
        initialNumToRender={3}
        contentContainerStyle={{ gap: SPACE.md }}
        empty={null}
        ListHeaderComponent={header}
        ListFooterComponent={query.isRefetchError ? <LastUpdated atMs={query.dataUpdatedAt} /> : null}
        renderItem={({ item }) =>
          'hash' in item ? (
            <MonthEntry
              entry={item}
              deadline={deadlineFor(item.month)}
              onOpen={() => open(item.month)}
              onOpenProof={(sha256) => navigation.navigate('Proof', { month: item.month, sha256 })}
            />
          ) : (
            <UnpublishedEntry month={item.month} deadline={deadlineFor(item.month)} />
          )
        }
      />
    </Screen>
  );
}
