import AsyncStorage from '@react-native-async-storage/async-storage';
import { readToken, removeToken, writeToken } from './tokenVault';

// Who is signed in is kept apart from the token, so that a keychain failure signs no one out.
const ACCOUNT_KEY = 'session/v1/account';

type Listener = (accountId: string | null) => void;
const listeners = new Set<Listener>();
let accountId: string | null = null;
let token: string | null = null;

function become(nextAccountId: string | null, nextToken: string | null): void {
  accountId = nextAccountId;
  token = nextToken;
  for (const listener of listeners) listener(accountId);
}

export function onAccountChange(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function currentAccountId(): string | null {
  return accountId;
}

/** For background tasks, which run with no launch before them. */
export function readStoredAccountId(): Promise<string | null> {
  return AsyncStorage.getItem(ACCOUNT_KEY);
}

export async function restoreSession(): Promise<void> {
  become(await readStoredAccountId(), null);
}

export async function sessionToken(): Promise<string | null> {
  if (token !== null || accountId === null) return token;
  const reader = accountId;
  const stored = await readToken();
  if (accountId === reader) token ??= stored;
  return stored;
}

export async function startSession(nextAccountId: string, nextToken: string): Promise<void> {
  await writeToken(nextToken);
  await AsyncStorage.setItem(ACCOUNT_KEY, nextAccountId);
  become(nextAccountId, nextToken);
}

/** What the account keeps on the device, such as runs still to upload, stays for its next sign-in. */
export async function endSession(): Promise<void> {
  await AsyncStorage.removeItem(ACCOUNT_KEY);
  become(null, null);
  await removeToken();
}
