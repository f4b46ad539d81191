import { clsx } from 'clsx';
import { useAsyncAction } from '@/hooks/use-async-action';
import { BUTTON_VARIANTS, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Touchable } from './touchable';

interface IconButtonProps extends Pick<
  ButtonProps,
  'label' | 'onPress' | 'variant' | 'isDisabled' | 'className'
> {
  icon: IconName;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  isDisabled,
  className,
}: IconButtonProps) {
  const { runAction, isRunning } = useAsyncAction(onPress);
  const { background, color } = BUTTON_VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isRunning}
      disabled={isDisabled}
      hitSlop={4}
      onPress={runAction}
      className={clsx(
        'h-icon-button w-icon-button items-center justify-center rounded-full',
        background,
        className,
      )}
    >
      {isRunning ? <Spinner color={color} /> : <Icon name={icon} color={color} />}
    </Touchable>
  );
}
