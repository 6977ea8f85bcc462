import NetInfo from '@react-native-community/netinfo';
import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';

import { retryAllQueries } from '../liveQuery/queryStore';

export function watchNetwork(onChange: (hasNetwork: boolean) => void): () => void {
  // Reachability comes from the Firestore connection, so NetInfo need not poll a third-party URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}

/** Reconnects now, instead of after Firestore's backoff of up to a minute. */
export async function reconnectToServer(): Promise<void> {
  await disableNetwork(getFirestore());
  await enableNetwork(getFirestore());
  retryAllQueries();
}
