import { screen } from '@testing-library/react-native';
import { pressAndConfirm, pressButton } from '../../../../test/actions';
import {
  createMeWithoutBuilding,
  createMeWithoutProfile,
  createPendingMe,
  createPrivacyNotice,
} from '../../../../test/factories';
import { fakeAdapters } from '../../../../test/fake-adapters';
import { fakeApi } from '../../../../test/fake-api';
import { setPhoneLanguages } from '../../../../test/locales';
import { renderApp } from '../../../../test/render-app';

describe('Download my data', () => {
  it('downloads the archive with the session token', async () => {
    await renderApp({ url: '/settings' });

    await pressButton('Download my data');

    expect(fakeAdapters.sharing.downloadAndShare).toHaveBeenCalledWith(
      'https://palier.test/me/export',
      { Authorization: 'Bearer session-token' },
      'palier-data.zip',
    );
  });

  it.each([
    ['Profile setup', createMeWithoutProfile()],
    ['Join building', createMeWithoutBuilding()],
    ['Pending', createPendingMe()],
  ])('is available to an applicant on %s', async (_, me) => {
    await renderApp({ me });
    await pressButton('Account');

    await pressButton('Download my data');

    expect(fakeAdapters.sharing.downloadAndShare).toHaveBeenCalledTimes(1);
  });

  it('ignores a second press during the download', async () => {
    fakeAdapters.sharing.downloadAndShare.mockReturnValue(new Promise(() => {}));
    await renderApp({ url: '/settings' });
    await pressButton('Download my data');

    await pressButton('Download my data');

    expect(fakeAdapters.sharing.downloadAndShare).toHaveBeenCalledTimes(1);
  });

  it('reports a failed download', async () => {
    fakeAdapters.sharing.downloadAndShare.mockRejectedValue(new Error('Response has status 500'));
    await renderApp({ url: '/settings' });

    await pressButton('Download my data');

    expect(screen.getByText(/Your data couldn’t be downloaded/)).toBeVisible();
  });
});

describe('Sign out other devices', () => {
  beforeEach(async () => {
    fakeApi.setResponse('DELETE /auth/other-sessions', undefined);
    await renderApp({ url: '/settings' });
  });

  it('deletes the other sessions after the confirmation', async () => {
    await pressAndConfirm('Sign out other devices');

    expect(fakeApi.getRequests('DELETE /auth/other-sessions')).toHaveLength(1);
    expect(screen.getByText('Your other devices are signed out')).toBeVisible();
  });

  it('sends no request when the confirmation is cancelled', async () => {
    await pressButton('Sign out other devices');

    await pressButton('Cancel');

    expect(fakeApi.getRequests('DELETE /auth/other-sessions')).toEqual([]);
  });

  it('shows the cause of a failure', async () => {
    fakeApi.setNetworkError('DELETE /auth/other-sessions');

    await pressAndConfirm('Sign out other devices');

    // The modal sheet stays open, which excludes the toast from the accessibility tree.
    expect(
      screen.getByText(/Can’t reach Palier/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});

describe('Privacy notice', () => {
  beforeEach(() => fakeApi.setResponse('GET /privacy/notice', createPrivacyNotice()));

  it.each([
    ['before sign-in', { me: null }],
    ['from Settings', { url: '/settings' }],
  ])('opens %s', async (_, appOptions) => {
    await renderApp(appOptions);

    await pressButton('Privacy notice');

    expect(screen.getByText('Test Operator runs this server.')).toBeVisible();
  });

  it('is requested in the language of the app', async () => {
    setPhoneLanguages('de');

    await renderApp({ me: null, url: '/privacy' });

    expect(fakeApi.getRequests('GET /privacy/notice')).toMatchObject([{ acceptLanguage: 'de' }]);
  });

  it('loads on a retry after a network error', async () => {
    fakeApi.setNetworkError('GET /privacy/notice');
    await renderApp({ me: null, url: '/privacy' });
    await screen.findByText('That didn’t load');
    fakeApi.setResponse('GET /privacy/notice', createPrivacyNotice());

    await pressButton('Try again');

    expect(screen.getByRole('header', { name: 'Who is responsible' })).toBeVisible();
  });
});
