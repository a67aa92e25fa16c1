import { expect, test } from 'vitest';
import { rebase } from './rebase';

const base = { rate: '10', partner: { name: 'A', website: '' }, proofs: ['one'] };

test("typed fields win, and the others follow a colleague's save", () => {
  const typed = { ...base, partner: { name: 'B', website: '' } };
  const latest = { rate: '12', partner: { name: 'C', website: 'c.org' }, proofs: ['two'] };
  expect(rebase(base, typed, latest)).toEqual({ ...latest, partner: { name: 'B', website: 'c.org' } });
});

test('an emptied field and an emptied list stay empty', () => {
  const typed = { ...base, rate: '', proofs: [] };
  expect(rebase(base, typed, base)).toEqual(typed);
});

test('entries kept by a release whose form had other fields still open', () => {
  expect(rebase({ rate: '10', gone: '' }, { rate: '11', gone: 'x' }, base)).toEqual({ ...base, rate: '11' });
});

const session = (sessionId: string, km = '5', notes = '') => ({ sessionId, km, notes });
const [a, b, c] = ['a', 'b', 'c'].map((id) => session(id));

test.each([
  [
    'edits to different items',
    [session('a', '6'), b],
    [a, session('b', '7')],
    [session('a', '6'), session('b', '7')],
  ],
  [
    'edits to different fields of one item',
    [session('a', '6'), b],
    [session('a', '5', 'Slow'), b],
    [session('a', '6', 'Slow'), b],
  ],
  ['an addition on each side', [a, b, session('')], [a, b, c], [a, b, c, session('')]],
  ['a removal on each side', [b], [a, c], [c]],
  ['an edit to what a colleague removed', [session('a', '6'), b], [b], [b, session('a', '6')]],
  ["a colleague's edit to what was removed", [b], [session('a', '7'), b], [session('a', '7'), b]],
])('a list keeps %s', (_, typed, latest, merged) => {
  expect(rebase([a, b], typed, latest)).toEqual(merged);
});
