import { create } from 'zustand';

export const useConnection = create(() => ({
  hasNetwork: true,
  /** False when the device reports a network but Firestore does not answer. */
  isServerReachable: true,
}));

function isOnline(connection: ReturnType<typeof useConnection.getState>): boolean {
  return connection.hasNetwork && connection.isServerReachable;
}

export function useIsOnline(): boolean {
  return useConnection(isOnline);
}

export function watchReconnection(onReconnect: () => void): () => void {
  return useConnection.subscribe((current, previous) => {
    if (isOnline(current) && !isOnline(previous)) onReconnect();
  });
}
