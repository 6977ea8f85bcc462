import { expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeNotifications } from '@/services/native/nativeNotifications';

import { createTapResponse } from '../support/mockNotifications';
import { testOnPlatform } from '../support/platforms';

const CHANNEL_NAMES = { newOrders: 'New orders', orderUpdates: 'Order updates' };
const DATA = { recipientId: 'user1', recipientRole: 'owner', orderId: 'aaaa0001' };

function emitTap(response) {
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener(response);
}

test('shows a banner for a notification that arrives in the foreground', async () => {
  await nativeNotifications.configure(CHANNEL_NAMES);
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test('creates notification channels only on Android', async () => {
  await nativeNotifications.configure(CHANNEL_NAMES);
  const androidChannels = [
    [
      'new-orders',
      {
        name: 'New orders',
        sound: 'new_order.wav',
        importance: Notifications.AndroidImportance.MAX,
      },
    ],
    ['order-updates', { name: 'Order updates' }],
  ];
  expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.select({ android: androidChannels, ios: [] }),
  );
});

test.each([true, false])('isEnabled follows a permission with granted: %s', async (granted) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted });
  expect(await nativeNotifications.isEnabled()).toBe(granted);
});

testOnPlatform('android', 'is disabled when the new-order channel is turned off', async () => {
  Notifications.getNotificationChannelAsync.mockResolvedValueOnce({
    importance: Notifications.AndroidImportance.NONE,
  });
  expect(await nativeNotifications.isEnabled()).toBe(false);
});

test('returns the device token with its platform', async () => {
  expect(await nativeNotifications.getDeviceToken()).toEqual({
    token: 'device-token',
    platform: Platform.OS,
  });
});

test('shows a new order immediately with its sound', async () => {
  await nativeNotifications.show({
    ...DATA,
    title: 'New order',
    body: '₹80',
    channelId: 'new-orders',
  });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'New order', body: '₹80', data: DATA, sound: 'new_order.wav' },
    trigger: Platform.select({ android: { channelId: 'new-orders' }, ios: null }),
  });
});

test('reports and clears the tap that launched the app', () => {
  const handleOpen = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(createTapResponse(DATA));
  nativeNotifications.onOpen(handleOpen);
  expect(handleOpen.mock.calls).toEqual([[DATA]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a tap without the keys that FCM adds', () => {
  const handleOpen = jest.fn();
  nativeNotifications.onOpen(handleOpen);
  emitTap(createTapResponse({ ...DATA, 'google.message_id': '0:1', collapse_key: 'app.thaila' }));
  expect(handleOpen.mock.calls).toEqual([[DATA]]);
});

test.each([null, {}, { ...DATA, orderId: '../profile' }])('ignores a tap with data %j', (data) => {
  const handleOpen = jest.fn();
  nativeNotifications.onOpen(handleOpen);
  emitTap(createTapResponse(data));
  expect(handleOpen).not.toHaveBeenCalled();
});

test('unsubscribing removes the tap listener', () => {
  const unsubscribe = nativeNotifications.onOpen(jest.fn());
  unsubscribe();
  const [{ value: subscription }] =
    Notifications.addNotificationResponseReceivedListener.mock.results;
  expect(subscription.remove).toHaveBeenCalled();
});

test('reset dismisses notifications and invalidates the token', async () => {
  await nativeNotifications.reset();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});
