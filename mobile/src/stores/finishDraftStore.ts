import type { ActivityEdit } from '@charity/rules/contract/activities';
import { create } from 'zustand';

/** The title and type being chosen on Finish. Outside the screen, so that going back keeps them. */
export const useFinishDraftStore = create<{ id?: string; draft?: Required<ActivityEdit> }>(() => ({}));
