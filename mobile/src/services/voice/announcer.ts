import { dueCues, NOTHING_SAID, secondsToNextCue, type Cue, type Moment } from '@charity/rules/cues/cues';
import { momentOf } from '@charity/rules/cues/moment';
import { MINUTE_MS } from '@charity/rules/zones';
import { Mutex } from 'async-mutex';
import { vibrate } from '../haptics';
import { readPreferences } from '../preferences';
import { noteRecording, trackerStore } from '../recording/currentTracker';
import type { RecordingSnapshot } from '../recording/recording';
import { readPrayerStatus } from '../reminders/prayerStatus';
import { cueText } from './cueText';
import { readLivePoints } from './livePoints';
import { speak } from './speaker';

const turns = new Mutex();
let alarm: ReturnType<typeof setTimeout> | undefined;
let prayer: { recordingId: string; readAt: number; next: Moment['prayer'] } | undefined;

/** A voice that fails must not disturb the recording, and there is no screen to tell. */
function inTurn(work: () => Promise<void>): void {
  turns.runExclusive(work).catch((error: unknown) => console.warn('A cue was not spoken', error));
}

/** Enough to follow a session with the voice off. */
function buzzesFor(cue: Cue): number {
  if (cue.kind === 'targetReached') return 3;
  if (cue.kind === 'step') return cue.step.kind === 'effort' ? 2 : 1;
  return cue.kind === 'halfway' ? 1 : 0;
}

async function say(cues: Cue[], recording: RecordingSnapshot): Promise<void> {
  // From storage, since a launch in the background has restored nothing.
  if (!(await readPreferences()).voice) return;
  const texts = await Promise.all(cues.map((cue) => cueText(cue, () => readLivePoints(recording))));
  await speak(texts.join(' '));
}

/** The last one read. Prayer times cost too much to work out with every fix, so a new one is read each minute. */
function nextPrayer({ header, latestFix }: RecordingSnapshot, now: number): Moment['prayer'] {
  if (prayer?.recordingId !== header.id) prayer = { recordingId: header.id, readAt: -Infinity, next: null };
  const known = prayer;
  if (latestFix && Math.abs(now - known.readAt) >= MINUTE_MS) {
    known.readAt = now;
    inTurn(async () => {
      const status = await readPrayerStatus(latestFix, now);
      known.next = status && { ...status.next, bufferMin: status.bufferMin };
      announce();
    });
  }
  return known.next;
}

/** Gives whatever cues are due. Returns the milliseconds until the clock alone will bring another. */
function announce(): number {
  clearTimeout(alarm);
  const { recording } = trackerStore.getState();
  if (recording?.reading.phase !== 'recording' || recording.header.simulated) return Infinity;
  const { header, reading } = recording;
  const now = Date.now();
  if (now < header.startedAt) return header.training ? wakeIn(header.startedAt - now) : Infinity;

  const moment = { ...momentOf(header.training, reading, now), prayer: nextPrayer(recording, now) };
  const { cues, said } = dueCues(moment, header.cues ?? NOTHING_SAID);
  if (cues.length > 0) {
    // Stored before it is spoken: a kill in between loses a cue rather than repeating one.
    const stored = noteRecording({ cues: said });
    vibrate(Math.max(...cues.map(buzzesFor)));
    inTurn(() => stored.then(() => say(cues, recording)));
  }
  return wakeIn(Math.ceil(secondsToNextCue(moment.timer) * 1000));
}

function wakeIn(ms: number): number {
  clearTimeout(alarm);
  if (ms < Infinity) alarm = setTimeout(announce, ms);
  return ms;
}

trackerStore.subscribe(announce);

/**
 * For the location task. Android runs timers, and keeps a restarted app alive, only while a task is open, so this
 * waits for the cues that fall before the next batch of fixes, and then for the voice to finish.
 */
export async function cuesSettled(nextBatchMs: number): Promise<void> {
  let waitedMs = 0;
  for (let ms = announce(); waitedMs + ms <= nextBatchMs; ms = announce()) {
    await new Promise((resolve) => setTimeout(resolve, ms));
    waitedMs += ms;
  }
  while (turns.isLocked()) await turns.waitForUnlock();
}
