import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { PagedList } from '../../components/common/PagedList';
import { LastUpdated } from '../../components/common/QueryView';
import { HouseShare } from '../../components/house/HouseShare';
import { useHouseTotals } from '../../queries/leaderboards';
import { useMe } from '../../queries/me';
import { usePalette } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';

export function HousesBoard({ pastMonth }: { pastMonth?: string }) {
  const { t } = useTranslation();
  const { houseId } = useMe();
  const palette = usePalette();
  const query = useHouseTotals(pastMonth);
  const houses = [...(query.data?.houses ?? [])].sort((a, b) => b.points - a.points);
  const note = houses[0]?.points
    ? `${t('boards.housesNote')} ${t('common.fundWording')}`
    : t(pastMonth ? 'boards.noPointsThen' : 'boards.noPoints');
  return (
    <PagedList
      query={query}
      data={houses}
      keyExtractor={(total) => total.houseId}
      empty={null}
      contentContainerStyle={{ gap: SPACE.md }}
      ListHeaderComponent={query.data && <LastUpdated atMs={query.dataUpdatedAt} />}
      ListFooterComponent={query.data && <Notice message={note} />}
      ListFooterComponentStyle={undefined}
      renderItem={({ item }) => (
        <Card style={item.houseId === houseId && { borderColor: palette.houses[houseId] }}>
          {item.houseId === houseId && (
            <AppText variant="section" color={palette.houses[houseId]}>
              {t('boards.yourHouse')}
            </AppText>
          )}
          <HouseShare total={item} />
        </Card>
      )}
    />
  );
}
