import { z } from 'zod';
import { createLineSchema, timestampInputSchema, timestampSchema } from '../../validation.js';

export const eventRequestSchema = z
  .object({
    title: createLineSchema(1, 80),
    startsAt: timestampInputSchema,
    endsAt: timestampInputSchema.nullish(),
    location: createLineSchema(0, 120).nullish(),
  })
  .refine(({ startsAt, endsAt }) => !endsAt || endsAt > startsAt, {
    path: ['endsAt'],
    error: 'must be after startsAt',
  })
  .meta({ id: 'EventRequest' });

const rsvpStatusSchema = z.enum(['going', 'declined']).meta({ id: 'RsvpStatus' });
export const rsvpRequestSchema = z.object({ status: rsvpStatusSchema });

export const eventSchema = z
  .object({
    title: z.string(),
    startsAt: timestampSchema,
    endsAt: timestampSchema.nullable(),
    location: z.string().nullable(),
    cancelledAt: timestampSchema.nullable(),
    goingCount: z.int(),
    ownRsvp: z.union([rsvpStatusSchema, z.null()]),
  })
  .meta({ id: 'PostEvent' });

export const calendarLinkSchema = z.object({ url: z.url() });

export type EventRequest = z.infer<typeof eventRequestSchema>;
export type PostEvent = z.infer<typeof eventSchema>;
