import type { NotificationData } from '@/domain/orders/notification';
import type { SystemNotifications } from '@/services/adapters';

const TOKEN_KEY = 'deviceToken';

const openHandlers = new Set<(data: NotificationData) => void>();
const shownNotifications: Notification[] = [];

export const browserNotifications: SystemNotifications = {
  // A browser has no notification channels.
  configure: () => Promise.resolve(),

  isEnabled: async () => Notification.permission === 'granted',

  async requestPermission() {
    await Notification.requestPermission();
  },

  openSettings: async () =>
    alert('Allow notifications in this site’s settings, next to the address bar.'),

  async getDeviceToken() {
    const token = sessionStorage.getItem(TOKEN_KEY) ?? crypto.randomUUID();
    sessionStorage.setItem(TOKEN_KEY, token);
    return { token, platform: 'web' };
  },

  async show(message) {
    const notification = new Notification(message.title, { body: message.body });
    notification.onclick = () => {
      window.focus();
      openHandlers.forEach((handler) => handler(message));
    };
    shownNotifications.push(notification);
  },

  onOpen(handler) {
    openHandlers.add(handler);
    return () => void openHandlers.delete(handler);
  },

  async reset() {
    shownNotifications.splice(0).forEach((notification) => notification.close());
    sessionStorage.removeItem(TOKEN_KEY);
  },
};
