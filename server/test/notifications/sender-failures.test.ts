import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { MINUTE_MS } from '../../src/clock.js';
import { startPush } from '../../src/modules/notifications/notify.js';
import { createTestPost, createTestResident, getMe } from '../support/factories.js';
import {
  clearNotifications,
  listMails,
  startNotificationServer,
} from '../support/notifications.js';
import { type TestServer } from '../support/test-server.js';

const PAYLOAD = { type: 'approved', subject: 'Rue Test 12' } as const;

function mockFailingSender(server: TestServer) {
  vi.spyOn(server.pushSender, 'send').mockRejectedValue(new Error('Push service is unavailable'));
}

/** Each send stays pending until the current test ends. */
function mockHangingSender(server: TestServer) {
  const result = new Promise<boolean>((resolve) => onTestFinished(() => resolve(true)));
  vi.spyOn(server.pushSender, 'send').mockReturnValue(result);
}

/** Freezes timeouts, so that an action that waits for a hanging sender never completes. */
function useFakeTimeouts() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
}

describe.each([
  ['failing', mockFailingSender],
  ['hanging', mockHangingSender],
])('a %s PushSender', (_name, mockSender) => {
  it('does not block a message', async () => {
    const { server, sendMessage } = await startNotificationServer();
    mockSender(server);
    useFakeTimeouts();

    expect(await sendMessage()).toMatchObject({ message: { sequence: 1 } });
  });

  it('does not block a post', async () => {
    const { server, admin } = await startNotificationServer();
    mockSender(server);
    useFakeTimeouts();

    expect(await createTestPost(admin)).toMatchObject({ text: 'Test post' });
  });

  it('does not block a join request or its approval', async () => {
    const { server, building } = await startNotificationServer();
    mockSender(server);
    useFakeTimeouts();

    const neighbor = await createTestResident(server, building);

    expect((await getMe(neighbor)).membership.status).toBe('approved');
  });

  it('falls back to mail', async () => {
    const { server, resident } = await startNotificationServer();
    mockSender(server);
    useFakeTimeouts();

    startPush(server.context, resident.id, PAYLOAD);
    await vi.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await listMails(server)).toMatchObject([{ to: resident.email }]);
  });

  it('is still called for each recipient', async () => {
    const { server, building, admin } = await startNotificationServer();
    await createTestResident(server, building);
    await clearNotifications(server);
    mockSender(server);

    await createTestPost(admin);

    await vi.waitFor(() => expect(server.pushSender.send).toHaveBeenCalledTimes(2));
  });
});
