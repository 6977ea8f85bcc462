import { useEffect } from 'react';

import { reconnectToServer, watchNetwork } from '@/services/device/network';
import { useConnection } from '@/state/connection';

import { useUserQuery } from '../account/useUserQuery';

export function useConnectionMonitor(): void {
  // The user's document is watched for the whole session, so its status is the connection's.
  const isServerReachable = useUserQuery().status !== 'disconnected';

  useEffect(() => useConnection.setState({ isServerReachable }), [isServerReachable]);

  useEffect(
    () =>
      watchNetwork((hasNetwork) => {
        if (hasNetwork && !useConnection.getState().hasNetwork) void reconnectToServer();
        useConnection.setState({ hasNetwork });
      }),
    [],
  );
}
