import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { keysUnder, readStored, writeStored } from './storage';

const query = z.looseObject({ meta: z.looseObject({ essential: z.boolean().optional() }).optional() });
const storedCache = z.looseObject({ clientState: z.looseObject({ queries: z.array(query) }) });

const cacheKeys = async () => (await keysUnder('account/')).filter((key) => key.endsWith('/cache'));

/** Keeps only what the app needs in order to open offline. */
async function shrinkCaches(): Promise<void> {
  for (const key of await cacheKeys()) {
    const cache = await readStored(key, storedCache);
    if (!cache) continue;
    const queries = cache.clientState.queries.filter(({ meta }) => meta?.essential);
    await writeStored(key, { ...cache, clientState: { ...cache.clientState, queries } });
  }
}

async function removeCaches(): Promise<void> {
  for (const key of await cacheKeys()) await AsyncStorage.removeItem(key);
}

/** For what exists nowhere else. If storage is full, copies of the server's data give way to it. */
export function makingRoom(write: () => Promise<void>): Promise<void> {
  return write()
    .catch(() => shrinkCaches().then(write))
    .catch(() => removeCaches().then(write));
}
