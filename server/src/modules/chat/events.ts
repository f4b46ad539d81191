import { z } from 'zod';
import { defineClientEvent } from '../../realtime/client-event.js';
import { markConversationRead } from './read-marks.js';
import {
  messageRequestSchema,
  messageSchema,
  readReceiptSchema,
  readRequestSchema,
} from './schemas.js';
import { sendMessage } from './send-message.js';

export const chatEvents = {
  'message:send': defineClientEvent({
    payload: messageRequestSchema,
    result: z.object({ message: messageSchema }),
    handle: async ({ context, userId, payload, socketId }) => ({
      message: await sendMessage(context, userId, payload, socketId),
    }),
  }),
  'message:read': defineClientEvent({
    payload: readRequestSchema,
    result: z.object({ receipt: readReceiptSchema }),
    handle: async ({ context, userId, payload }) => ({
      receipt: await markConversationRead(context, userId, payload),
    }),
  }),
};
