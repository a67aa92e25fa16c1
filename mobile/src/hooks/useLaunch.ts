import { useEffect, useState } from 'react';
import { showError } from '../components/common/toast';
import { watchConnection } from '../services/connection';
import { restoreSession } from '../services/session';
import { restorePreferences } from '../stores/preferencesStore';

/** Reads what the device holds, with no network. True once the first screen can be drawn. */
export function useLaunch(): boolean {
  const [results, setResults] = useState<PromiseSettledResult<void>[] | null>(null);

  useEffect(() => {
    void Promise.allSettled([restoreSession(), restorePreferences()]).then(setResults);
    return watchConnection();
  }, []);

  useEffect(() => {
    for (const result of results ?? []) if (result.status === 'rejected') showError(result.reason);
  }, [results]);

  return results !== null;
}
