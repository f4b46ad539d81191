import { io, type Socket } from 'socket.io-client';
import { getApiUrl } from '@/config/runtime';
import { ApiError } from './api-error';
import type { ClientEvents, ErrorResponse, ServerEvents } from './schema';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

export type ServerEventHandlers = {
  [Name in keyof ServerEvents]: (payload: ServerEvents[Name], acknowledge?: () => void) => unknown;
};

let socket: Socket | undefined;

/** Creates the socket of a login session. It reconnects with backoff until closeSocket. */
export function openSocket(sessionToken: string, handlers: ServerEventHandlers): Socket {
  closeSocket();
  socket = io(getApiUrl(), {
    auth: { token: sessionToken },
    transports: ['websocket'],
    forceNew: true,
  });
  for (const [name, handler] of Object.entries(handlers)) socket.on(name, handler);
  return socket;
}

export function closeSocket(): void {
  socket?.off().disconnect();
  socket = undefined;
}

export function isSocketConnected(): boolean {
  return socket?.connected ?? false;
}

export function restartSocket(): void {
  socket?.disconnect().connect();
}

/** Connects at once instead of waiting for the backoff delay. */
export function reconnectSocket(): void {
  if (!isSocketConnected()) restartSocket();
}

/** Resolves to the server's acknowledgement, or rejects with an ApiError. */
export async function emitEvent<Name extends keyof ClientEvents>(
  name: Name,
  payload: ClientEvents[Name]['payload'],
): Promise<ClientEvents[Name]['result']> {
  if (!socket?.connected) throw new ApiError('network_error');
  const acknowledgement: ClientEvents[Name]['result'] & Partial<ErrorResponse> = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck<string>(name, payload)
    .catch(() => Promise.reject(new ApiError('network_error')));
  if (acknowledgement.error) throw new ApiError(acknowledgement.error.code, acknowledgement.error);
  return acknowledgement;
}
