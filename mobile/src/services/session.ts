import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';
import { removeSharedFiles } from './shareFile';
import { accountKey, removeUnder } from './storage';
import { readSecret, removeSecret, writeSecret } from './tokenVault';

// Who is signed in is kept apart from the token, so that a keychain failure signs no one out.
const ACCOUNT_KEY = 'session/v1/account';
const TOKEN_KEY = 'session-token';

let token: string | null = null;

export const accountStore = createStore<{ accountId: string | null }>(() => ({ accountId: null }));

/** Why the server last refused this device's token, until the next sign-in. */
export const refusalStore = createStore<{ refusal: 'lapsed' | 'deleted' | null }>(() => ({ refusal: null }));

function become(accountId: string | null, nextToken: string | null): void {
  token = nextToken;
  accountStore.setState({ accountId });
  refusalStore.setState({ refusal: null });
}

export const currentAccountId = () => accountStore.getState().accountId;

export const onAccountChange = (listener: (accountId: string | null) => void) =>
  accountStore.subscribe(({ accountId }) => listener(accountId));

/** What failed for want of a token can be tried again. */
export const onSessionRenewed = (listener: () => void) =>
  refusalStore.subscribe(({ refusal }, before) => {
    if (before.refusal === 'lapsed' && refusal === null && token !== null) listener();
  });

/** For background tasks, which run with no launch before them. */
export function readStoredAccountId(): Promise<string | null> {
  return AsyncStorage.getItem(ACCOUNT_KEY);
}

export async function restoreSession(): Promise<void> {
  become(await readStoredAccountId(), null);
}

export async function sessionToken(): Promise<string | null> {
  const reader = currentAccountId();
  if (token !== null || reader === null) return token;
  const stored = await readSecret(TOKEN_KEY);
  if (currentAccountId() === reader) token ??= stored;
  return stored;
}

/** Signing in again after a lapse changes only the token, so the screens and a recording carry on. */
export async function startSession(accountId: string, nextToken: string): Promise<void> {
  await writeSecret(TOKEN_KEY, nextToken);
  if (accountId === currentAccountId() && refusalStore.getState().refusal === 'lapsed') {
    token = nextToken;
    return refusalStore.setState({ refusal: null });
  }
  await AsyncStorage.setItem(ACCOUNT_KEY, accountId);
  become(accountId, nextToken);
}

/** What the account keeps on the device, such as runs still to upload, stays for its next sign-in. */
export async function endSession(): Promise<void> {
  await AsyncStorage.removeItem(ACCOUNT_KEY);
  become(null, null);
  await removeSecret(TOKEN_KEY);
  removeSharedFiles();
}

export async function eraseAccount(accountId: string): Promise<void> {
  try {
    if (accountId === currentAccountId()) await endSession();
  } finally {
    await removeUnder(accountKey(accountId, ''));
  }
}

/** For a 401. A lapsed token signs no one out: the app asks for a sign-in over whatever is on screen. */
export async function noteRefusedToken(
  accountId: string,
  refused: string | null,
  code: string,
): Promise<void> {
  if (code === 'account_deleted') {
    await eraseAccount(accountId);
    if (currentAccountId() === null) refusalStore.setState({ refusal: 'deleted' });
    return;
  }
  const storedAccountId = await readStoredAccountId();
  if (accountId !== currentAccountId() || refused !== token) return;
  // They differ when another browser tab has signed out.
  if (storedAccountId === accountId) refusalStore.setState({ refusal: 'lapsed' });
  else become(storedAccountId, null);
}
