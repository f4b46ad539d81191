import { screen } from '@testing-library/react-native';
import { signOut } from '@/lifecycle/session';
import {
  advanceTime,
  openRoute,
  pressButton,
  receiveEvent,
  runAction,
  setAppState,
} from '../../../../test/actions';
import { CHAT_URL, serveConversation } from '../../../../test/chat';
import { createMessage, createPush } from '../../../../test/factories';
import { fakeAdapters } from '../../../../test/fake-adapters';
import { fakeApi } from '../../../../test/fake-api';
import { renderApp, restartApp } from '../../../../test/render-app';

const BANNER_LABEL = 'Hugo Petit, Coffee?';

beforeEach(() => serveConversation([createMessage()], { unreadCount: 1 }));

describe('the in-app banner', () => {
  beforeEach(async () => {
    await renderApp();
    await receiveEvent('push', createPush());
  });

  it('replaces the system notification in the foreground', () => {
    expect(screen.getByLabelText(BANNER_LABEL)).toBeVisible();
    expect(fakeAdapters.notifications.show).not.toHaveBeenCalled();
  });

  it('opens the chat on a tap', async () => {
    await pressButton(BANNER_LABEL);

    expect(screen.getByLabelText('Message')).toBeVisible();
  });

  it.each([
    ['after 4 seconds', () => advanceTime(4000)],
    ['on Dismiss', () => pressButton('Dismiss notification')],
  ])('closes %s', async (_title, closeBanner) => {
    await closeBanner();

    expect(screen.queryByLabelText(BANNER_LABEL)).toBeNull();
  });
});

describe('a push', () => {
  it('shows no banner for the open chat', async () => {
    await renderApp({ url: CHAT_URL });

    await receiveEvent('push', createPush());

    expect(screen.queryByLabelText(BANNER_LABEL)).toBeNull();
  });

  it('shows a system notification in the background, also for the open chat', async () => {
    await renderApp({ url: CHAT_URL });
    await setAppState('background');

    await receiveEvent('push', createPush());

    expect(fakeAdapters.notifications.show.mock.calls).toEqual([
      [{ title: 'Hugo Petit', body: 'Coffee?', channel: 'messages', href: CHAT_URL }],
    ]);
  });

  it.each([
    ['active', 'blocked', 1],
    ['background', 'granted', 1],
    ['background', 'blocked', 0],
  ] as const)(
    'in the %s state with a %s permission, has %i acknowledgements',
    async (appState, permission, expectedCount) => {
      const acknowledge = jest.fn();
      fakeAdapters.notifications.getPermission.mockResolvedValue(permission);
      await renderApp();
      await setAppState(appState);

      await receiveEvent('push', createPush(), acknowledge);

      expect(acknowledge).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe('a system notification', () => {
  it('opens its chat on a tap', async () => {
    await renderApp();
    const onTap = fakeAdapters.notifications.subscribeToTaps.mock.lastCall?.[0];

    await runAction(() => onTap?.(CHAT_URL));

    expect(screen.getByLabelText('Message')).toBeVisible();
  });

  it('opens its chat on a tap that launches the app', async () => {
    fakeAdapters.notifications.subscribeToTaps.mockImplementationOnce((onTap) => {
      onTap(CHAT_URL);
      return () => {};
    });

    await renderApp();

    expect(await screen.findByLabelText('Message')).toBeVisible();
  });

  it('is dismissed when its chat opens', async () => {
    await renderApp();

    await openRoute(CHAT_URL);

    expect(fakeAdapters.notifications.dismiss).toHaveBeenLastCalledWith(CHAT_URL);
  });
});

describe('the app icon badge', () => {
  it.each([
    [2, 'a second message', () => receiveEvent('message:new', createMessage({ sequence: 2 }))],
    [0, 'the chat is read', () => openRoute(CHAT_URL)],
    [0, 'a sign-out', () => runAction(signOut)],
  ])('is %i after %s', async (expectedCount, _title, performAction) => {
    fakeApi.setResponse('DELETE /auth/session', undefined);
    await renderApp();

    await performAction();

    expect(fakeAdapters.notifications.setBadgeCount).toHaveBeenLastCalledWith(expectedCount);
  });
});

it('registers the same push token on each launch', async () => {
  await renderApp();
  const [registration] = fakeApi.getBodies('PUT /me/push-token');

  await restartApp();

  expect(fakeApi.getBodies('PUT /me/push-token')).toEqual([registration, registration]);
});
