import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/components/ui/icon';
import { MOTION_DURATION_MS } from '@/theme/theme';
import { playSendHaptic } from '@/utils/haptics';

const ACTIVATION_DISTANCE = 14;
const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 80;

interface ReplySwipeProps extends PropsWithChildren {
  isOwn: boolean;
  isEnabled: boolean;
  onReply: () => void;
}

/** Calls onReply when the user drags a message toward the other side of the screen. */
export function ReplySwipe({ isOwn, isEnabled, onReply, children }: ReplySwipeProps) {
  const direction = isOwn ? -1 : 1;
  const distance = useSharedValue(0);

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX(direction * ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => distance.set(clamp(event.translationX * direction, 0, MAX_DISTANCE)))
    .onEnd((_, isCompleted) => {
      // The system cancels the gesture when its own back gesture takes over.
      if (isCompleted && distance.get() >= REPLY_DISTANCE) {
        scheduleOnRN(playSendHaptic);
        scheduleOnRN(onReply);
      }
      distance.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    });

  const messageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: distance.get() * direction }],
  }));
  const iconStyle = useAnimatedStyle(() => ({ opacity: distance.get() / REPLY_DISTANCE }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} className="justify-center">
        <Animated.View
          style={[{ position: 'absolute', [isOwn ? 'right' : 'left']: 12 }, iconStyle]}
        >
          <Icon name="arrow-undo" color="link" />
        </Animated.View>
        <Animated.View style={messageStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
