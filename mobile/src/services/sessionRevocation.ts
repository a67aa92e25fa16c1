import { signOut } from '@charity/rules/contract/auth';
import { ApiError } from '@charity/rules/contract/errors';
import { Mutex } from 'async-mutex';
import { apiWithToken } from './api';
import { onOnlineChange } from './connection';
import { onForeground } from './foreground';
import { readSecret, removeSecret, writeSecret } from './tokenVault';

/** Tokens that this device has signed out of and the server has yet to end, with a space between them. */
const KEY = 'signed-out-tokens';
const writing = new Mutex();

const readTokens = async () => (await readSecret(KEY))?.split(' ') ?? [];

const changeTokens = (change: (tokens: string[]) => string[]) =>
  writing.runExclusive(async () => {
    const tokens = change(await readTokens());
    await (tokens.length > 0 ? writeSecret(KEY, tokens.join(' ')) : removeSecret(KEY));
  });

export const keepUntilRevoked = (token: string) => changeTokens((tokens) => [...tokens, token]);

async function revokeEach(): Promise<void> {
  for (const token of await readTokens()) {
    await apiWithToken(token, signOut).catch((error: unknown) => {
      const hasEndedAlready = error instanceof ApiError && error.status === 401;
      if (!hasEndedAlready) throw error;
    });
    await changeTokens((tokens) => tokens.filter((kept) => kept !== token));
  }
}

export function revokeKeptTokens(): void {
  revokeEach().catch((error: unknown) => console.warn('A sign-out waits to reach the server', error));
}

/** Tries now, and at each return of the network or of the runner, until the returned function is called. */
export function keepRevoking(): () => void {
  revokeKeptTokens();
  const stops = [onForeground(revokeKeptTokens), onOnlineChange((online) => online && revokeKeptTokens())];
  return () => stops.forEach((stop) => stop());
}
