import { dateOrder, type ImportPreview } from '@charity/rules/contract/subscribers';
import { useState, type ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Failure } from '../../components/Failure';
import { Notice } from '../../components/Notice';
import { countOf } from '../../utils/words';
import { describePeriod } from './PeriodRow';
import type { useImport } from './useImport';

const ROWS_AT_FIRST = 100;
const ORDER_NAMES = { day_first: 'Day first', month_first: 'Month first' };

function FileRows<Item extends { row: number }>(props: {
  title: string;
  items: Item[];
  children: (item: Item) => ReactNode;
}) {
  const { title, items, children } = props;
  const [showsAll, setShowsAll] = useState(items.length <= ROWS_AT_FIRST);
  if (items.length === 0) return null;
  return (
    <div className="stack close">
      <h3>{title}</h3>
      <ul className="rows long small" aria-label={title} tabIndex={0}>
        {items.slice(0, showsAll ? undefined : ROWS_AT_FIRST).map((item) => (
          <li key={item.row}>
            <span className="second">Row {item.row}:</span> {children(item)}
          </li>
        ))}
      </ul>
      {!showsAll && (
        <div className="actions">
          <Button onClick={() => setShowsAll(true)}>Show all {countOf(items.length, 'row')}</Button>
        </div>
      )}
    </div>
  );
}

const Problems = ({ problems }: ImportPreview) => (
  <FileRows title="Left out" items={problems}>
    {({ message }) => message}
  </FileRows>
);

const Matches = ({ periods }: ImportPreview) => (
  <FileRows title="To import" items={periods}>
    {({ member, ...period }) => (
      <>
        <strong>
          <bdi>{member.displayName}</bdi>
        </strong>{' '}
        @{member.username} · {describePeriod(period)}
        {period.reference && ' · '}
        <bdi>{period.reference}</bdi>
      </>
    )}
  </FileRows>
);

export function FilePreview({ read, preview, record, sentCount }: ReturnType<typeof useImport>) {
  if (!preview.isSuccess) return null;
  const { data, variables } = preview;
  const { periods, problems, repeatCount } = data;
  if (record.isSuccess) {
    const { addedCount, skippedCount } = record.data;
    return (
      <>
        <Notice tone="good">
          Imported {countOf(addedCount, 'paid period')}.{' '}
          {skippedCount > 0 &&
            `Skipped ${countOf(skippedCount, 'row')} already recorded, or whose account is gone. `}
          {problems.length > 0 && 'Correct the rows that were left out, then choose the whole file again.'}
        </Notice>
        <Problems {...data} />
      </>
    );
  }
  return (
    <>
      <div className="stack tight">
        <div className="line" role="status">
          <strong>
            <bdi>{variables.file.name}</bdi>
          </strong>
          <Badge tone={periods.length > 0 ? 'good' : 'info'}>
            {countOf(periods.length, 'row')} to import
          </Badge>
          {repeatCount > 0 && <Badge>{countOf(repeatCount, 'row')} already recorded or repeated</Badge>}
          {problems.length > 0 && <Badge tone="bad">{countOf(problems.length, 'row')} left out</Badge>}
        </div>
        <p className="second small">{data.notes.join(' ')}</p>
      </div>
      {data.hasAmbiguousDates && (
        <div className="chips line" role="group" aria-label="The order of dates">
          Dates are written
          {dateOrder.options.map((order) => (
            <Button
              key={order}
              aria-pressed={order === data.dateOrder}
              disabled={record.isPending}
              onClick={() => read(variables.file, order)}
            >
              {ORDER_NAMES[order]}
            </Button>
          ))}
        </div>
      )}
      <Problems {...data} />
      <Matches {...data} />
      <Failure error={record.error} onCaughtUp={record.reset} />
      {record.isPending && <progress aria-label="Importing" value={sentCount} max={periods.length} />}
      {periods.length > 0 && (
        <div className="actions">
          <Button look="main" isBusy={record.isPending} onClick={() => record.mutate(periods)}>
            Import {countOf(periods.length, 'period')}
          </Button>
        </div>
      )}
    </>
  );
}
