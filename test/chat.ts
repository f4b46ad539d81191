import type { Conversation, Message } from '@/api/schema';
import { fillField, pressButton } from './actions';
import {
  CONVERSATION_ID,
  createConversation,
  createMessage,
  createPage,
  createPhoto,
  USER_ID,
} from './factories';
import { fakeApi } from './fake-api';
import { fakeSocketServer } from './fake-socket';

export const CHAT_URL = `/chats/${CONVERSATION_ID}` as const;

/** Makes fakeApi serve one conversation with the neighbor. messages is ordered oldest first. */
export function serveConversation(
  messages: Message[],
  overrides: Partial<Conversation> = {},
): void {
  const conversation = createConversation({ lastMessage: messages.at(-1) ?? null, ...overrides });
  fakeApi.setResponse('GET /conversations', createPage(messages.length > 0 ? [conversation] : []));
  fakeApi.setResponse('POST /conversations', conversation);
  fakeApi.setResponse('GET /conversations/{id}', conversation);
  fakeApi.setResponse('GET /conversations/{id}/messages', createPage([...messages].reverse()));
}

export function acceptMessages(): void {
  fakeSocketServer.setHandler(
    'message:send',
    ({ id, text = null, replyToMessageId = null, photoPath }) => ({
      message: createMessage({
        id,
        text,
        replyToMessageId,
        photo: photoPath ? createPhoto({ path: photoPath }) : null,
        senderId: USER_ID,
      }),
    }),
  );
}

export async function sendText(text: string): Promise<void> {
  await fillField('Message', text);
  await pressButton('Send');
}

/** Returns the text of each send attempt, including the retries. */
export function getSentTexts() {
  return fakeSocketServer.getPayloads('message:send').map(({ text }) => text);
}

export function refuseMessages(): void {
  fakeSocketServer.setHandler('message:send', () => ({
    error: { code: 'cannot_message', message: 'The recipient cannot be messaged' },
  }));
}
