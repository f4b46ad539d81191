import { isFunction } from 'es-toolkit';
import type { Server as HttpServer } from 'node:http';
import type { Context } from '../context.js';
import { toApiError } from '../error-mapping.js';
import { authenticate } from '../modules/auth/sessions.js';
import { clientEvents } from '../modules/index.js';
import { resetUnreadReminder } from '../modules/notifications/unread-reminders.js';
import type { ClientEvent } from './client-event.js';
import type { UserSocket } from './realtime.js';

export const MAX_SOCKET_PAYLOAD_BYTES = 100_000;

export function acceptSockets(context: Context, httpServer: HttpServer): void {
  const { io } = context.realtime;
  io.attach(httpServer, {
    cors: { origin: context.config.corsOrigins },
    maxHttpBufferSize: MAX_SOCKET_PAYLOAD_BYTES,
  });

  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    authenticate(context, typeof token === 'string' ? token : undefined).then(
      ({ userId, sessionId }) => {
        socket.data = { userId, sessionId };
        next();
      },
      (error: unknown) => {
        const apiError = toApiError(error, context.logger);
        next(Object.assign(apiError, { data: apiError.toResponse() }));
      },
    );
  });

  io.on('connection', (socket) => {
    const { userId } = socket.data;
    void socket.join(userId);
    context.tasks.start('resetUnreadReminder', () =>
      context.db.runAsSystem((system) => resetUnreadReminder(system, userId)),
    );
    for (const [name, event] of Object.entries(clientEvents)) {
      socket.on(
        name,
        (...args: unknown[]) => void dispatchEvent(context, socket, name, event, args),
      );
    }
  });
}

/** args holds the payload, then the acknowledgement callback if the client asked for one. */
async function dispatchEvent(
  context: Context,
  socket: UserSocket,
  eventName: string,
  event: ClientEvent,
  args: unknown[],
) {
  const acknowledge = args.at(-1);
  let result: unknown;
  try {
    result = await event.handleEvent(context, socket, args[0]);
  } catch (error) {
    result = toApiError(error, context.logger.child({ eventName })).toResponse();
  }
  if (isFunction(acknowledge)) acknowledge(result);
}
