interface Props {
  label: string;
  before: string | null;
  after: string | null;
}

/** One changed value, as an item of a list. Null stands for "none". */
export function OldAndNew({ label, before, after }: Props) {
  return (
    <li className="small">
      <span className="second">
        {label}: <bdi>{before ?? 'none'}</bdi> →{' '}
      </span>
      <strong>
        <bdi>{after ?? 'none'}</bdi>
      </strong>
    </li>
  );
}
