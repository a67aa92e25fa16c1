import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { balancesOf, differencesOf, totalsByCurrency } from './balances';
import { changesBetween } from './changes';
import { checkSums, verdictOn } from './checkSums';
import { publishBlockers, type Draft } from './draft';
import { hashOf, statement, statementText, type Statement } from './statement';
import { paidDraft, sampleFigures, samplePayment, unpaidDraft } from './testing/sampleMonth';

const paid = sampleFigures(paidDraft);
const shortDraft: Draft = {
  ...paidDraft,
  payments: [
    samplePayment('orphan', '30.00'),
    samplePayment('water', '50.00'),
    samplePayment('nature', '33.33'),
  ],
};

describe("a statement's text", () => {
  const stated: Statement = {
    ...paid,
    format: 1,
    sequence: 1,
    previousHash: null,
    month: '2026-12',
    revision: 1,
    kind: 'original',
    reason: 'Reçu 🌍',
    publishedAt: '2027-01-05T10:00:00.000Z',
  };
  const text = statementText(stated);

  test('has sorted keys and nothing but its own fields', () => {
    expect(text).toMatch(/^\{"currency":"EUR","differenceReasons":\{"nature":null,"orphan"/);
    expect(statementText({ ...stated, hash: 'extra' } as Statement)).toBe(text);
  });

  test('hashes as any SHA-256 tool would', () => {
    expect(hashOf(text)).toBe(createHash('sha256').update(text).digest('hex'));
  });

  test('lets a device tell a sound month from an altered one', () => {
    const sent = { ...stated, hash: hashOf(text), totalDonated: '106.00' };
    expect(verdictOn(sent)).toBe('sound');
    expect(verdictOn({ ...sent, totalDonated: '206.00' })).toBe('wrong_sums');
    expect(verdictOn({ ...sent, reason: 'Reworded' })).toBe('wrong_hash');
    expect(verdictOn({ ...sent, format: 3 as 1 })).toBe('unknown_format');
  });

  test('holds no hidden figure and no file name', () => {
    expect(text).not.toMatch(/900|200\.00|Pct|subscribers|iban/);
  });
});

test('a statement published in format 1 still opens, adds up and keeps its hash', () => {
  const published = readFileSync(new URL('fixtures/statement-format-1.txt', import.meta.url), 'utf8');
  const opened = statement.parse(JSON.parse(published));
  expect(hashOf(statementText(opened))).toBe(
    '7300c74c5137808e76933cd2f047ccb21a5f799dcdb1aa721a655ee351c8d147',
  );
  expect(checkSums(opened)).toEqual([]);
});

test("one House's surplus does not hide another's shortfall", () => {
  const { houses, total } = balancesOf(sampleFigures(shortDraft));
  expect(houses.water).toEqual({ owed: '39.33', paid: '50.00', shortfall: '0.00', surplus: '10.67' });
  expect(total).toEqual({ owed: '106.00', paid: '113.33', shortfall: '3.34', surplus: '10.67' });
});

test('all-time totals keep currencies apart', () => {
  expect(totalsByCurrency([paid, { ...paid, currency: 'GBP' }, paid])).toMatchObject([
    { currency: 'EUR', paid: '212.00', monthCount: 2, paidPerHouse: { water: '78.66' } },
    { currency: 'GBP', paid: '106.00', monthCount: 1 },
  ]);
});

describe('redoing the sums', () => {
  const shown = sampleFigures({ ...paidDraft, showRevenue: true });

  test('finds nothing in honest figures', () => {
    expect([...checkSums(paid), ...checkSums(shown)]).toEqual([]);
  });

  test.each([
    [{ ...paid, perHouse: { ...paid.perHouse, orphan: '33.33' } }, "Orphan House's share is stated as 33.33"],
    [{ ...shown, poolAmount: '99.00' }, 'the pool is stated as 99.00 but works out as 100.00'],
    [{ ...shown, solidaireDirect: { ...paid.solidaireDirect, water: '4.00' } }, 'direct donation'],
    [sampleFigures(shortDraft), 'owed 33.34 and paid 30.00, with no reason'],
    [{ ...paid, payments: paid.payments.map((payment) => ({ ...payment, proofs: [] })) }, 'has no proof'],
    [{ ...paid, poolAmount: '100.001' }, 'at most 2 decimals'],
  ])('names what is wrong (%#)', (stated, finding) => {
    expect(checkSums(stated).join()).toContain(finding);
  });
});

describe('what blocks publishing', () => {
  const codes = (entered: Draft, published = false) =>
    publishBlockers(entered, sampleFigures(entered), published ? paid : null).map(({ code }) => code);

  test('a payment is needed for each House that is owed something', () => {
    expect(codes(unpaidDraft)).toEqual(['payment_missing', 'payment_missing', 'payment_missing']);
    expect(codes(paidDraft)).toEqual([]);
  });

  test('a difference either way needs a reason, and a payment a proof', () => {
    expect(codes(shortDraft)).toEqual(['difference_unexplained', 'difference_unexplained']);
    const differenceReasons = { orphan: 'Bank limit', water: 'Rounded up', nature: '', sick: '' };
    const payments = shortDraft.payments.map((payment, index) =>
      index ? payment : { ...payment, proofs: [] },
    );
    const explainedDifferences = differencesOf(sampleFigures(shortDraft));
    expect(codes({ ...shortDraft, differenceReasons, explainedDifferences, payments })).toEqual([
      'proof_missing',
    ]);
  });

  test('a revision must change something, and a correction say why', () => {
    expect(codes({ ...paidDraft, kind: 'correction' }, true)).toEqual(['nothing_changed', 'reason_missing']);
    expect(codes({ ...paidDraft, kind: 'late_payment' }, true)).toEqual(['nothing_changed']);
  });
});

test('changes are listed old to new, without hidden revenue', () => {
  const corrected = sampleFigures({
    ...paidDraft,
    revenue: { currency: 'EUR', revenueAmount: '900.10', solidaireRevenueAmount: '200.00' },
    payments: [
      { ...samplePayment('orphan', '33.34'), reference: 'NEW' },
      samplePayment('water', '39.34'),
      samplePayment('nature', '33.33', 'again'),
    ],
  });
  expect(changesBetween(paid, corrected)).toEqual([
    { field: 'poolAmount', houseId: null, before: '100.00', after: '100.01' },
    { field: 'reference', houseId: 'orphan', before: 'REF-orphan', after: 'NEW' },
    { field: 'perHouse', houseId: 'water', before: '33.33', after: '33.34' },
    { field: 'payment', houseId: 'water', before: '39.33', after: '39.34' },
    { field: 'payment', houseId: 'nature', before: '33.33', after: null },
    { field: 'payment', houseId: 'nature', before: null, after: '33.33' },
  ]);
});
