import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, type FlatListProps } from 'react-native';
import { SPACE } from '../../theme/tokens';
import { Button } from './Button';
import { ErrorState } from './EmptyState';
import { PAGE_PADDING } from './Screen';
import { Skeleton } from './Skeleton';
import { usePullToRefresh } from './usePullToRefresh';

/** What `useQuery` or `useInfiniteQuery` returns. */
interface ListQuery {
  data: unknown;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
  hasNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface Props<Item> extends FlatListProps<Item> {
  query: ListQuery;
  empty: ReactElement | null;
}

/** A virtualised list with its loading, empty, offline and error states. Put it in a bare Screen. */
export function PagedList<Item>({ query, empty, contentContainerStyle, ...list }: Props<Item>) {
  const { t } = useTranslation();
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage?.();
  };
  const unloaded = query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Skeleton />;
  const more = query.error ? (
    <Button label={t('common.retry')} look="text" onPress={loadMore} />
  ) : (
    <Skeleton heights={[56]} label={t('common.loadingMore')} />
  );
  return (
    <FlatList
      contentContainerStyle={[PAGE_PADDING, { flexGrow: 1 }, contentContainerStyle]}
      keyboardShouldPersistTaps="handled"
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      windowSize={7}
      refreshControl={usePullToRefresh(query.refetch)}
      onEndReached={query.error ? undefined : loadMore}
      ListEmptyComponent={query.data === undefined ? unloaded : empty}
      ListFooterComponent={query.hasNextPage ? more : null}
      ListFooterComponentStyle={{ marginTop: SPACE.md }}
      {...list}
    />
  );
}
