import { randomUUID } from 'node:crypto';
import { setHelpResolved } from '../../src/modules/posts/help-status.js';
import { pinPost } from '../../src/modules/posts/pins.js';
import { publishPost } from '../../src/modules/posts/publish.js';
import type { PostRequest } from '../../src/modules/posts/schemas.js';
import { createReport } from '../../src/modules/reports/service.js';
import type { DemoClock } from './clock.js';
import { OLDER_POSTS } from './content/older-posts.js';
import { ADMIN } from './content/people.js';
import { RECENT_POSTS } from './content/recent-posts.js';
import type { SeedContext } from './context.js';
import type { DemoPost } from './post-types.js';
import type { ResidentLookup } from './seed-building.js';
import { seedResponses } from './seed-responses.js';
import { storePicture } from './store-picture.js';

function createPostRequest(
  clock: DemoClock,
  { kind = 'post', text, event, poll }: DemoPost,
  photoPaths: string[],
): PostRequest {
  return {
    id: randomUUID(),
    kind,
    text,
    photoPaths,
    event: event && {
      title: event.title,
      startsAt: clock.toTimestamp(event.startTime),
      endsAt: event.endTime && clock.toTimestamp(event.endTime),
      location: event.location,
    },
    poll: poll && {
      options: poll.options.map(({ label }) => label),
      closesAt: clock.toTimestamp(poll.closingTime),
    },
  };
}

async function seedPost(
  context: SeedContext,
  getResident: ResidentLookup,
  post: DemoPost,
): Promise<void> {
  const { pictures = [], report } = post;
  context.clock.setTime(post.time);
  const author = await getResident(post.author);
  const photoPaths = await Promise.all(
    pictures.map((picture) => storePicture(context, author, picture)),
  );
  const { id } = await publishPost(
    context,
    author,
    createPostRequest(context.clock, post, photoPaths),
  );

  await seedResponses(context, getResident, id, post);
  if (post.isResolved) await setHelpResolved(context, author, id, true);
  if (post.isPinned) await pinPost(context, await getResident(ADMIN.username), id, false);
  if (report) {
    context.clock.setTime(report.time);
    await createReport(context, await getResident(report.reporter), {
      targetType: 'post',
      targetId: id,
      reason: report.reason,
    });
  }
}

export async function seedPosts(context: SeedContext, getResident: ResidentLookup): Promise<void> {
  for (const post of [...OLDER_POSTS, ...RECENT_POSTS]) await seedPost(context, getResident, post);
}
