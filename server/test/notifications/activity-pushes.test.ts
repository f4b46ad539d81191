import { describe, expect, it } from 'vitest';
import { DAY_MS, getTimestamp, MINUTE_MS } from '../../src/clock.js';
import { sendEventReminders } from '../../src/modules/events/notifications.js';
import {
  cancelEvent,
  createTestComment,
  editEvent,
  sendComment,
  setRsvp,
  startServerWithActivity,
  startServerWithPost,
} from '../support/content.js';
import { createTestResident } from '../support/factories.js';
import { removeMember } from '../support/moderation.js';
import { clearNotifications, listPushes, updatePrefs } from '../support/notifications.js';
import type { TestServer } from '../support/test-server.js';

type Fixture = Awaited<ReturnType<typeof startServerWithActivity>>;
type NamedAction = [string, (fixture: Fixture) => Promise<unknown>];

function runRemindersAfter(server: TestServer, durationMs: number) {
  server.clock.advance(durationMs);
  return sendEventReminders(server.context);
}

describe.each<NamedAction>([
  [
    'comment',
    ({ admin, eventId }) =>
      sendComment(admin, eventId, { id: '0b9f1c52-7d0e-4a57-9c3b-2f6a8e41d7c0' }),
  ],
  [
    'eventMoved',
    ({ admin, eventId }) => editEvent(admin, eventId, { startsAt: '2027-01-20T09:00:00Z' }),
  ],
  ['eventCancelled', ({ admin, eventId }) => cancelEvent(admin, eventId)],
  ['eventReminder', ({ server }) => runRemindersAfter(server, 2 * DAY_MS)],
])('%s push', (type, triggerPush) => {
  it('goes to the participant once, even after a retry', async () => {
    const fixture = await startServerWithActivity();
    await triggerPush(fixture);

    await triggerPush(fixture);

    expect(await listPushes(fixture.server)).toMatchObject([
      { userId: fixture.resident.id, payload: { type, targetId: fixture.eventId } },
    ]);
  });

  it.each<NamedAction>([
    ['turned the posts toggle off', ({ resident }) => updatePrefs(resident, { posts: false })],
    ['was removed', ({ admin, resident }) => removeMember(admin, resident.membershipId)],
    ['deleted their account', ({ resident }) => resident.api.delete('/me').expect(204)],
    [
      'blocked the author',
      ({ admin, resident }) => resident.api.put(`/blocks/${admin.id}`).expect(204),
    ],
  ])('excludes a participant who %s', async (_title, excludeParticipant) => {
    const fixture = await startServerWithActivity();
    await excludeParticipant(fixture);

    await triggerPush(fixture);

    expect(await listPushes(fixture.server)).toEqual([]);
  });
});

describe('comment recipients', () => {
  it("include the post's author, and no uninvolved resident", async () => {
    const { server, building, admin, resident, postId } = await startServerWithPost();
    await createTestResident(server, building);
    await clearNotifications(server);

    await createTestComment(admin, postId);

    expect(await listPushes(server)).toMatchObject([{ userId: resident.id }]);
  });
});

describe('event changes', () => {
  it('sends no push for a new title', async () => {
    const { server, admin, eventId } = await startServerWithActivity();

    await editEvent(admin, eventId, { title: 'Drinks' }).expect(200);

    expect(await listPushes(server)).toEqual([]);
  });

  it('sends no push to a resident who declined', async () => {
    const { server, admin, resident, eventId } = await startServerWithActivity();
    await setRsvp(resident, eventId, 'declined').expect(200);

    await cancelEvent(admin, eventId).expect(200);

    expect(await listPushes(server)).toEqual([]);
  });

  it('announces a deleted event as cancelled', async () => {
    const { server, admin, eventId } = await startServerWithActivity();

    await admin.api.delete(`/posts/${eventId}`).expect(204);

    expect(await listPushes(server)).toMatchObject([{ payload: { type: 'eventCancelled' } }]);
  });
});

describe('sendEventReminders', () => {
  it('sends nothing more than 24 hours before the start', async () => {
    const { server } = await startServerWithActivity();

    await runRemindersAfter(server, 2 * DAY_MS - 1);

    expect(await listPushes(server)).toEqual([]);
  });

  it('reminds once within the last 24 hours', async () => {
    const { server } = await startServerWithActivity();
    await runRemindersAfter(server, 2 * DAY_MS);

    await runRemindersAfter(server, MINUTE_MS);

    expect(await listPushes(server)).toHaveLength(1);
  });

  it('reminds an author who is going', async () => {
    const { server, admin, eventId } = await startServerWithActivity();
    await setRsvp(admin, eventId).expect(200);

    await runRemindersAfter(server, 2 * DAY_MS);

    expect((await listPushes(server)).map((push) => push.userId)).toContain(admin.id);
  });

  it('reminds again before the new start of a moved event', async () => {
    const { server, admin, eventId } = await startServerWithActivity();
    await runRemindersAfter(server, 2 * DAY_MS);
    await editEvent(admin, eventId, { startsAt: getTimestamp(server.clock, 2 * DAY_MS) }).expect(
      200,
    );
    await clearNotifications(server);

    await runRemindersAfter(server, DAY_MS);

    expect(await listPushes(server)).toHaveLength(1);
  });

  it('skips a cancelled event', async () => {
    const { server, admin, eventId } = await startServerWithActivity();
    await cancelEvent(admin, eventId).expect(200);
    await clearNotifications(server);

    await runRemindersAfter(server, 2 * DAY_MS);

    expect(await listPushes(server)).toEqual([]);
  });
});
