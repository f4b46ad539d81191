import type { PropsWithChildren } from 'react';
import type { Post } from '@/api/schema';
import { RsvpChoice } from './event-actions';
import { EventSummary } from './event-summary';
import { HelpButton, HelpTags } from './help-parts';
import { PollOptions } from './poll-options';

/** Surrounds a post's text and photos, which are children, with the parts of its kind. */
export function PostBody({
  post,
  onPressEvent,
  children,
}: PropsWithChildren<{ post: Post; onPressEvent: () => void }>) {
  const { kind, event, poll } = post;
  const isHelp = kind === 'helpRequest' || kind === 'helpOffer';
  return (
    <>
      {event && <EventSummary event={event} onPress={onPressEvent} />}
      {isHelp && <HelpTags post={post} kind={kind} />}
      {children}
      {event && <RsvpChoice post={post} event={event} />}
      {isHelp && <HelpButton post={post} kind={kind} />}
      {poll && <PollOptions post={post} poll={poll} />}
    </>
  );
}
