import { z } from 'zod';
import { accountKey, readStored, writeStored } from '../storage';

/** What Home has already told an account on this device. */
const announced = z.object({ months: z.array(z.string()), breachCount: z.int() });
export type Announced = z.infer<typeof announced>;

const keyOf = (accountId: string) => accountKey(accountId, 'announced/v1');

export async function readAnnounced(accountId: string): Promise<Announced> {
  return (await readStored(keyOf(accountId), announced)) ?? { months: [], breachCount: 0 };
}

export async function noteAnnounced(accountId: string, change: Partial<Announced>): Promise<void> {
  await writeStored(keyOf(accountId), { ...(await readAnnounced(accountId)), ...change });
}
