import type { Endpoint, InputArgs, InputOf } from '@charity/rules/contract/endpoint';
import { ApiError } from '@charity/rules/contract/errors';
import { getFundMonth, previewMonth, type fundMonth, type FundMonth } from '@charity/rules/contract/fund';
import { listMonthSubscribers, listNotableScorers } from '@charity/rules/contract/fundReview';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { call } from '../services/api';
import { reread, setReply } from './client';

type MonthWrite = Endpoint & Required<Pick<Endpoint, 'body' | 'params'>> & { response: typeof fundMonth };

/** After these refusals the page shows what has changed, so it needs the month as it now stands. */
const SHOWN_BY_THE_PAGE = ['figures_changed', 'payment_exists'];

export const rereadMonth = () =>
  Promise.all([getFundMonth, listMonthSubscribers, listNotableScorers].map(reread));

/** Every write names the version on screen and answers with the whole month, which then replaces it. */
export async function changeMonth<E extends MonthWrite>(
  { month, version }: FundMonth,
  target: E,
  body: Omit<InputOf<E>['body'], 'version'>,
  paymentId?: string,
): Promise<void> {
  const input = [{ params: { month, id: paymentId }, body: { ...body, version } }] as unknown as InputArgs<E>;
  try {
    setReply((await call(target, ...input)) as FundMonth, getFundMonth, { params: { month } });
  } catch (error) {
    if (error instanceof ApiError && SHOWN_BY_THE_PAGE.includes(error.reply.code)) await rereadMonth();
    throw error;
  }
}

export function usePreview({ month, version }: FundMonth) {
  return useQuery({
    queryKey: [previewMonth.path, month, version],
    queryFn: () => call(previewMonth, { params: { month } }),
    placeholderData: keepPreviousData,
  });
}
