import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

/** Lays out two buttons side by side, or stacked if their labels do not fit. */
export function ButtonPair({ children }: PropsWithChildren) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(
        children,
        (button) => button && <View className="min-w-[48%] max-w-full grow">{button}</View>,
      )}
    </View>
  );
}
