import { requestFor, type Endpoint, type InputArgs, type ReplyOf } from '@charity/rules/contract/endpoint';
import { QueryClient, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { call } from '../services/api';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      // Figures are read afresh for each page, then left alone: a version fetched behind the operator's back would let
      // a stale tab save over changes that nobody here has seen.
      gcTime: 0,
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
    },
    mutations: { networkMode: 'always' },
  },
});

const keyOf = <E extends Endpoint>(target: E, ...input: InputArgs<E>) => [
  target.path,
  requestFor(target, ...input).url,
];

export function useReply<E extends Endpoint>(target: E, ...input: InputArgs<E>) {
  return useQuery({ queryKey: keyOf(target, ...input), queryFn: () => call(target, ...input) });
}

/** Shows what a save returned, in place of what `useReply` had read. */
export function setReply<E extends Endpoint>(reply: ReplyOf<E>, target: E, ...input: InputArgs<E>): void {
  queryClient.setQueryData<unknown>(keyOf(target, ...input), reply);
}

export const reread = (target: Endpoint) => queryClient.invalidateQueries({ queryKey: [target.path] });

export function usePages<E extends Endpoint & { response: { _output: { nextCursor: string | null } } }>(
  target: E,
  inputAt: (cursor?: string) => InputArgs<E>,
) {
  return useInfiniteQuery({
    queryKey: keyOf(target, ...inputAt()),
    queryFn: ({ pageParam }) => call(target, ...inputAt(pageParam)),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => (page as { nextCursor: string | null }).nextCursor,
  });
}
