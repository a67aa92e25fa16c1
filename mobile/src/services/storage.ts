import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** Everything that an account keeps on the device is under this prefix, so that deleting it finds all. */
export function accountKey(accountId: string, name: string): string {
  return `account/${accountId}/${name}`;
}

export async function readStored<Schema extends z.ZodType>(
  key: string,
  schema: Schema,
): Promise<z.output<Schema> | null> {
  const json = await AsyncStorage.getItem(key);
  return json === null ? null : schema.parse(JSON.parse(json));
}

export function writeStored(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeUnder(prefix: string): Promise<void> {
  const keys = await keysUnder(prefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
