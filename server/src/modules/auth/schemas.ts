import { z } from 'zod';
import { normalizeCode } from '../../normalize-text.js';
import { isEmailAddress, normalizeEmailAddress } from './email-address.js';

export const emailSchema = z
  .string()
  .overwrite(normalizeEmailAddress)
  .max(254)
  .refine(isEmailAddress, 'is not an email address');

export const tokenSchema = z.object({ token: z.string().min(1).max(200) });

export const signInLinkRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'SignInLinkRequest' });

const codeSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(/^\d{8}$/, 'must have 8 digits');

export const verifyRequestSchema = tokenSchema
  .extend({ email: emailSchema, code: codeSchema })
  .partial()
  .meta({ id: 'VerifyRequest', description: 'Either token, or email and code.' });

export const sessionSchema = z
  .object({ sessionToken: z.string(), userId: z.uuid() })
  .meta({ id: 'Session' });

export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type Session = z.infer<typeof sessionSchema>;
