import { z } from 'zod';
import { languageSchema } from '../../i18n/language.js';
import { createLineSchema, createTextSchema } from '../../validation.js';
import { buildingSchema } from '../buildings/schemas.js';
import { mediaPathSchema } from '../media/schemas.js';
import { membershipSchema } from '../memberships/schemas.js';
import { notificationPrefsSchema } from '../notifications/schemas.js';

export const profileRequestSchema = z
  .object({
    displayName: createLineSchema(1, 40),
    apartmentLabel: createLineSchema(1, 20),
    bio: createTextSchema(0, 280).nullish(),
    showEmail: z.boolean().optional(),
    avatarPath: mediaPathSchema.nullish(),
  })
  .meta({ id: 'ProfileRequest', description: 'An omitted optional field keeps its value.' });

export const languageRequestSchema = z.object({ language: languageSchema });

const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    displayName: z.string().nullable(),
    apartmentLabel: z.string().nullable(),
    bio: z.string().nullable(),
    avatarPath: z.string().nullable(),
    showEmail: z.boolean(),
  })
  .meta({ id: 'User' });

export const meSchema = z
  .object({
    user: userSchema,
    notificationPrefs: notificationPrefsSchema,
    membership: z.union([membershipSchema, z.null()]),
    building: z.union([buildingSchema, z.null()]),
    endedMembership: z
      .object({
        reason: z.enum(['rejected', 'removed', 'buildingClosed']),
        buildingName: z.string(),
      })
      .nullable(),
  })
  .meta({ id: 'Me', description: 'membership is the pending or approved one, if any.' });

export type ProfileRequest = z.infer<typeof profileRequestSchema>;
export type Me = z.infer<typeof meSchema>;
