import type { Fix } from '@charity/rules/recording/fix';
import { useEffect, useState } from 'react';
import { watchSignal } from '../services/recording/locationSource';

/** Keeps the GPS warm before Start, and gives its latest reading. */
export function useLatestFix(enabled: boolean): Fix | null {
  const [fix, setFix] = useState<Fix | null>(null);
  useEffect(() => {
    if (!enabled) return;
    const watch = watchSignal(setFix).catch((error: unknown) => console.warn('No location watch', error));
    return () => void watch.then((stop) => stop?.());
  }, [enabled]);
  return enabled ? fix : null;
}
