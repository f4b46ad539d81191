import { clsx } from 'clsx';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useTheme } from '@/theme/theme';
import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { Touchable } from './touchable';

export const BUTTON_VARIANTS = {
  accent: { background: 'bg-accent', color: 'on-accent' },
  primary: { background: 'bg-primary', color: 'on-primary' },
  secondary: { background: 'bg-input', color: 'foreground' },
  destructive: { background: 'bg-error-container', color: 'error' },
  link: { background: 'bg-transparent', color: 'link' },
  plain: { background: 'bg-transparent', color: 'foreground-tertiary' },
  onGradient: { background: 'bg-shade', color: 'on-primary' },
  onPhoto: { background: 'bg-scrim', color: 'on-primary' },
  disabled: { background: 'bg-input', color: 'foreground-tertiary' },
} as const;

export interface ButtonProps {
  label: string;
  /** If it returns a promise, the button shows a spinner and ignores taps until it settles. */
  onPress: () => unknown;
  variant?: keyof typeof BUTTON_VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'accent',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  accessibilityLabel = label,
  className,
}: ButtonProps) {
  const { runAction, isRunning } = useAsyncAction(onPress);
  const { isLargeText } = useTheme();
  const isBusy = isLoading || isRunning;
  const { background, color } = BUTTON_VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={isCompact ? 2 : 0}
      onPress={runAction}
      className={clsx(
        'max-w-full flex-row items-center justify-center rounded-full py-2',
        isCompact ? 'min-h-11 gap-1.5 px-3.5' : 'min-h-control gap-2 px-5',
        background,
        className,
      )}
    >
      {isBusy ? (
        <Spinner color={color} />
      ) : (
        icon && !isLargeText && <Icon name={icon} color={color} size={isCompact ? 17 : 20} />
      )}
      <Text variant={isCompact ? 'toolbar' : 'button'} color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
