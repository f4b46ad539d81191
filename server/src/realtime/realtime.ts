import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import type { Actor } from '../modules/auth/sessions.js';
import { fanOut } from './fan-out.js';
import type { ServerEvents } from './server-events.js';

/** Holds no membership, which can change while the socket is open. */
type SocketSession = Pick<Actor, 'userId' | 'sessionId'>;
export type UserSocket = Socket<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  SocketSession
>;

/**
 * Each socket is in one room, named by its user id. Services read the recipients of an event in
 * the transaction that causes it, so the end of a membership needs no change to any socket.
 */
export interface Realtime {
  io: Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketSession>;
  emit<Name extends keyof ServerEvents>(
    userIds: string[],
    name: Name,
    payload: ServerEvents[Name],
    excludedSocketId?: string,
  ): void;
  getSockets(userId: string): UserSocket[];
  disconnectSessions(userId: string, sessionIds: string[]): void;
}

export function createRealtime(): Realtime {
  const io: Realtime['io'] = new Server({ serveClient: false });

  function getSockets(userId: string): UserSocket[] {
    const socketIds = [...(io.sockets.adapter.rooms.get(userId) ?? [])];
    return socketIds.flatMap((socketId) => io.sockets.sockets.get(socketId) ?? []);
  }

  return {
    io,
    getSockets,
    emit(userIds, name, payload, excludedSocketId) {
      void fanOut(userIds, (batch) =>
        io
          .to(batch)
          .except(excludedSocketId ?? [])
          .emit<string>(name, payload),
      );
    },
    disconnectSessions(userId, sessionIds) {
      for (const socket of getSockets(userId)) {
        if (sessionIds.includes(socket.data.sessionId)) socket.disconnect(true);
      }
    },
  };
}
