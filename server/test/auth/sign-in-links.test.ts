import { countBy, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '../../src/clock.js';
import { matchError } from '../support/errors.js';
import { requestSignInLink, signIn } from '../support/factories.js';
import { startTestServer } from '../support/test-server.js';

const email = 'marie@example.org';

describe('POST /auth/link', () => {
  it('mails a link to the public URL', async () => {
    const server = await startTestServer();

    const { token } = await requestSignInLink(server, email);

    expect(server.mailer.sentMails).toMatchObject([
      {
        to: email,
        text: expect.stringContaining(`https://palier.example/auth/open?token=${token}`),
      },
    ]);
  });

  it('answers a known and an unknown address alike', async () => {
    const server = await startTestServer();
    await signIn(server, email);
    server.clock.advance(MINUTE_MS);

    const responses = await Promise.all(
      [email, 'unknown@example.org'].map((address) =>
        server.api.post('/auth/link').send({ email: address }),
      ),
    );

    expect(responses).toMatchObject([
      { status: 204, text: '' },
      { status: 204, text: '' },
    ]);
  });

  it('returns 429 with the remaining delay for a resend within 60 s', async () => {
    const server = await startTestServer();
    await requestSignInLink(server, email);
    server.clock.advance(59 * SECOND_MS);

    const response = await server.api.post('/auth/link').send({ email });

    expect(response).toMatchObject(matchError(429, 'resend_too_soon', { retryAfterSeconds: 1 }));
    expect(response.headers['retry-after']).toBe('1');
  });

  it('applies one resend limit to all spellings of an address', async () => {
    const server = await startTestServer();
    await requestSignInLink(server, ' Marie@Example.ORG ');

    await server.api.post('/auth/link').send({ email }).expect(429);
  });

  it('sends one mail for parallel requests', async () => {
    const server = await startTestServer();

    await Promise.all(range(5).map(() => server.api.post('/auth/link').send({ email })));

    expect(server.mailer.sentMails).toHaveLength(1);
  });

  it('returns 503 when SMTP fails', async () => {
    const server = await startTestServer();
    server.mailer.isFailing = true;

    const response = await server.api.post('/auth/link').send({ email });

    expect(response).toMatchObject(matchError(503, 'mail_unavailable'));
  });

  it('does not start the resend limit when SMTP fails', async () => {
    const server = await startTestServer();
    server.mailer.isFailing = true;
    await server.api.post('/auth/link').send({ email }).expect(503);
    server.mailer.isFailing = false;

    await server.api.post('/auth/link').send({ email }).expect(204);
  });

  it.each(['token', 'code'] as const)('does not store the %s in plain text', async (field) => {
    const server = await startTestServer();

    const link = await requestSignInLink(server, email);

    const rows = await server.db.runAsSystem((system) => system.table('sign_in_links'));
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(link[field]);
  });
});

describe('GET /auth/open', () => {
  it('links to the app', async () => {
    const server = await startTestServer();

    const { text } = await server.api.get('/auth/open?token=abc').expect('Content-Type', /html/);

    expect(text).toContain('href="palier://auth/verify?token=abc"');
  });

  it('does not consume the token', async () => {
    const server = await startTestServer();
    const { token } = await requestSignInLink(server, email);

    await server.api.get('/auth/open').query({ token }).expect(200);
    await server.api.get('/auth/open').query({ token }).expect(200);

    await server.api.post('/auth/verify').send({ token }).expect(200);
  });

  it('does not render markup from the token', async () => {
    const server = await startTestServer();

    const { text } = await server.api.get('/auth/open').query({ token: '"><b>x</b>' }).expect(200);

    expect(text).not.toContain('<b>');
  });
});

describe('POST /auth/verify with a token', () => {
  it('accepts a token until it is 30 minutes old', async () => {
    const server = await startTestServer();
    const { token } = await requestSignInLink(server, email);
    server.clock.advance(30 * MINUTE_MS - 1);

    await server.api.post('/auth/verify').send({ token }).expect(200);
  });

  it('returns 410 for an expired token', async () => {
    const server = await startTestServer();
    const { token } = await requestSignInLink(server, email);
    server.clock.advance(30 * MINUTE_MS);

    const response = await server.api.post('/auth/verify').send({ token });

    expect(response).toMatchObject(matchError(410, 'link_expired'));
  });

  it('returns 410 for a used token', async () => {
    const server = await startTestServer();
    const { token } = await requestSignInLink(server, email);
    await server.api.post('/auth/verify').send({ token }).expect(200);

    await server.api.post('/auth/verify').send({ token }).expect(410);
  });

  it('returns 410 for an unknown token', async () => {
    const server = await startTestServer();
    await requestSignInLink(server, email);

    await server.api.post('/auth/verify').send({ token: 'unknown' }).expect(410);
  });

  it('accepts one of 10 parallel verifications', async () => {
    const server = await startTestServer();
    const { token } = await requestSignInLink(server, email);

    const responses = await Promise.all(
      range(10).map(() => server.api.post('/auth/verify').send({ token })),
    );

    expect(countBy(responses, ({ status }) => status)).toEqual({ 200: 1, 410: 9 });
  });

  it('accepts an earlier link after a resend', async () => {
    const server = await startTestServer();
    const { token } = await requestSignInLink(server, email);
    server.clock.advance(MINUTE_MS);
    await requestSignInLink(server, email);

    await server.api.post('/auth/verify').send({ token }).expect(200);
  });

  it('consumes every link of the address', async () => {
    const server = await startTestServer();
    const { token } = await requestSignInLink(server, email);
    server.clock.advance(MINUTE_MS);

    await signIn(server, email);

    await server.api.post('/auth/verify').send({ token }).expect(410);
  });

  it('maps all spellings of an address to one account', async () => {
    const server = await startTestServer();
    const firstLogin = await signIn(server, ' Marie@Example.ORG ');
    server.clock.advance(MINUTE_MS);

    const secondLogin = await signIn(server, email);

    expect(secondLogin.id).toBe(firstLogin.id);
  });
});
