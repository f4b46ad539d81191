import { createTransport } from 'nodemailer';
import { isLoopbackUrl, type Config } from '../config.js';

const SMTP_TIMEOUT_MS = 8000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function createSmtpMailer({ smtpUrl, mailFrom }: Config): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !isLoopbackUrl(smtpUrl),
    // A loopback relay usually offers STARTTLS with a self-signed certificate.
    ignoreTLS: isLoopbackUrl(smtpUrl),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: mailFrom });
    },
  };
}
