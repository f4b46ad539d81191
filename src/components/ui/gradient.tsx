import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { GradientColors } from '@/theme/artwork';

export function Gradient({
  colors,
  className,
  children,
  ...props
}: ViewProps & { colors: GradientColors }) {
  return (
    <View className={clsx('overflow-hidden', className)} {...props}>
      <LinearGradient
        colors={colors}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
