import type { BoardRow, BoardScope } from '@charity/rules/contract/leaderboards';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewToken } from 'react-native';
import { Podium } from '../../components/boards/Podium';
import { RankRow } from '../../components/boards/RankRow';
import { Divider } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { LastUpdated } from '../../components/common/QueryView';
import { Column } from '../../components/common/Stack';
import { useAccountId } from '../../hooks/useAccountId';
import { useRunnerBoard } from '../../queries/leaderboards';
import { loadedAtMs } from '../../queries/pageAge';
import { GUTTER, SPACE } from '../../theme/tokens';
import { RunnerDialog } from '../social/RunnerDialog';

const PODIUM_PLACES = 3;
const ANY_PART = { itemVisiblePercentThreshold: 1 };

/** A runner who moves between two page loads would otherwise be listed twice. */
const oncePerRunner = (rows: BoardRow[]) => [...new Map(rows.map((row) => [row.user.id, row])).values()];

export function RunnerBoard({
  scope,
  pastMonth,
}: {
  scope: Exclude<BoardScope, 'houses'>;
  pastMonth?: string;
}) {
  const { t } = useTranslation();
  const accountId = useAccountId();
  const query = useRunnerBoard(scope, pastMonth);
  const [chosen, setChosen] = useState<BoardRow['user']>();
  // By place and not by runner: the list does not report again when a refresh only reorders its rows.
  const [placesInView, setPlacesInView] = useState<ViewToken['index'][]>([]);
  const watchPlaces = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setPlacesInView(viewableItems.map(({ index }) => index)),
    [],
  );

  const own = query.data?.pages[0]?.own;
  const rows = oncePerRunner(query.data?.pages.flatMap((page) => page.rows) ?? []);
  const listed = rows.slice(PODIUM_PLACES);
  const showsOwnRow = placesInView.includes(listed.findIndex(({ user }) => user.id === accountId));
  const header = query.data && (
    <Column gap="lg" style={{ marginBottom: SPACE.sm }}>
      <LastUpdated atMs={loadedAtMs(query)} />
      {rows.length > 0 && (
        <Podium rows={rows.slice(0, PODIUM_PLACES)} ownId={accountId} onChoose={setChosen} />
      )}
    </Column>
  );
  const nobody = pastMonth
    ? { title: t('boards.noPointsThen') }
    : { title: t('boards.emptyTitle'), message: t('boards.noPoints') };
  return (
    <>
      <PagedList
        query={query}
        data={listed}
        keyExtractor={(row) => row.user.id}
        renderItem={({ item }) => (
          <RankRow row={item} isOwn={item.user.id === accountId} onChoose={setChosen} />
        )}
        viewabilityConfig={ANY_PART}
        onViewableItemsChanged={watchPlaces}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        empty={rows.length > 0 ? null : <EmptyState icon="podium-outline" {...nobody} />}
      />
      {own && !showsOwnRow && (
        <View testID="own-rank" style={{ paddingHorizontal: GUTTER, paddingVertical: SPACE.sm }}>
          <RankRow row={own} isOwn />
        </View>
      )}
      {chosen && <RunnerDialog user={chosen} onClose={() => setChosen(undefined)} />}
    </>
  );
}
