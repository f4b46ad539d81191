import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme/theme';
import { BuildingIllustration } from './building-illustration';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message?: string;
  /** Replaces the building, for "no results" and other states that are not "nothing yet". */
  icon?: IconName;
}

export function IconEmblem({ icon }: { icon: IconName }) {
  if (useTheme().isLargeText) return null;
  return (
    <View className="h-24 w-20 items-center justify-center self-center rounded-b-field rounded-t-[40px] bg-primary-container pt-2">
      <Icon name={icon} color="link" size={36} />
    </View>
  );
}

/** children are the buttons for the next action. */
export function EmptyState({ title, message, icon, children }: EmptyStateProps) {
  return (
    <View className="gap-4 rounded-card bg-card px-4 py-7">
      {icon ? <IconEmblem icon={icon} /> : <BuildingIllustration width={200} />}
      <View accessible className="gap-1.5">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text color="foreground-secondary" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View className="gap-2.5">{children}</View> : null}
    </View>
  );
}
