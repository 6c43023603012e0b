import { useEffect, useState } from 'react';

import { useStores } from './useStores';

/** Returns the corrected time in epoch milliseconds, updated every `intervalMs`. */
export function useCurrentTime(intervalMs = 30_000) {
  const { sync } = useStores();
  const [now, setNow] = useState(() => sync.getCurrentTime());

  useEffect(() => {
    const timer = setInterval(() => setNow(sync.getCurrentTime()), intervalMs);
    return () => clearInterval(timer);
  }, [sync, intervalMs]);

  return now;
}
