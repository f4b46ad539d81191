import type { Transaction } from '../../db/transaction.js';
import { foldWords } from '../../search-text.js';
import { createFieldError } from '../../validation.js';
import { readPost } from './assemble.js';
import type { Post } from './schemas.js';

/** Runs after the author writes a post: checks that it says something, and indexes it for search. */
export async function finalizeContent(trx: Transaction, postId: string): Promise<Post> {
  const post = await readPost(trx, postId);
  const { kind, text, photos, event, poll } = post;
  const isTextOptional = kind === 'event' || (kind === 'post' && photos.length > 0);
  if (!text && !isTextOptional) {
    throw createFieldError(
      'text',
      'is empty, which only an event or a plain post with a photo may be',
    );
  }

  const optionLabels = poll?.options.map((option) => option.label) ?? [];
  const words = foldWords([text, event?.title, event?.location, ...optionLabels].join(' '));
  await trx.update('posts', { id: postId }, { search_text: words.join(' ') });
  return post;
}
