import { randomUUID } from 'node:crypto';
import type { Comment } from '../../src/modules/comments/schemas.js';
import type { Post } from '../../src/modules/posts/schemas.js';
import { createTestPost, startServerWithBuilding, type TestUser } from './factories.js';
import { clearNotifications } from './notifications.js';

/** Starts 3 days after the start time of the fake clock. */
export const EVENT = { title: 'Courtyard drinks', startsAt: '2027-01-14T09:00:00.000Z' };
export const POLL = { options: ['Blue', 'Green'] };
export const INFO_ENTRY = { title: 'Bin days', text: 'Monday and Thursday' };

/** The request fields of one post of each kind. */
export const POST_VARIANTS = [
  { kind: 'post' },
  { kind: 'event', event: EVENT },
  { kind: 'helpRequest' },
  { kind: 'helpOffer' },
  { kind: 'poll', poll: POLL },
];

export function publishPost(author: TestUser, fields: object) {
  return author.api.post('/posts').send({ id: randomUUID(), text: 'Test post', ...fields });
}

export function createTestEvent(author: TestUser, fields = {}): Promise<Post> {
  return createTestPost(author, { kind: 'event', text: '', event: { ...EVENT, ...fields } });
}

export function createTestPoll(author: TestUser, fields = {}): Promise<Post> {
  return createTestPost(author, { kind: 'poll', poll: { ...POLL, ...fields } });
}

export async function getPost(user: TestUser, postId: string): Promise<Post> {
  return (await user.api.get(`/posts/${postId}`).expect(200)).body;
}

export async function listFeedIds(user: TestUser, query = {}) {
  const { body } = await user.api.get('/feed').query(query).expect(200);
  return (body.items as Post[]).map((post) => post.id);
}

export function sendComment(author: TestUser, postId: string, fields = {}) {
  return author.api
    .post(`/posts/${postId}/comments`)
    .send({ id: randomUUID(), text: 'Test comment', ...fields });
}

export async function createTestComment(
  author: TestUser,
  postId: string,
  fields = {},
): Promise<Comment> {
  return (await sendComment(author, postId, fields).expect(200)).body;
}

export async function listComments(user: TestUser, postId: string): Promise<Comment[]> {
  return (await user.api.get(`/posts/${postId}/comments`).expect(200)).body.items;
}

export function setCommentsClosed(user: TestUser, postId: string, isClosed = true) {
  return user.api.put(`/posts/${postId}/comment-status`).send({ isClosed });
}

export function addReaction(user: TestUser, postId: string) {
  return user.api.put(`/posts/${postId}/reaction`).expect(200);
}

export function setRsvp(user: TestUser, postId: string, status = 'going') {
  return user.api.put(`/posts/${postId}/rsvp`).send({ status });
}

export function editEvent(user: TestUser, postId: string, changes: object) {
  return user.api.put(`/posts/${postId}`).send({ text: '', event: { ...EVENT, ...changes } });
}

export function cancelEvent(user: TestUser, postId: string) {
  return user.api.post(`/posts/${postId}/cancellation`);
}

/** Returns the token of a new link to the event's .ics file. */
export async function createCalendarToken(user: TestUser, postId: string) {
  const { body } = await user.api.post(`/posts/${postId}/calendar-link`).expect(200);
  return new URL(body.url).searchParams.get('token');
}

export function setVote(user: TestUser, postId: string, optionIndex: number) {
  return user.api.put(`/posts/${postId}/vote`).send({ optionIndex });
}

export function pinPost(admin: TestUser, postId: string, fields = {}) {
  return admin.api.put(`/posts/${postId}/pin`).send(fields);
}

export function saveInfoEntry(admin: TestUser, id: string, fields = {}) {
  return admin.api.put(`/building/info/${id}`).send({ ...INFO_ENTRY, ...fields });
}

export async function createTestInfoEntry(admin: TestUser, fields = {}): Promise<string> {
  return (await saveInfoEntry(admin, randomUUID(), fields).expect(200)).body.id;
}

/** Publishes an event and a poll; participant comments, reacts, is going and votes for option 1. */
export async function createTestActivity(author: TestUser, participant: TestUser) {
  const { id: eventId } = await createTestEvent(author);
  const { id: pollId } = await createTestPoll(author);
  const { id: commentId } = await createTestComment(participant, eventId);
  await addReaction(participant, eventId);
  await setRsvp(participant, eventId).expect(200);
  await setVote(participant, pollId, 1).expect(200);
  return { eventId, pollId, commentId };
}

/** Starts a server whose resident has published one post. */
export async function startServerWithPost(fields = {}) {
  const fixture = await startServerWithBuilding();
  const postId: string = (await createTestPost(fixture.resident, fields)).id;
  return { ...fixture, postId };
}

/** Starts a server with createTestActivity(admin, resident) and no recorded notification. */
export async function startServerWithActivity() {
  const fixture = await startServerWithBuilding();
  const activity = await createTestActivity(fixture.admin, fixture.resident);
  await clearNotifications(fixture.server);
  return { ...fixture, ...activity };
}
