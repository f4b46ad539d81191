import { clsx } from 'clsx';
import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: a button that dims while pressed. */
export function Touchable({ className, ...props }: PressableProps) {
  return (
    <Pressable
      accessibilityRole="button"
      className={clsx('active:opacity-70', className)}
      {...props}
    />
  );
}
