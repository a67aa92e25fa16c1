import { signOut, verifyCode } from '@charity/rules/contract/auth';
import type { InputOf } from '@charity/rules/contract/endpoint';
import { getMe } from '@charity/rules/contract/me';
import { skipToken, useQuery } from '@tanstack/react-query';
import { call } from '../services/api';
import { useSessionStore } from '../stores/sessionStore';
import { handUnsavedTo } from '../stores/unsavedStore';
import { queryClient } from './client';

export const useSignedIn = (token: string | null) =>
  useQuery({ queryKey: [getMe.path, token], queryFn: token ? () => call(getMe) : skipToken });

export async function startSession(body: InputOf<typeof verifyCode>['body']): Promise<void> {
  const { token, user } = await call(verifyCode, { body });
  if (user.isOperator) handUnsavedTo(user.id);
  useSessionStore.setState({ token });
  // Only what failed: figures that the operator has seen must not change behind their back.
  void queryClient.refetchQueries({ predicate: ({ state }) => state.status === 'error' });
}

export async function endSession(): Promise<void> {
  await call(signOut);
  useSessionStore.setState({ token: null });
}
