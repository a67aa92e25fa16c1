import type { Endpoint, InputArgs, InputOf } from '@charity/rules/contract/endpoint';
import { getFundMonth, previewMonth, type fundMonth, type FundMonth } from '@charity/rules/contract/fund';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { call } from '../services/api';
import { setReply } from './client';

type MonthWrite = Endpoint & Required<Pick<Endpoint, 'body' | 'params'>> & { response: typeof fundMonth };

/** Every write names the version on screen and answers with the whole month, which then replaces it. */
export async function changeMonth<E extends MonthWrite>(
  { month, version }: FundMonth,
  target: E,
  body: Omit<InputOf<E>['body'], 'version'>,
  paymentId?: string,
): Promise<void> {
  const input = [{ params: { month, id: paymentId }, body: { ...body, version } }] as unknown as InputArgs<E>;
  setReply((await call(target, ...input)) as FundMonth, getFundMonth, { params: { month } });
}

export function usePreview({ month, version }: FundMonth) {
  return useQuery({
    queryKey: [previewMonth.path, month, version],
    queryFn: () => call(previewMonth, { params: { month } }),
    placeholderData: keepPreviousData,
  });
}
