import type { ActivityUpload } from '@charity/rules/contract/activities';
import { asStored } from '@charity/rules/recording/codec';
import { finishedRecording, type FinishedRecording } from '@charity/rules/recording/finish';
import type { Entry, Fix, Mark } from '@charity/rules/recording/fix';
import { Recorder, type Reading } from '@charity/rules/recording/recorder';
import { queueUpload } from '../sync/uploadQueue';
import { Journal, type Header } from './journal';

export interface RecordingSnapshot {
  header: Header;
  reading: Reading;
  /** Usable or not. */
  latestFix: Fix | null;
  finished: FinishedRecording | null;
  /** Found on the device at launch, and not touched since. */
  recovered: boolean;
  /** The newest part exists only in memory. */
  writeFailed: boolean;
}

export type SaveEdit = Pick<ActivityUpload, 'title' | 'type'>;

/** One activity, from Start until it is saved or discarded: the recorder, with every entry stored as it comes. */
export class Recording {
  private readonly recorder;
  private latestFix: Fix | null = null;
  private finished: FinishedRecording | null = null;
  private recovered = false;
  private writeFailed = false;

  private constructor(
    private readonly accountId: string,
    private readonly journal: Journal,
    private readonly onChange: () => void,
  ) {
    this.recorder = new Recorder(journal.header.type, journal.header.startedAt);
  }

  /** Nothing is stored until `flush`, or the first fixes. */
  static begin(accountId: string, header: Header, onChange: () => void): Recording {
    return new Recording(accountId, Journal.create(accountId, header), onChange);
  }

  /** Replays what the device holds. One that was under way comes back interrupted at its last stored fix. */
  static async recover(accountId: string, onChange: () => void): Promise<Recording | null> {
    const stored = await Journal.open(accountId);
    if (!stored) return null;
    const recording = new Recording(accountId, stored.journal, onChange);
    for (const entry of stored.entries) recording.recorder.add(entry);
    const { phase, clockAt } = recording.recorder.reading;
    const mark = stored.journal.header.simulated ? 'finish' : 'interrupt';
    if (phase === 'recording') recording.add({ mark, t: clockAt });
    recording.settle();
    recording.recovered = true;
    return recording;
  }

  get snapshot(): RecordingSnapshot {
    const { latestFix, finished, recovered, writeFailed } = this;
    const { header } = this.journal;
    return { header, reading: this.recorder.reading, latestFix, finished, recovered, writeFailed };
  }

  /** Resolves once they are stored. Batches may overlap, and come in any order within themselves. */
  addFixes(fixes: readonly Fix[]): Promise<void> {
    const timed = fixes.map(asStored).filter(({ t }) => Number.isFinite(t));
    for (const fix of timed.sort((a, b) => a.t - b.t)) {
      this.latestFix = fix;
      if (this.recorder.wants(fix)) this.add(fix);
    }
    return this.flush();
  }

  mark(mark: Mark['mark'], t: number): Promise<void> {
    this.add({ mark, t });
    this.settle();
    this.recovered = false;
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

  /** Killed between its steps, the next launch saves again under the same id, which adds nothing. */
  async save(edit: SaveEdit): Promise<ActivityUpload> {
    if (!this.finished) throw new Error('Finish the activity before saving it.');
    const upload = { ...this.finished.upload, ...edit };
    this.journal.amend({ sealed: true });
    await this.flush();
    await queueUpload(this.accountId, upload);
    await this.journal.erase();
    return upload;
  }

  discard(): Promise<void> {
    return this.journal.erase();
  }

  private add(entry: Entry): void {
    this.recorder.add(entry);
    this.journal.append(entry);
  }

  private settle(): void {
    const { header } = this.journal;
    const details = { ...header, sessionId: header.training?.sessionId };
    const over = this.recorder.reading.phase === 'finished';
    this.finished = over ? finishedRecording(details, this.recorder.totals) : null;
  }
}

export function canResume({ header }: RecordingSnapshot): boolean {
  return !header.sealed && !header.simulated;
}
