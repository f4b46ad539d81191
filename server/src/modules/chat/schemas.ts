import { z } from 'zod';
import { createPageSchema } from '../../pagination.js';
import { createTextSchema, idSchema, timestampSchema } from '../../validation.js';
import { personSchema } from '../directory/schemas.js';
import { mediaPathSchema, photoSchema } from '../media/schemas.js';

export const messageRequestSchema = z
  .object({
    id: idSchema,
    conversationId: idSchema,
    text: createTextSchema(0, 4000).nullish(),
    photoPath: mediaPathSchema.nullish(),
    replyToMessageId: idSchema.nullish(),
  })
  .refine(({ text, photoPath }) => Boolean(text) || Boolean(photoPath), {
    path: ['text'],
    error: 'is empty, and the message has no photoPath',
  })
  .meta({ id: 'MessageRequest' });

export const messageSchema = z
  .object({
    id: z.uuid(),
    conversationId: z.uuid(),
    sequence: z.int().meta({ description: 'Counts from 1 in each conversation, without gaps.' }),
    senderId: z.uuid(),
    text: z.string().nullable(),
    photo: z.union([photoSchema, z.null()]),
    replyToMessageId: z.uuid().nullable(),
    createdAt: timestampSchema,
    deletedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Message' });

export const readRequestSchema = z
  .object({ conversationId: idSchema, sequence: z.int().min(0) })
  .meta({ id: 'ReadRequest' });

export const readReceiptSchema = z
  .object({ conversationId: z.uuid(), userId: z.uuid(), sequence: z.int() })
  .meta({ id: 'ReadReceipt' });

export const conversationSchema = z
  .object({
    id: z.uuid(),
    neighbor: personSchema,
    lastMessage: z.union([messageSchema, z.null()]),
    unreadCount: z.int(),
    readSequence: z.int(),
    neighborReadSequence: z.int(),
  })
  .meta({ id: 'Conversation' });

export const messagePageSchema = createPageSchema(messageSchema, 'MessagePage');
export const conversationPageSchema = createPageSchema(conversationSchema, 'ConversationPage');

export type MessageRequest = z.infer<typeof messageRequestSchema>;
export type Message = z.infer<typeof messageSchema>;
export type ReadRequest = z.infer<typeof readRequestSchema>;
export type ReadReceipt = z.infer<typeof readReceiptSchema>;
export type Conversation = z.infer<typeof conversationSchema>;
