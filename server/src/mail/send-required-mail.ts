import type { Context } from '../context.js';
import { ApiError } from '../errors.js';
import type { Mail } from './mailer.js';

/** Sends a mail that the caller is waiting for, and throws mail_unavailable if SMTP fails. */
export async function sendRequiredMail({ mailer, logger }: Context, mail: Mail): Promise<void> {
  try {
    await mailer.send(mail);
  } catch (error) {
    logger.error({ error }, 'SMTP delivery failed');
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the mail');
  }
}
