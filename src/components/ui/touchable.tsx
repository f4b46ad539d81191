import { clsx } from 'clsx';
import { useRef } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';
import { useFocusStore } from '@/state/focus-store';

/** The base of every control: a button that dims while pressed. */
export function Touchable({
  className,
  onPress,
  onLongPress,
  accessibilityActions,
  onAccessibilityAction,
  ...props
}: PressableProps) {
  const controlRef = useRef<View>(null);
  // A sheet returns the screen reader's focus to the control that opened it.
  const recordActivation = () => useFocusStore.setState({ lastControlRef: controlRef });

  return (
    <Pressable
      ref={controlRef}
      accessibilityRole="button"
      className={clsx('active:opacity-70', className)}
      onPress={(event) => {
        recordActivation();
        onPress?.(event);
      }}
      // With an onLongPress handler, Pressable skips onPress after a slow tap.
      onLongPress={
        onLongPress &&
        ((event) => {
          recordActivation();
          onLongPress(event);
        })
      }
      accessibilityActions={accessibilityActions}
      onAccessibilityAction={(event) => {
        recordActivation();
        onAccessibilityAction?.(event);
      }}
      {...props}
    />
  );
}
