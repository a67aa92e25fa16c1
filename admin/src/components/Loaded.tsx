import type { ReactNode } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';

interface Props<Data> {
  query: {
    data: Data | undefined;
    error: Error | null;
    isFetching: boolean;
    refetch: () => Promise<unknown>;
  };
  children: (data: Data) => ReactNode;
}

export function Loaded<Data>({ query: { data, error, isFetching, refetch }, children }: Props<Data>) {
  const retry = (
    <Button isBusy={isFetching} onClick={() => void refetch()}>
      Try again
    </Button>
  );
  return (
    <>
      {error && (
        <Notice tone="bad" action={retry}>
          {error.message}
        </Notice>
      )}
      {data !== undefined && children(data)}
      {data === undefined && !error && (
        <div className="skeleton" role="status">
          <span className="unseen">Loading…</span>
        </div>
      )}
    </>
  );
}
