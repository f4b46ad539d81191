import { describe, expect, it } from 'vitest';
import { createPreview } from '../../src/modules/notifications/notify.js';
import {
  createTestApplicant,
  createTestBuilding,
  createTestPost,
  createTestResident,
  leaveBuilding,
} from '../support/factories.js';
import {
  clearNotifications,
  listPushes,
  startNotificationServer,
  updatePrefs,
} from '../support/notifications.js';

describe('message push', () => {
  it('goes to the recipient only, with the sender, a preview and the conversation', async () => {
    const { server, resident, conversationId, sendMessage } = await startNotificationServer();

    await sendMessage({ text: 'Hello' });

    expect(await listPushes(server)).toEqual([
      {
        userId: resident.id,
        payload: {
          type: 'message',
          subject: 'Test Admin',
          preview: 'Hello',
          targetId: conversationId,
        },
      },
    ]);
  });

  it.each([
    { toggle: 'messages', pushCount: 0 },
    { toggle: 'posts', pushCount: 1 },
    { toggle: 'mail', pushCount: 1 },
  ])('is sent $pushCount times with the $toggle toggle off', async ({ toggle, pushCount }) => {
    const { server, resident, sendMessage } = await startNotificationServer();
    await updatePrefs(resident, { [toggle]: false });

    await sendMessage();

    expect(await listPushes(server)).toHaveLength(pushCount);
  });

  it('excludes a recipient who blocked the sender', async () => {
    const { server, admin, resident, sendMessage } = await startNotificationServer();
    await resident.api.put(`/blocks/${admin.id}`).expect(204);

    await sendMessage();

    expect(await listPushes(server)).toEqual([]);
  });
});

describe('post push', () => {
  it('goes to every resident except the author', async () => {
    const { server, building, admin, resident } = await startNotificationServer();
    const neighbor = await createTestResident(server, building);
    await clearNotifications(server);

    const post = await createTestPost(admin, { text: 'Lost keys' });

    const payload = {
      type: 'post',
      subject: 'Test Admin',
      preview: 'Lost keys',
      targetId: post.id,
    };
    expect(new Set(await listPushes(server))).toEqual(
      new Set([
        { userId: resident.id, payload },
        { userId: neighbor.id, payload },
      ]),
    );
  });

  it('excludes applicants, former residents and other buildings', async () => {
    const { server, building, admin, resident } = await startNotificationServer();
    await createTestApplicant(server, building);
    await createTestBuilding(server);
    await leaveBuilding(resident);
    await clearNotifications(server);

    await createTestPost(admin);

    expect(await listPushes(server)).toEqual([]);
  });

  it.each([
    { toggle: 'posts', pushCount: 0 },
    { toggle: 'messages', pushCount: 1 },
  ])('is sent $pushCount times with the $toggle toggle off', async ({ toggle, pushCount }) => {
    const { server, admin, resident } = await startNotificationServer();
    await updatePrefs(resident, { [toggle]: false });

    await createTestPost(admin);

    expect(await listPushes(server)).toHaveLength(pushCount);
  });

  it('excludes a resident who blocked the author', async () => {
    const { server, admin, resident } = await startNotificationServer();
    await resident.api.put(`/blocks/${admin.id}`).expect(204);

    await createTestPost(admin);

    expect(await listPushes(server)).toEqual([]);
  });

  it('is not repeated for a retry with the same id', async () => {
    const { server, admin } = await startNotificationServer();
    const { id } = await createTestPost(admin);

    await createTestPost(admin, { id });

    expect(await listPushes(server)).toHaveLength(1);
  });

  it('is not repeated for an edit', async () => {
    const { server, admin } = await startNotificationServer();
    const { id } = await createTestPost(admin);

    await admin.api.put(`/posts/${id}`).send({ text: 'Edited' }).expect(200);

    expect(await listPushes(server)).toHaveLength(1);
  });
});

describe('createPreview', () => {
  it.each([
    ['is empty without text', null, ''],
    ['collapses whitespace', 'One\n\n two', 'One two'],
    ['keeps 140 characters', 'a'.repeat(140), 'a'.repeat(140)],
    ['truncates after 140 code points', '🔑'.repeat(141), `${'🔑'.repeat(140)}…`],
  ])('%s', (_title, text, expectedPreview) => {
    expect(createPreview(text)).toBe(expectedPreview);
  });
});
