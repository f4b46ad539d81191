import type { AccessibilityAdapter } from '@/platform/adapters';

export const browserAccessibility: AccessibilityAdapter = {
  moveFocus({ current: target }) {
    // A browser has one focus for the screen reader and the keyboard, so a field keeps it.
    const isTyping = document.activeElement?.matches('input, textarea');
    if (isTyping || !(target instanceof HTMLElement)) return;
    if (!target.hasAttribute('tabindex')) target.tabIndex = -1;
    target.focus({ preventScroll: true });
  },
};
