import { z } from 'zod';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.email, 'is not an email address');

export const tokenSchema = z.object({ token: z.string().min(1).max(200) });

export const signInLinkRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'SignInLinkRequest' });

const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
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
