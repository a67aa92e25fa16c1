import { nextLatestFix, type LatestFix } from '@charity/rules/recording/live';
import { useEffect, useState } from 'react';
import { watchSignal } from '../services/recording/locationSource';

/** Keeps the GPS warm before Start, and gives its latest reading. */
export function useLatestFix(enabled: boolean): LatestFix | null {
  const [latest, setLatest] = useState<LatestFix | null>(null);
  useEffect(() => {
    if (!enabled) return;
    const watch = watchSignal((fix) => setLatest((previous) => nextLatestFix(previous, fix))).catch(
      (error: unknown) => console.warn('No location watch', error),
    );
    return () => void watch.then((stop) => stop?.());
  }, [enabled]);
  return enabled ? latest : null;
}
