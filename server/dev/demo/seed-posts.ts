import { randomUUID } from 'node:crypto';
import { publishPost } from '../../src/modules/posts/publish.js';
import { POSTS } from './content/posts.js';
import type { SeedContext } from './context.js';
import type { ResidentLookup } from './seed-building.js';

export async function seedPosts(context: SeedContext, getResident: ResidentLookup): Promise<void> {
  for (const { author, time, text } of POSTS) {
    context.clock.setTime(time);
    await publishPost(context, await getResident(author), { id: randomUUID(), text, photoPaths: [] });
  }
}
