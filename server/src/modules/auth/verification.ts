import { randomUUID } from 'node:crypto';
import { getTimestamp, type Clock } from '../../clock.js';
import type { Context } from '../../context.js';
import type { SignInLinkRow } from '../../db/rows.js';
import type { SystemTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors.js';
import type { Language } from '../../i18n/language.js';
import { RETENTION_MS } from '../../retention.js';
import { createFieldError } from '../../validation.js';
import type { Session, VerifyRequest } from './schemas.js';
import { createSession } from './sessions.js';
import { hashToken } from './tokens.js';

const MAX_CODE_FAILURES = 20;

/** language is stored only if the sign-in creates the account. */
export async function verifySignIn(
  context: Context,
  { token, email, code }: VerifyRequest,
  { language, clientIp }: { language: Language; clientIp: string },
): Promise<Session> {
  await context.rateLimiter.consume('verificationPerIp', clientIp);
  if (token) return verifyToken(context, token, language);
  if (email && code) return verifyCode(context, email, code, language);
  throw createFieldError('token', 'is required unless email and code are given');
}

async function verifyToken(
  { db, clock }: Context,
  token: string,
  language: Language,
): Promise<Session> {
  const session = await db.runAsSystem((system) =>
    consumeLink(system, clock, { token_hash: hashToken(token) }, language),
  );
  if (!session) throw new ApiError('link_expired', 'token is unknown, used or expired');
  return session;
}

async function verifyCode(
  { db, clock }: Context,
  email: string,
  code: string,
  language: Language,
): Promise<Session> {
  const session = await db.runAsSystem(async (system) => {
    const failures = await system
      .table('sign_in_failures')
      .where({ email })
      .where('created_at', '>', getTimestamp(clock, -RETENTION_MS.signInFailure));
    if (failures.length >= MAX_CODE_FAILURES) {
      throw new ApiError(
        'too_many_code_attempts',
        `code was wrong ${MAX_CODE_FAILURES} times in 24 hours; use the link`,
        { field: 'code' },
      );
    }
    const newSession = await consumeLink(
      system,
      clock,
      { email, code_hash: hashToken(code) },
      language,
    );
    if (!newSession)
      await system.insert('sign_in_failures', { email, created_at: getTimestamp(clock) });
    return newSession;
  });
  // Thrown after the commit, because a rollback would discard the recorded failure.
  if (!session)
    throw new ApiError('code_invalid', 'code is wrong, used or expired', { field: 'code' });
  return session;
}

/** If a valid link matches criteria, consumes all links of its address and creates a session. */
async function consumeLink(
  system: SystemTransaction,
  clock: Clock,
  criteria: Partial<SignInLinkRow>,
  language: Language,
): Promise<Session | undefined> {
  const link = await system
    .table('sign_in_links')
    .where({ ...criteria, consumed_at: null })
    .where('created_at', '>', getTimestamp(clock, -RETENTION_MS.signInLink))
    .first();
  if (!link) return undefined;

  const { email } = link;
  const now = getTimestamp(clock);
  await system.update('sign_in_links', { email }, { consumed_at: now });
  const user = await system.table('users').where({ email }).first();
  const userId = user?.id ?? randomUUID();
  if (!user) await system.insert('users', { id: userId, email, language, created_at: now });
  return { userId, sessionToken: await createSession(system, clock, userId) };
}
