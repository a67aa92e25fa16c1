import type { FundSettings, startRevision } from '@charity/rules/contract/fund';
import { balancesOf } from '@charity/rules/fund/balances';
import { rates as ratesSchema, type Terms } from '@charity/rules/fund/draft';
import { isZero } from '@charity/rules/fund/money';
import { partner as partnerSchema, type Partner } from '@charity/rules/fund/statement';
import { HOUSE_IDS, HOUSE_NAMES, perHouse, type HouseId } from '@charity/rules/houses';
import type { Context } from '../../core/context';
import { refusal } from '../../core/refusals';
import { readFundSettings } from './settings';
import { present, takeStep, type Entered, type MonthCall } from './step';

const firstEnter = (what: string) =>
  refusal(409, 'settings_missing', `In the settings, first enter ${what}.`);

function currentRates(settings: FundSettings, { currency }: Terms) {
  const rates = ratesSchema.safeParse(settings).data;
  if (!rates || settings.currency !== currency)
    throw firstEnter(`the rates, with ${currency} as the currency`);
  return rates;
}

function currentPartner({ partners }: FundSettings, houseId: HouseId): Partner {
  if (!partners[houseId]) throw firstEnter(`the ${HOUSE_NAMES[houseId]}'s partner`);
  return partnerSchema.parse(partners[houseId]);
}

export function beginRevision(ctx: Context, call: MonthCall, choices: Entered<typeof startRevision>) {
  const { kind, useCurrentSettings } = choices;
  const isCorrection = kind === 'correction';
  const useCurrentRates = isCorrection && Boolean(choices.useCurrentRates ?? useCurrentSettings);
  const chosenHouses = HOUSE_IDS.filter(
    (houseId) => isCorrection && (choices.useCurrentPartners?.includes(houseId) ?? useCurrentSettings),
  );
  return takeStep(ctx, call, {
    action: 'revision_started',
    from: ['published'],
    async apply({ draft, figures, terms }, tx) {
      if (!isCorrection && isZero(balancesOf(present(figures)).total.shortfall)) {
        throw refusal(409, 'no_shortfall', 'Every House has been paid in full for this month.');
      }
      const frozen = present(terms);
      const settings = await readFundSettings(tx);
      const partners = perHouse((houseId) =>
        chosenHouses.includes(houseId) ? currentPartner(settings, houseId) : frozen.partners[houseId],
      );
      // A payment starts out with its partner's name, so it has the same mistake.
      const payments = draft.payments.map((payment) =>
        payment.partner === frozen.partners[payment.houseId].name
          ? { ...payment, partner: partners[payment.houseId].name }
          : payment,
      );
      return {
        set: {
          stage: 'revising',
          terms: { ...frozen, ...(useCurrentRates && currentRates(settings, frozen)), partners },
          draft: { ...draft, kind, payments, reason: '' },
        },
        details: {
          kind,
          useCurrentRates,
          useCurrentPartners: chosenHouses.map((houseId) => HOUSE_NAMES[houseId]).join(', '),
        },
      };
    },
  });
}

export function abandonRevision(ctx: Context, call: MonthCall) {
  return takeStep(ctx, call, {
    action: 'revision_discarded',
    from: ['revising'],
    apply(_fundMonth, _tx, row) {
      const { draft, terms } = present(row.lastPublished);
      return { set: { stage: 'published', draft, terms } };
    },
  });
}
