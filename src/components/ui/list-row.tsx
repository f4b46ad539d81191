import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useTheme } from '@/theme/theme';
import { joinLabels } from '@/utils/text';
import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { Touchable } from './touchable';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Shown in a tile. A row has either icon or leading, and omits both for large text. */
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function RowContent({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive,
}: RowContentProps) {
  const { isLargeText } = useTheme();
  return (
    <View
      className={clsx('min-h-control flex-row items-center gap-3 px-4', icon ? 'py-2.5' : 'py-3')}
    >
      {icon && !isLargeText && (
        <View
          className={clsx(
            'h-9 w-9 items-center justify-center rounded-xl',
            isDestructive ? 'bg-error-container' : 'bg-primary-container',
          )}
        >
          <Icon name={icon} color={isDestructive ? 'error' : 'link'} size={18} />
        </View>
      )}
      {!isLargeText && leading}
      <View className="flex-1">
        <Text variant={leading ? 'name' : 'body'} color={isDestructive ? 'error' : 'foreground'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="foreground-tertiary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

/** A row that cannot be pressed, as one screen reader stop. */
export function StaticRow(content: Omit<RowContentProps, 'trailing'>) {
  const { isLargeText } = useTheme();
  return (
    <View accessible>
      {/* Here leading shows a status, so it moves to the end instead of being omitted. */}
      <RowContent {...content} trailing={isLargeText && content.leading} />
    </View>
  );
}

export function Chevron() {
  return <Icon name="chevron-forward" color="foreground-tertiary" size={18} />;
}

interface ListRowProps extends RowContentProps {
  onPress: () => unknown;
  /** What trailing conveys, for screen readers. */
  trailingLabel?: string | false;
}

export function ListRow({
  onPress,
  trailing = <Chevron />,
  trailingLabel,
  ...content
}: ListRowProps) {
  const { runAction, isRunning } = useAsyncAction(onPress);
  return (
    <Touchable
      accessibilityLabel={joinLabels(content.title, content.subtitle, trailingLabel)}
      aria-busy={isRunning}
      onPress={runAction}
    >
      <RowContent {...content} trailing={isRunning ? <Spinner /> : trailing} />
    </Touchable>
  );
}
