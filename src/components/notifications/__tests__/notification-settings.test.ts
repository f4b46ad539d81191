import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressButton, pressElement, runAction, setAppState } from '../../../../test/actions';
import { createMe } from '../../../../test/factories';
import { fakeAdapters } from '../../../../test/fake-adapters';
import { abortPendingRequests, fakeApi } from '../../../../test/fake-api';
import { renderApp } from '../../../../test/render-app';

const BANNER_LABEL = /^Turn on notifications/;

async function renderConversations(permission: 'requestable' | 'blocked'): Promise<void> {
  fakeAdapters.notifications.getPermission.mockResolvedValue(permission);
  await renderApp({ url: '/conversations' });
  await screen.findByLabelText(BANNER_LABEL);
}

describe('the permission banner', () => {
  it('does not prompt before a tap', async () => {
    await renderConversations('requestable');

    expect(fakeAdapters.notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('closes when the prompt grants the permission', async () => {
    const { getPermission, requestPermission } = fakeAdapters.notifications;
    requestPermission.mockImplementation(
      async () => void getPermission.mockResolvedValue('granted'),
    );
    await renderConversations('requestable');

    await pressButton(BANNER_LABEL);

    expect(screen.queryByLabelText(BANNER_LABEL)).toBeNull();
  });

  it('opens the system settings for a blocked permission', async () => {
    await renderConversations('blocked');

    await pressButton(BANNER_LABEL);

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('closes after the permission is granted in the system settings', async () => {
    await renderConversations('blocked');
    await setAppState('background');
    fakeAdapters.notifications.getPermission.mockResolvedValue('granted');

    await setAppState('active');

    expect(screen.queryByLabelText(BANNER_LABEL)).toBeNull();
  });
});

describe('a notification toggle', () => {
  const route = 'PUT /me/notification-prefs';

  beforeEach(() => renderApp({ url: '/settings' }));

  it.each([
    ['Messages', { messages: false }],
    ['Posts', { posts: false }],
    ['Email', { mail: false }],
  ])('%s saves %j', async (name, expectedBody) => {
    fakeApi.setResponse(route, { ...createMe().notificationPrefs, ...expectedBody });

    await pressElement('switch', name);

    expect(fakeApi.getBodies(route)).toEqual([expectedBody]);
    expect(screen.getByRole('switch', { name })).not.toBeChecked();
  });

  it.each([1, 2])('returns to the saved value when %i pending requests fail', async (count) => {
    fakeApi.setPending(route);
    for (let index = 0; index < count; index++) await pressElement('switch', 'Posts');

    await runAction(abortPendingRequests);

    expect(screen.getByRole('switch', { name: 'Posts' })).toBeChecked();
  });
});
