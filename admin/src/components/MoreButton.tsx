import { Button } from './Button';

interface Props {
  pages: { hasNextPage: boolean; isFetching: boolean; fetchNextPage: () => Promise<unknown> };
}

export function MoreButton({ pages }: Props) {
  if (!pages.hasNextPage) return null;
  return (
    <div className="actions">
      <Button isBusy={pages.isFetching} onClick={() => void pages.fetchNextPage()}>
        Show older
      </Button>
    </div>
  );
}
