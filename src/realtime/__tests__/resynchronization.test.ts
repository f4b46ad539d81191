import { screen } from '@testing-library/react-native';
import { flattenPages, type Pages } from '@/api/pagination';
import { BUILDING_KEY, queryClient } from '@/api/query-client';
import type { Message } from '@/api/schema';
import { advanceTime, openRoute, receiveEvent, setAppState } from '../../../test/actions';
import { CHAT_URL, serveConversation } from '../../../test/chat';
import {
  CONVERSATION_ID,
  createMessage,
  createMessages,
  createMeWithoutBuilding,
  createPage,
  createPost,
  NOW,
  USER_ID,
} from '../../../test/factories';
import { fakeApi } from '../../../test/fake-api';
import { disconnectNetwork, reconnectNetwork } from '../../../test/network';
import { serveFeed } from '../../../test/posts';
import { renderApp } from '../../../test/render-app';

const markDeleted = (message: Message): Message => ({ ...message, text: null, deletedAt: NOW });

function getCachedMessages(): Message[] {
  const pages = queryClient.getQueryData<Pages<Message>>([
    BUILDING_KEY,
    'messages',
    CONVERSATION_ID,
  ]);
  return pages ? flattenPages(pages).reverse() : [];
}

function servePagedHistory(messages: Message[]): void {
  serveConversation(messages);
  fakeApi.setHandler('GET /conversations/{id}/messages', ({ query }) => {
    const endIndex = Number(query.cursor ?? messages.length);
    const startIndex = Math.max(endIndex - 50, 0);
    return createPage(
      messages.slice(startIndex, endIndex).reverse(),
      startIndex > 0 ? String(startIndex) : null,
    );
  });
}

describe.each([
  ['a reconnect', disconnectNetwork, reconnectNetwork],
  ['a return to the foreground', () => setAppState('background'), () => setAppState('active')],
])('%s', (_title, suspendUpdates, resumeUpdates) => {
  it('shows a new post', async () => {
    await renderApp();
    await suspendUpdates();
    serveFeed([createPost()]);

    await resumeUpdates();

    expect(screen.getByText('The lift is repaired')).toBeVisible();
  });

  it('shows a deletion', async () => {
    const message = createMessage();
    serveConversation([message]);
    await renderApp({ url: CHAT_URL });
    await suspendUpdates();
    serveConversation([markDeleted(message)]);

    await resumeUpdates();

    expect(screen.getByText('Message deleted')).toBeVisible();
  });

  it('shows a read receipt', async () => {
    const messages = [createMessage({ senderId: USER_ID })];
    serveConversation(messages);
    await renderApp({ url: CHAT_URL });
    await suspendUpdates();
    serveConversation(messages, { neighborReadSequence: 1 });

    await resumeUpdates();

    expect(screen.getByLabelText('You, Hello, 12:00, Read')).toBeVisible();
  });

  it('closes the tabs if the membership has ended', async () => {
    await renderApp();
    await suspendUpdates();
    fakeApi.setResponse('GET /me', createMeWithoutBuilding());

    await resumeUpdates();

    expect(screen.queryAllByRole('tab')).toHaveLength(0);
  });
});

describe('the cached history', () => {
  it('has no gap and no deleted text after 120 missed messages', async () => {
    const oldMessage = createMessage();
    servePagedHistory([oldMessage]);
    await renderApp({ url: CHAT_URL });
    await disconnectNetwork();
    const messages = [markDeleted(oldMessage), ...createMessages(121).slice(1)];
    servePagedHistory(messages);

    await reconnectNetwork();

    expect(getCachedMessages()).toEqual(messages.slice(-getCachedMessages().length));
  });

  it('keeps a message that arrives during the refetch', async () => {
    const oldMessage = createMessage();
    serveConversation([oldMessage]);
    await renderApp({ url: CHAT_URL });
    await disconnectNetwork();
    fakeApi.setDelayedResponse('GET /conversations/{id}/messages', createPage([oldMessage]), 1000);
    await reconnectNetwork();

    await receiveEvent('message:new', createMessage({ sequence: 2, text: 'Coffee?' }));
    await advanceTime(2000);

    expect(screen.getByText('Coffee?')).toBeVisible();
  });

  it('is loaded for a new message although an earlier prefetch failed', async () => {
    serveConversation([createMessage()]);
    fakeApi.setNetworkError('GET /conversations/{id}/messages');
    await renderApp();
    await advanceTime(3000);
    const message = createMessage({ sequence: 2 });
    serveConversation([message]);

    await receiveEvent('message:new', message);

    expect(getCachedMessages()).toEqual([message]);
  });
});

describe('the unread count', () => {
  const lastMessage = createMessage({ sequence: 2 });
  const getTab = () => screen.getByRole('tab', { name: /^Conversations/ });

  async function deleteLastMessage(): Promise<void> {
    serveConversation([createMessage(), markDeleted(lastMessage)], { unreadCount: 1 });
    await receiveEvent('message:deleted', markDeleted(lastMessage));
  }

  beforeEach(async () => {
    serveConversation([createMessage(), lastMessage], { unreadCount: 2 });
    await renderApp();
  });

  it('excludes a deleted message', async () => {
    await deleteLastMessage();

    expect(getTab()).toHaveAccessibleName('Conversations, 1 new');
  });

  it('can be cleared when the last message is deleted', async () => {
    await deleteLastMessage();

    await openRoute(CHAT_URL);
    await openRoute('/');

    expect(getTab()).toHaveAccessibleName('Conversations');
  });

  it('can be cleared when the sender has deleted their account', async () => {
    serveConversation([lastMessage], { unreadCount: 1, neighbor: { status: 'deleted' } });
    await disconnectNetwork();
    await reconnectNetwork();

    await openRoute(CHAT_URL);
    await openRoute('/');

    expect(getTab()).toHaveAccessibleName('Conversations');
  });

  it('counts a repeated message once', async () => {
    const message = createMessage({ sequence: 3 });

    for (let index = 0; index < 4; index++) await receiveEvent('message:new', message);

    expect(getTab()).toHaveAccessibleName('Conversations, 3 new');
  });

  it.each([
    [1, 'Conversations, 1 new'],
    [2, 'Conversations'],
  ])('follows a read up to sequence %i on another device', async (sequence, expectedName) => {
    serveConversation([lastMessage], { unreadCount: 2 - sequence, readSequence: sequence });

    await receiveEvent('message:read', {
      conversationId: CONVERSATION_ID,
      userId: USER_ID,
      sequence,
    });

    expect(getTab()).toHaveAccessibleName(expectedName);
  });
});
