import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { ApiError } from '../../errors.js';
import { sendRequiredMail } from '../../mail/send-required-mail.js';
import { RETENTION_MS } from '../../retention.js';
import { generateToken, hashToken } from '../auth/tokens.js';
import { renderDeletionMail } from './documents.js';

interface DeletionLinkRequest {
  email: string;
  language: string;
  clientIp: string;
}

/** An unknown address gets a mail too, so that an SMTP delay or failure reveals no account. */
export async function sendDeletionLink(
  context: Context,
  { email, language, clientIp }: DeletionLinkRequest,
): Promise<void> {
  const { config, rateLimiter } = context;
  await rateLimiter.consume('deletionLinkPerIp', clientIp);
  await rateLimiter.consume('deletionLinkPerEmail', email);
  const token = await createDeletionLink(context, email);
  await sendRequiredMail(context, renderDeletionMail(config, language, { email, token }));
}

/** Returns the token, or undefined if email has no account. Only its hash is stored. */
function createDeletionLink({ db, clock }: Context, email: string): Promise<string | undefined> {
  return db.runAsSystem(async (system) => {
    const user = await system.table('users').where({ email }).first();
    if (!user) return undefined;

    const token = generateToken();
    await system.insert('deletion_links', {
      token_hash: hashToken(token),
      user_id: user.id,
      created_at: getTimestamp(clock),
    });
    return token;
  });
}

/** Returns the account of a valid link. Only deleteAccount consumes the link. */
export function verifyDeletionLink(
  { db, clock }: Context,
  token: string,
): Promise<{ userId: string; email: string }> {
  return db.runAsSystem(async (system) => {
    const links = system
      .table('deletion_links')
      .where({ token_hash: hashToken(token) })
      .where('created_at', '>', getTimestamp(clock, -RETENTION_MS.signInLink));
    const user = await system.table('users').whereIn('id', links.select('user_id')).first();
    if (!user?.email) throw new ApiError('link_expired', 'token is unknown, used or expired');
    return { userId: user.id, email: user.email };
  });
}
