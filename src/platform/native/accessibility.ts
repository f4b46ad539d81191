import { debounce } from 'es-toolkit';
import { AccessibilityInfo } from 'react-native';
import { MOTION_DURATION_MS } from '@/theme/theme';
import type { AccessibilityAdapter, FocusTargetRef } from '../adapters';

/** A screen reader skips a view that is transparent, as it is when its fade-in starts. */
const FOCUS_DELAY_MS = MOTION_DURATION_MS + 100;

export const accessibility: AccessibilityAdapter = {
  moveFocus: debounce(({ current: target }: FocusTargetRef) => {
    if (target) AccessibilityInfo.sendAccessibilityEvent(target, 'focus');
  }, FOCUS_DELAY_MS),
};
