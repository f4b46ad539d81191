import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { matchError } from '../support/errors.js';
import { CLIENT_IP, exhaustLimit } from '../support/rate-limits.js';
import { startTestServer } from '../support/test-server.js';

async function startServerWithGermanClient() {
  const server = await startTestServer();
  const api = supertest.agent(server.url).set('Accept-Language', 'de');
  const submitForm = (email = 'jonas@example.org') =>
    api.post('/account/delete').type('form').send({ email });
  return { server, api, submitForm };
}

function matchPage(status: number, title: string) {
  return { status, type: 'text/html', text: expect.stringContaining(title) };
}

describe('errors of public pages', () => {
  it.each([
    ['/auth/open', 400, 'Dieser Link funktioniert nicht'],
    ['/invite/abc', 400, 'Dieser Link funktioniert nicht'],
    ['/account/delete/confirm', 400, 'Dieser Link funktioniert nicht'],
    ['/account/delete/confirm?token=abc', 410, 'Dieser Link gilt nicht mehr'],
  ])('GET %s sends a %i page', async (url, status, title) => {
    const { api } = await startServerWithGermanClient();

    expect(await api.get(url)).toMatchObject(matchPage(status, title));
  });

  it.each([
    ['/invite/%E0%A4', 400],
    ['/invite/', 404],
    ['/calendar/event.ics?token=abc', 410],
  ])('GET %s sends a %i page to a browser', async (url, status) => {
    const { api } = await startServerWithGermanClient();

    expect(await api.get(url).accept('text/html,*/*;q=0.8')).toMatchObject(
      matchPage(status, 'Dieser Link'),
    );
  });

  it('explains an invalid address', async () => {
    const { submitForm } = await startServerWithGermanClient();

    expect(await submitForm('jonas')).toMatchObject(matchPage(400, 'Prüfe deine E-Mail-Adresse'));
  });

  it('explains an SMTP failure', async () => {
    const { server, submitForm } = await startServerWithGermanClient();
    server.mailer.isFailing = true;

    expect(await submitForm()).toMatchObject(matchPage(503, 'konnte nicht gesendet werden'));
  });

  it('explains a rate limit', async () => {
    const { server, submitForm } = await startServerWithGermanClient();
    await exhaustLimit(server, 'deletionLinkPerIp', CLIENT_IP);

    expect(await submitForm()).toMatchObject(matchPage(429, 'Zu viele Versuche'));
  });

  it('keeps JSON for the poster, which the app requests', async () => {
    const { api } = await startServerWithGermanClient();

    expect(await api.get('/building/poster')).toMatchObject(matchError(401, 'unauthenticated'));
  });
});
