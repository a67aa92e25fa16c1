import { deadlineOf } from '@charity/rules/fund/pledge';
import { useStore } from 'zustand';
import { useTransparency } from '../queries/transparency';
import { serverClock } from '../services/serverClock';
import { useNow } from './useNow';

/** Gives a month's pledged day, and whether it missed it. A phone's wrong clock accuses no one. */
export function useDeadline() {
  const { data } = useTransparency();
  const nowMs = useNow(3_600_000) + (useStore(serverClock).offsetMs ?? 0);
  return (month: string, firstPublishedAt = data?.firstPublishedAt?.[month]) =>
    deadlineOf(data?.pledges ?? [], month, nowMs, firstPublishedAt);
}
