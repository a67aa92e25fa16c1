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
