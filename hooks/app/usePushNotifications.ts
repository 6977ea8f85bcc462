import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useAdapters } from '@/contexts/AdaptersContext';
import { registerDeviceToken } from '@/services/deviceTokens';
import { useIsOnline } from '@/state/connection';

import { getOrderHref } from '../navigation';
import { useLocale } from '../useLocale';

/** Registers the device for `userId`'s notifications and opens the order when one is tapped. */
export function usePushNotifications(userId: string): void {
  const { t } = useLocale();
  const { notifications, pushGateway, crashReporter } = useAdapters();
  const isOnline = useIsOnline();

  useEffect(() => {
    void notifications.configure({
      newOrders: t('alerts.newOrdersChannel'),
      orderUpdates: t('alerts.orderUpdatesChannel'),
    });
  }, [notifications, t]);

  useEffect(() => {
    async function registerDevice() {
      const deviceToken = await notifications.getDeviceToken();
      await pushGateway?.register(deviceToken.token);
      await registerDeviceToken(deviceToken);
    }
    // Orders still update through Firestore if this fails, and it runs again on reconnection.
    if (isOnline) registerDevice().catch((error: Error) => crashReporter.record(error));
  }, [notifications, pushGateway, crashReporter, isOnline]);

  useEffect(
    () =>
      pushGateway?.onMessage((message) => {
        if (message.recipientId === userId) void notifications.show(message);
      }),
    [notifications, pushGateway, userId],
  );

  // The start route's redirect would replace a screen pushed before it.
  const isOnStartRoute = usePathname() === '/';
  useEffect(() => {
    if (isOnStartRoute) return undefined;
    return notifications.onOpen(({ recipientId, recipientRole, orderId }) => {
      if (recipientId === userId) router.push(getOrderHref(orderId, recipientRole));
    });
  }, [notifications, userId, isOnStartRoute]);
}
