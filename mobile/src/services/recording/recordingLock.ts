/** Keeps an account's one recording to one window of the app. */
export interface RecordingLock {
  /** False while another window holds it. */
  claim: () => Promise<boolean>;
  release: () => void;
  whenFree: () => Promise<void>;
}

/** A phone runs one window. */
export function recordingLock(_accountId: string): RecordingLock {
  return { claim: () => Promise.resolve(true), release: () => undefined, whenFree: () => Promise.resolve() };
}
