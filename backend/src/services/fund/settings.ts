import type { CheckedInputOf } from '@charity/rules/contract/endpoint';
import type { FundSettings, saveFundSettings } from '@charity/rules/contract/fund';
import { pledgedDays, withPledge } from '@charity/rules/fund/pledge';
import { ratesExceedRevenue } from '@charity/rules/fund/pool';
import { parseAmount, parsePercent, type Parsed } from '@charity/rules/fund/typedNumbers';
import { perHouse } from '@charity/rules/houses';
import { monthOf } from '@charity/rules/months';
import { desc } from 'drizzle-orm';
import type { Context, Operator } from '../../core/context';
import { invalid, requireVersion } from '../../core/refusals';
import { fundSettings } from '../../db/schema/fund';
import type { Db } from '../../db/types';
import { recordAudit } from '../operators/audit';
import { inFundTransaction } from './lock';

const UNSET: FundSettings = {
  version: 0,
  currency: 'EUR',
  baseSharePct: null,
  solidaireExtraPct: null,
  directAmount: null,
  partners: perHouse(() => null),
  pledges: [],
};

export function accepted(field: string, parsed: Parsed): string {
  if (!parsed.ok) throw invalid(field, parsed.message);
  return parsed.value;
}

export async function readFundSettings(db: Db): Promise<FundSettings> {
  const [row] = await db.select().from(fundSettings).orderBy(desc(fundSettings.version)).limit(1);
  if (!row) return UNSET;
  const partners = perHouse((houseId) => {
    const stored = row.values.partners[houseId];
    return stored && { description: { en: '', fr: '' }, ...stored };
  });
  return { ...UNSET, ...row.values, partners, version: row.version };
}

type TypedSettings = CheckedInputOf<typeof saveFundSettings>['body'];

function parseSettings(typed: TypedSettings): Omit<FundSettings, 'version' | 'pledges'> {
  const { currency } = typed;
  const read = (
    field: 'baseSharePct' | 'solidaireExtraPct' | 'directAmount',
    parse: (text: string) => Parsed,
  ) => (typed[field].trim() ? accepted(field, parse(typed[field])) : null);
  const baseSharePct = read('baseSharePct', parsePercent);
  const solidaireExtraPct = read('solidaireExtraPct', parsePercent);
  if (baseSharePct && solidaireExtraPct && ratesExceedRevenue(baseSharePct, solidaireExtraPct)) {
    throw invalid('solidaireExtraPct', 'The two rates together cannot exceed 100%.');
  }
  const partners = perHouse((houseId) => {
    const { name, website, registrationNumber, description } = typed.partners[houseId];
    if (name)
      return {
        name,
        website: website || null,
        ...(registrationNumber && { registrationNumber }),
        description,
      };
    if (website || registrationNumber || description.en || description.fr)
      throw invalid(`partners.${houseId}.name`, "Enter this partner's name.");
    return null;
  });
  const directAmount = read('directAmount', (text) => parseAmount(text, currency));
  return { currency, baseSharePct, solidaireExtraPct, directAmount, partners };
}

export function updateFundSettings(
  ctx: Context,
  operator: Operator,
  typed: TypedSettings,
): Promise<FundSettings> {
  return inFundTransaction(ctx.db, async (tx) => {
    const { version, ...before } = await readFundSettings(tx);
    requireVersion(version, typed.version);
    const at = ctx.clock.now();
    const { publishWithinDays = pledgedDays(before.pledges) } = typed;
    const after = {
      ...parseSettings(typed),
      pledges: withPledge(before.pledges, publishWithinDays, monthOf(at)),
    };
    await tx.insert(fundSettings).values({ version: version + 1, values: after });
    await recordAudit(tx, {
      operator,
      at,
      action: 'fund_settings_changed',
      subject: 'fund',
      details: { before, after },
    });
    return { ...after, version: version + 1 };
  });
}
