import { HOUSE_IDS, HOUSE_NAMES } from '../houses';
import { balancesOf } from './balances';
import { directDonations, workOutPool } from './pool';
import { splitPool } from './split';
import { hashOf, statement, statementText, type Figures, type Statement } from './statement';

function mismatchesOf(stated: Figures): string[] {
  const { currency, revenue } = stated;
  const found: string[] = [];
  const compare = (what: string, amount: string, redone: string) => {
    if (amount !== redone) found.push(`${what} is stated as ${amount} but works out as ${redone}`);
  };

  if (revenue) compare('the pool', stated.poolAmount, workOutPool(revenue, currency).poolAmount);
  const direct = revenue && directDonations(revenue.directAmount, revenue.subscribers, currency);
  const split = splitPool(stated.poolAmount, stated.points, currency);
  const balances = balancesOf(stated).houses;
  for (const houseId of HOUSE_IDS) {
    const house = `the ${HOUSE_NAMES[houseId]}`;
    const { owed, paid } = balances[houseId];
    compare(`${house}'s share`, stated.perHouse[houseId], split.houses[houseId].amount);
    if (direct) compare(`${house}'s direct donation`, stated.solidaireDirect[houseId], direct[houseId]);
    if (owed !== paid && !stated.differenceReasons[houseId]) {
      found.push(`${house} was owed ${owed} and paid ${paid}, with no reason given`);
    }
  }
  for (const payment of stated.payments) {
    if (payment.proofs.length === 0) found.push(`the payment of ${payment.amount} has no proof`);
  }
  return found;
}

/** Redoes every sum that a statement's own figures allow, and says in English what does not add up. */
export function checkSums(stated: Figures): string[] {
  try {
    return mismatchesOf(stated);
  } catch (error) {
    // An amount finer than its currency allows is a finding like any other.
    if (error instanceof RangeError) return [error.message];
    throw error;
  }
}

/** A device's own check of the month that it was sent. */
export function verdictOn(sent: Statement & { hash: string; totalDonated: string }) {
  if (!statement.safeParse(sent).success) return 'unknown_format';
  if (checkSums(sent).length > 0 || balancesOf(sent).total.paid !== sent.totalDonated) return 'wrong_sums';
  return hashOf(statementText(sent)) === sent.hash ? 'sound' : 'wrong_hash';
}
