import { compact } from 'es-toolkit';
import type { Transaction } from '../../db/transaction.js';
import { foldWords } from '../../search-text.js';
import { createFieldError } from '../../validation.js';
import { readPost } from './assemble.js';
import type { Post } from './schemas.js';

/** Returns everything that the author wrote in post, one field a line. */
export function getFullText({ text, event, poll }: Post): string {
  const optionLabels = poll?.options.map((option) => option.label) ?? [];
  return compact([event?.title, event?.location, text, ...optionLabels]).join('\n');
}

/** Runs after the author writes a post: rejects an empty one, and indexes it for search. */
export async function finalizeContent(trx: Transaction, postId: string): Promise<Post> {
  const post = await readPost(trx, postId);
  const { kind, text, photos } = post;
  const isTextOptional = kind === 'event' || (kind === 'post' && photos.length > 0);
  if (!text && !isTextOptional) {
    throw createFieldError(
      'text',
      'is empty, which only an event or a plain post with a photo may be',
    );
  }

  const words = foldWords(getFullText(post));
  await trx.update('posts', { id: postId }, { search_text: words.join(' ') });
  return post;
}
