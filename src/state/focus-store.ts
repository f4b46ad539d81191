import { create } from 'zustand';
import type { FocusTargetRef } from '@/platform/adapters';

/** lastControlRef is the control that the user activated most recently. */
export const useFocusStore = create<{ lastControlRef: FocusTargetRef | null }>(() => ({
  lastControlRef: null,
}));
