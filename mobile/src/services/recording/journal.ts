import { activityType } from '@charity/rules/contract/activities';
import { ChunkWriter, readChunk } from '@charity/rules/recording/codec';
import type { Entry } from '@charity/rules/recording/fix';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { accountKey, keysUnder, readStored, removeUnder } from '../storage';

/**
 * Under two kilobytes, so cheap to rewrite each second. No smaller: iOS keeps all values of up to 1,024
 * characters in one file, and would rewrite the whole run with every fix.
 */
const ENTRIES_PER_CHUNK = 120;

const training = z.object({
  sessionId: z.string(),
  sessionLabel: z.string().optional(),
  sessionNotes: z.string().optional(),
  targetDistanceM: z.number().optional(),
  targetSeconds: z.number().optional(),
});
export type Training = z.infer<typeof training>;

const header = z.object({
  id: z.string(),
  type: activityType,
  timeZone: z.string(),
  startedAt: z.number(),
  training: training.optional(),
  simulated: z.boolean().optional(),
  /** Set before saving. The server keeps the first upload of an id, so the activity can no longer grow. */
  sealed: z.boolean().optional(),
});
export type Header = z.infer<typeof header>;

const root = (accountId: string) => accountKey(accountId, 'recording/v1/');
const headerKey = (accountId: string) => `${root(accountId)}header`;
const chunkPrefix = (accountId: string, id: string) => `${root(accountId)}${id}/`;

/** One call, which the store makes a single transaction. */
export const eraseJournal = (accountId: string) => removeUnder(root(accountId));

/** An account's one unsaved recording on the device: a header, and its entries in numbered chunks. */
export class Journal {
  private chunk = new ChunkWriter();
  /** Rows that storage does not hold yet. After a failed write they go with the next one. */
  private readonly unwritten = new Map<string, string>();
  private writing: Promise<unknown> = Promise.resolve();

  private constructor(
    private readonly accountId: string,
    public header: Header,
    private chunkNumber: number,
  ) {}

  static create(accountId: string, first: Header): Journal {
    const journal = new Journal(accountId, first, 0);
    journal.amend({});
    return journal;
  }

  static async open(accountId: string): Promise<{ journal: Journal; entries: Entry[] } | null> {
    const stored = await readStored(headerKey(accountId), header);
    if (!stored) return null;
    const prefix = chunkPrefix(accountId, stored.id);
    const chunks = (await AsyncStorage.multiGet(await keysUnder(prefix)))
      .map(([key, text]) => ({ number: Number(key.slice(prefix.length)), text: text ?? '' }))
      .sort((a, b) => a.number - b.number);
    return {
      journal: new Journal(accountId, stored, (chunks.at(-1)?.number ?? -1) + 1),
      entries: chunks.flatMap(({ text }) => readChunk(text)),
    };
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
    this.unwritten.set(`${chunkPrefix(this.accountId, this.header.id)}${this.chunkNumber}`, this.chunk.text);
  }

  /** Resolves once everything appended so far is stored. */
  flush(): Promise<void> {
    return this.inTurn(async () => {
      const rows = [...this.unwritten];
      if (rows.length === 0) return;
      await AsyncStorage.multiSet(rows);
      for (const [key, text] of rows) if (this.unwritten.get(key) === text) this.unwritten.delete(key);
    });
  }

  erase(): Promise<void> {
    return this.inTurn(async () => {
      await eraseJournal(this.accountId);
      this.unwritten.clear();
    });
  }

  /** One write at a time, so that an older copy of a chunk never lands on a newer one. */
  private inTurn(write: () => Promise<void>): Promise<void> {
    return (this.writing = this.writing.then(write, write));
  }
}
