import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useNotificationPermission } from '@/hooks/notification-permission';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useTheme } from '@/theme/theme';
import { joinLabels } from '@/utils/text';

/** Explains the use of notifications; the system's prompt appears only after a tap on it. */
export function PermissionBanner({ message, className }: { message: string; className?: string }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { isDisabled, enableNotifications } = useNotificationPermission();
  const { runAction } = useAsyncAction(enableNotifications);
  if (!isDisabled) return null;
  return (
    <Touchable
      accessibilityLabel={joinLabels(t('notifications.enable'), message)}
      onPress={runAction}
      className={clsx(
        'flex-row items-center gap-3 rounded-field bg-primary-container px-3.5 py-2.5',
        className,
      )}
    >
      {!isLargeText && <Icon name="notifications" color="link" size={20} />}
      <View className="flex-1">
        <Text variant="label" color="link">
          {t('notifications.enable')}
        </Text>
        {!isLargeText && (
          <Text variant="caption" color="foreground-secondary">
            {message}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" color="link" size={18} />
    </Touchable>
  );
}
