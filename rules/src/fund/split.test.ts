import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUSE_IDS, perHouse } from '../houses';
import { CURRENCIES, sumAmounts, toAmount, toMinor } from './money';
import { workOutPool } from './pool';
import { splitPool } from './split';

const amountsOf = (...args: Parameters<typeof splitPool>) =>
  HOUSE_IDS.map((houseId) => splitPool(...args).houses[houseId].amount);

test('the four amounts always sum to the pool, each within one minor unit of its exact share', () => {
  const points = fc.record(perHouse(() => fc.oneof(fc.nat(3), fc.nat(2_000_000_000))));
  const pools = fc.oneof(fc.bigInt(0n, 9n), fc.bigInt(0n, 10n ** 15n));
  fc.assert(
    fc.property(pools, points, fc.constantFrom(...CURRENCIES), (pool, scored, currency) => {
      const poolAmount = toAmount(pool, currency);
      const { houses, totalPoints } = splitPool(poolAmount, scored, currency);
      expect(sumAmounts(amountsOf(poolAmount, scored, currency), currency)).toBe(poolAmount);
      for (const houseId of totalPoints > 0 ? HOUSE_IDS : []) {
        const all = BigInt(totalPoints);
        const error = toMinor(houses[houseId].amount, currency) * all - pool * BigInt(scored[houseId]);
        expect(error > -all && error < all).toBe(true);
      }
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('spare cents go to the largest remainders', () => {
  const points = { orphan: 1, water: 2, nature: 4, sick: 0 };
  expect(amountsOf('1.00', points, 'EUR')).toEqual(['0.14', '0.29', '0.57', '0.00']);
  expect(splitPool('1.00', points, 'EUR').houses.water).toMatchObject({
    exactAmount: '0.285714',
    roundedDown: '0.28',
    getsSpareUnit: true,
  });
});

test('ties go in the order orphan, water, nature, sick', () => {
  expect(
    amountsOf(
      '0.06',
      perHouse(() => 5),
      'EUR',
    ),
  ).toEqual(['0.02', '0.02', '0.01', '0.01']);
});

test('with no points the pool is split equally, and the split says so', () => {
  expect(
    amountsOf(
      '1001',
      perHouse(() => 0),
      'JPY',
    ),
  ).toEqual(['251', '250', '250', '250']);
  expect(
    splitPool(
      '1000',
      perHouse(() => 0),
      'JPY',
    ),
  ).toMatchObject({
    isEqual: true,
    houses: { sick: { share: 0.25, exactAmount: '250' } },
  });
});

test('the pool is rounded half up, once, after adding its two parts', () => {
  const pool = (revenueAmount: string, solidaireRevenueAmount: string) =>
    workOutPool(
      { revenueAmount, solidaireRevenueAmount, baseSharePct: '10', solidaireExtraPct: '10' },
      'EUR',
    );
  expect(pool('0.03', '0.02')).toEqual({ basePart: '0.003', extraPart: '0.002', poolAmount: '0.01' });
  expect(pool('0.05', '0.05').poolAmount).toBe('0.01');
  expect(pool('10.04', '0.00')).toEqual({ basePart: '1.004', extraPart: '0.00', poolAmount: '1.00' });
});
