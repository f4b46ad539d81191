import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { closeToast, useOverlayStore } from '@/state/overlay-store';
import { MOTION_DURATION_MS } from '@/theme/theme';
import { Icon } from './icon';
import { GUTTER } from './screen';
import { Text } from './text';

/** Leaves the header's buttons uncovered. */
const HEADER_CLEARANCE = 76;

const KINDS = {
  success: { icon: 'checkmark-circle', durationMs: 2500 },
  error: { icon: 'alert-circle', durationMs: 6000 },
} as const;

export function ToastHost() {
  const toast = useOverlayStore((state) => state.toast);
  const { top } = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(closeToast, KINDS[toast.kind].durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  return (
    <Animated.View
      entering={FadeInUp.duration(MOTION_DURATION_MS)}
      style={{
        position: 'absolute',
        top: top + HEADER_CLEARANCE,
        left: GUTTER,
        right: GUTTER,
        pointerEvents: 'none',
      }}
    >
      <View
        accessibilityRole="alert"
        className="max-w-full flex-row items-center gap-2.5 self-center rounded-card bg-foreground px-4 py-3"
      >
        <Icon name={KINDS[toast.kind].icon} color="background" size={20} />
        <Text variant="label" color="background" className="shrink">
          {toast.message}
        </Text>
      </View>
    </Animated.View>
  );
}
