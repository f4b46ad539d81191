import { screen } from '@testing-library/react-native';
import { signOut } from '@/lifecycle/session';
import {
  openRoute,
  pressButton,
  pressElement,
  runAction,
  setAppState,
} from '../../../../test/actions';
import { createPendingMe, createPost } from '../../../../test/factories';
import { fakeApi } from '../../../../test/fake-api';
import { setPhoneLanguages } from '../../../../test/locales';
import { serveFeed } from '../../../../test/posts';
import { renderApp, restartApp } from '../../../../test/render-app';

async function selectLanguage(name: string): Promise<void> {
  await openRoute('/preferences/language');
  await pressElement('radio', name);
}

describe('the language of the phone', () => {
  it.each([
    [['fr'], 'Fil'],
    [['it', 'de', 'fr'], 'Pinnwand'],
    [['it'], 'Feed'],
  ])('%j labels the first tab "%s"', async (languageCodes, expectedLabel) => {
    setPhoneLanguages(...languageCodes);

    await renderApp();

    expect(screen.getByRole('tab', { name: expectedLabel })).toBeVisible();
  });

  it('applies when it changed while the app was in the background', async () => {
    await renderApp();
    await setAppState('background');
    setPhoneLanguages('de');

    await setAppState('active');

    expect(screen.getByRole('tab', { name: 'Pinnwand' })).toBeVisible();
  });

  it('is reported to the server on connection', async () => {
    setPhoneLanguages('fr');

    await renderApp();

    expect(fakeApi.getBodies('PUT /me/language')).toEqual([{ language: 'fr' }]);
  });

  it('does not change the confirmation word DELETE', async () => {
    setPhoneLanguages('fr');

    await renderApp({ url: '/account/delete' });

    expect(screen.getByLabelText('Saisissez DELETE pour confirmer')).toBeVisible();
  });
});

describe('a selected language', () => {
  it('applies at once', async () => {
    await renderApp({ url: '/settings' });
    await pressButton('Language');

    await pressElement('radio', 'Deutsch');

    expect(screen.getByRole('header', { name: 'Sprache' })).toBeVisible();
  });

  it('applies to the dates of posts that are already rendered', async () => {
    serveFeed([createPost({ createdAt: new Date(2026, 1, 7).toISOString() })]);
    await renderApp();

    await selectLanguage('Français');
    await pressButton('Retour');

    expect(screen.getByText(/7 févr\./)).toBeVisible();
  });

  it('is available to an applicant', async () => {
    await renderApp({ me: createPendingMe() });
    await pressButton('Account');
    await pressButton('Language');

    await pressElement('radio', 'Français');
    await pressButton('Retour');

    expect(screen.getByText('En attente de validation')).toBeVisible();
  });

  it('overrides the language of the phone after a restart', async () => {
    setPhoneLanguages('fr');
    await renderApp();
    await selectLanguage('Deutsch');

    await restartApp();

    expect(screen.getByRole('tab', { name: 'Pinnwand' })).toBeVisible();
  });

  it('persists after a sign-out', async () => {
    fakeApi.setResponse('DELETE /auth/session', undefined);
    await renderApp();
    await selectLanguage('Deutsch');

    await runAction(signOut);
    await restartApp();

    expect(screen.getByRole('button', { name: 'Link senden' })).toBeVisible();
  });

  it('can be reset to the language of the phone', async () => {
    setPhoneLanguages('fr');
    await renderApp();
    await selectLanguage('English');

    await pressElement('radio', 'Same as the phone');

    expect(screen.getByRole('header', { name: 'Langue' })).toBeVisible();
  });

  it('is reported to the server', async () => {
    await renderApp();

    await selectLanguage('Deutsch');

    expect(fakeApi.getBodies('PUT /me/language').at(-1)).toEqual({ language: 'de' });
  });
});
