import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TopOverlay } from '@/components/ui/top-overlay';
import { Touchable } from '@/components/ui/touchable';
import type { LocalNotification } from '@/platform/adapters';
import { closeSheet, useOverlayStore } from '@/state/overlay-store';
import { joinLabels } from '@/utils/text';

const DISPLAY_DURATION_MS = 4000;
const CHANNEL_ICONS = { messages: 'chatbubble', posts: 'newspaper', building: 'business' } as const;

const closeBanner = () => useOverlayStore.setState({ notification: null });

export function openNotification(href: LocalNotification['href']): void {
  closeBanner();
  closeSheet();
  if (href === '/') router.dismissTo(href);
  else router.navigate(href);
}

/** Shows a push that arrives while the app is in the foreground. */
export function NotificationBanner() {
  const { t } = useTranslation();
  const notification = useOverlayStore((state) => state.notification);
  const pathname = usePathname();
  const isAboutOpenContent = notification?.href === pathname && notification.channel !== 'building';

  useEffect(() => {
    if (isAboutOpenContent) closeBanner();
  }, [isAboutOpenContent]);

  if (!notification || isAboutOpenContent) return null;
  const { title, body, channel, href } = notification;
  const label = joinLabels(title, body);
  return (
    <TopOverlay announcement={label} durationMs={DISPLAY_DURATION_MS} onTimeout={closeBanner}>
      <View className="flex-row items-center rounded-card bg-primary pr-1">
        <Touchable
          accessibilityLabel={label}
          onPress={() => openNotification(href)}
          className="flex-1 flex-row items-center gap-3 py-3 pl-4"
        >
          <Icon name={CHANNEL_ICONS[channel]} color="accent" />
          <View className="flex-1">
            <Text variant="label" color="on-primary" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="caption" color="on-primary" numberOfLines={2}>
              {body}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="close"
          variant="primary"
          label={t('notifications.dismiss')}
          onPress={closeBanner}
        />
      </View>
    </TopOverlay>
  );
}
