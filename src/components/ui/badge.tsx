import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from './text';

const MAX_COUNT = 99;

/** Hidden from screen readers: the control around it includes count in its label. */
export function Badge({ count, className }: { count: number; className?: string }) {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className={clsx(
        'min-h-[22px] min-w-[22px] items-center justify-center rounded-full bg-accent px-1.5',
        className,
      )}
    >
      <Text variant="badge" color="on-accent" numberOfLines={1}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}
