import { create } from 'zustand';
import { currentAccountId, onAccountChange } from '../services/session';

export const useSessionStore = create(() => ({ accountId: currentAccountId() }));

onAccountChange((accountId) => useSessionStore.setState({ accountId }));
