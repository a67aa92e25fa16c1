import { houseShares } from '@charity/rules/scoring/share';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { LastUpdated } from '../../components/common/QueryView';
import { Skeleton } from '../../components/common/Skeleton';
import { MonthHero } from '../../components/home/MonthHero';
import { HouseShare } from '../../components/house/HouseShare';
import { useHousePoints, useMonthTotals } from '../../hooks/useLocalTotals';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { errorMessage } from '../../i18n/errorMessage';
import { useMe } from '../../queries/me';
import { SCORING_BASIS_KEY } from '../../services/storedBasis';

/** A failure stays small here, so that Start is never pushed off the screen. */
function Unloaded({
  query,
  title,
  height,
}: {
  query: { error: unknown; refetch: () => Promise<unknown> };
  title: string;
  height: number;
}) {
  const { t } = useTranslation();
  if (!query.error) return <Skeleton heights={[height]} />;
  return (
    <Notice title={title} message={errorMessage(query.error)}>
      <Button label={t('common.retry')} look="secondary" size="small" onPress={() => void query.refetch()} />
    </Notice>
  );
}

export function MonthPoints() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { query, totals } = useMonthTotals();
  if (!totals) return <Unloaded query={query} title={t('home.pointsFailed')} height={158} />;
  return <MonthHero totals={totals} onPress={() => navigate('MyPoints')} />;
}

export function OwnHouseShare() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { houseId } = useMe();
  const { query, housePoints, asOfMs } = useHousePoints();
  useRefreshOnFocus(SCORING_BASIS_KEY);
  const total = housePoints && houseShares(housePoints).find((house) => house.houseId === houseId);
  if (!total) return <Unloaded query={query} title={t('home.shareFailed')} height={134} />;
  return (
    <Card onPress={() => navigate('Tabs', { screen: 'Leaderboards', params: { scope: 'houses' } })}>
      <HouseShare total={total} />
      <AppText variant="small" tone="faint">
        {t('home.shareCaption')}
      </AppText>
      {query.isError && asOfMs !== undefined && <LastUpdated atMs={asOfMs} />}
    </Card>
  );
}
