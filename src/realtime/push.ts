import { focusManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { PushPayload } from '@/api/schema';
import { getAdapters } from '@/config/runtime';
import { meService } from '@/services/me-service';
import { useOverlayStore } from '@/state/overlay-store';
import { useInstallationStore } from '@/state/session-store';
import { describePush } from '@/utils/describe-push';

/** Runs on each connection, so a failed registration is repeated on the next one. */
export async function registerPushToken(): Promise<void> {
  const id = useInstallationStore.getState().id ?? randomUUID();
  useInstallationStore.setState({ id });
  await meService.registerPushToken({ token: id, platform: Platform.OS }).catch(noop);
}

/** Acknowledges only a push that the user can see, so that the server mails the others. */
export async function handlePush(payload: PushPayload, acknowledge?: () => void): Promise<void> {
  const notification = describePush(payload);
  if (focusManager.isFocused()) {
    useOverlayStore.setState({ notification });
  } else {
    const { notifications } = getAdapters();
    if ((await notifications.getPermission()) !== 'granted') return;
    await notifications.show(notification);
  }
  acknowledge?.();
}
