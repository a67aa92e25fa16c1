import { ChunkWriter, readChunk } from '@charity/rules/recording/codec';
import type { Entry, Fix } from '@charity/rules/recording/fix';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { accountKey, keysUnder, readStored, removeUnder } from '../storage';
import { makingRoom } from '../storageRoom';
import { header, type Header } from './header';

export type { Training } from '@charity/rules/cues/training';

/**
 * About two kilobytes, so cheap to rewrite each second. No smaller: iOS keeps all values of up to 1,024
 * characters in one file, and would rewrite the whole run with every fix.
 */
const ENTRIES_PER_CHUNK = 120;

const root = (accountId: string) => accountKey(accountId, 'recording/v1/');
const headerKey = (accountId: string) => `${root(accountId)}header`;

/** One call, which the store makes a single transaction. */
export const eraseJournal = (accountId: string) => removeUnder(root(accountId));

/** An account's one unsaved recording on the device: a header, and its entries in numbered chunks. */
export class Journal {
  lastEntry: Entry | undefined;
  private chunk = new ChunkWriter();
  private chunkNumber = 0;
  private readonly chunkPrefix;
  /** Rows that storage does not hold yet. After a failed write they go with the next one. */
  private readonly unwritten = new Map<string, string>();
  /** One write at a time, so that an older copy of a chunk never lands on a newer one. */
  private readonly writing = new Mutex();
  private erased = false;

  private constructor(
    private readonly accountId: string,
    public header: Header,
  ) {
    this.chunkPrefix = `${root(accountId)}${header.id}/`;
  }

  static create(accountId: string, first: Header): Journal {
    const journal = new Journal(accountId, first);
    journal.amend({ running: true });
    return journal;
  }

  /** Reads only the header and the last chunk, which is enough to write on. */
  static async open(accountId: string): Promise<Journal | null> {
    const stored = await readStored(headerKey(accountId), header);
    if (!stored) return null;
    const journal = new Journal(accountId, stored);
    const { chunkPrefix } = journal;
    const numbers = (await keysUnder(chunkPrefix)).map((key) => Number(key.slice(chunkPrefix.length)));
    journal.chunkNumber = Math.max(0, ...numbers);
    const entries = readChunk((await AsyncStorage.getItem(chunkPrefix + journal.chunkNumber)) ?? '');
    for (const entry of entries) journal.chunk.add(entry);
    journal.lastEntry = entries.at(-1);
    return journal;
  }

  /** Counts a chunk that release 1.0.0 left short as a full one. */
  get entryCount(): number {
    return this.chunkNumber * ENTRIES_PER_CHUNK + this.chunk.count;
  }

  async readEntries(): Promise<Entry[]> {
    const keys = Array.from({ length: this.chunkNumber + 1 }, (_, number) => this.chunkPrefix + number);
    return (await AsyncStorage.multiGet(keys)).flatMap(([, text]) => readChunk(text ?? ''));
  }

  amend(change: Partial<Header>): void {
    this.header = { ...this.header, ...change };
    this.unwritten.set(headerKey(this.accountId), JSON.stringify(this.header));
  }

  append(entry: Entry): void {
    if (this.chunk.count === ENTRIES_PER_CHUNK) {
      this.chunk = new ChunkWriter();
      this.chunkNumber++;
    }
    this.chunk.add(entry);
    this.lastEntry = entry;
    this.unwritten.set(this.chunkPrefix + this.chunkNumber, this.chunk.text);
    if ('mark' in entry) this.amend({ running: entry.mark === 'resume' });
  }

  skip({ t, receivedAt }: Fix): void {
    if (Number.isFinite(t)) this.amend({ lastSkipped: { t, receivedAt } });
  }

  /** Resolves once everything appended so far is stored. */
  flush(): Promise<void> {
    return this.writing.runExclusive(async () => {
      const rows = [...this.unwritten];
      if (rows.length === 0 || this.erased) return;
      await makingRoom(() => AsyncStorage.multiSet(rows));
      for (const [key, text] of rows) if (this.unwritten.get(key) === text) this.unwritten.delete(key);
    });
  }

  /** For good: a late keystroke or fix does not bring the header back. */
  erase(): Promise<void> {
    return this.writing.runExclusive(async () => {
      await eraseJournal(this.accountId);
      this.erased = true;
    });
  }
}
