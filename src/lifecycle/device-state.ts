import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { reconnectSocket, restartSocket } from '@/api/socket-client';
import { getApiUrl } from '@/config/runtime';
import { applyLanguage } from '@/hooks/language';
import { flushCache } from '@/storage/cache-persistence';

/** Feeds the foreground and network state to the query cache and the socket. */
export function watchDeviceState(): void {
  // The default reachabilityUrl belongs to a third party.
  NetInfo.configure({
    reachabilityUrl: `${getApiUrl()}/health`,
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      const isOnline = isConnected !== false && isInternetReachable !== false;
      if (isOnline === onlineManager.isOnline()) return;
      setOnline(isOnline);
      // Without a restart, a dead connection counts as open until its heartbeat times out.
      if (isOnline) reconnectSocket();
      else restartSocket();
    }),
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      setFocused(appState === 'active');
      // Android does not restart the app when the phone's language changes.
      void applyLanguage();
      if (appState === 'active') reconnectSocket();
      else void flushCache();
    });
    return () => subscription.remove();
  });
}
