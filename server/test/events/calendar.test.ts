import ICAL from 'ical.js';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock.js';
import {
  cancelEvent,
  createCalendarToken,
  editEvent,
  EVENT,
  startServerWithActivity,
  startServerWithPost,
} from '../support/content.js';
import { matchError } from '../support/errors.js';
import type { TestUser } from '../support/factories.js';
import { removeMember } from '../support/moderation.js';
import type { TestServer } from '../support/test-server.js';

function fetchCalendarFile(server: TestServer, token: string | null) {
  return server.api.get('/calendar/event.ics').query({ token });
}

async function fetchCalendarEvent(server: TestServer, user: TestUser, postId: string) {
  const { text } = await fetchCalendarFile(server, await createCalendarToken(user, postId)).expect(
    'Content-Type',
    /text\/calendar/,
  );
  const components = ICAL.Component.fromString(text).getAllSubcomponents('vevent');
  expect(components).toHaveLength(1);
  return new ICAL.Event(components[0]);
}

describe('GET /calendar/event.ics', () => {
  it.each([
    {
      title: 'an event with no end at a half-hour offset',
      startsAt: '2027-02-01T00:15:00+05:30',
      endsAt: null,
      expectedTimes: ['2027-01-31T18:45:00Z', '2027-01-31T19:45:00Z'],
    },
    {
      title: 'an event across the start of daylight saving in Paris',
      startsAt: '2027-03-28T01:00:00+01:00',
      endsAt: '2027-03-28T04:00:00+02:00',
      expectedTimes: ['2027-03-28T00:00:00Z', '2027-03-28T02:00:00Z'],
    },
    {
      title: 'an event across the end of daylight saving in New York',
      startsAt: '2027-11-07T01:45:00-04:00',
      endsAt: '2027-11-07T01:15:00-05:00',
      expectedTimes: ['2027-11-07T05:45:00Z', '2027-11-07T06:15:00Z'],
    },
  ])('has the UTC times of $title', async ({ expectedTimes, ...event }) => {
    const { server, admin, postId } = await startServerWithPost({ kind: 'event', event });

    const { startDate, endDate } = await fetchCalendarEvent(server, admin, postId);

    expect([startDate, endDate].map(String)).toEqual(expectedTimes);
  });

  it('keeps user text as text', async () => {
    const text = `${'é😂'.repeat(60)}\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Other`;
    const event = {
      ...EVENT,
      title: 'Tea, cake; "jam": C:\\new',
      location: 'Hall; left, <b>2</b>',
    };
    const { server, admin, postId } = await startServerWithPost({ kind: 'event', text, event });

    const { summary, location, description } = await fetchCalendarEvent(server, admin, postId);

    expect([summary, location, description]).toEqual([event.title, event.location, text]);
  });

  it('keeps the UID and increments the sequence of a moved event', async () => {
    const { server, admin, eventId } = await startServerWithActivity();
    await editEvent(admin, eventId, { location: 'Roof' }).expect(200);

    const { uid, sequence } = await fetchCalendarEvent(server, admin, eventId);

    expect({ uid, sequence }).toEqual({ uid: eventId, sequence: 1 });
  });

  it('marks a cancelled event', async () => {
    const { server, admin, eventId } = await startServerWithActivity();
    await cancelEvent(admin, eventId).expect(200);

    const { component } = await fetchCalendarEvent(server, admin, eventId);

    expect(component.getFirstPropertyValue('status')).toBe('CANCELLED');
  });

  it('returns 410 after 5 minutes', async () => {
    const { server, admin, eventId } = await startServerWithActivity();
    const token = await createCalendarToken(admin, eventId);
    server.clock.advance(5 * MINUTE_MS);

    expect(await fetchCalendarFile(server, token)).toMatchObject(matchError(410, 'link_expired'));
  });

  it('returns 404 for the link of a removed resident', async () => {
    const { server, admin, resident, eventId } = await startServerWithActivity();
    const token = await createCalendarToken(resident, eventId);
    await removeMember(admin, resident.membershipId);

    expect(await fetchCalendarFile(server, token)).toMatchObject(matchError(404, 'not_found'));
  });
});
