import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.js';
import {
  cancelEvent,
  editEvent,
  EVENT,
  publishPost,
  setRsvp,
  startServerWithActivity,
} from '../support/content.js';
import { matchError, matchFieldError } from '../support/errors.js';
import { startServerWithBuilding } from '../support/factories.js';
import { fetchAllPages } from '../support/pages.js';

describe('events', () => {
  it.each([
    ['event', undefined],
    ['event.title', { ...EVENT, title: ' ' }],
    ['event.startsAt', { ...EVENT, startsAt: '2027-01-01T09:00:00Z' }],
    ['event.startsAt', { ...EVENT, startsAt: '2027-02-01T09:00:00' }],
    ['event.startsAt', { ...EVENT, startsAt: 'tomorrow' }],
    ['event.endsAt', { ...EVENT, endsAt: '2027-01-14T10:00:00+02:00' }],
  ])('returns 400 for %s of %j', async (field, event) => {
    const { resident } = await startServerWithBuilding();

    expect(await publishPost(resident, { kind: 'event', event })).toMatchObject(
      matchFieldError(field),
    );
  });

  it('refuses to move a cancelled event', async () => {
    const { admin, eventId } = await startServerWithActivity();
    await cancelEvent(admin, eventId).expect(200);

    expect(await editEvent(admin, eventId, { location: 'Roof' })).toMatchObject(
      matchError(409, 'event_closed'),
    );
  });
});

describe('RSVPs', () => {
  it('lists only the residents who are going', async () => {
    const { admin, resident, eventId } = await startServerWithActivity();

    await setRsvp(admin, eventId, 'declined').expect(200);

    expect(await fetchAllPages(admin, `/posts/${eventId}/attendees`, 'userId')).toEqual([
      [resident.id],
    ]);
  });

  it.each([
    ['going', 1],
    ['declined', 0],
  ])('replaces going with %s', async (ownRsvp, goingCount) => {
    const { resident, eventId } = await startServerWithActivity();

    const { body } = await setRsvp(resident, eventId, ownRsvp);

    expect(body.event).toMatchObject({ ownRsvp, goingCount });
  });

  it('returns 409 for a cancelled event', async () => {
    const { admin, eventId } = await startServerWithActivity();
    await cancelEvent(admin, eventId).expect(200);

    expect(await setRsvp(admin, eventId)).toMatchObject(matchError(409, 'event_closed'));
  });

  it('returns 409 for a past event', async () => {
    const { server, admin, eventId } = await startServerWithActivity();
    server.clock.advance(4 * DAY_MS);

    expect(await setRsvp(admin, eventId)).toMatchObject(matchError(409, 'event_closed'));
  });
});
