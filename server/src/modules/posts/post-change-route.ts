import { idParamsSchema } from '../../validation.js';
import { postSchema } from './schemas.js';

/** The declaration that every route shares which changes one post and returns it. */
export const POST_CHANGE_ROUTE = {
  access: 'resident',
  params: idParamsSchema,
  result: postSchema,
} as const;
