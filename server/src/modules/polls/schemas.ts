import { z } from 'zod';
import { createLineSchema, timestampInputSchema, timestampSchema } from '../../validation.js';

const areDistinct = (labels: string[]) =>
  new Set(labels.map((label) => label.toLowerCase())).size === labels.length;

export const pollRequestSchema = z
  .object({
    options: z.array(createLineSchema(1, 80)).min(2).max(6).refine(areDistinct, 'must be distinct'),
    closesAt: timestampInputSchema.nullish(),
  })
  .meta({ id: 'PollRequest', description: "The question is the post's text." });

export const voteRequestSchema = z.object({ optionIndex: z.int().min(0) });

export const pollSchema = z
  .object({
    options: z.array(z.object({ label: z.string(), voteCount: z.int() })),
    closesAt: timestampSchema.nullable(),
    ownVote: z.int().nullable().meta({ description: 'An index of options.' }),
  })
  .meta({ id: 'Poll' });

export type PollRequest = z.infer<typeof pollRequestSchema>;
export type Poll = z.infer<typeof pollSchema>;
