import { z } from 'zod';
import { emailSchema, tokenSchema } from '../auth/schemas.js';

export const deletionOptionsSchema = z.object({
  content: z.enum(['keep', 'delete']).default('keep').meta({
    description: "delete also erases the user's posts, comments, messages and report reasons.",
  }),
});

export const deletionLinkRequestSchema = z.object({ email: emailSchema });
export const deletionConfirmationSchema = tokenSchema.extend(deletionOptionsSchema.shape);

export type DeletionOptions = z.infer<typeof deletionOptionsSchema>;
