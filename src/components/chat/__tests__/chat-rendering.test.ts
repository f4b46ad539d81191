import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  advanceTime,
  fillField,
  openRoute,
  receiveEvent,
  runAction,
} from '../../../../test/actions';
import { CHAT_URL, serveConversation } from '../../../../test/chat';
import {
  createConversation,
  createMessage,
  createMessages,
  createPage,
  YESTERDAY,
} from '../../../../test/factories';
import { fakeApi } from '../../../../test/fake-api';
import { renderApp } from '../../../../test/render-app';
import { recordRenderedIds } from '../../../../test/render-profiler';

// Each row has one Touchable, whose label contains the text of its message.
jest.mock('@/components/ui/touchable', () =>
  jest.requireActual('../../../../test/render-profiler').profileModule('@/components/ui/touchable'),
);

async function recordRenderedRows(runStep: () => Promise<void>): Promise<string[]> {
  const labels = await recordRenderedIds(runStep);
  return labels.flatMap((label) => label.match(/Message \d+/g) ?? []);
}

const receiveMessage = () =>
  receiveEvent('message:new', createMessage({ sequence: 5, text: 'Message 5' }));

beforeEach(() => serveConversation(createMessages(4)));

describe('an open chat', () => {
  beforeEach(() => renderApp({ url: CHAT_URL }));

  it('renders no row while the user types', async () => {
    const renderedRows = await recordRenderedRows(() => fillField('Message', 'Hi'));

    expect(renderedRows).toEqual([]);
  });

  it('writes the draft and no cache entry while the user types', async () => {
    await advanceTime(2000);
    const setItem = jest.mocked(AsyncStorage.setItem).mockClear();

    await fillField('Message', 'Hi');
    await advanceTime(2000);

    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['palier.message-drafts']);
  });

  it('renders only the row of an incoming message and the previous row', async () => {
    const renderedRows = await recordRenderedRows(receiveMessage);

    expect(renderedRows).toEqual(['Message 4', 'Message 5']);
  });

  it('sends no HTTP request for an incoming message', async () => {
    const expectedRequestCount = fakeApi.countRequests();

    await receiveMessage();

    expect(fakeApi.countRequests()).toBe(expectedRequestCount);
  });

  it('shows a sent message synchronously, before any acknowledgement', async () => {
    await fillField('Message', 'Hi');

    fireEvent.press(screen.getByRole('button', { name: 'Send' }));

    expect(screen.getByLabelText('You, Hi, 12:00, Sending')).toBeVisible();
  });
});

describe('a reopened chat', () => {
  it('renders only the newest page', async () => {
    const messages = createMessages(2);
    fakeApi.setHandler('GET /conversations/{id}/messages', ({ query }) =>
      query.cursor ? createPage(messages.slice(0, 1)) : createPage(messages.slice(1), 'cursor'),
    );
    await renderApp();
    await openRoute(CHAT_URL);
    await screen.findByText('Message 1');
    await runAction(router.back);
    fakeApi.setPending('GET /conversations/{id}/messages');

    const renderedRows = await recordRenderedRows(() => openRoute(CHAT_URL));

    expect(renderedRows).toEqual(['Message 2']);
  });
});

describe('the conversation list', () => {
  beforeEach(async () => {
    const olderConversation = createConversation({
      id: 'older-conversation-id',
      lastMessage: createMessage({ text: 'Message 1', createdAt: YESTERDAY }),
    });
    fakeApi.setResponse(
      'GET /conversations',
      createPage([createConversation(), olderConversation]),
    );
    await renderApp({ url: '/conversations' });
  });

  it('renders only the row of an incoming message', async () => {
    const renderedRows = await recordRenderedRows(receiveMessage);

    expect(renderedRows).toEqual(['Message 5']);
  });

  it('sends no HTTP request for an incoming message', async () => {
    const expectedRequestCount = fakeApi.countRequests();

    await receiveMessage();

    expect(fakeApi.countRequests()).toBe(expectedRequestCount);
  });
});
