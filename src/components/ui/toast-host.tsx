import { View } from 'react-native';
import { closeToast, useOverlayStore } from '@/state/overlay-store';
import { Icon } from './icon';
import { Text } from './text';
import { TopOverlay } from './top-overlay';

const KINDS = {
  success: { icon: 'checkmark-circle', durationMs: 2500 },
  error: { icon: 'alert-circle', durationMs: 6000 },
} as const;

export function ToastHost() {
  const toast = useOverlayStore((state) => state.toast);
  if (!toast) return null;
  const { icon, durationMs } = KINDS[toast.kind];
  return (
    <TopOverlay
      announcement={toast.message}
      durationMs={durationMs}
      onTimeout={closeToast}
      pointerEvents="none"
    >
      <View
        accessibilityRole="alert"
        className="max-w-full flex-row items-center gap-2.5 self-center rounded-card bg-foreground px-4 py-3"
      >
        <Icon name={icon} color="background" size={20} />
        <Text variant="label" color="background" className="shrink">
          {toast.message}
        </Text>
      </View>
    </TopOverlay>
  );
}
