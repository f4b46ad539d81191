import { simpleParser, type ParsedMail } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../src/mail/mailer.js';
import { LOOPBACK_ADDRESS } from '../network.js';

function toMail(to: string, { subject = '', text = '', html }: ParsedMail): Mail {
  return { to, subject, text, html: html || '' };
}

/** Listens on a free loopback port, and calls onMail before it acknowledges each mail. */
export async function startSmtpServer(onMail: (mail: Mail) => void) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((parsedMail) => {
        for (const { address } of envelope.rcptTo) onMail(toMail(address, parsedMail));
        done();
      }, done);
    },
  });
  const listener = smtpServer.listen(0, LOOPBACK_ADDRESS);
  await once(listener, 'listening');
  return {
    url: `smtp://${LOOPBACK_ADDRESS}:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
