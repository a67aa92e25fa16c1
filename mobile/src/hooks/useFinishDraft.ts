import type { ActivityEdit } from '@charity/rules/contract/activities';
import { useMemo, useState } from 'react';
import { useFinishDraftStore } from '../stores/finishDraftStore';
import { useFinishedRecording } from '../stores/recordingStore';
import { useEstimatedView } from './useActivities';

/**
 * The recording that waits on Finish, with the title and type chosen so far. It outlives a save or a discard,
 * so that the screen does not empty while it slides away.
 */
export function useFinishDraft() {
  const current = useFinishedRecording();
  const [finished, setFinished] = useState(current);
  if (current && current !== finished) setFinished(current);

  const upload = finished?.upload;
  const typed = useFinishDraftStore((state) => (state.id === upload?.id ? state.draft : undefined));
  const drafted = useMemo(
    () => upload && { ...upload, ...typed, title: typed?.title.trim() ?? '' },
    [upload, typed],
  );
  const view = useEstimatedView(drafted);
  if (!finished || !view) return null;

  const { id, title, type } = finished.upload;
  return {
    view,
    draft: typed ?? { title, type },
    setDraft: (draft: Required<ActivityEdit>) => useFinishDraftStore.setState({ id, draft }),
    suggestedType: finished.suggestedType === type ? null : finished.suggestedType,
  };
}

export type FinishDraft = NonNullable<ReturnType<typeof useFinishDraft>>;
