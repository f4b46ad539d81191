import { defineRoute } from '../../http/route.js';
import { pageQuerySchema } from '../../pagination.js';
import { idParamsSchema, userIdSchema } from '../../validation.js';
import { getConversation, listConversations, openConversation } from './conversations.js';
import { deleteOwnMessage } from './delete-message.js';
import { getMessage, listMessages } from './history.js';
import {
  conversationPageSchema,
  conversationSchema,
  messagePageSchema,
  messageSchema,
} from './schemas.js';

export const chatRoutes = {
  openConversation: defineRoute({
    method: 'post',
    path: '/conversations',
    summary: 'Get or create the conversation with a neighbor',
    access: 'resident',
    body: userIdSchema,
    result: conversationSchema,
    handle: ({ context, actor, body }) => openConversation(context, actor, body.userId),
  }),
  listConversations: defineRoute({
    method: 'get',
    path: '/conversations',
    summary: 'List the conversations that have a message, most recent first',
    access: 'resident',
    query: pageQuerySchema,
    result: conversationPageSchema,
    handle: ({ context, actor, query }) => listConversations(context, actor.userId, query.cursor),
  }),
  getConversation: defineRoute({
    method: 'get',
    path: '/conversations/:id',
    summary: 'Get a conversation',
    access: 'resident',
    params: idParamsSchema,
    result: conversationSchema,
    handle: ({ context, actor, params }) => getConversation(context, actor.userId, params.id),
  }),
  listMessages: defineRoute({
    method: 'get',
    path: '/conversations/:id/messages',
    summary: 'List the messages of a conversation, newest first',
    access: 'resident',
    params: idParamsSchema,
    query: pageQuerySchema,
    result: messagePageSchema,
    handle: ({ context, actor, params, query }) =>
      listMessages(context, actor.userId, params.id, query.cursor),
  }),
  getMessage: defineRoute({
    method: 'get',
    path: '/messages/:id',
    summary: 'Get one message, such as the target of a reply',
    access: 'resident',
    params: idParamsSchema,
    result: messageSchema,
    handle: ({ context, actor, params }) => getMessage(context, actor.userId, params.id),
  }),
  deleteMessage: defineRoute({
    method: 'delete',
    path: '/messages/:id',
    summary: 'Delete a message for both sides, as its sender',
    access: 'resident',
    params: idParamsSchema,
    handle: ({ context, actor, params }) => deleteOwnMessage(context, actor.userId, params.id),
  }),
};
