import { createStore } from 'zustand/vanilla';

/** The server's time less the phone's, at the last reply: good to a second or two. Null before the first. */
export const serverClock = createStore<{ offsetMs: number | null }>(() => ({ offsetMs: null }));

export function noteServerTime(dateHeader: string | null): void {
  const serverMs = Date.parse(dateHeader ?? '');
  if (!Number.isNaN(serverMs)) serverClock.setState({ offsetMs: serverMs - Date.now() });
}
