import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../src/clock.js';
import { openConversation } from '../../src/modules/chat/conversations.js';
import { markConversationRead } from '../../src/modules/chat/read-marks.js';
import { sendMessage } from '../../src/modules/chat/send-message.js';
import { CHATS, type DemoChat } from './content/chats.js';
import { ADMIN } from './content/people.js';
import type { SeedContext } from './context.js';
import type { ResidentLookup } from './seed-building.js';
import { storePicture } from './store-picture.js';

const MESSAGE_INTERVAL_MS = 2 * MINUTE_MS;

async function seedChat(
  context: SeedContext,
  getResident: ResidentLookup,
  chat: DemoChat,
): Promise<void> {
  const admin = await getResident(ADMIN.username);
  const neighbor = await getResident(chat.neighbor);
  const { id: conversationId } = await openConversation(context, admin, neighbor.userId);

  for (const { startTime, messages } of chat.exchanges) {
    context.clock.setTime(startTime);
    const messageIds: string[] = [];
    for (const { from, text, picture, replyToIndex, isUnread } of messages) {
      const [sender, recipient] = from === ADMIN.username ? [admin, neighbor] : [neighbor, admin];
      const { id, sequence } = await sendMessage(context, sender.userId, {
        id: randomUUID(),
        conversationId,
        text,
        photoPath: picture && (await storePicture(context, sender, picture)),
        replyToMessageId: replyToIndex === undefined ? null : messageIds[replyToIndex],
      });
      messageIds.push(id);
      context.clock.advance(MESSAGE_INTERVAL_MS);
      if (!isUnread) {
        await markConversationRead(context, recipient.userId, { conversationId, sequence });
      }
    }
  }
}

export async function seedChats(context: SeedContext, getResident: ResidentLookup): Promise<void> {
  for (const chat of CHATS) await seedChat(context, getResident, chat);
}
