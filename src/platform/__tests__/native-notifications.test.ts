import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifications } from '../native/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const HREF = '/chats/conversation-id';
const TAP_RESPONSE = {
  notification: { request: { identifier: HREF, content: { data: { href: HREF } } } },
} as unknown as Notifications.NotificationResponse;

const mockedModule = jest.mocked(Notifications);

describe('the native notification adapter', () => {
  it('creates channels on Android only', async () => {
    const { DEFAULT, HIGH } = Notifications.AndroidImportance;
    const androidChannels = [
      ['messages', { name: 'Messages', importance: HIGH }],
      ['posts', { name: 'Posts', importance: DEFAULT }],
      ['building', { name: 'Building', importance: HIGH }],
    ];

    await notifications.createChannels({
      messages: 'Messages',
      posts: 'Posts',
      building: 'Building',
    });

    expect(mockedModule.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.OS === 'android' ? androidChannels : [],
    );
  });

  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'requestable'],
    [{ granted: false, canAskAgain: false }, 'blocked'],
  ])('maps the permission %j to %s', async (status, expectedPermission) => {
    mockedModule.getPermissionsAsync.mockResolvedValueOnce(
      status as Notifications.NotificationPermissionsStatus,
    );

    expect(await notifications.getPermission()).toBe(expectedPermission);
  });

  it('identifies a notification by its href', async () => {
    await notifications.show({ title: 'Hugo', body: 'Hi', channel: 'messages', href: HREF });

    expect(mockedModule.scheduleNotificationAsync.mock.lastCall).toMatchObject([
      { identifier: HREF, content: { title: 'Hugo', body: 'Hi', data: { href: HREF } } },
    ]);
  });

  it('selects the channel on Android only', async () => {
    await notifications.show({ title: 'Hugo', body: 'Hi', channel: 'posts', href: HREF });

    expect(mockedModule.scheduleNotificationAsync.mock.lastCall).toMatchObject([
      { trigger: Platform.OS === 'android' ? { channelId: 'posts' } : null },
    ]);
  });

  it('dismisses a notification by its href', async () => {
    await notifications.dismiss(HREF);

    expect(mockedModule.dismissNotificationAsync).toHaveBeenCalledWith(HREF);
  });

  it('sets the badge count', async () => {
    await notifications.setBadgeCount(3);

    expect(mockedModule.setBadgeCountAsync).toHaveBeenCalledWith(3);
  });

  it('sets a badge count of 0 only on iOS', async () => {
    const expectedCalls = Platform.OS === 'ios' ? [[0]] : [];

    await notifications.setBadgeCount(0);

    expect(mockedModule.setBadgeCountAsync.mock.calls).toEqual(expectedCalls);
  });

  it('consumes the tap that launched the app', () => {
    const onTap = jest.fn();
    mockedModule.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);

    notifications.subscribeToTaps(onTap);

    expect(onTap.mock.calls).toEqual([[HREF]]);
    expect(mockedModule.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('reports a tap while the app runs', () => {
    const onTap = jest.fn();
    notifications.subscribeToTaps(onTap);

    mockedModule.addNotificationResponseReceivedListener.mock.lastCall?.[0](TAP_RESPONSE);

    expect(onTap.mock.calls).toEqual([[HREF]]);
  });
});
