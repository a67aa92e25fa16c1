import { requestCode, signInWithApple, verifyCode } from '@charity/rules/contract/auth';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useAccountId } from '../hooks/useAccountId';
import { deleteAccount, enterAccount, signOut } from '../services/account';
import { api } from '../services/api';
import { askApple, isAppleSignInAvailable } from '../services/appleSignIn';
import { useFeatures } from './features';

const APPLE_KEY = ['apple'] as const;

export const useRequestCode = () =>
  useMutation({ mutationFn: (email: string) => api(requestCode, { body: { email } }) });

export function useVerifyCode() {
  return useMutation({
    mutationFn: async (body: { email: string; code: string }) =>
      enterAccount(await api(verifyCode, { body })),
  });
}

/** Both the device and the server must be able to do it. */
export function useCanSignInWithApple(): boolean {
  const onDevice = useQuery({
    queryKey: APPLE_KEY,
    queryFn: isAppleSignInAvailable,
    meta: { persist: false },
  });
  return Boolean(useFeatures()?.appleSignIn && onDevice.data);
}

export function useSignInWithApple() {
  return useMutation({
    mutationFn: async () => {
      const body = await askApple();
      if (body) await enterAccount(await api(signInWithApple, { body }));
    },
  });
}

/** The screen is gone before these end, so their outcomes are handed in here and not to `mutate`. */
export function useSignOut(onError: (error: unknown) => void) {
  const accountId = useAccountId();
  return useMutation({ mutationFn: () => signOut(accountId), onError });
}

export function useDeleteAccount(
  onSuccess: (reply: { revokeAppleByHand: boolean }) => void,
  onError: (error: unknown) => void,
) {
  const accountId = useAccountId();
  return useMutation({ mutationFn: () => deleteAccount(accountId), onSuccess, onError });
}
