import { randomInt } from 'node:crypto';
import { getTimestamp, MINUTE_MS, SECOND_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { ApiError } from '../../errors.js';
import { sendRequiredMail } from '../../mail/send-required-mail.js';
import { renderSignInMail } from './documents.js';
import { generateToken, hashToken } from './tokens.js';

const RESEND_INTERVAL_MS = MINUTE_MS;
const CODE_LENGTH = 8;

interface SignInLinkRequest {
  email: string;
  language: string;
  clientIp: string;
}

/** Mails a link and a code. The outcome does not depend on whether the address has an account. */
export async function sendSignInLink(
  context: Context,
  { email, language, clientIp }: SignInLinkRequest,
): Promise<void> {
  const { config, db, clock, rateLimiter } = context;
  await rateLimiter.consume('signInLinkPerIp', clientIp);
  const token = generateToken();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

  // Inserting before sending makes parallel requests for one address send a single mail.
  await db.runAsSystem(async (system) => {
    const latestLink = await system
      .table('sign_in_links')
      .where({ email })
      .orderBy('created_at', 'desc')
      .first();
    const waitMs = latestLink
      ? Date.parse(latestLink.created_at) + RESEND_INTERVAL_MS - clock.now()
      : 0;
    if (waitMs > 0) {
      throw new ApiError('resend_too_soon', 'email received a link less than 60 s ago', {
        retryAfterSeconds: Math.ceil(waitMs / SECOND_MS),
      });
    }
    await system.insert('sign_in_links', {
      email,
      token_hash: hashToken(token),
      code_hash: hashToken(code),
      created_at: getTimestamp(clock),
    });
  });

  try {
    await sendRequiredMail(context, renderSignInMail(config, language, { email, token, code }));
  } catch (error) {
    await db.runAsSystem((system) =>
      system.delete('sign_in_links', { token_hash: hashToken(token) }),
    );
    throw error;
  }
}
