import type { Post, PostEvent, RsvpStatus } from '@/api/schema';
import { t } from '@/i18n/i18n';
import { formatDate } from './dates';

/** Returns post as one line of text. */
export function getPostSummary({ event, text }: Post): string {
  return event?.title ?? (text.replace(/\s+/g, ' ') || t('photos.photo'));
}

/** Returns all that post says, one part a line, to copy or to read aloud. */
export function getFullText({ event, text, poll }: Post): string {
  const start =
    event && `${formatDate(event.startsAt, 'longDay')}, ${formatDate(event.startsAt, 'time')}`;
  const optionLabels = poll?.options.map((option) => option.label) ?? [];
  return [event?.title, start, event?.location, text, ...optionLabels].filter(Boolean).join('\n');
}

export function getEventStatus(event: PostEvent, now: number): 'upcoming' | 'over' | 'cancelled' {
  if (event.cancelledAt) return 'cancelled';
  return Date.parse(event.endsAt ?? event.startsAt) < now ? 'over' : 'upcoming';
}

export function applyReaction(post: Post, hasReacted: boolean): Post {
  return {
    ...post,
    hasReacted,
    reactionCount: post.reactionCount + Number(hasReacted) - Number(post.hasReacted),
  };
}

export function applyRsvp(post: Post, ownRsvp: RsvpStatus): Post {
  if (!post.event) return post;
  const goingCount =
    post.event.goingCount + Number(ownRsvp === 'going') - Number(post.event.ownRsvp === 'going');
  return { ...post, event: { ...post.event, ownRsvp, goingCount } };
}

export function applyVote(post: Post, ownVote: number): Post {
  const { poll } = post;
  if (!poll) return post;
  const options = poll.options.map(({ label, voteCount }, index) => ({
    label,
    voteCount: voteCount + Number(index === ownVote) - Number(index === poll.ownVote),
  }));
  return { ...post, poll: { ...poll, options, ownVote } };
}
