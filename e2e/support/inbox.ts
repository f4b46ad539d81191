import type { PushPayload } from '@/api/schema';
import { INBOX_URL } from './addresses';

interface InboxMail {
  text: string;
  code: string | null;
  link: string | null;
  previewLink: string | null;
}

/** Reads the mails to email, newest first. */
export async function readMails(email: string) {
  const response = await fetch(`${INBOX_URL}/api/mails?to=${encodeURIComponent(email)}`);
  return (await response.json()) as InboxMail[];
}

/** Reads the newest sign-in mail to email. The inbox has it before POST /auth/link responds. */
export async function readSignInMail(email: string) {
  const mails = await readMails(email);
  const mail = mails.find(({ code }) => code !== null);
  if (!mail?.code || !mail.previewLink)
    throw new Error(`The inbox has no sign-in mail to ${email}`);

  const { pathname, search, searchParams } = new URL(mail.previewLink);
  return {
    text: mail.text,
    code: mail.code,
    token: searchParams.get('token'),
    linkPath: `${pathname}${search}`,
  };
}

/** Reads the pushes that FakePushSender recorded for userId, newest first. */
export async function readPushes(userId: string, type: PushPayload['type']) {
  const response = await fetch(`${INBOX_URL}/api/pushes?userId=${userId}`);
  const pushes = (await response.json()) as { payload: PushPayload }[];
  return pushes.map(({ payload }) => payload).filter((payload) => payload.type === type);
}
