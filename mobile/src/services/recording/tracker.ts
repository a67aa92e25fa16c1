import type { ActivityType, ActivityUpload } from '@charity/rules/contract/activities';
import { ApiError } from '@charity/rules/contract/errors';
import type { Training } from '@charity/rules/cues/training';
import { arrivalOf, type Fix } from '@charity/rules/recording/fix';
import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { phoneZoneName } from '../reminders/phoneZone';
import { isUnstored, queueStore } from '../sync/queueStorage';
import { queueUpload } from '../sync/uploadQueue';
import { BRIDGED_DOWNTIME_MS, RESUMED_DOWNTIME_MS } from './downtime';
import type { Header } from './header';
import { eraseJournal, Journal } from './journal';
import { startUpdates, stopUpdates } from './locationSource';
import { notify } from './notifications';
import { canResume, Recording, type RecordingSnapshot, type SaveEdit } from './recording';
import { recordingLock } from './recordingLock';

const COUNTDOWN_MS = 3000;

export interface TrackerState {
  /** "elsewhere": another browser tab has the recording open. */
  status: 'loading' | 'ready' | 'unreadable' | 'elsewhere';
  recording: RecordingSnapshot | null;
}

/** Joins one account's recording to the location source. It needs no screen. */
export class Tracker {
  private status: TrackerState['status'] = 'loading';
  private recording: Recording | null = null;
  private lastSavedId: string | null = null;
  private loading: Promise<void> = Promise.resolve();
  private readonly actions = new Mutex();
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
   * to start them once the phone is in a pocket. `here` is the fix that made Start available.
   */
  start(type: ActivityType, training?: Training, here?: Fix): Promise<void> {
    return this.inTurn(async () => {
      await this.expectFree();
      await startUpdates((fixes) => void this.receive(fixes));
      await this.begin({ type, training, startedAt: Date.now() + COUNTDOWN_MS }).addFixes(here ? [here] : []);
    });
  }

  /** The caller feeds it, and finishes it. */
  startSimulated(startedAt: number, training?: Training): Promise<Recording> {
    return this.inTurn(async () => {
      await this.expectFree();
      return this.begin({ type: 'run', training, startedAt, simulated: true });
    });
  }

  pause(): Promise<void> {
    return this.inTurn(async () => {
      if (this.state.recording?.reading.phase === 'recording')
        await this.recording?.mark('pause', Date.now());
    });
  }

  /** After a pause, an interruption or Finish. */
  resume(): Promise<void> {
    return this.inTurn(async () => {
      const { recording } = this;
      if (!recording || !canResume(recording.snapshot)) return;
      // Updates that the system restored by itself may lack Android's foreground service.
      if (recording.recovered || !recording.needsFixes)
        await startUpdates((fixes) => void this.receive(fixes));
      await recording.mark('resume', Date.now());
    });
  }

  finish(): Promise<void> {
    return this.inTurn(async () => {
      await this.recording?.mark('finish', Date.now());
      if (!this.recording?.needsFixes) await stopUpdates();
    });
  }

  /** The state changes at once, as a text field needs. Resolves once the change is stored. */
  async amend(change: Partial<Header>): Promise<void> {
    await this.recording?.amend(change);
  }

  /** Killed between its steps, the next launch saves again under the same id, which adds nothing. */
  save(edit: SaveEdit): Promise<ActivityUpload> {
    return this.inTurn(async () => {
      if (!this.recording) throw new Error('There is no activity to save.');
      const upload = await this.recording.seal(edit);
      await queueUpload(this.accountId, upload);
      await stopUpdates();
      if (isUnstored(this.accountId, upload.id)) this.eraseOnceKept(upload.id);
      else await this.recording.erase();
      this.recording = null;
      this.lastSavedId = upload.id;
      return upload;
    });
  }

  discard(): Promise<void> {
    return this.inTurn(async () => {
      await stopUpdates();
      await (this.recording ? this.recording.erase() : eraseJournal(this.accountId));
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
    if (this.recording?.needsFixes && !this.recording.snapshot.finished)
      return this.recording.addFixes(fixes);
    // In turn, because a start or a resume may be half-way through.
    await this.inTurn(async () => {
      const news = fixes[0] && this.pickUp(fixes[0], unattended);
      if (this.recording?.needsFixes) await this.recording.addFixes(fixes);
      if (!this.recording?.needsFixes) await stopUpdates();
      if (news && unattended) await notify(news);
    });
  }

  /** Carries on with a recording that the app died on, if it is not too late. Returns what to tell the runner. */
  private pickUp(fix: Fix, unattended: boolean): 'stopped' | 'resumed' | null {
    const downtimeMs = this.recording?.downtimeBefore(fix) ?? null;
    if (!this.recording || downtimeMs === null) return null;
    if (downtimeMs > (unattended ? RESUMED_DOWNTIME_MS : BRIDGED_DOWNTIME_MS)) return 'stopped';
    this.recording.carryOn(downtimeMs, arrivalOf(fix));
    if (unattended) this.recording.recovered = false;
    return downtimeMs > BRIDGED_DOWNTIME_MS ? 'resumed' : null;
  }

  private async read(): Promise<void> {
    try {
      if (await this.lock.claim()) {
        const journal = this.recording ? null : await Journal.open(this.accountId);
        if (journal && journal.header.id !== this.lastSavedId)
          this.recording = await Recording.recover(journal, this.onChange);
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

  /** While an upload exists only in memory, the part of its journal that did fit is better than nothing. */
  private eraseOnceKept(id: string): void {
    const stopWaiting = queueStore.subscribe(() => {
      if (isUnstored(this.accountId, id)) return;
      stopWaiting();
      this.inTurn(async () => {
        const journal = this.recording ? null : await Journal.open(this.accountId);
        if (journal?.header.id === id) await journal.erase();
      }).catch((error: unknown) => console.warn('A saved recording could not be cleared', error));
    });
  }

  /** One action at a time, so that a double tap or a late batch finds the state that the last one left. */
  private inTurn<Result>(action: () => Promise<Result>): Promise<Result> {
    return this.actions.runExclusive(() =>
      action().finally(() => {
        if (this.closed || (!this.recording && this.status !== 'unreadable')) this.lock.release();
        this.onChange();
      }),
    );
  }
}
