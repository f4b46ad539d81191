import { useQuery } from '@tanstack/react-query';
import * as Linking from 'expo-linking';
import { getAdapters } from '@/config/runtime';

export function useNotificationPermission() {
  const { notifications } = getAdapters();
  // A query, so that a return from the system's settings reads the permission again.
  const { data: permission, refetch } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: () => notifications.getPermission(),
    meta: { isTransient: true },
  });

  async function enableNotifications(): Promise<void> {
    await (permission === 'blocked' ? Linking.openSettings() : notifications.requestPermission());
    await refetch();
  }

  return {
    isDisabled: permission === 'requestable' || permission === 'blocked',
    enableNotifications,
  };
}
