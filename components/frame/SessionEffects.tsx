import { useEffect } from 'react';

import type { User } from '@/domain/account/user';
import { usePreferenceSync } from '@/hooks/account/usePreferenceSync';
import { useUserQuery } from '@/hooks/account/useUserQuery';
import { useConnectionMonitor } from '@/hooks/app/useConnectionMonitor';
import { usePushNotifications } from '@/hooks/app/usePushNotifications';
import { usePendingOrderRecovery } from '@/hooks/cart/usePendingOrderRecovery';
import { useRingingOrders } from '@/hooks/orders/useRingingOrders';
import { signOutOfFirebase } from '@/services/auth';
import { startRinging } from '@/services/device/ringer';

function UserEffects({ user }: { user: User }) {
  usePreferenceSync(user);
  usePushNotifications(user.id);
  usePendingOrderRecovery(user.id);

  const shouldRing = useRingingOrders().ringingOrders.length > 0;
  useEffect(() => (shouldRing ? startRinging() : undefined), [shouldRing]);
  return null;
}

/** Runs the background work that lasts for the whole session, whichever screen is open. */
export function SessionEffects() {
  useConnectionMonitor();

  const { data: user, status } = useUserQuery();
  const isAccountDeleted = user === null && status === 'live';
  useEffect(() => {
    if (isAccountDeleted) void signOutOfFirebase();
  }, [isAccountDeleted]);

  return user ? <UserEffects key={user.id} user={user} /> : null;
}
