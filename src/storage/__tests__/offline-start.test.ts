import { screen } from '@testing-library/react-native';
import { signOut, startSession } from '@/lifecycle/session';
import { advanceTime, runAction, setAppState } from '../../../test/actions';
import { CHAT_URL, serveConversation } from '../../../test/chat';
import {
  createMe,
  createMessage,
  createPage,
  createPost,
  createResident,
  createSession,
  createUser,
} from '../../../test/factories';
import { fakeApi } from '../../../test/fake-api';
import { disconnectNetwork, reconnectNetwork } from '../../../test/network';
import { serveFeed } from '../../../test/posts';
import { renderApp, restartApp } from '../../../test/render-app';
import { serializeStorage } from '../../../test/storage';

beforeEach(async () => {
  serveFeed([createPost()]);
  fakeApi.setResponse('GET /directory', createPage([createResident()]));
  serveConversation([createMessage()]);
  await renderApp();
  await advanceTime(2000);
});

describe('a cold start with an unreachable server', () => {
  beforeEach(disconnectNetwork);

  it.each([
    ['/', 'The lift is repaired'],
    ['/directory', 'Hugo Petit'],
    ['/conversations', 'Hello'],
    [CHAT_URL, 'Hello'],
  ])('shows %s from the cache, under the Offline banner', async (url, expectedText) => {
    await restartApp(url);

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(await screen.findByText('Offline')).toBeVisible();
  });

  it('keeps the cache after the refetches fail', async () => {
    await restartApp();
    await advanceTime(5000);

    await restartApp();

    expect(screen.getByText('The lift is repaired')).toBeVisible();
  });

  it('removes the Offline banner on reconnect', async () => {
    await restartApp();
    await screen.findByText('Offline');

    await reconnectNetwork();

    expect(screen.queryByText('Offline')).toBeNull();
  });
});

it('keeps no data of a user who signs out during a slow feed request', async () => {
  const user = createUser({ id: 'next-id', displayName: 'Nora Blanc', email: 'nora@example.org' });
  fakeApi.setResponse('DELETE /auth/session', undefined);
  fakeApi.setDelayedResponse('GET /feed', createPage([createPost()]), 1000);
  await setAppState('background');
  await setAppState('active');
  await runAction(signOut);
  fakeApi.setResponse('GET /me', createMe({ user }));
  serveFeed([]);
  serveConversation([]);

  await runAction(() =>
    startSession(createSession({ userId: user.id, sessionToken: 'next-token' })),
  );
  await advanceTime(3000);

  expect(screen.queryByText('The lift is repaired')).toBeNull();
  expect(await serializeStorage()).not.toMatch(/The lift is repaired|Hello|Marie/);
});
