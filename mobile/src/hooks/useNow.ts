import { useEffect, useState } from 'react';
import { isInBackground, onForeground } from '../services/foreground';

/** The time in milliseconds, read again at each interval while the app can be seen, and on each return to it. */
export function useNow(everyMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const read = () => {
      if (!isInBackground()) setNowMs(Date.now());
    };
    const timer = setInterval(read, everyMs);
    const stopListening = onForeground(read);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [everyMs]);
  return nowMs;
}
