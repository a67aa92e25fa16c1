import type { FundSettings } from '@charity/rules/contract/fund';
import { terms, type Terms } from '@charity/rules/fund/draft';
import { HOUSE_IDS, HOUSE_NAMES } from '@charity/rules/houses';
import type { Db } from '../../db/types';
import { readHousePoints } from '../scoring/houseTotals';
import { countDueDonations } from './directDonations';

export function missingSettings(settings: FundSettings): string[] {
  const needed: [string, unknown][] = [
    ['the base rate', settings.baseSharePct],
    ['the Solidaire extra rate', settings.solidaireExtraPct],
    ['the direct amount', settings.directAmount],
    ...HOUSE_IDS.map((houseId): [string, unknown] => [
      `the ${HOUSE_NAMES[houseId]}'s partner`,
      settings.partners[houseId],
    ]),
  ];
  return needed.filter(([, value]) => value === null).map(([name]) => name);
}

/** The terms that closing the month now would freeze; null while a setting is missing. */
export async function liveTerms(db: Db, month: string, settings: FundSettings): Promise<Terms | null> {
  if (missingSettings(settings).length > 0) return null;
  const points = await readHousePoints(db, month);
  return terms.parse({ ...settings, points, subscribers: await countDueDonations(db, month) });
}
