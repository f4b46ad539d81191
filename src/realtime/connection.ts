import { queryClient } from '@/api/query-client';
import { closeSocket, openSocket, reconnectSocket } from '@/api/socket-client';
import { reportLanguage } from '@/hooks/language';
import { refetchMe } from '@/hooks/me';
import { useConnectionStore } from '@/state/connection-store';
import { eventHandlers } from './event-handlers';
import { cancelQueueRetry, flushMessageQueue } from './message-queue';
import { registerPushToken } from './push';
import { flushReadMarks } from './read-marks';

const OFFLINE_DELAY_MS = 1000;
const REFUSED_RETRY_DELAY_MS = 5000;

let offlineTimeout: ReturnType<typeof setTimeout> | undefined;
let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;

function scheduleOfflineStatus(): void {
  offlineTimeout ??= setTimeout(
    () => useConnectionStore.setState({ isOffline: true }),
    OFFLINE_DELAY_MS,
  );
}

function clearOfflineStatus(): void {
  clearTimeout(offlineTimeout);
  offlineTimeout = undefined;
  useConnectionStore.setState({ isOffline: false });
}

/** Sends what was done offline, then refetches what the socket missed. */
async function resynchronize(): Promise<void> {
  flushMessageQueue();
  await flushReadMarks();
  // A fetch that started before the connection can lack an event from that interval.
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
  useConnectionStore.setState((state) => ({
    synchronizationCount: state.synchronizationCount + 1,
  }));
}

export function startRealtime(sessionToken: string): void {
  const socket = openSocket(sessionToken, eventHandlers);
  scheduleOfflineStatus();

  function handleConnectionLoss(reason: unknown): void {
    scheduleOfflineStatus();
    if (socket.active || reason === 'io client disconnect') return;
    // The server refused the socket, which Socket.IO does not retry. GET /me tells whether the
    // session has ended.
    void refetchMe();
    reconnectTimeout = setTimeout(reconnectSocket, REFUSED_RETRY_DELAY_MS);
  }

  socket.on('disconnect', handleConnectionLoss);
  socket.on('connect_error', handleConnectionLoss);
  socket.on('connect', () => {
    clearOfflineStatus();
    void registerPushToken();
    void reportLanguage();
    void resynchronize();
  });
}

export function stopRealtime(): void {
  closeSocket();
  cancelQueueRetry();
  clearTimeout(reconnectTimeout);
  clearOfflineStatus();
}
