import { z } from 'zod';
import { createLineSchema } from '../../validation.js';

export const buildingRequestSchema = z
  .object({ name: createLineSchema(1, 80), addressLine: createLineSchema(0, 160) })
  .meta({ id: 'BuildingRequest' });

export const buildingSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    addressLine: z.string().nullable(),
    inviteCode: z.string().nullable(),
  })
  .meta({ id: 'Building', description: 'addressLine and inviteCode are null for an applicant.' });

export type BuildingRequest = z.infer<typeof buildingRequestSchema>;
export type Building = z.infer<typeof buildingSchema>;
