import { getFeatures } from '@charity/rules/contract/server';
import { getChain } from '@charity/rules/contract/transparency';
import { afterSeeing, witness, type Witness } from '@charity/rules/transparency/witness';
import { Mutex } from 'async-mutex';
import { api, serverUrl } from '../api';
import { readStored, writeStored } from '../storage';

// An older answer that overtook a newer one would look like a history cut short.
const oneAtATime = new Mutex();

/** Compares the server's chain with what this device remembers, whoever is signed in, and remembers the new one. */
export function witnessChain(): Promise<Witness> {
  return oneAtATime.runExclusive(async () => {
    // The demo and a real database can take turns at one address.
    const key = `witness/v1/${(await api(getFeatures)).sampleData ? 'sample' : serverUrl('')}`;
    const before = await readStored(key, witness);
    const after = afterSeeing(before, (await api(getChain)).statements, new Date().toISOString());
    await writeStored(key, after);
    return after;
  });
}
