import type { PostRow } from '../../db/rows.js';
import { ApiError } from '../../errors.js';
import { createFieldError } from '../../validation.js';
import type { ResidentActor } from '../auth/access.js';
import type { Post } from './schemas.js';

type AuthoredRow = Pick<PostRow, 'author_id'>;

export function assertAuthor(row: AuthoredRow, actor: ResidentActor): void {
  if (row.author_id !== actor.userId) throw new ApiError('forbidden', 'The user is not the author');
}

export function assertAuthorOrAdmin(row: AuthoredRow, actor: ResidentActor): void {
  if (actor.role !== 'admin') assertAuthor(row, actor);
}

export function assertHasContent(post: Post): void {
  if (!post.text && post.photos.length === 0) {
    throw createFieldError('text', 'is empty, and the post has no photo');
  }
}
