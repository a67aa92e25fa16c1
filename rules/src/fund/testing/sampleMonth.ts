import { HOUSE_IDS, perHouse, type HouseId } from '../../houses';
import { balancesOf } from '../balances';
import { EMPTY_DRAFT, figuresOf, type Draft, type DraftPayment, type Terms } from '../draft';
import { hashOf, type Figures } from '../statement';

const sampleTerms: Terms = {
  currency: 'EUR',
  baseSharePct: '10',
  solidaireExtraPct: '5',
  directAmount: '2.00',
  partners: perHouse((houseId) => ({ name: `Sample ${houseId} charity`, website: null })),
  points: { orphan: 100, water: 100, nature: 100, sick: 0 },
  subscribers: { orphan: 0, water: 3, nature: 0, sick: 0 },
};

export function samplePayment(houseId: HouseId, amount: string, id: string = houseId): DraftPayment {
  const proof = {
    sha256: hashOf(id),
    mediaType: 'application/pdf',
    sizeBytes: 2048,
    fileName: 'iban.pdf',
  } as const;
  const partner = sampleTerms.partners[houseId].name;
  return { id, houseId, partner, amount, paidOn: '2027-01-04', reference: `REF-${id}`, proofs: [proof] };
}

export function sampleFigures(entered: Draft): Figures {
  const stated = figuresOf(entered, sampleTerms);
  if (!stated) throw new Error('The draft has no revenue.');
  return stated;
}

export const unpaidDraft: Draft = {
  ...EMPTY_DRAFT,
  revenue: { currency: 'EUR', revenueAmount: '900.00', solidaireRevenueAmount: '200.00' },
};

const { houses } = balancesOf(sampleFigures(unpaidDraft));

/** A pool of €100.00, paid in full: 33.34, 33.33 + 6.00 direct, 33.33 and nothing. */
export const paidDraft: Draft = {
  ...unpaidDraft,
  payments: HOUSE_IDS.slice(0, 3).map((houseId) => samplePayment(houseId, houses[houseId].owed)),
};
