import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export const useSessionStore = create(
  persist<{ token: string | null }>(() => ({ token: null }), { name: 'back-office.session', version: 1 }),
);

export function authorization(): Record<string, string> {
  const { token } = useSessionStore.getState();
  return token ? { authorization: `Bearer ${token}` } : {};
}
