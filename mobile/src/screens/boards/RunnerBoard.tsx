import type { BoardRow, BoardScope } from '@charity/rules/contract/leaderboards';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BoardCaption } from '../../components/boards/BoardCaption';
import { Podium } from '../../components/boards/Podium';
import { RankRow } from '../../components/boards/RankRow';
import { Divider } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Column } from '../../components/common/Stack';
import { useAccountId } from '../../hooks/useAccountId';
import { useRunnerBoard } from '../../queries/leaderboards';
import { GUTTER, SPACE } from '../../theme/tokens';

const PODIUM_PLACES = 3;

/** A runner who moves between two page loads would otherwise be listed twice. */
const oncePerRunner = (rows: BoardRow[]) => [...new Map(rows.map((row) => [row.user.id, row])).values()];

export function RunnerBoard({ scope }: { scope: Exclude<BoardScope, 'houses'> }) {
  const { t } = useTranslation();
  const accountId = useAccountId();
  const query = useRunnerBoard(scope);
  const first = query.data?.pages[0];
  const rows = oncePerRunner(query.data?.pages.flatMap((page) => page.rows) ?? []);
  const header = first && (
    <Column gap="lg" style={{ marginBottom: SPACE.sm }}>
      <BoardCaption month={first.month} updatedAtMs={query.dataUpdatedAt} />
      {rows.length > 0 && <Podium rows={rows.slice(0, PODIUM_PLACES)} />}
    </Column>
  );
  return (
    <>
      <PagedList
        query={query}
        data={rows.slice(PODIUM_PLACES)}
        keyExtractor={(row) => row.user.id}
        renderItem={({ item }) => <RankRow row={item} isOwn={item.user.id === accountId} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        empty={
          rows.length > 0 ? null : (
            <EmptyState icon="podium-outline" title={t('boards.emptyTitle')} message={t('boards.noPoints')} />
          )
        }
      />
      {first?.own && (
        <View testID="own-rank" style={{ paddingHorizontal: GUTTER, paddingVertical: SPACE.sm }}>
          <RankRow row={first.own} isOwn />
        </View>
      )}
    </>
  );
}
