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

test('a subject is called by its name, and never by a piece of its id', () => {
  const id = '6f1c2b9e-8a47-4c55-9d3e-0b7a1f2c3d4e';
  const runner = { id, displayName: 'Sample Runner' };
  const describe = (known: object) => describeEntry({ ...entry, subject: id, details: {}, ...known });
  expect(
    describe({ action: 'activity_voided', runner, subjectName: '5.00 km run of 2027-01-14' }),
  ).toMatchObject({
    subject: { label: 'Sample Runner', to: `/runners/${id}` },
    facts: [['Activity', '5.00 km run of 2027-01-14']],
  });
  const others = [
    { action: 'program_edited', subject: 'first-5k', subjectName: 'First 5K' },
    { action: 'proof_taken_down', subject: 'f'.repeat(64), subjectName: 'receipt.pdf' },
    { action: 'activity_voided' },
    { action: 'account_suspended' },
  ];
  expect(others.map((known) => describe(known).subject.label)).toEqual([
    'First 5K',
    'receipt.pdf',
    'A deleted activity',
    'A deleted account',
  ]);
});
