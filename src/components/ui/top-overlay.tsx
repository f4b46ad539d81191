import { useEffect, type PropsWithChildren } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { MOTION_DURATION_MS } from '@/theme/theme';
import { GUTTER } from './screen';

/** Leaves the header's buttons uncovered. */
const HEADER_CLEARANCE = 76;

interface TopOverlayProps extends PropsWithChildren {
  /** What a screen reader says. A new value restarts the timeout. */
  announcement: string;
  durationMs: number;
  onTimeout: () => void;
  pointerEvents?: 'none';
}

/** Floats children under the header for durationMs. */
export function TopOverlay({
  announcement,
  durationMs,
  onTimeout,
  pointerEvents,
  children,
}: TopOverlayProps) {
  const top = useSafeAreaInsets().top + HEADER_CLEARANCE;
  useAnnouncement(announcement);

  useEffect(() => {
    const timeout = setTimeout(onTimeout, durationMs);
    return () => clearTimeout(timeout);
  }, [announcement, durationMs, onTimeout]);

  return (
    <Animated.View
      entering={FadeInUp.duration(MOTION_DURATION_MS)}
      style={{ position: 'absolute', top, left: GUTTER, right: GUTTER, pointerEvents }}
    >
      {children}
    </Animated.View>
  );
}
