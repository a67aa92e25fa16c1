import { perHouse, type HouseId } from '../houses';
import { digitsOf, fromDecimal, toAmount, toDecimal, toMinor, type Currency } from './money';

export const RATE_DIGITS = 2;
/** 100%, in hundredths of a percent. */
export const WHOLE_RATE = 10_000n;
const WHOLE_RATE_DIGITS = 4;

export interface PoolInput {
  revenueAmount: string;
  solidaireRevenueAmount: string;
  baseSharePct: string;
  solidaireExtraPct: string;
}

/** An unrounded amount, without the zeros that trail beyond the currency's own digits. */
export function toExactAmount(units: bigint, extraDigits: number, currency: Currency): string {
  return toDecimal(units, digitsOf(currency) + extraDigits).replace(
    new RegExp(`\\.?0{0,${extraDigits}}$`),
    '',
  );
}

/** Revenue × base rate + Solidaire revenue × extra rate. The two parts are exact; their sum is rounded half up, once. */
export function workOutPool(input: PoolInput, currency: Currency) {
  const part = (amount: string, percent: string) =>
    toMinor(amount, currency) * fromDecimal(percent, RATE_DIGITS);
  const base = part(input.revenueAmount, input.baseSharePct);
  const extra = part(input.solidaireRevenueAmount, input.solidaireExtraPct);
  return {
    basePart: toExactAmount(base, WHOLE_RATE_DIGITS, currency),
    extraPart: toExactAmount(extra, WHOLE_RATE_DIGITS, currency),
    poolAmount: toAmount((base + extra + WHOLE_RATE / 2n) / WHOLE_RATE, currency),
  };
}

export function ratesExceedRevenue(baseSharePct: string, solidaireExtraPct: string): boolean {
  return fromDecimal(baseSharePct, RATE_DIGITS) + fromDecimal(solidaireExtraPct, RATE_DIGITS) > WHOLE_RATE;
}

export function directDonations(
  directAmount: string,
  subscribers: Record<HouseId, number>,
  currency: Currency,
) {
  return perHouse((houseId) =>
    toAmount(toMinor(directAmount, currency) * BigInt(subscribers[houseId]), currency),
  );
}
