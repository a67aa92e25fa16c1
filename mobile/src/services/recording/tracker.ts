import type { ActivityType, ActivityUpload } from '@charity/rules/contract/activities';
import { ApiError } from '@charity/rules/contract/errors';
import type { Fix } from '@charity/rules/recording/fix';
import { randomUUID } from 'expo-crypto';
import { phoneZoneName } from '../reminders/phoneZone';
import { eraseJournal, type Header, type Training } from './journal';
import { startUpdates, stopUpdates } from './locationSource';
import { canResume, Recording, type RecordingSnapshot, type SaveEdit } from './recording';
import { recordingLock } from './recordingLock';

const COUNTDOWN_MS = 3000;
/** Android restarts a killed app within seconds to keep its location service going. */
const RESTART_MS = 60_000;

export interface TrackerState {
  /** "elsewhere": another browser tab has the recording open. */
  status: 'loading' | 'ready' | 'unreadable' | 'elsewhere';
  recording: RecordingSnapshot | null;
}

/** Joins one account's recording to the location source. It needs no screen. */
export class Tracker {
  private status: TrackerState['status'] = 'loading';
  private recording: Recording | null = null;
  private lastAction: Promise<unknown> = Promise.resolve();
  private loading: Promise<void> = Promise.resolve();
  private readonly lock;
  private closed = false;

  constructor(
    readonly accountId: string,
    private readonly onChange: () => void,
  ) {
    this.lock = recordingLock(accountId);
  }

  get state(): TrackerState {
    return { status: this.status, recording: this.recording?.snapshot ?? null };
  }

  load(): Promise<void> {
    return (this.loading = this.inTurn(() => this.read()));
  }

  /** At sign-out. What was stored stays, and is offered at the account's next sign-in. */
  close(): void {
    this.closed = true;
    this.lock.release();
  }

  /**
   * The activity is dated from the end of the countdown, but location updates start at once: Android refuses
   * to start them once the phone is in a pocket.
   */
  start(type: ActivityType, training?: Training): Promise<void> {
    return this.inTurn(async () => {
      await this.expectFree();
      await startUpdates((fixes) => void this.receive(fixes));
      await this.begin({ type, training, startedAt: Date.now() + COUNTDOWN_MS }).flush();
    });
  }

  /** The caller feeds it, and finishes it. */
  startSimulated(startedAt: number): Promise<Recording> {
    return this.inTurn(async () => {
      await this.expectFree();
      return this.begin({ type: 'run', startedAt, simulated: true });
    });
  }

  /** Updates go on during a pause, so that the fix is warm on resuming. */
  pause(): Promise<void> {
    return this.inTurn(async () => {
      if (this.state.recording?.reading.phase === 'recording')
        await this.recording?.mark('pause', Date.now());
    });
  }

  resume(): Promise<void> {
    return this.inTurn(async () => {
      if (!this.recording || !canResume(this.recording.snapshot)) return;
      if (!this.isUnderWay()) await startUpdates((fixes) => void this.receive(fixes));
      await this.recording.mark('resume', Date.now());
    });
  }

  finish(): Promise<void> {
    return this.inTurn(async () => {
      await this.recording?.mark('finish', Date.now());
      await stopUpdates();
    });
  }

  save(edit: SaveEdit): Promise<ActivityUpload> {
    return this.inTurn(async () => {
      if (!this.recording) throw new Error('There is no activity to save.');
      const upload = await this.recording.save(edit);
      this.recording = null;
      return upload;
    });
  }

  discard(): Promise<void> {
    return this.inTurn(async () => {
      await stopUpdates();
      await (this.recording ? this.recording.discard() : eraseJournal(this.accountId));
      this.recording = null;
      this.status = 'ready';
    });
  }

  /**
   * Resolves once the fixes are stored. With nothing to record it stops the updates, which the system keeps
   * up even after the app has been closed. `unattended` is a wake-up with no one there to ask about resuming.
   */
  async receive(fixes: readonly Fix[], unattended = false): Promise<void> {
    await this.loading;
    if (this.isUnderWay()) return this.recording?.addFixes(fixes);
    // In turn, because a start or a resume may be half-way through.
    await this.inTurn(async () => {
      const firstAt = Math.min(...fixes.map(({ t }) => t));
      if (unattended && this.diedJustBefore(firstAt)) await this.recording?.mark('resume', firstAt);
      await (this.isUnderWay() ? this.recording?.addFixes(fixes) : stopUpdates());
    });
  }

  private isUnderWay(): boolean {
    const { recording } = this.state;
    if (!recording || recording.recovered || recording.header.simulated) return false;
    return recording.reading.phase === 'recording' || recording.reading.phase === 'paused';
  }

  private diedJustBefore(t: number): boolean {
    const { recording } = this.state;
    if (recording?.reading.phase !== 'interrupted' || !canResume(recording)) return false;
    return Math.abs(t - recording.reading.signalAt) < RESTART_MS;
  }

  private async read(): Promise<void> {
    try {
      if (await this.lock.claim()) {
        this.recording ??= await Recording.recover(this.accountId, this.onChange);
        this.status = 'ready';
      } else {
        this.status = 'elsewhere';
        void this.lock.whenFree().then(() => this.load());
      }
    } catch (error) {
      console.warn('The stored recording could not be read', error);
      this.status = 'unreadable';
    }
  }

  /** Reads again, since another tab may have begun an activity after this one was opened. */
  private async expectFree(): Promise<void> {
    await this.read();
    if (this.recording || this.status !== 'ready') {
      throw new ApiError(409, { code: 'recording_unsaved', message: 'Another activity is not saved yet.' });
    }
  }

  private begin(details: Omit<Header, 'id' | 'timeZone'>): Recording {
    const header = { id: randomUUID(), timeZone: phoneZoneName(), ...details };
    return (this.recording = Recording.begin(this.accountId, header, this.onChange));
  }

  /** One action at a time, so that a double tap or a late batch finds the state that the last one left. */
  private inTurn<Result>(action: () => Result | Promise<Result>): Promise<Result> {
    const result = this.lastAction.then(action, action).finally(() => {
      if (this.closed || (!this.recording && this.status !== 'unreadable')) this.lock.release();
      this.onChange();
    });
    this.lastAction = result;
    return result;
  }
}
