import { uniqBy } from 'es-toolkit';
import type { EventRequest, Post, PostRequest } from '@/api/schema';
import { MAX_LENGTH, MIN_POLL_OPTIONS } from '@/config/limits';
import { t } from '@/i18n/i18n';
import type { EventDraft, PollDraft, PostDraft } from '@/state/draft-stores';
import { countCharacters } from './text';

const hasLength = (text: string, minLength: number, maxLength: number) =>
  countCharacters(text) >= minLength && countCharacters(text) <= maxLength;

export function getPastTimeError(time: string | null, now: number): string | undefined {
  return time && Date.parse(time) <= now ? t('composer.pastTime') : undefined;
}

export function getEndTimeError({ startsAt, endsAt }: EventDraft): string | undefined {
  return startsAt && endsAt && endsAt <= startsAt ? t('event.endBeforeStart') : undefined;
}

/** unchangedStart may be in the past, because an event can be edited while it takes place. */
export function toEventRequest(
  event: EventDraft,
  now: number,
  unchangedStart?: string,
): EventRequest | undefined {
  const { title, startsAt, endsAt, location } = event;
  if (!startsAt || getEndTimeError(event)) return undefined;
  if (startsAt !== unchangedStart && getPastTimeError(startsAt, now)) return undefined;
  const isTextValid =
    hasLength(title, 1, MAX_LENGTH.eventTitle) && hasLength(location, 0, MAX_LENGTH.eventLocation);
  return isTextValid ? { title, startsAt, endsAt, location } : undefined;
}

const getFilledOptions = (poll: PollDraft) =>
  poll.options.map((option) => option.trim().replace(/\s+/g, ' ')).filter(Boolean);

export function hasDuplicateOptions(poll: PollDraft): boolean {
  const options = getFilledOptions(poll);
  return uniqBy(options, (option) => option.normalize().toLowerCase()).length < options.length;
}

function toPollRequest(poll: PollDraft, now: number): PostRequest['poll'] {
  const options = getFilledOptions(poll);
  if (
    options.length < MIN_POLL_OPTIONS ||
    hasDuplicateOptions(poll) ||
    getPastTimeError(poll.closesAt, now)
  )
    return undefined;
  return options.every((option) => hasLength(option, 1, MAX_LENGTH.pollOption))
    ? { options, closesAt: poll.closesAt }
    : undefined;
}

export function isTextOptional({ kind, photos }: Post | PostDraft): boolean {
  return kind === 'event' || (kind === 'post' && photos.length > 0);
}

export type PostContent = Omit<PostRequest, 'id' | 'photoPaths'>;

/** Returns what to publish, or undefined while the draft is incomplete or invalid. */
export function toPostContent(draft: PostDraft, now: number): PostContent | undefined {
  const { kind, text } = draft;
  if (!hasLength(text, isTextOptional(draft) ? 0 : 1, MAX_LENGTH.postText)) return undefined;
  if (kind === 'event') {
    const event = toEventRequest(draft.event, now);
    return event && { kind, text, event };
  }
  if (kind === 'poll') {
    const poll = toPollRequest(draft.poll, now);
    return poll && { kind, text, poll };
  }
  return { kind, text };
}

export function isDraftEmpty({ text, photos, event, poll }: PostDraft): boolean {
  return (
    photos.length === 0 &&
    [text, event.title, event.location, ...poll.options].join('').trim() === ''
  );
}
