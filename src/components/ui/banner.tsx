import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsOffline } from '@/state/connection-store';
import { useTheme } from '@/theme/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const VARIANTS = {
  neutral: { background: 'bg-input', iconColor: 'foreground', textColor: 'foreground-secondary' },
  info: { background: 'bg-primary-container', iconColor: 'link', textColor: 'foreground' },
  error: { background: 'bg-error-container', iconColor: 'error', textColor: 'error' },
} as const;

interface BannerProps extends PropsWithChildren {
  icon: IconName;
  title?: string;
  message: string;
  variant?: keyof typeof VARIANTS;
  className?: string;
}

export function Banner({
  icon,
  title,
  message,
  variant = 'info',
  className,
  children,
}: BannerProps) {
  const { background, iconColor, textColor } = VARIANTS[variant];
  const { isLargeText } = useTheme();
  return (
    <View className={clsx('gap-2 rounded-field px-3.5 py-2.5', background, className)}>
      <View accessible accessibilityRole="alert" className="flex-row items-center gap-2.5">
        {!(isLargeText && message) && <Icon name={icon} color={iconColor} size={19} />}
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          {title ? <Text variant="label">{title}</Text> : null}
          {message ? (
            <Text variant="caption" color={textColor} className="shrink">
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

export function ErrorBanner(props: Pick<BannerProps, 'message' | 'className' | 'children'>) {
  useAnnouncement(props.message);
  return <Banner variant="error" icon="alert-circle" {...props} />;
}

export function OfflineBanner({
  message,
  className = 'mx-4 mb-3',
}: Partial<Pick<BannerProps, 'message' | 'className'>>) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  if (!useIsOffline()) return null;
  return (
    <Banner
      variant="neutral"
      icon="cloud-offline-outline"
      title={t('offline.title')}
      // The banner does not scroll, so a large message would displace the content.
      message={isLargeText ? '' : (message ?? t('offline.cachedData'))}
      className={className}
    />
  );
}
