import { Button } from './Button';

interface Props {
  pages: { hasNextPage: boolean; isFetching: boolean; fetchNextPage: () => Promise<unknown> };
  label?: string;
}

export function MoreButton({ pages, label = 'Show older' }: Props) {
  if (!pages.hasNextPage) return null;
  return (
    <div className="actions">
      <Button isBusy={pages.isFetching} onClick={() => void pages.fetchNextPage()}>
        {label}
      </Button>
    </div>
  );
}
