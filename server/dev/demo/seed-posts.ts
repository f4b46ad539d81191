import { randomUUID } from 'node:crypto';
import { publishPost } from '../../src/modules/posts/publish.js';
import { createReport } from '../../src/modules/reports/service.js';
import { POSTS } from './content/posts.js';
import type { SeedContext } from './context.js';
import type { ResidentLookup } from './seed-building.js';
import { storePicture } from './store-picture.js';

export async function seedPosts(context: SeedContext, getResident: ResidentLookup): Promise<void> {
  for (const { author, time, text, pictures = [], report } of POSTS) {
    context.clock.setTime(time);
    const id = randomUUID();
    const resident = await getResident(author);
    const photoPaths = await Promise.all(
      pictures.map((picture) => storePicture(context, resident, picture)),
    );
    await publishPost(context, resident, { id, text, photoPaths });

    if (report) {
      context.clock.setTime(report.time);
      await createReport(context, await getResident(report.reporter), {
        targetType: 'post',
        targetId: id,
        reason: report.reason,
      });
    }
  }
}
