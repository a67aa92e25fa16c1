import { HOUSE_IDS, perHouse, type HouseId } from '../houses';
import { isZero, sumAmounts, toAmount, toMinor, type Currency } from './money';

export interface Ledger {
  currency: Currency;
  perHouse: Record<HouseId, string>;
  solidaireDirect: Record<HouseId, string>;
  payments: { houseId: HouseId; amount: string }[];
}

export interface Balance {
  /** The share of the pool plus direct donations. */
  owed: string;
  paid: string;
  shortfall: string;
  surplus: string;
}

/** Owed beside paid. A surplus for one House never offsets another's shortfall, in the total either. */
export function balancesOf(ledger: Ledger): { houses: Record<HouseId, Balance>; total: Balance } {
  const { currency } = ledger;
  const houses = perHouse((houseId) => {
    const payments = ledger.payments.filter((payment) => payment.houseId === houseId);
    const owed = sumAmounts([ledger.perHouse[houseId], ledger.solidaireDirect[houseId]], currency);
    const paid = sumAmounts(
      payments.map(({ amount }) => amount),
      currency,
    );
    const gap = toMinor(owed, currency) - toMinor(paid, currency);
    return {
      owed,
      paid,
      shortfall: toAmount(gap > 0n ? gap : 0n, currency),
      surplus: toAmount(gap < 0n ? -gap : 0n, currency),
    };
  });
  const sum = (key: keyof Balance) =>
    sumAmounts(
      HOUSE_IDS.map((houseId) => houses[houseId][key]),
      currency,
    );
  return {
    houses,
    total: { owed: sum('owed'), paid: sum('paid'), shortfall: sum('shortfall'), surplus: sum('surplus') },
  };
}

/** What each House was paid over what it is owed, with a minus sign for a shortfall. */
export function differencesOf(ledger: Ledger): Record<HouseId, string> {
  const { houses } = balancesOf(ledger);
  return perHouse((houseId) => {
    const { shortfall, surplus } = houses[houseId];
    return isZero(shortfall) ? surplus : `-${shortfall}`;
  });
}

/** All-time totals, one per currency in the order first met: currencies are never converted or mixed. */
export function totalsByCurrency(ledgers: Ledger[]) {
  return [...new Set(ledgers.map(({ currency }) => currency))].map((currency) => {
    const months = ledgers.filter((ledger) => ledger.currency === currency).map(balancesOf);
    return {
      currency,
      monthCount: months.length,
      paid: sumAmounts(
        months.map(({ total }) => total.paid),
        currency,
      ),
      shortfall: sumAmounts(
        months.map(({ total }) => total.shortfall),
        currency,
      ),
      paidPerHouse: perHouse((houseId) =>
        sumAmounts(
          months.map(({ houses }) => houses[houseId].paid),
          currency,
        ),
      ),
    };
  });
}
