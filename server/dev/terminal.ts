import QRCode from 'qrcode';
import { getDemoEmail, TEST_LOGINS } from './demo/content/people.js';
import type { InboxMail } from './inbox/inbox-mail.js';
import type { DevSettings } from './settings.js';

export async function printBanner(settings: DevSettings): Promise<void> {
  const qrCode = await QRCode.toString(settings.expoGoUrl, { type: 'terminal', small: true });
  const loginLines = TEST_LOGINS.map(
    ({ username, description }) => `  ${getDemoEmail(username).padEnd(22)}${description}`,
  );
  console.log(`
Palier is running. Scan this code with a phone that has Expo Go:

${qrCode}
  Phone    ${settings.expoGoUrl}
  Preview  ${settings.previewUrl}
  Inbox    ${settings.inboxUrl}
  API      ${settings.apiUrl}

Test logins (the link and the code appear here and in the inbox):
${loginLines.join('\n')}
`);
}

export function printMail({ to, subject, code, link, previewLink }: InboxMail): void {
  const lines = [
    `Mail to ${to}: ${subject}`,
    code && `  Code     ${code}`,
    link && `  Link     ${link}`,
    previewLink && `  Preview  ${previewLink}`,
  ];
  console.log(lines.filter(Boolean).join('\n'));
}
