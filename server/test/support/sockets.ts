import { randomUUID } from 'node:crypto';
import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import type { TestUser } from './factories.js';

/** Connects a socket that records its events, and closes it when the current test ends. */
export async function connectSocket(user: Pick<TestUser, 'serverUrl' | 'sessionToken'>) {
  const socket = io(user.serverUrl, {
    auth: { token: user.sessionToken },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const receivedEvents: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => receivedEvents.push({ name, payload }));
  await new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(undefined)).once('connect_error', reject);
  });
  return Object.assign(socket, { receivedEvents });
}

export type TestSocket = Awaited<ReturnType<typeof connectSocket>>;

/** Returns every event emitted so far: a socket is ordered, so they precede a round trip. */
export async function getReceivedEvents(socket: TestSocket) {
  await socket.emitWithAck('message:read', {});
  return socket.receivedEvents;
}

export async function getReceivedPayloads(socket: TestSocket, name: string) {
  const events = await getReceivedEvents(socket);
  return events.filter((event) => event.name === name).map((event) => event.payload);
}

/** Resolves to the acknowledgement: { message } or { error }. */
export function sendTestMessage(socket: Socket, conversationId: string, fields = {}) {
  return socket.emitWithAck('message:send', {
    id: randomUUID(),
    conversationId,
    text: 'Hello',
    ...fields,
  });
}
