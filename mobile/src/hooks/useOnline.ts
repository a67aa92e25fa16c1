import { useSyncExternalStore } from 'react';
import { isOnline, onOnlineChange } from '../services/connection';

export function useOnline(): boolean {
  return useSyncExternalStore(onOnlineChange, isOnline);
}
