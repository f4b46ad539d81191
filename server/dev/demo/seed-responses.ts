import { randomUUID } from 'node:crypto';
import { invariant, without } from 'es-toolkit';
import { createComment } from '../../src/modules/comments/service.js';
import { setRsvp } from '../../src/modules/events/service.js';
import { setVote } from '../../src/modules/polls/service.js';
import { setReaction } from '../../src/modules/posts/reactions.js';
import { RESIDENT_USERNAMES, type ResidentUsername } from './content/people.js';
import type { SeedContext } from './context.js';
import type { DemoEvent, DemoPoll, DemoPost } from './post-types.js';
import type { ResidentLookup } from './seed-building.js';

async function seedRsvps(
  context: SeedContext,
  userIds: string[],
  postId: string,
  { goingCount, declinedCount }: DemoEvent,
): Promise<void> {
  for (const [index, userId] of userIds.slice(0, goingCount + declinedCount).entries()) {
    await setRsvp(context, userId, postId, index < goingCount ? 'going' : 'declined');
  }
}

async function seedVotes(
  context: SeedContext,
  userIds: string[],
  postId: string,
  { options }: DemoPoll,
): Promise<void> {
  const optionIndexes = options.flatMap(({ voteCount }, index) =>
    Array<number>(voteCount).fill(index),
  );
  for (const [voterIndex, optionIndex] of optionIndexes.entries()) {
    const userId = userIds[voterIndex];
    invariant(
      userId,
      `options has ${optionIndexes.length} votes; the maximum is ${userIds.length}`,
    );
    await setVote(context, userId, postId, optionIndex);
  }
}

/** Adds the reactions, RSVPs, votes and comments of a published post. */
export async function seedResponses(
  context: SeedContext,
  getResident: ResidentLookup,
  postId: string,
  { author, event, poll, reactionCount = 0, comments = [] }: DemoPost,
): Promise<void> {
  const getUserId = async (username: ResidentUsername) => (await getResident(username)).userId;
  const neighborIds = await Promise.all(without(RESIDENT_USERNAMES, author).map(getUserId));

  for (const userId of neighborIds.slice(0, reactionCount)) {
    await setReaction(context, userId, postId, true);
  }
  if (event) await seedRsvps(context, [await getUserId(author), ...neighborIds], postId, event);
  if (poll) await seedVotes(context, neighborIds, postId, poll);
  for (const comment of comments) {
    context.clock.setTime(comment.time);
    await createComment(context, await getUserId(comment.author), postId, {
      id: randomUUID(),
      text: comment.text,
    });
  }
}
