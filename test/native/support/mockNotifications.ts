import { jest } from '@jest/globals';

export const AndroidImportance = { NONE: 2, HIGH: 6, MAX: 7 };
export const AndroidAudioUsage = { ALARM: 4 };

export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => null);
export const getNotificationChannelAsync = jest.fn(async () => ({
  importance: AndroidImportance.MAX,
}));
export const getPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const requestPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const getDevicePushTokenAsync = jest.fn(async () => ({ data: 'device-token' }));
export const scheduleNotificationAsync = jest.fn(async () => 'notification-id');
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
export const dismissAllNotificationsAsync = jest.fn(async () => undefined);
export const unregisterForNotificationsAsync = jest.fn(async () => undefined);

export function createTapResponse(data) {
  return { notification: { request: { content: { data } } } };
}
