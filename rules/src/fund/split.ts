import { HOUSE_IDS, perHouse, type HouseId } from '../houses';
import { toAmount, toMinor, type Currency } from './money';
import { toExactAmount } from './pool';

interface HouseSplit {
  points: number;
  /** From 0 to 1, for display only. */
  share: number;
  /** Pool × points ÷ all points, cut four places past the currency's own digits. */
  exactAmount: string;
  roundedDown: string;
  /** Whether this House has one of the largest remainders, and so gets one more minor unit. */
  getsSpareUnit: boolean;
  amount: string;
}

interface Split {
  totalPoints: number;
  /** Nobody scored, so each House gets a quarter. */
  isEqual: boolean;
  /** The smallest amount of the currency, such as "0.01". */
  unitAmount: string;
  houses: Record<HouseId, HouseSplit>;
}

/** The largest remainder method: round each share down, then hand out what is left one minor unit at a time. */
export function splitPool(poolAmount: string, points: Record<HouseId, number>, currency: Currency): Split {
  const pool = toMinor(poolAmount, currency);
  const totalPoints = HOUSE_IDS.reduce((sum, houseId) => sum + points[houseId], 0);
  const isEqual = totalPoints === 0;
  const weights = perHouse((houseId) => (isEqual ? 1 : points[houseId]));
  const totalWeight = BigInt(isEqual ? HOUSE_IDS.length : totalPoints);

  const scaled = perHouse((houseId) => pool * BigInt(weights[houseId]));
  const spareUnits = HOUSE_IDS.reduce((left, houseId) => left - scaled[houseId] / totalWeight, pool);
  const byRemainder = [...HOUSE_IDS].sort(
    (a, b) =>
      Number((scaled[b] % totalWeight) - (scaled[a] % totalWeight)) ||
      HOUSE_IDS.indexOf(a) - HOUSE_IDS.indexOf(b),
  );

  const houses = perHouse((houseId) => {
    const roundedDown = scaled[houseId] / totalWeight;
    const getsSpareUnit = byRemainder.indexOf(houseId) < Number(spareUnits);
    return {
      points: points[houseId],
      share: weights[houseId] / Number(totalWeight),
      exactAmount: toExactAmount((scaled[houseId] * 10_000n) / totalWeight, 4, currency),
      roundedDown: toAmount(roundedDown, currency),
      getsSpareUnit,
      amount: toAmount(roundedDown + (getsSpareUnit ? 1n : 0n), currency),
    };
  });
  return { totalPoints, isEqual, unitAmount: toAmount(1n, currency), houses };
}
