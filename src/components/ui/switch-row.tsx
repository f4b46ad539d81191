import { clsx } from 'clsx';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS, useTheme } from '@/theme/theme';
import { RowContent, type RowContentProps } from './list-row';
import { Touchable } from './touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which gives one large target and one screen reader stop. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps) {
  const { isLargeText } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  const track = (
    <View
      className={clsx(
        'w-[50px] items-start rounded-full p-[3px]',
        value ? 'bg-primary' : 'bg-outline',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-on-primary" />
      </Animated.View>
    </View>
  );
  return (
    <Touchable
      accessibilityRole="switch"
      accessibilityLabel={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <RowContent {...content} trailing={!isLargeText && track} />
      {isLargeText && <View className="px-4 pb-4">{track}</View>}
    </Touchable>
  );
}
