import { z } from 'zod';
import { createPageSchema } from '../../pagination.js';
import { timestampSchema } from '../../validation.js';
import { inviteCodeSchema } from '../buildings/invite-code.js';
import { profileSummarySchema, roleSchema } from '../directory/schemas.js';

export const joinBodySchema = z.object({ inviteCode: inviteCodeSchema }).meta({ id: 'JoinBody' });

const decisionSchema = z.enum(['approve', 'reject']).meta({ id: 'Decision' });
export const decisionRequestSchema = z.object({ decision: decisionSchema });

export const roleRequestSchema = z.object({ role: roleSchema });

export const membershipSchema = z
  .object({
    id: z.uuid(),
    buildingId: z.uuid(),
    userId: z.uuid(),
    apartmentLabel: z.string(),
    role: roleSchema,
    status: z.enum(['pending', 'approved', 'rejected', 'removed', 'left']),
    requestedAt: timestampSchema,
    decidedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Membership' });

const joinRequestSchema = profileSummarySchema
  .extend({
    id: z.uuid(),
    email: z.string(),
    requestedAt: timestampSchema,
    previousStatus: z.enum(['rejected', 'removed']).nullable(),
  })
  .meta({ id: 'JoinRequest' });

export const joinRequestPageSchema = createPageSchema(joinRequestSchema, 'JoinRequestPage');

export type Decision = z.infer<typeof decisionSchema>;
export type Membership = z.infer<typeof membershipSchema>;
export type JoinRequest = z.infer<typeof joinRequestSchema>;
