import { describe, expect, it } from 'vitest';
import { matchFieldError } from '../support/errors.js';
import {
  createSecondSession,
  createTestApplicant,
  createTestBuilding,
  requestSignInLink,
  signIn,
} from '../support/factories.js';
import { listRows } from '../support/storage.js';
import { startTestServer } from '../support/test-server.js';

describe('PUT /me/language', () => {
  it.each([
    ['fr', 'Test User demande à rejoindre votre immeuble'],
    ['de', 'Test User möchte deinem Haus beitreten'],
  ])('switches notification mails to %s', async (language, expectedSubject) => {
    const server = await startTestServer();
    const building = await createTestBuilding(server);
    await building.admin.api.put('/me/language').send({ language }).expect(204);

    await createTestApplicant(server, building);
    await server.context.tasks.waitUntilIdle();

    expect(server.mailer.getMailsTo(building.admin.email).at(-1)?.subject).toBe(expectedSubject);
  });

  it('returns 400 for an unsupported language', async () => {
    const user = await signIn(await startTestServer());

    const response = await user.api.put('/me/language').send({ language: 'es' });

    expect(response).toMatchObject(matchFieldError('language'));
  });

  it('keeps its value after a later sign-in', async () => {
    const server = await startTestServer();
    const user = await signIn(server);
    await user.api.put('/me/language').send({ language: 'de' }).expect(204);

    await createSecondSession(server, user);

    expect(await listRows(server, 'users')).toMatchObject([{ language: 'de' }]);
  });
});

describe('Accept-Language', () => {
  it.each([
    ['fr-CH', 'fr'],
    ['es, de;q=0.8, en;q=0.5', 'de'],
    ['es', 'en'],
  ])('%s gives a new account the language %s', async (header, expectedLanguage) => {
    const server = await startTestServer();
    const { token } = await requestSignInLink(server, 'marie@example.org');

    await server.api.post('/auth/verify').set('Accept-Language', header).send({ token });

    expect(await listRows(server, 'users')).toMatchObject([{ language: expectedLanguage }]);
  });

  it('selects the language of the sign-in mail', async () => {
    const server = await startTestServer();

    await server.api
      .post('/auth/link')
      .set('Accept-Language', 'de')
      .send({ email: 'jonas@example.org' });

    expect(server.mailer.sentMails).toMatchObject([{ subject: 'Bei Palier anmelden' }]);
  });

  it.each([
    ['/open', 'Ouvrir Palier'],
    ['/auth/open?token=abc', 'Connectez-vous à Palier'],
    ['/invite/K7MP4XRD', 'Vos voisins vous invitent'],
    ['/building/poster', 'Code d’invitation'],
    ['/privacy', 'Vos droits'],
    ['/privacy/notice', 'Vos droits'],
    ['/account/delete', 'Recevoir le lien'],
  ])('selects the language of %s', async (path, expectedText) => {
    const { admin } = await createTestBuilding(await startTestServer());

    expect((await admin.api.get(path).set('Accept-Language', 'fr')).text).toContain(expectedText);
  });
});
