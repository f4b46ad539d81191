import dayjs from 'dayjs';
import { buildChatRows } from '../chat-rows';
import {
  createMessage,
  createQueuedMessage,
  NEIGHBOR_ID,
  NOW,
  USER_ID,
} from '../../../test/factories';

function buildRows(content: Partial<Parameters<typeof buildChatRows>[0]>) {
  return buildChatRows({
    messages: [],
    queuedMessages: [],
    userId: USER_ID,
    neighborReadSequence: 0,
    unreadRange: { from: 0, to: 0 },
    ...content,
  });
}

const addMinutes = (minuteCount: number) => dayjs(NOW).add(minuteCount, 'minute').toISOString();

describe('buildChatRows', () => {
  it('puts queued messages after stored messages', () => {
    const rows = buildRows({
      messages: [createMessage({ createdAt: addMinutes(1) })],
      queuedMessages: [createQueuedMessage()],
    });

    expect(rows.map((row) => row.status)).toEqual(['sent', 'sending']);
  });

  it('replaces a queued message with the stored message of the same id', () => {
    const message = createMessage({ senderId: USER_ID });

    const rows = buildRows({
      messages: [message],
      queuedMessages: [createQueuedMessage({ id: message.id })],
    });

    expect(rows.map((row) => row.status)).toEqual(['sent']);
  });

  it('marks own messages up to neighborReadSequence as read', () => {
    const messages = [1, 2].map((sequence) => createMessage({ sequence, senderId: USER_ID }));

    const rows = buildRows({ messages, neighborReadSequence: 1 });

    expect(rows.map((row) => row.status)).toEqual(['read', 'sent']);
  });

  it('sets startsUnread on the first unread message only', () => {
    const messages = [1, 2, 3].map((sequence) => createMessage({ sequence }));

    const rows = buildRows({ messages, unreadRange: { from: 1, to: 3 } });

    expect(rows.map((row) => row.startsUnread)).toEqual([false, true, false]);
  });

  it('sets startsDay on the first message of each day', () => {
    const messages = [0, 1, 24 * 60].map((minuteCount) =>
      createMessage({ createdAt: addMinutes(minuteCount) }),
    );

    expect(buildRows({ messages }).map((row) => row.startsDay)).toEqual([true, false, true]);
  });

  it.each([
    [true, NEIGHBOR_ID, 4],
    [false, NEIGHBOR_ID, 5],
    [false, USER_ID, 0],
  ])('sets continuesPrevious to %s for %s after %i minutes', (expected, senderId, minuteCount) => {
    const messages = [
      createMessage(),
      createMessage({ senderId, createdAt: addMinutes(minuteCount) }),
    ];

    expect(buildRows({ messages })[1]?.continuesPrevious).toBe(expected);
  });
});
