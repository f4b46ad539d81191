import { ApiError } from '../../errors.js';
import type { ResidentActor } from '../auth/access.js';

interface AuthoredRow {
  author_id: string;
}

export function assertAuthor(row: AuthoredRow, actor: ResidentActor): void {
  if (row.author_id !== actor.userId) throw new ApiError('forbidden', 'The user is not the author');
}

export function assertAuthorOrAdmin(row: AuthoredRow, actor: ResidentActor): void {
  if (actor.role !== 'admin') assertAuthor(row, actor);
}
