import type { NotificationAdapter } from '@/platform/adapters';

const PERMISSIONS = { granted: 'granted', default: 'requestable', denied: 'blocked' } as const;

const shownNotifications = new Map<string, Notification>();
let tapListener: ((href: string) => void) | undefined;

export const browserNotifications: NotificationAdapter = {
  // Channels exist on Android only.
  createChannels: async () => {},
  getPermission: async () => PERMISSIONS[Notification.permission],
  requestPermission: async () => void (await Notification.requestPermission()),
  async show({ title, body, href }) {
    const notification = new Notification(title, { body, tag: href });
    notification.onclick = () => {
      window.focus();
      tapListener?.(href);
    };
    shownNotifications.set(href, notification);
  },
  dismiss: async (href) => shownNotifications.get(href)?.close(),
  dismissAll: async () => shownNotifications.forEach((notification) => notification.close()),
  async setBadgeCount(count) {
    document.title = count > 0 ? `(${count}) Palier` : 'Palier';
  },
  subscribeToTaps(onTap) {
    tapListener = onTap;
    return () => (tapListener = undefined);
  },
};
