import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { type ErrorCode } from '../../src/errors.js';
import { clientEvents } from '../../src/modules/index.js';
import { connectSocket } from '../support/sockets.js';
import {
  CALLERS,
  prepareCaller,
  startServerWithContent,
  type Caller,
  type Fixture,
} from './fixture.js';

interface EventRow {
  /** The error code of the handshake or the acknowledgement; null if the event is accepted. */
  expected: Record<Caller, ErrorCode | null>;
  getPayload: (fixture: Fixture) => object;
}

const CONVERSATION_MEMBERS_ONLY = {
  signedOut: 'unauthenticated',
  applicant: 'membership_required',
  rejected: 'membership_required',
  removed: 'membership_required',
  otherResident: 'not_found',
  resident: null,
  admin: 'not_found',
} as const;

const EVENT_ROWS: Record<string, EventRow> = {
  'message:send': {
    expected: CONVERSATION_MEMBERS_ONLY,
    getPayload: ({ conversationId }) => ({ id: randomUUID(), conversationId, text: 'Hello' }),
  },
  'message:read': {
    expected: CONVERSATION_MEMBERS_ONLY,
    getPayload: ({ conversationId }) => ({ conversationId, sequence: 1 }),
  },
};

const cases = Object.entries(EVENT_ROWS).flatMap(([event, row]) =>
  CALLERS.map((caller) => ({ event, caller, ...row })),
);

describe('socket authorization', () => {
  it('has a row for every client event', async () => {
    expect(Object.keys(EVENT_ROWS).sort()).toEqual(Object.keys(clientEvents).sort());
  });

  it.each(cases)(
    'authorizes $event from the $caller caller',
    async ({ event, caller, expected, getPayload }) => {
      const fixture = await startServerWithContent();
      const user = await prepareCaller(fixture, caller);

      const result = await connectSocket(user).then(
        (socket) => socket.emitWithAck(event, getPayload(fixture)),
        (handshakeError: { data: unknown }) => handshakeError.data,
      );

      expect(result.error?.code ?? null).toBe(expected[caller]);
    },
  );
});
