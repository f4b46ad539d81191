import type { PushPayload } from '@/api/schema';
import { INBOX_URL } from './addresses';

/** Reads the newest sign-in mail to email. The inbox has it before POST /auth/link responds. */
export async function readSignInMail(email: string) {
  const response = await fetch(`${INBOX_URL}/api/mails?to=${encodeURIComponent(email)}`);
  const mails = (await response.json()) as { code: string | null; previewLink: string | null }[];
  const mail = mails.find(({ code }) => code !== null);
  if (!mail?.code || !mail.previewLink)
    throw new Error(`The inbox has no sign-in mail to ${email}`);

  const { pathname, search, searchParams } = new URL(mail.previewLink);
  return { code: mail.code, token: searchParams.get('token'), linkPath: `${pathname}${search}` };
}

/** Reads the pushes that FakePushSender recorded for userId, newest first. */
export async function readPushes(userId: string, type: PushPayload['type']) {
  const response = await fetch(`${INBOX_URL}/api/pushes?userId=${userId}`);
  const pushes = (await response.json()) as { payload: PushPayload }[];
  return pushes.map(({ payload }) => payload).filter((payload) => payload.type === type);
}
