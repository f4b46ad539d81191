import { pickBy } from 'es-toolkit';
import { DAY_MS, getTimestamp, type Clock } from '../../clock.js';
import type { EventRow } from '../../db/feed-rows.js';
import type { Transaction } from '../../db/transaction.js';
import { ApiError, requireRow } from '../../errors.js';
import { createFieldError } from '../../validation.js';
import type { EventRequest, PostEvent } from './schemas.js';

export const REMINDER_LEAD_MS = DAY_MS;

/** Tells whether event is neither cancelled nor over. */
export function isEventOpen(event: EventRow, clock: Clock): boolean {
  return !event.cancelled_at && (event.ends_at ?? event.starts_at) >= getTimestamp(clock);
}

export async function requireEventRow(trx: Transaction, postId: string): Promise<EventRow> {
  return requireRow(await trx.from('events').where({ post_id: postId }).first(), `Event ${postId}`);
}

export function assertEventOpen(event: EventRow, clock: Clock): void {
  if (!isEventOpen(event, clock))
    throw new ApiError('event_closed', `Event ${event.post_id} is cancelled or over`);
}

function toColumns({ title, startsAt, endsAt, location }: EventRequest) {
  return { title, starts_at: startsAt, ends_at: endsAt ?? null, location: location || null };
}

/** Validates a new start time, and returns reminded_at: an event this close needs no reminder. */
function computeRemindedAt(clock: Clock, startsAt: string): string | null {
  if (startsAt <= getTimestamp(clock)) throw createFieldError('event.startsAt', 'is in the past');
  return startsAt <= getTimestamp(clock, REMINDER_LEAD_MS) ? getTimestamp(clock) : null;
}

export async function insertEvent(
  trx: Transaction,
  clock: Clock,
  postId: string,
  request: EventRequest,
): Promise<void> {
  await trx.insert('events', {
    ...toColumns(request),
    post_id: postId,
    reminded_at: computeRemindedAt(clock, request.startsAt),
  });
}

/** Returns the names of the columns that changed. */
export async function updateEvent(
  trx: Transaction,
  clock: Clock,
  postId: string,
  request: EventRequest,
): Promise<string[]> {
  const event = await requireEventRow(trx, postId);
  const changes = pickBy(toColumns(request), (value, column) => value !== event[column]);
  const changedColumns = Object.keys(changes);
  if (changedColumns.length === 0) return [];

  assertEventOpen(event, clock);
  await trx.update(
    'events',
    { post_id: postId },
    {
      ...changes,
      revision: event.revision + 1,
      reminded_at: changes.starts_at
        ? computeRemindedAt(clock, changes.starts_at)
        : event.reminded_at,
    },
  );
  return changedColumns;
}

export async function loadEvents(
  trx: Transaction,
  postIds: string[],
): Promise<Map<string, PostEvent>> {
  const rows = await trx.from('event_summaries').whereIn('post_id', postIds);
  return new Map(
    rows.map((row) => [
      row.post_id,
      {
        title: row.title,
        startsAt: row.starts_at,
        endsAt: row.ends_at,
        location: row.location,
        cancelledAt: row.cancelled_at,
        goingCount: row.going_count,
        ownRsvp: row.own_rsvp,
      },
    ]),
  );
}
