import type { InputOf } from '@charity/rules/contract/endpoint';
import { getMe, setAvatar, updateMe, type Me } from '@charity/rules/contract/me';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from '../services/api';
import { pickPhoto } from '../services/photoPicker';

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
    onSuccess: (me) => {
      client.setQueryData(meQuery.queryKey, me);
      void client.invalidateQueries();
    },
  });
}

export const useUpdateMe = () =>
  useMeMutation((body: InputOf<typeof updateMe>['body']) => api(updateMe, { body }));

export function useChangeAvatar() {
  const me = useMe();
  return useMeMutation<void>(async () => {
    const imageBase64 = await pickPhoto();
    return imageBase64 === null ? me : api(setAvatar, { body: { imageBase64 } });
  });
}
