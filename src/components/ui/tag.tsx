import { View } from 'react-native';
import type { ColorName } from '@/theme/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

/** A chip that states a fact and cannot be pressed. */
export function Tag({
  label,
  icon,
  color = 'link',
}: {
  label: string;
  icon?: IconName;
  color?: ColorName;
}) {
  return (
    <View className="max-w-full flex-row items-center gap-1 rounded-full bg-primary-container px-2.5 py-1.5">
      {icon && <Icon name={icon} color={color} size={14} />}
      <Text variant="badge" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
