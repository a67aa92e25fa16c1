import { serializeCache } from './cachePersister';

const query = (name, data, dataUpdatedAt, rest = {}) => ({
  queryKey: [name],
  state: { data, dataUpdatedAt, status: 'success' },
  ...rest,
});
const stored = (queries) => JSON.parse(serializeCache({ clientState: { queries } })).clientState.queries;

test('a full cache keeps what Home needs, then the most recent', () => {
  const big = 'x'.repeat(200_000);
  const kept = stored([
    query('me', big, 1, { meta: { essential: true } }),
    query('old', big, 2),
    query('new', big, 3),
  ]);
  expect(kept.map(({ queryKey }) => queryKey[0])).toEqual(['me', 'new']);
});

test('a long list is stored as its first pages', () => {
  const pages = [1, 2, 3, 4, 5];
  expect(stored([query('list', { pages, pageParams: pages }, 1)])[0].state.data).toEqual({
    pages: [1, 2, 3],
    pageParams: [1, 2, 3],
  });
});
