import type { z } from 'zod';
import type { Context } from '../context.js';
import { parseInput } from '../validation.js';
import type { UserSocket } from './realtime.js';

export interface ClientEvent {
  payload: z.ZodType;
  result: z.ZodType;
  handleEvent(context: Context, socket: UserSocket, payload: unknown): Promise<unknown>;
}

/** Declares an event that clients emit, like defineRoute does for HTTP. */
export function defineClientEvent<Payload, Result>(declaration: {
  payload: z.ZodType<Payload>;
  /** The schema of a successful acknowledgement. */
  result: z.ZodType<Result>;
  handle: (input: {
    context: Context;
    userId: string;
    socketId: string;
    payload: Payload;
  }) => Promise<Result>;
}): ClientEvent {
  return {
    ...declaration,
    handleEvent: (context, socket, payload) =>
      declaration.handle({
        context,
        userId: socket.data.userId,
        socketId: socket.id,
        payload: parseInput(declaration.payload, payload),
      }),
  };
}
