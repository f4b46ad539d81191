import { z } from 'zod';
import { createPageSchema } from '../../pagination.js';
import { createTextSchema, idSchema, timestampSchema } from '../../validation.js';
import { personSchema } from '../directory/schemas.js';

const targetTypeSchema = z
  .enum(['post', 'comment', 'message', 'user'])
  .meta({ id: 'ReportTargetType' });

export const reportRequestSchema = z
  .object({
    targetType: targetTypeSchema,
    targetId: idSchema,
    reason: createTextSchema(0, 280).default(''),
  })
  .meta({ id: 'ReportRequest' });

export const reportReceiptSchema = z.object({ operatorEmail: z.string().nullable() }).meta({
  id: 'ReportReceipt',
  description: 'operatorEmail is set if no admin can see the report.',
});

const reportSchema = z
  .object({
    id: z.uuid(),
    targetType: targetTypeSchema,
    targetId: z.uuid(),
    reporter: personSchema,
    reportedPerson: personSchema,
    reason: z.string(),
    snapshotText: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Report' });

export const reportPageSchema = createPageSchema(reportSchema, 'ReportPage');

const resolutionSchema = z.enum(['delete', 'dismiss']).meta({ id: 'Resolution' });
export const resolutionRequestSchema = z.object({ resolution: resolutionSchema });

export type ReportRequest = z.infer<typeof reportRequestSchema>;
export type ReportReceipt = z.infer<typeof reportReceiptSchema>;
export type Report = z.infer<typeof reportSchema>;
export type Resolution = z.infer<typeof resolutionSchema>;
