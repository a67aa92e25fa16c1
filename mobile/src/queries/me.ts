import type { InputOf } from '@charity/rules/contract/endpoint';
import { getMe, removeAvatar, setAvatar, updateMe, type Me } from '@charity/rules/contract/me';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { showError } from '../components/common/toast';
import { shareAccountExport } from '../services/account';
import { api } from '../services/api';
import { pickPhoto, type Photo } from '../services/photoPicker';

export const ME_KEY = ['me'] as const;

export const meQuery = queryOptions({
  queryKey: ME_KEY,
  queryFn: () => api(getMe),
  meta: { essential: true },
});

export const useMeQuery = () => useQuery(meQuery);

/** For screens behind sign-in, which are mounted only once the account is known. */
export function useMe(): Me {
  const { data } = useQuery({ ...meQuery, refetchOnMount: false });
  if (!data) throw new Error('This screen needs the account to be loaded.');
  return data;
}

/** A mutation that answers with the account, which then shows everywhere. */
function useMeMutation<Input>(change: (input: Input) => Promise<Me>) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: change,
    onSuccess: (me) => client.setQueryData(meQuery.queryKey, me),
    // Also after a failure, which may have come half-way or only lost the answer.
    onSettled: () => void client.invalidateQueries(),
  });
}

export const useUpdateMe = () =>
  useMeMutation((body: InputOf<typeof updateMe>['body']) => api(updateMe, { body }));

/** Only what was touched, so that a change made on another device stands. A null photo removes it. */
export interface ProfileEdits {
  displayName?: string;
  username?: string;
  photo?: Photo | null;
}

/** The names go first: if one is refused, the photo is not published either. */
export const useSaveProfile = () =>
  useMeMutation(async ({ photo, ...body }: ProfileEdits) => {
    const me = await api(updateMe, { body });
    if (photo === undefined) return me;
    return photo ? api(setAvatar, { body: { imageBase64: photo.base64 } }) : api(removeAvatar);
  });

export const usePickPhoto = () => useMutation({ mutationFn: pickPhoto });

export const useExportAccount = () => useMutation({ mutationFn: shareAccountExport, onError: showError });
