import { randomUUID } from 'node:crypto';
import type { Comment, Poll, Post, PostEvent } from '@/api/schema';
import { createNeighbor, createPost, NOW, POST_ID, TOMORROW } from './factories';

export function createEvent(overrides: Partial<PostEvent> = {}): PostEvent {
  return {
    title: 'Courtyard drinks',
    startsAt: TOMORROW,
    endsAt: null,
    location: null,
    cancelledAt: null,
    goingCount: 0,
    ownRsvp: null,
    ...overrides,
  };
}

export function createEventPost(overrides: Partial<PostEvent> = {}): Post {
  return createPost({ id: POST_ID, kind: 'event', event: createEvent(overrides) });
}

/** Defaults to an open poll with 2 votes for Green and none for White. */
export function createPollPost(overrides: Partial<Poll> = {}): Post {
  const options = [
    { label: 'Green', voteCount: 2 },
    { label: 'White', voteCount: 0 },
  ];
  return createPost({
    id: POST_ID,
    kind: 'poll',
    text: 'Which color?',
    poll: { options, closesAt: null, ownVote: null, ...overrides },
  });
}

export function createComment(overrides: Partial<Comment> = {}): Comment {
  return {
    id: randomUUID(),
    postId: POST_ID,
    author: createNeighbor(),
    text: 'Good news',
    createdAt: NOW,
    ...overrides,
  };
}
