import type { DraftPayment } from '@charity/rules/fund/draft';
import { create } from 'zustand';

type Proofs = DraftPayment['proofs'];

/** Proofs just taken out of a draft. The treasurer is asked about each one that is public. */
export const useRemovedProofsStore = create<{ removed: Proofs }>(() => ({ removed: [] }));

export const offerTakeDown = (removed: Proofs) => useRemovedProofsStore.setState({ removed });
