import { useLayoutEffect, useRef } from 'react';

const GUARD_DURATION_MS = 700;

/**
 * Returns a function that is true just after `layoutKey` changes. A control that has moved under
 * the finger uses it to ignore the second half of a double tap.
 */
export function useDoubleTapGuard(layoutKey: unknown): () => boolean {
  const lastChange = useRef({ layoutKey, time: -Infinity });
  useLayoutEffect(() => {
    if (lastChange.current.layoutKey !== layoutKey)
      lastChange.current = { layoutKey, time: performance.now() };
  }, [layoutKey]);
  return () => performance.now() - lastChange.current.time < GUARD_DURATION_MS;
}
