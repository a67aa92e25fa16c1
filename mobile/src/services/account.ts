import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SignInReply } from '@charity/rules/contract/auth';
import { deleteMe, exportMe } from '@charity/rules/contract/me';
import { api, apiAs } from './api';
import { cacheKey } from './cachePersister';
import { endSession, eraseAccount, sessionToken, startSession } from './session';
import { keepUntilRevoked, revokeKeptTokens } from './sessionRevocation';
import { shareFile } from './shareFile';

export const enterAccount = ({ user, token }: SignInReply) => startSession(user.id, token);

/** Does not wait for the server, which is told as soon as it can be reached. */
export async function signOut(accountId: string): Promise<void> {
  const token = await sessionToken();
  if (token) await keepUntilRevoked(token);
  await endSession();
  revokeKeptTokens();
  await AsyncStorage.removeItem(cacheKey(accountId));
}

export async function deleteAccount(accountId: string) {
  const reply = await apiAs(accountId, deleteMe);
  await eraseAccount(accountId);
  return reply;
}

export async function shareAccountExport(): Promise<void> {
  const records = await api(exportMe);
  await shareFile({
    name: `charity-run-${records.exportedAt.slice(0, 10)}.json`,
    mediaType: 'application/json',
    text: JSON.stringify(records, null, 2),
  });
}
