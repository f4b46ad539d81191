import { describe, expect, it } from 'vitest';
import { startPush } from '../../src/modules/notifications/notify.js';
import { createTestApplicant, decideRequest, createSecondSession } from '../support/factories.js';
import {
  clearNotifications,
  connectApp,
  listMails,
  registerPushToken,
  startNotificationServer,
  updatePrefs,
} from '../support/notifications.js';

describe('mail for an unacknowledged push', () => {
  it('tells the admin of a join request, with a link to the app', async () => {
    const { server, building, admin } = await startNotificationServer();

    await createTestApplicant(server, building, { displayName: 'Marie' });

    await server.context.tasks.waitUntilIdle();
    expect(server.mailer.getMailsTo(admin.email)).toMatchObject([
      {
        subject: 'Marie asks to join your building',
        text: expect.stringContaining('https://palier.example/open'),
      },
    ]);
  });

  it.each([
    ['approve', 'Welcome to Rue Test 12'],
    ['reject', 'Your request to join Rue Test 12 was declined'],
  ])('tells the applicant of the decision to %s', async (decision, subject) => {
    const { server, building, admin } = await startNotificationServer();
    const applicant = await createTestApplicant(server, building);
    await clearNotifications(server);

    await decideRequest(admin, applicant.membershipId, decision).expect(200);

    expect(await listMails(server)).toMatchObject([{ to: applicant.email, subject }]);
  });

  it('is sent when a connected app does not acknowledge', async () => {
    const { server, admin } = await startNotificationServer();
    await registerPushToken(admin, 'phone');

    startPush(server.context, admin.id, { type: 'joinRequest', subject: 'Marie' });

    expect(await listMails(server)).toMatchObject([{ to: admin.email }]);
  });

  it('is not sent when one of two apps acknowledges', async () => {
    const { server, admin } = await startNotificationServer();
    await registerPushToken(admin, 'suspended-phone');
    await connectApp(await createSecondSession(server, admin), 'tablet');
    await clearNotifications(server);

    startPush(server.context, admin.id, { type: 'joinRequest', subject: 'Marie' });

    expect(await listMails(server)).toEqual([]);
  });

  it('is not sent with the mail toggle off', async () => {
    const { server, admin } = await startNotificationServer();
    await updatePrefs(admin, { mail: false });

    startPush(server.context, admin.id, { type: 'joinRequest', subject: 'Marie' });

    expect(await listMails(server)).toEqual([]);
  });

  it.each(['message', 'post', 'report', 'promoted'] as const)(
    'is not sent at once for a %s push',
    async (type) => {
      const { server, admin } = await startNotificationServer();

      startPush(server.context, admin.id, { type, subject: 'Marie' });

      expect(await listMails(server)).toEqual([]);
    },
  );

  it('escapes a name in the HTML part', async () => {
    const { server, admin } = await startNotificationServer();

    startPush(server.context, admin.id, { type: 'joinRequest', subject: '<b>Marie' });

    const [mail] = await listMails(server);
    expect(mail?.html).toContain('&lt;b&gt;Marie');
    expect(mail?.html).not.toContain('<b>Marie');
  });

  it('does not fail the decision when SMTP fails', async () => {
    const { server, building, admin } = await startNotificationServer();
    const applicant = await createTestApplicant(server, building);
    server.mailer.isFailing = true;

    const response = await decideRequest(admin, applicant.membershipId, 'approve');

    expect(response.status).toBe(200);
  });
});
