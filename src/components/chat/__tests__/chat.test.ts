import { screen } from '@testing-library/react-native';
import {
  fillField,
  openRoute,
  pressButton,
  pressElement,
  receiveEvent,
  setAppState,
} from '../../../../test/actions';
import { acceptMessages, CHAT_URL, refuseMessages, serveConversation } from '../../../../test/chat';
import {
  CONVERSATION_ID,
  createMessage,
  createPage,
  createResident,
  NEIGHBOR_ID,
  USER_ID,
} from '../../../../test/factories';
import { fakeApi } from '../../../../test/fake-api';
import { fakeSocketServer } from '../../../../test/fake-socket';
import { renderApp } from '../../../../test/render-app';

async function sendMessage(text: string): Promise<void> {
  serveConversation([]);
  await renderApp({ url: CHAT_URL });
  await fillField('Message', text);
  await pressButton('Send');
}

describe('message status', () => {
  it('is Sending before the acknowledgement', async () => {
    await sendMessage('Hi');

    expect(screen.getByLabelText('You, Hi, 12:00, Sending')).toBeVisible();
  });

  it('is Sent after the acknowledgement', async () => {
    acceptMessages();

    await sendMessage('Hi');

    expect(screen.getByLabelText('You, Hi, 12:00, Sent')).toBeVisible();
  });

  it("is Read after the neighbor's receipt", async () => {
    acceptMessages();
    await sendMessage('Hi');

    await receiveEvent('message:read', {
      conversationId: CONVERSATION_ID,
      userId: NEIGHBOR_ID,
      sequence: 1,
    });

    expect(screen.getByLabelText('You, Hi, 12:00, Read')).toBeVisible();
  });
});

describe('a refused message', () => {
  beforeEach(refuseMessages);

  it('shows the reason', async () => {
    await sendMessage('Hi');

    expect(screen.getByText("Can't message this neighbor.")).toBeVisible();
  });

  it('can be retried', async () => {
    await sendMessage('Hi');
    acceptMessages();

    await pressButton('Try again');

    expect(screen.getByLabelText('You, Hi, 12:00, Sent')).toBeVisible();
  });

  it('can be discarded', async () => {
    await sendMessage('Hi');

    await pressButton('Discard');

    expect(screen.queryByLabelText(/^You, Hi/)).toBeNull();
  });
});

describe('Chat', () => {
  it('clears the input after sending', async () => {
    await sendMessage('Hi');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('disables Send for 4,001 characters', async () => {
    serveConversation([]);
    await renderApp({ url: CHAT_URL });

    await fillField('Message', 'a'.repeat(4001));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('shows one row for a message that arrives twice', async () => {
    const message = createMessage({ sequence: 2, text: 'Are you home?' });
    serveConversation([createMessage()]);
    await renderApp({ url: CHAT_URL });

    await receiveEvent('message:new', message);
    await receiveEvent('message:new', message);

    expect(screen.getAllByLabelText('Hugo Petit, Are you home?, 12:00')).toHaveLength(1);
  });

  it('loads earlier messages at the start of the list', async () => {
    const lastMessage = createMessage({ sequence: 2 });
    serveConversation([lastMessage]);
    fakeApi.setHandler('GET /conversations/{id}/messages', ({ query }) =>
      query.cursor === 'page-2'
        ? createPage([createMessage({ text: 'Earlier' })])
        : createPage([lastMessage], 'page-2'),
    );

    await renderApp({ url: CHAT_URL });

    expect(await screen.findByText('Earlier')).toBeVisible();
  });

  it('is read-only with a former resident', async () => {
    serveConversation([createMessage()], { neighbor: { status: 'former' } });

    await renderApp({ url: CHAT_URL });

    expect(screen.getByText("Can't message this neighbor.")).toBeVisible();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('shows the not-found state for a 404', async () => {
    fakeApi.setError('GET /conversations/{id}', 404, 'not_found');

    await renderApp({ url: CHAT_URL });

    expect(screen.getByText('This conversation isn’t available.')).toBeVisible();
  });

  it.each([
    ['active', [{ conversationId: CONVERSATION_ID, sequence: 2 }]],
    ['background', []],
  ] as const)('in the %s state, sends the read marks %j', async (appState, expectedReadMarks) => {
    serveConversation([createMessage()], { readSequence: 1 });
    await renderApp();
    await openRoute(CHAT_URL);
    await setAppState(appState);

    await receiveEvent('message:new', createMessage({ sequence: 2 }));

    expect(fakeSocketServer.getPayloads('message:read')).toEqual(expectedReadMarks);
  });
});

describe('Conversations', () => {
  it('updates the preview and the unread badge for a new message', async () => {
    serveConversation([createMessage()], { unreadCount: 1 });
    await renderApp({ url: '/conversations' });

    await receiveEvent('message:new', createMessage({ sequence: 2, text: 'Coffee?' }));

    expect(screen.getByLabelText('Hugo Petit, 2 unread messages, Coffee?, 12:00')).toBeVisible();
  });

  it("does not count the user's own message as unread", async () => {
    serveConversation([createMessage()], { readSequence: 1 });
    await renderApp({ url: '/conversations' });

    await receiveEvent(
      'message:new',
      createMessage({ sequence: 2, senderId: USER_ID, text: 'Hi' }),
    );

    expect(screen.getByLabelText('Hugo Petit, You: Hi, 12:00')).toBeVisible();
  });

  it('clears the badge of the tab once the chat was opened', async () => {
    serveConversation([createMessage()], { unreadCount: 1 });
    await renderApp();
    await pressElement('tab', 'Conversations, 1 new');

    await pressButton(/^Hugo Petit/);
    await pressButton('Back');

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Conversations');
  });

  it('links the empty state to the Directory', async () => {
    await renderApp({ url: '/conversations' });

    await pressButton('Open the directory');

    expect(screen.getByRole('header', { name: 'Directory' })).toBeVisible();
  });

  it('starts a conversation from New message', async () => {
    fakeApi.setResponse('GET /directory', createPage([createResident()]));
    serveConversation([]);
    await renderApp({ url: '/conversations' });

    await pressButton('New message');
    await pressButton('Hugo Petit, 5A');

    expect(screen.getByText('Say hello to Hugo Petit')).toBeVisible();
  });
});
