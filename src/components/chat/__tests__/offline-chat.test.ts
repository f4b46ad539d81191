import { screen } from '@testing-library/react-native';
import { appendQueuedMessage } from '@/state/message-queue-store';
import { MAX_VALUE_BYTES } from '@/storage/value-size';
import { advanceTime, fillField, openRoute, runAction } from '../../../../test/actions';
import { acceptMessages, CHAT_URL, sendText, serveConversation } from '../../../../test/chat';
import {
  CONVERSATION_ID,
  createMessage,
  createQueuedMessage,
  NOW,
  USER_ID,
} from '../../../../test/factories';
import { fakeSocketServer } from '../../../../test/fake-socket';
import { disconnectNetwork, reconnectNetwork } from '../../../../test/network';
import { renderApp, restartApp } from '../../../../test/render-app';

describe('Chat while offline', () => {
  beforeEach(async () => {
    serveConversation([createMessage()], { unreadCount: 1 });
    await renderApp();
    await disconnectNetwork();
    await openRoute(CHAT_URL);
    await advanceTime(3000);
  });

  it('shows a queued message as Sending after a restart', async () => {
    await sendText('Hi');

    await restartApp(CHAT_URL);

    expect(screen.getByLabelText('You, Hi, 12:00, Sending')).toBeVisible();
  });

  it('shows a queued message as Sent after the reconnect', async () => {
    acceptMessages();
    await sendText('Hi');
    serveConversation([createMessage({ text: 'Hi', senderId: USER_ID })]);

    await reconnectNetwork();

    expect(screen.getByLabelText(/^You, Hi/)).toHaveAccessibleName('You, Hi, 12:00, Sent');
  });

  it('does not restore a resent message that was deleted on another device', async () => {
    fakeSocketServer.setHandler('message:send', ({ id }) => {
      const message = createMessage({ id, senderId: USER_ID, text: null, deletedAt: NOW });
      serveConversation([message]);
      return { message };
    });
    await sendText('Hi');

    await reconnectNetwork();

    expect(screen.getByText('Message deleted')).toBeVisible();
    expect(screen.queryByText('Hi')).toBeNull();
  });

  it('keeps the draft across a restart', async () => {
    await fillField('Message', 'Unsent');

    await restartApp(CHAT_URL);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Unsent');
  });

  it('does not show the draft in another conversation', async () => {
    await fillField('Message', 'Unsent');
    await reconnectNetwork();
    serveConversation([], { id: 'other-id' });

    await openRoute('/chats/other-id');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('keeps the draft when the queue is full', async () => {
    const text = 'a'.repeat(MAX_VALUE_BYTES);
    await runAction(() =>
      appendQueuedMessage(createQueuedMessage({ conversationId: 'other-id', text })),
    );

    await sendText('Hi');

    expect(screen.getByText(/^Too many messages are waiting/)).toBeVisible();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hi');
  });

  it('reports the read after a restart and a reconnect', async () => {
    await restartApp();

    await reconnectNetwork();

    expect(fakeSocketServer.getPayloads('message:read')).toEqual([
      { conversationId: CONVERSATION_ID, sequence: 1 },
    ]);
  });
});
