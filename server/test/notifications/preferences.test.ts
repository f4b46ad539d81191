import { describe, expect, it } from 'vitest';
import { matchFieldError } from '../support/errors.js';
import { getMe } from '../support/factories.js';
import { startNotificationServer, updatePrefs } from '../support/notifications.js';
import { getReceivedPayloads } from '../support/sockets.js';

describe('notification preferences', () => {
  it('has every toggle on by default', async () => {
    const { resident } = await startNotificationServer();

    expect((await getMe(resident)).notificationPrefs).toEqual({
      messages: true,
      posts: true,
      mail: true,
    });
  });

  it('keeps the value of an omitted toggle', async () => {
    const { resident } = await startNotificationServer();
    await updatePrefs(resident, { posts: false, mail: false });

    await updatePrefs(resident, { mail: true });

    expect((await getMe(resident)).notificationPrefs).toEqual({
      messages: true,
      posts: false,
      mail: true,
    });
  });

  it("emits me:changed to the user's sockets", async () => {
    const { admin, adminSocket } = await startNotificationServer();

    await updatePrefs(admin, { posts: false });

    expect(await getReceivedPayloads(adminSocket, 'me:changed')).toHaveLength(1);
  });

  it('refuses a value that is not a boolean', async () => {
    const { resident } = await startNotificationServer();

    const response = await resident.api.put('/me/notification-prefs').send({ posts: 'off' });

    expect(response).toMatchObject(matchFieldError('posts'));
  });
});
