import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/domain/time';

/** Returns the current time, refreshed every `intervalMs`. */
export function useNow(intervalMs = 30 * SECOND_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
