import { expect, test } from 'vitest';
import { describeEntry } from './describeEntry';

const entry = { id: 1, at: '2027-01-15T12:00:00Z', operatorEmail: 'admin@example.com' };

test('a change lists only the values that differ, and never the id "sick"', () => {
  const before = { version: 1, baseSharePct: '10', directAmount: '1.00', partners: { sick: null } };
  const after = {
    version: 2,
    baseSharePct: '12',
    directAmount: '1.00',
    partners: { sick: { name: 'Visits' } },
  };
  expect(
    describeEntry({ ...entry, action: 'fund_settings_changed', subject: 'fund', details: { before, after } }),
  ).toEqual({
    title: 'Fund settings changed',
    subject: { label: 'Settings', to: '/settings' },
    changes: [
      { label: 'Base rate (%)', before: '10', after: '12' },
      { label: 'Partners, Care House, name', before: null, after: 'Visits' },
    ],
    facts: [],
  });
});

test('something new lists all of its values, with typed text as it was typed', () => {
  const after = {
    id: 'x',
    houseId: 'sick',
    reference: 'water',
    proofs: [{ fileName: 'a.pdf', sha256: 'f'.repeat(64) }],
  };
  const described = describeEntry({
    ...entry,
    action: 'payment_saved',
    subject: '2026-12',
    details: { before: null, after },
  });
  expect(described.subject).toEqual({ label: 'December 2026', to: '/months/2026-12' });
  expect(described.facts).toEqual([
    ['House', 'Care House'],
    ['Reference', 'water'],
    ['Proofs', 'a.pdf (ffffffff)'],
  ]);
});
