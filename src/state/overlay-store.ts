import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { getErrorText } from '@/i18n/error-text';
import type { LocalNotification } from '@/platform/adapters';

export interface SheetContent {
  title: string;
  message?: string;
  body: ReactNode;
}

export interface ToastContent {
  kind: 'success' | 'error';
  message: string;
}

interface OverlayState {
  sheet: SheetContent | null;
  toast: ToastContent | null;
  notification: LocalNotification | null;
}

export const useOverlayStore = create<OverlayState>(() => ({
  sheet: null,
  toast: null,
  notification: null,
}));

export function showSheet(sheet: SheetContent): void {
  Keyboard.dismiss();
  useOverlayStore.setState({ sheet });
}

export function closeSheet(): void {
  useOverlayStore.setState({ sheet: null });
}

export function showToast(message: string, kind: ToastContent['kind'] = 'success'): void {
  useOverlayStore.setState({ toast: { kind, message } });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorText(error), 'error');
}

export function closeToast(): void {
  useOverlayStore.setState({ toast: null });
}
