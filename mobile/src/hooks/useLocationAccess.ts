import { useEffect, useState } from 'react';
import type { LocationAccess } from '../services/recording/locationFix';
import { locationAccess } from '../services/recording/locationSource';

const RECHECK_MS = 1500;

/**
 * Whether location can be used; null until that is known. It asks for permission once, then looks again while
 * `watching`, because no event says that the runner has changed a setting.
 */
export function useLocationAccess(watching: boolean) {
  const [access, setAccess] = useState<LocationAccess | null>(null);
  const [asks, setAsks] = useState(0);
  const answered = access !== null;

  useEffect(() => void check(true).then(setAccess), [asks]);

  useEffect(() => {
    if (!watching || !answered) return;
    const timer = setInterval(() => void check(false).then(setAccess), RECHECK_MS);
    return () => clearInterval(timer);
  }, [watching, answered]);

  return { access, askAgain: () => setAsks(asks + 1) };
}

function check(ask: boolean): Promise<LocationAccess> {
  return locationAccess(ask).catch((error: unknown) => {
    console.warn('Location is unavailable', error);
    return 'off';
  });
}
