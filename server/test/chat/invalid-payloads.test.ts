import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { startServerWithConversation } from '../support/chat.js';
import { matchFieldError } from '../support/errors.js';
import { signIn } from '../support/factories.js';
import { connectSocket } from '../support/sockets.js';
import { startTestServer } from '../support/test-server.js';

describe('invalid socket payloads', () => {
  it.each([
    { event: 'message:send', field: 'id', value: 'abc' },
    { event: 'message:send', field: 'conversationId', value: {} },
    { event: 'message:send', field: 'text', value: undefined },
    { event: 'message:send', field: 'text', value: ' \n ' },
    { event: 'message:send', field: 'text', value: 42 },
    { event: 'message:send', field: 'text', value: 'a'.repeat(4001) },
    { event: 'message:read', field: 'conversationId', value: null },
    { event: 'message:read', field: 'sequence', value: -1 },
    { event: 'message:read', field: 'sequence', value: 1.5 },
    { event: 'message:read', field: 'sequence', value: '1' },
  ])('$event names $field for $value', async ({ event, field, value }) => {
    const { adminSocket, conversationId } = await startServerWithConversation();
    const validPayload = { id: randomUUID(), conversationId, text: 'Hello', sequence: 0 };

    const acknowledgement = await adminSocket.emitWithAck(event, {
      ...validPayload,
      [field]: value,
    });

    expect(acknowledgement).toMatchObject(matchFieldError(field).body);
  });
});

describe.each(['message:send', 'message:read'])('%s', (event) => {
  it.each([{ args: [] }, { args: [null] }, { args: ['text'] }, { args: [[]] }])(
    'refuses the arguments $args',
    async ({ args }) => {
      const socket = await connectSocket(await signIn(await startTestServer()));

      expect(await socket.emitWithAck(event, ...args)).toMatchObject(matchFieldError('body').body);
    },
  );

  it('keeps answering after an event without an acknowledgement callback', async () => {
    const socket = await connectSocket(await signIn(await startTestServer()));

    socket.emit(event, {});

    expect(await socket.emitWithAck(event, {})).toHaveProperty('error.code', 'invalid_request');
  });
});
