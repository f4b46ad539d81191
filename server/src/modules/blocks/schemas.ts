import { z } from 'zod';
import { createPageSchema } from '../../pagination.js';
import { personSchema } from '../directory/schemas.js';

const blockSchema = z.object({ userId: z.uuid(), person: personSchema }).meta({ id: 'Block' });

export const blockPageSchema = createPageSchema(blockSchema, 'BlockPage');

export type Block = z.infer<typeof blockSchema>;
