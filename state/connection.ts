import { create } from 'zustand';

export const useConnection = create(() => ({
  hasNetwork: true,
  /** False when the device reports a network but Firestore does not answer. */
  isServerReachable: true,
}));

export function useIsOnline(): boolean {
  return useConnection((state) => state.hasNetwork && state.isServerReachable);
}
