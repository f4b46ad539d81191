import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationAdapter } from '../adapters';

const { AndroidImportance } = Notifications;

// Applies while iOS reports the app as inactive, such as under the notification center.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Shows local notifications only; no push service is contacted. */
export const notifications: NotificationAdapter = {
  async createChannels(names) {
    if (Platform.OS !== 'android') return;
    for (const [channel, name] of Object.entries(names)) {
      const importance = channel === 'posts' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(channel, { name, importance });
    }
  },

  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'requestable' : 'blocked';
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync();
  },

  async show({ title, body, channel, href }) {
    await Notifications.scheduleNotificationAsync({
      identifier: href,
      content: { title, body, sound: true, data: { href } },
      trigger: Platform.OS === 'android' ? { channelId: channel } : null,
    });
  },

  dismiss: (href) => Notifications.dismissNotificationAsync(href),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  async setBadgeCount(count) {
    // On Android, a count of 0 cancels every notification, including posts and join requests.
    if (Platform.OS === 'android' && count === 0) return;
    await Notifications.setBadgeCountAsync(count);
  },

  subscribeToTaps(onTap) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const href = response?.notification.request.content.data?.href;
      if (typeof href !== 'string') return;
      Notifications.clearLastNotificationResponse();
      onTap(href);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
