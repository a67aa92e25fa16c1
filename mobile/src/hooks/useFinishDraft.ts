import { useMemo, useState } from 'react';
import { useRecordingStore } from '../stores/recordingStore';
import { useEstimatedView } from './useActivities';

/**
 * The recording that waits on Finish, with the title, type and trim chosen so far. It outlives a save, a discard
 * and a resume, so that the screen does not empty while it slides away.
 */
export function useFinishDraft() {
  const current = useRecordingStore(({ recording }) => (recording?.finished ? recording : null));
  const [recording, setRecording] = useState(current);
  if (current && current !== recording) setRecording(current);

  const measured = recording?.finished?.upload;
  const title = recording?.header.title ?? '';
  const upload = useMemo(() => measured && { ...measured, title: title.trim() }, [measured, title]);
  const view = useEstimatedView(upload);
  if (!recording?.finished || !recording.untrimmed || !view) return null;
  const { finished, untrimmed, header } = recording;
  return { recording, finished, untrimmed, view, draft: { title, type: header.type } };
}

export type FinishDraft = NonNullable<ReturnType<typeof useFinishDraft>>;
