import type { PublishedMonth } from '@charity/rules/contract/transparency';
import { totalsByCurrency } from '@charity/rules/fund/balances';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { LastUpdated } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { Column } from '../../components/common/Stack';
import { AllTimeCard } from '../../components/transparency/AllTimeCard';
import { CurrentShares } from '../../components/transparency/CurrentShares';
import { MonthEntry, UnpublishedEntry } from '../../components/transparency/MonthEntry';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { TRANSPARENCY_KEY, useMonthPage, useTransparency } from '../../queries/transparency';
import { SPACE } from '../../theme/tokens';
import type { ScreenProps } from '../../types/navigation';
import { SampleNotice } from '../shell/SampleNotice';
import { CheckItYourself } from './CheckItYourself';

function CurrentMonth({ month }: { month: string }) {
  const { data } = useMonthPage(month);
  return data?.state === 'current' && <CurrentShares month={month} houses={data.houses} />;
}

interface OverviewProps {
  months: PublishedMonth[];
  currentMonth: string;
  onOpen: (month: string) => void;
}

function Overview({ months, currentMonth, onOpen }: OverviewProps) {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <SampleNotice />
      {totalsByCurrency(months).map((totals) => (
        <AllTimeCard key={totals.currency} totals={totals} months={months} onOpen={onOpen} />
      ))}
      {months.length === 0 && (
        <Card>
          <EmptyState
            icon="receipt-outline"
            title={t('transparency.empty')}
            message={t('transparency.emptyHint')}
          />
        </Card>
      )}
      <AppText variant="small" tone="muted">
        {t('common.fundWording')} {t('transparency.steering')}
      </AppText>
      <Section title={t('transparency.monthByMonth')}>
        <CurrentMonth month={currentMonth} />
      </Section>
    </Column>
  );
}

export function TransparencyScreen({ navigation }: ScreenProps<'Transparency'>) {
  const { t } = useTranslation();
  const client = useQueryClient();
  const query = useTransparency();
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

  return (
    <Screen title={t('transparency.title')} bare>
      <PagedList<PublishedMonth | { month: string }>
        query={{ ...query, refetch }}
        data={entries}
        keyExtractor={({ month }) => month}
        initialNumToRender={3}
        contentContainerStyle={{ gap: SPACE.md }}
        empty={null}
        ListHeaderComponent={
          data && <Overview months={data.months} currentMonth={data.currentMonth} onOpen={open} />
        }
        ListFooterComponentStyle={null}
        ListFooterComponent={
          <Column gap="md">
            {Boolean(data?.months.length) && <CheckItYourself />}
            {query.isRefetchError && <LastUpdated atMs={query.dataUpdatedAt} />}
          </Column>
        }
        renderItem={({ item }) =>
          'hash' in item ? (
            <MonthEntry
              entry={item}
              onOpen={() => open(item.month)}
              onOpenProof={(sha256) => navigation.navigate('Proof', { month: item.month, sha256 })}
            />
          ) : (
            <UnpublishedEntry month={item.month} />
          )
        }
      />
    </Screen>
  );
}
