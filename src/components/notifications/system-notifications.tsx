import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getAdapters } from '@/config/runtime';
import { useUnreadCount } from '@/hooks/conversations';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { openNotification } from './notification-banner';

/** Connects the system's notifications to the navigator, which must already be mounted. */
export function SystemNotifications() {
  const { t } = useTranslation();
  const { notifications } = getAdapters();
  const pathname = usePathname();
  const isForeground = useIsForeground();

  useEffect(() => {
    void notifications.createChannels({
      messages: t('notifications.messages'),
      posts: t('notifications.posts'),
      building: t('settings.building'),
    });
  }, [notifications, t]);

  useEffect(() => notifications.subscribeToTaps(openNotification), [notifications]);

  useEffect(() => {
    if (isForeground) void notifications.dismiss(pathname);
  }, [notifications, isForeground, pathname]);

  return null;
}

export function AppIconBadge() {
  const unreadCount = useUnreadCount();
  useEffect(() => void getAdapters().notifications.setBadgeCount(unreadCount), [unreadCount]);
  return null;
}
