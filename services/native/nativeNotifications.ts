import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { NOTIFICATION_CHANNELS, notificationDataSchema } from '@/domain/orders/notification';

import type { SystemNotifications } from '../adapters';
import { RING_VIBRATION_PATTERN_MS } from '../device/ringer';

const NEW_ORDER_SOUND = 'new_order.wav';

export const nativeNotifications: SystemNotifications = {
  async configure(channelNames) {
    Notifications.setNotificationHandler({
      // Android shows no banner for a silent notification.
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(NOTIFICATION_CHANNELS.newOrders, {
      name: channelNames.newOrders,
      importance: Notifications.AndroidImportance.MAX,
      sound: NEW_ORDER_SOUND,
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      enableVibrate: true,
      vibrationPattern: RING_VIBRATION_PATTERN_MS,
    });
    await Notifications.setNotificationChannelAsync(NOTIFICATION_CHANNELS.orderUpdates, {
      name: channelNames.orderUpdates,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  async isEnabled() {
    const { granted } = await Notifications.getPermissionsAsync();
    if (!granted || Platform.OS !== 'android') return granted;
    const channel = await Notifications.getNotificationChannelAsync(
      NOTIFICATION_CHANNELS.newOrders,
    );
    return channel?.importance !== Notifications.AndroidImportance.NONE;
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync();
  },

  openSettings: () => Linking.openSettings(),

  async getDeviceToken() {
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  async show({ title, body, channelId, ...data }) {
    const sound = channelId === NOTIFICATION_CHANNELS.newOrders ? NEW_ORDER_SOUND : true;
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data, sound },
      trigger: Platform.OS === 'android' ? { channelId } : null,
    });
  },

  onOpen(handler) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      const result = notificationDataSchema.safeParse(response?.notification.request.content.data);
      if (!result.success) return;
      Notifications.clearLastNotificationResponse();
      handler(result.data);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  async reset() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },
};
