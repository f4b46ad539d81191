import ical, { ICalEventStatus } from 'ical-generator';
import { LRUCache } from 'lru-cache';
import { HOUR_MS, MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { ApiError } from '../../errors.js';
import { generateToken } from '../auth/tokens.js';
import { requirePostRow } from '../posts/assemble.js';
import { requireEventRow } from './records.js';

const LINK_LIFETIME_MS = 5 * MINUTE_MS;
/** The length of the calendar entry of an event that has no end. */
const DEFAULT_DURATION_MS = HOUR_MS;

const linksByToken = new LRUCache<string, { userId: string; postId: string; expiresAt: number }>({
  max: 10_000,
});

/**
 * Returns a short-lived address of the event's .ics file. A phone hands such a file to its calendar
 * from the browser, which cannot send the session token.
 */
export async function createCalendarLink(
  { config, db, clock }: Context,
  userId: string,
  postId: string,
): Promise<{ url: string }> {
  await db.runAsUser(userId, (trx) => requireEventRow(trx, postId));
  const token = generateToken();
  linksByToken.set(token, { userId, postId, expiresAt: clock.now() + LINK_LIFETIME_MS });
  return { url: `${config.publicUrl}/calendar/event.ics?token=${token}` };
}

export async function renderCalendarFile({ db, clock }: Context, token: string): Promise<string> {
  const link = linksByToken.get(token);
  if (!link || link.expiresAt <= clock.now())
    throw new ApiError('link_expired', 'token is unknown or expired');

  const { post, event } = await db.runAsUser(link.userId, async (trx) => ({
    post: await requirePostRow(trx, link.postId),
    event: await requireEventRow(trx, link.postId),
  }));
  const calendar = ical({ prodId: { company: 'Palier', product: 'Palier' } });
  // Times are written in UTC, which each calendar converts to its own zone.
  calendar.createEvent({
    id: post.id,
    sequence: event.revision,
    stamp: new Date(clock.now()),
    start: new Date(event.starts_at),
    end: new Date(event.ends_at ?? Date.parse(event.starts_at) + DEFAULT_DURATION_MS),
    summary: event.title,
    description: post.text,
    location: event.location,
    status: event.cancelled_at ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return calendar.toString();
}
