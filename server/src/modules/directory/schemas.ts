import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../pagination.js';
import { createLineSchema } from '../../validation.js';

export const roleSchema = z.enum(['resident', 'admin']).meta({ id: 'Role' });

export const searchQuerySchema = pageQuerySchema.extend({ q: createLineSchema(0, 100).optional() });

export const profileSummarySchema = z.object({
  userId: z.uuid(),
  displayName: z.string(),
  apartmentLabel: z.string(),
  avatarPath: z.string().nullable(),
});

export const residentSchema = profileSummarySchema
  .extend({
    membershipId: z.uuid(),
    role: roleSchema,
    bio: z.string().nullable(),
    email: z.string().nullable(),
  })
  .meta({ id: 'Resident', description: 'email is null unless the resident shares it.' });

export const residentPageSchema = createPageSchema(residentSchema, 'ResidentPage');

export const personSchema = z
  .discriminatedUnion('status', [
    profileSummarySchema.extend({ status: z.literal('resident') }),
    z.object({ status: z.enum(['former', 'deleted']) }),
  ])
  .meta({
    id: 'Person',
    description: 'An author or chat member; anonymous once no longer a resident.',
  });

export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type ProfileSummary = z.infer<typeof profileSummarySchema>;
export type Resident = z.infer<typeof residentSchema>;
export type Person = z.infer<typeof personSchema>;
