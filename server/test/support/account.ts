import type { TestServer } from './test-server.js';

export function requestDeletion(server: TestServer, email: string) {
  return server.api.post('/account/delete').type('form').send({ email });
}

/** Requests an account deletion mail, and returns the token that it holds. */
export async function createDeletionToken(server: TestServer, email: string) {
  await requestDeletion(server, email).expect(200);
  const texts = server.mailer.getMailsTo(email).map((mail) => mail.text);
  return texts.join('\n').match(/\/account\/delete\/confirm\?token=([\w-]+)/)?.[1] ?? '';
}
