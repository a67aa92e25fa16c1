import { useStore, type ExtractState } from 'zustand';
import { accountStore, refusalStore } from '../services/session';

export const useSessionStore = <Part>(select: (session: ExtractState<typeof accountStore>) => Part) =>
  useStore(accountStore, select);

export const useTokenRefusal = () => useStore(refusalStore, ({ refusal }) => refusal);
