import { id } from '@charity/rules/contract/fields';
import { invalid } from './refusals';

/** A place in a list that runs downward by a number (an instant, or points) and then by id. */
interface Place {
  key: number;
  id: string;
}

const BEFORE_FIRST: Place = { key: 10 ** 14, id: 'ffffffff-ffff-ffff-ffff-ffffffffffff' };

export function readCursor(cursor: string | undefined): Place {
  if (!cursor) return BEFORE_FIRST;
  const [, key, placeId] = /^(\d{1,14})_(.+)$/.exec(cursor) ?? [];
  const parsed = id.safeParse(placeId);
  if (!parsed.success) throw invalid('cursor', 'Use the nextCursor of the page before.');
  return { key: Number(key), id: parsed.data };
}

/** Takes one row more than a page, which shows whether there is another. */
export function pageOf<Row>(rows: Row[], pageSize: number, placeOf: (row: Row) => Place) {
  const last = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  const place = last && placeOf(last);
  return { rows: rows.slice(0, pageSize), nextCursor: place ? `${place.key}_${place.id}` : null };
}
