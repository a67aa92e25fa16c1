import { formatChanged, type Change } from '@charity/rules/fund/changes';
import type { Currency } from '@charity/rules/fund/money';
import { HOUSE_NAMES } from '@charity/rules/houses';
import { capitalized } from '../../utils/words';
import { OldAndNew } from '../OldAndNew';

const FIELDS: Record<Change['field'], string> = {
  revenueAmount: 'revenue',
  solidaireRevenueAmount: 'Solidaire revenue',
  baseSharePct: 'base rate',
  solidaireExtraPct: 'Solidaire extra rate',
  directAmount: 'direct amount',
  poolAmount: 'pool',
  perHouse: 'share of the pool',
  solidaireDirect: 'direct donations',
  partner: 'partner',
  website: 'website',
  registrationNumber: 'registration number',
  payment: 'payment',
  payee: 'paid to',
  paidOn: 'date paid',
  reference: 'reference',
  purpose: 'what it was for',
  note: 'note',
  proof: 'proof',
  differenceReason: 'reason for the difference',
};

export function ChangeList({ changes, currency }: { changes: Change[]; currency: Currency }) {
  return (
    <ul className="stack tight">
      {changes.map(({ field, houseId, before, after }, index) => (
        <OldAndNew
          key={index}
          label={houseId ? `${HOUSE_NAMES[houseId]}, ${FIELDS[field]}` : capitalized(FIELDS[field])}
          before={before && formatChanged(field, before, currency, 'en')}
          after={after && formatChanged(field, after, currency, 'en')}
        />
      ))}
    </ul>
  );
}
