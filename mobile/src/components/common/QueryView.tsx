import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { AppText } from './AppText';
import { ErrorState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => Promise<unknown> };
  /** The heights of the skeleton's blocks. */
  skeleton?: number[];
  children: (data: Data) => ReactNode;
}

/** Cached data wins over a failed refresh; with none, it shows the loading, offline or error state. */
export function QueryView<Data>({ query, skeleton, children }: Props<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <Skeleton heights={skeleton} />
  );
}

export function LastUpdated({ atMs }: { atMs: number }) {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" tone="faint" centered>
      {t('common.lastUpdated', { time: useFormat().dateTime(atMs) })}
    </AppText>
  );
}
