import { signOut, verifyCode } from '@charity/rules/contract/auth';
import type { InputOf } from '@charity/rules/contract/endpoint';
import { call } from '../services/api';
import { useSessionStore } from '../stores/sessionStore';
import { handUnsavedTo } from '../stores/unsavedStore';

export async function startSession(body: InputOf<typeof verifyCode>['body']): Promise<void> {
  const { token, user } = await call(verifyCode, { body });
  if (user.isOperator) handUnsavedTo(user.id);
  useSessionStore.setState({ token });
}

export async function endSession(): Promise<void> {
  await call(signOut);
  useSessionStore.setState({ token: null });
}
