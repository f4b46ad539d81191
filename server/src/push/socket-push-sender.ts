import { getTimestamp } from '../clock.js';
import type { Dependencies } from '../context.js';
import type { UserSocket } from '../realtime/realtime.js';
import type { PushSender } from './push-sender.js';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;

/** Delivers pushes over the open sockets of sessions that have a push token. */
export function createSocketPushSender({
  db,
  realtime,
  clock,
}: Pick<Dependencies, 'db' | 'realtime' | 'clock'>): PushSender {
  let registrationCache = new WeakMap<UserSocket, boolean>();

  async function isRegistered(socket: UserSocket): Promise<boolean> {
    return (
      registrationCache.get(socket) ??
      db.runAsUser(socket.data.userId, async (trx) => {
        const row = await trx
          .from('push_tokens')
          .where({ session_id: socket.data.sessionId })
          .first();
        registrationCache.set(socket, row !== undefined);
        return row !== undefined;
      })
    );
  }

  return {
    async register({ token, platform, userId, sessionId }) {
      await db.runAsSystem(async (system) => {
        await system.delete('push_tokens', { session_id: sessionId });
        await system.upsert(
          'push_tokens',
          { token },
          { platform, user_id: userId, session_id: sessionId, updated_at: getTimestamp(clock) },
        );
      });
      registrationCache = new WeakMap();
    },

    async send(userId, payload) {
      const sockets: UserSocket[] = [];
      for (const socket of realtime.getSockets(userId)) {
        if (await isRegistered(socket)) sockets.push(socket);
      }
      try {
        await Promise.any(
          sockets.map((socket) =>
            socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck('push', payload),
          ),
        );
        return true;
      } catch {
        return false;
      }
    },
  };
}
