import { z } from 'zod';
import { createPageSchema } from '../../pagination.js';
import { createLineSchema, createTextSchema } from '../../validation.js';

export const infoEntryRequestSchema = z
  .object({ title: createLineSchema(1, 80), text: createTextSchema(1, 4000) })
  .meta({ id: 'InfoEntryRequest' });

export const infoEntrySchema = z
  .object({ id: z.uuid(), title: z.string(), text: z.string() })
  .meta({ id: 'InfoEntry' });

export const infoEntryPageSchema = createPageSchema(infoEntrySchema, 'InfoEntryPage');

export type InfoEntry = z.infer<typeof infoEntrySchema>;
