import { create } from 'zustand';

/** The number of mounted queries that show saved data because their listener failed. */
export const useStaleQueryCount = create<number>(() => 0);

/** Counts one stale query until the returned function is called. */
export function trackStaleQuery(): () => void {
  useStaleQueryCount.setState((count) => count + 1);
  return () => useStaleQueryCount.setState((count) => count - 1);
}
