import type { Mail } from '../../src/mail/mailer.js';
import { findLink, findSignInCode, findSignInToken } from './mail-text.js';

/** code and previewLink are null unless the mail is a sign-in mail. */
export interface InboxMail extends Mail {
  code: string | null;
  link: string | null;
  previewLink: string | null;
  receivedAt: Date;
}

export function toInboxMail(mail: Mail, previewUrl: string): InboxMail {
  const token = findSignInToken(mail.text);
  return {
    ...mail,
    code: findSignInCode(mail.text),
    link: findLink(mail.text),
    previewLink: token && `${previewUrl}/auth/verify?token=${token}`,
    receivedAt: new Date(),
  };
}
