import { z } from 'zod';
import { chainLink, type ChainLink } from '../contract/transparency';

/** A time when the published history stopped holding a statement that this device had seen in it. */
const breach = z.object({
  kind: z.enum(['rewritten', 'cut_short']),
  /** The earliest statement that was changed or removed, as it had been. */
  lost: chainLink,
  lastSeenAt: z.string(),
  noticedAt: z.string(),
});
export type Breach = z.infer<typeof breach>;

/** What a device remembers of the chain of statements. */
export const witness = z.object({
  seen: z.array(chainLink),
  seenAt: z.string(),
  /** Kept for good, even if the old history comes back. */
  breaches: z.array(breach),
});
export type Witness = z.infer<typeof witness>;

/** An honest chain only ever grows at its end. */
export function afterSeeing(before: Witness | null, chain: ChainLink[], now: string): Witness {
  const breaches = [...(before?.breaches ?? [])];
  const place = before?.seen.findIndex(({ hash }, index) => chain[index]?.hash !== hash) ?? -1;
  const lost = before?.seen[place];
  if (lost) {
    const kind = place < chain.length ? 'rewritten' : 'cut_short';
    breaches.push({ kind, lost, lastSeenAt: before.seenAt, noticedAt: now });
  }
  return { seen: chain, seenAt: now, breaches };
}
