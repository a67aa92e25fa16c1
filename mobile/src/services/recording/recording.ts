import type { ActivityUpload } from '@charity/rules/contract/activities';
import { asStored } from '@charity/rules/recording/codec';
import { finishedRecording, type FinishedRecording } from '@charity/rules/recording/finish';
import { CLOSING_FIX_WAIT_MS, type Entry, type Fix, type Mark } from '@charity/rules/recording/fix';
import { nextLatestFix, type LatestFix } from '@charity/rules/recording/live';
import { Recorder, type Reading } from '@charity/rules/recording/recorder';
import type { Totals } from '@charity/rules/recording/totals';
import { NO_TRIM, trimmed } from '@charity/rules/recording/trim';
import { BRIDGED_DOWNTIME_MS, downtimeBefore, lastAliveAt } from './downtime';
import type { Header } from './header';
import { Journal } from './journal';

export interface RecordingSnapshot {
  header: Header;
  reading: Reading;
  /** Usable or not. */
  latestFix: LatestFix | null;
  /** Under the header's type and trim. */
  finished: FinishedRecording | null;
  /** The finished activity before any trim. */
  untrimmed: Totals | null;
  /** Found on the device at launch, and the runner has yet to say what becomes of it. */
  recovered: boolean;
  /** The newest part exists only in memory. */
  writeFailed: boolean;
}

export type SaveEdit = Pick<ActivityUpload, 'title' | 'type'>;

/** One activity, from Start until it is saved or discarded: the recorder, with every entry stored as it comes. */
export class Recording {
  recovered = false;
  private recorder;
  private latestFix: LatestFix | null = null;
  private finished: FinishedRecording | null = null;
  private untrimmed: Totals | null = null;
  private writeFailed = false;
  private finishedAt = -Infinity;
  /** The app died while it was running. Nothing is written about that until the gap's length is known. */
  private cutOff = false;

  private constructor(
    private readonly journal: Journal,
    private readonly entries: Entry[],
    private readonly onChange: () => void,
  ) {
    this.recorder = this.replay();
    this.total();
  }

  /** Nothing is stored until `flush`, or the first fixes. */
  static begin(accountId: string, header: Header, onChange: () => void): Recording {
    return new Recording(Journal.create(accountId, header), [], onChange);
  }

  /** Replays what the device holds. One that was running comes back interrupted at its last stored fix. */
  static async recover(journal: Journal, onChange: () => void): Promise<Recording> {
    const recording = new Recording(journal, await journal.readEntries(), onChange);
    const { phase, clockAt } = recording.recorder.reading;
    recording.cutOff = phase === 'recording';
    if (recording.cutOff && journal.header.simulated) await recording.mark('finish', clockAt);
    recording.recovered = true;
    return recording;
  }

  get snapshot(): RecordingSnapshot {
    const { latestFix, finished, untrimmed, recovered, writeFailed } = this;
    const { header } = this.journal;
    const reading: Reading = { ...this.recorder.reading, ...(this.cutOff && { phase: 'interrupted' }) };
    return { header, reading, latestFix, finished, untrimmed, recovered, writeFailed };
  }

  /** Whether location updates should go on. They do during a pause, so that the fix is warm on resuming. */
  get needsFixes(): boolean {
    const { header, reading } = this.snapshot;
    if (header.sealed || header.simulated) return false;
    if (reading.phase === 'finished')
      return reading.awaitsFix && Date.now() - this.finishedAt < CLOSING_FIX_WAIT_MS;
    return reading.phase === 'recording' || (reading.phase === 'paused' && !this.recovered);
  }

  /** Null unless the app died while it was running, and this is the first fix since. */
  downtimeBefore(fix: Fix): number | null {
    return this.cutOff ? downtimeBefore(fix, this.journal) : null;
  }

  /** Goes on after the app's death, from `t`. The ground covered in a long downtime is left out. */
  carryOn(downtimeMs: number, t: number): void {
    this.cutOff = false;
    if (downtimeMs <= BRIDGED_DOWNTIME_MS) return;
    this.add({ mark: 'interrupt', t });
    this.add({ mark: 'resume', t });
  }

  /** Resolves once they are stored. Batches may overlap. */
  addFixes(fixes: readonly Fix[]): Promise<void> {
    const entryCount = this.entries.length;
    for (const fix of fixes.map(asStored)) {
      this.latestFix = nextLatestFix(this.latestFix, fix);
      if (this.recorder.wants(fix)) this.add(fix);
      else this.journal.skip(fix);
    }
    if (this.entries.length > entryCount) this.total();
    return this.flush();
  }

  mark(mark: Exclude<Mark['mark'], 'interrupt'>, t: number): Promise<void> {
    if (this.cutOff && mark === 'resume') this.carryOn(t - lastAliveAt(this.journal), t);
    else if (this.cutOff) this.add({ mark: 'interrupt', t });
    this.add({ mark, t });
    // What was cut off the end would now come off the part still to be run.
    if (mark === 'resume') this.journal.amend({ trim: undefined });
    if (mark === 'finish') this.finishedAt = t;
    this.cutOff = this.recovered = false;
    this.total();
    return this.flush();
  }

  /** Another type measures every fix again, under that type's speed limit. */
  amend(change: Partial<Header>): Promise<void> {
    const before = this.journal.header;
    this.journal.amend(change);
    if (this.journal.header.type !== before.type) {
      this.recorder = this.replay();
      this.total();
    } else if (this.journal.header.trim !== before.trim) this.applyTrim();
    return this.flush();
  }

  /** Never rejects: the run goes on in memory, the snapshot says so, and the next write tries again. */
  async flush(): Promise<void> {
    this.onChange();
    const failed = await this.journal.flush().then(
      () => false,
      (error: unknown) => {
        if (!this.writeFailed) console.warn('The recording could not be stored', error);
        return true;
      },
    );
    if (failed === this.writeFailed) return;
    this.writeFailed = failed;
    this.onChange();
  }

  /** Closes it for good, and gives what is to be uploaded. */
  async seal(edit: SaveEdit): Promise<ActivityUpload> {
    if (!this.finished) throw new Error('Finish the activity before saving it.');
    await this.amend({ ...edit, sealed: true });
    return { ...this.finished.upload, ...edit };
  }

  erase(): Promise<void> {
    return this.journal.erase();
  }

  private add(entry: Entry): void {
    this.entries.push(entry);
    this.recorder.add(entry);
    this.journal.append(entry);
  }

  private replay(): Recorder {
    const recorder = new Recorder(this.journal.header.type, this.journal.header.startedAt);
    for (const entry of this.entries) recorder.add(entry);
    return recorder;
  }

  private total(): void {
    this.untrimmed = this.recorder.reading.phase === 'finished' ? this.recorder.totals : null;
    this.applyTrim();
  }

  private applyTrim(): void {
    const { trim = NO_TRIM, training, ...header } = this.journal.header;
    const details = { ...header, sessionId: training?.sessionId };
    this.finished = this.untrimmed && finishedRecording(details, trimmed(this.untrimmed, trim));
  }
}

export function canResume({ header }: RecordingSnapshot): boolean {
  return !header.sealed && !header.simulated;
}
