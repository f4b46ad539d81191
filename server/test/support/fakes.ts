import type { Mail } from '../../src/mail/mailer.js';

export function createFakeClock(startTime = '2027-01-11T09:00:00.000Z') {
  let nowMs = Date.parse(startTime);
  return {
    now: () => nowMs,
    advance(durationMs: number) {
      nowMs += durationMs;
    },
  };
}

export function createFakeMailer() {
  const mailer = {
    sentMails: [] as Mail[],
    isFailing: false,
    async send(mail: Mail) {
      if (mailer.isFailing) throw new Error(`SMTP refused the recipient ${mail.to}`);
      mailer.sentMails.push(mail);
    },
    getMailsTo: (email: string) => mailer.sentMails.filter((mail) => mail.to === email),
  };
  return mailer;
}
