import { formatInteger } from '@charity/rules/format';
import { balancesOf } from '@charity/rules/fund/balances';
import type { Rates, Terms } from '@charity/rules/fund/draft';
import { formatRate, type Currency } from '@charity/rules/fund/money';
import type { Figures, Partner } from '@charity/rules/fund/statement';
import { HOUSE_IDS, HOUSE_NAMES } from '@charity/rules/houses';
import { moneyIn } from '../../utils/words';

/** Values as the treasurer reads them, by label. */
export type Lines = Record<string, string>;

export const rateLines = (rates: Rates, currency: Currency): Lines => ({
  'Base rate': formatRate(rates.baseSharePct, 'en'),
  'Solidaire extra rate': formatRate(rates.solidaireExtraPct, 'en'),
  'Direct amount': moneyIn(currency)(rates.directAmount),
});

export const describePartner = ({ name, website, registrationNumber }: Partner) =>
  [name, website, registrationNumber].filter(Boolean).join(' · ');

/** All that closing freezes, and what it leaves each House owed. */
export function closingLines(terms: Terms, figures: Figures): Lines {
  const { houses } = balancesOf(figures);
  const byHouse = HOUSE_IDS.flatMap((houseId) =>
    Object.entries({
      points: formatInteger(terms.points[houseId], 'en'),
      subscribers: formatInteger(terms.subscribers[houseId], 'en'),
      partner: describePartner(terms.partners[houseId]),
      owed: moneyIn(terms.currency)(houses[houseId].owed),
    }).map(([what, value]) => [`${HOUSE_NAMES[houseId]}, ${what}`, value] as const),
  );
  return { ...rateLines(terms, terms.currency), ...Object.fromEntries(byHouse) };
}

export const changedLines = (old: Lines, now: Lines) =>
  Object.entries(now)
    .map(([label, after]) => ({ label, before: old[label] ?? null, after }))
    .filter(({ before, after }) => before !== after);
