import AsyncStorage from '@react-native-async-storage/async-storage';
import { signOut as signOutEndpoint, type SignInReply } from '@charity/rules/contract/auth';
import { deleteMe } from '@charity/rules/contract/me';
import { apiAs } from './api';
import { cacheKey } from './cachePersister';
import { currentAccountId, endSession, startSession } from './session';
import { accountKey, removeUnder } from './storage';

export const enterAccount = ({ user, token }: SignInReply) => startSession(user.id, token);

/** Works offline too: the device then forgets a token that the server has not heard the end of. */
export async function signOut(accountId: string): Promise<void> {
  await apiAs(accountId, signOutEndpoint).catch((error: unknown) =>
    console.warn('Signed out on this device only', error),
  );
  if (currentAccountId() === accountId) await endSession();
  await AsyncStorage.removeItem(cacheKey(accountId));
}

export async function deleteAccount(accountId: string) {
  const reply = await apiAs(accountId, deleteMe);
  await endSession().finally(() => removeUnder(accountKey(accountId, '')));
  return reply;
}
