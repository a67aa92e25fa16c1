import { monthOf } from '@charity/rules/months';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PointsRow } from '../../components/activities/PointsRow';
import { MonthSelector } from '../../components/boards/MonthSelector';
import { AppText } from '../../components/common/AppText';
import { Card, Divider } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { PagedList } from '../../components/common/PagedList';
import { LastUpdated } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { Column } from '../../components/common/Stack';
import { StatRow } from '../../components/common/StatRow';
import { useForgetDeepPages, useMergedPages } from '../../hooks/useActivities';
import { useMonthTotals } from '../../hooks/useLocalTotals';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../i18n/useFormat';
import { loadedAtMs } from '../../queries/pageAge';
import { POINTS_KEY, useMyPoints } from '../../queries/points';
import { SPACE } from '../../theme/tokens';
import { HowPointsWorkLink } from './HowPointsWorkLink';
import { useOpenActivity } from './useOpenActivity';

function Totals({ totals }: { totals: { points: number; distanceM: number; activityCount: number } }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Column accessible>
        <AppText variant="section" tone="faint" centered>
          {t('activities.myPoints.total')}
        </AppText>
        <AppText variant="display" tone="accent" centered testID="month-total">
          {format.integer(totals.points)}
          <AppText variant="stat" tone="faint">{` ${t('common.pts')}`}</AppText>
        </AppText>
      </Column>
      <StatRow
        stats={[
          { label: t('common.distance'), value: format.distance(totals.distanceM) },
          {
            label: t('activities.myPoints.activities', { count: totals.activityCount }),
            value: format.integer(totals.activityCount),
          },
        ]}
      />
      <HowPointsWorkLink />
    </Card>
  );
}

export function MyPointsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenActivity();
  const deviceMonth = monthOf(useNow(60_000));
  // The server says which month it is, and Home shares that query.
  const serverMonth = useMyPoints().data?.pages[0]?.month ?? deviceMonth;
  const [chosen, setChosen] = useState<string>();
  const month = chosen ?? serverMonth;
  const { query, totals } = useMonthTotals(month === serverMonth ? undefined : month);
  const merged = useMergedPages(query.data?.pages);
  const lines = useMemo(() => merged.filter((line) => line.month === month), [merged, month]);
  useForgetDeepPages(POINTS_KEY);

  return (
    <Screen bare title={t('activities.myPoints.title')}>
      <MonthSelector
        month={month}
        latest={deviceMonth > serverMonth ? deviceMonth : serverMonth}
        onChange={setChosen}
      />
      <PagedList
        key={month}
        query={query}
        data={lines}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PointsRow activity={item} onOpen={open} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Column gap="sm" style={{ marginBottom: SPACE.xs }}>
            {totals && <Totals totals={totals} />}
            {totals && query.isError && <LastUpdated atMs={loadedAtMs(query)} />}
            {totals?.isEstimate && (
              <Notice tone="caution" icon="cloud-upload" message={t('activities.sync.counted')} />
            )}
          </Column>
        }
        empty={
          <EmptyState
            icon="star-outline"
            title={t('activities.myPoints.empty', { month: format.month(month) })}
            message={t('activities.myPoints.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
