import { screen, waitFor } from '@testing-library/react-native';
import { fillField, openRoute, pressButton } from '../../../../test/actions';
import {
  createMeWithoutBuilding,
  createMeWithoutProfile,
  createSession,
} from '../../../../test/factories';
import { fakeAdapters } from '../../../../test/fake-adapters';
import { fakeApi } from '../../../../test/fake-api';
import { renderApp, restartApp } from '../../../../test/render-app';

const INVITATION_URL = '/invite/K7MP4XRD';
const SIGN_IN_URL = '/auth/verify?token=link-token';

describe('an invitation link', () => {
  async function requestSignInLink(): Promise<void> {
    fakeApi.setResponse('POST /auth/link', undefined);
    fakeApi.setResponse('POST /auth/verify', createSession());
    fakeApi.setResponse('GET /me', createMeWithoutProfile());
    await renderApp({ me: null, url: INVITATION_URL });
    await pressButton('Continue');
    await fillField('Email', 'marie@example.org');
    await pressButton('Send link');
  }

  async function submitProfile(): Promise<void> {
    fakeApi.setResponse('PUT /me/profile', createMeWithoutBuilding());
    await fillField('Name', 'Marie');
    await fillField('Apartment', '2C');
    await pressButton('Continue');
  }

  it('keeps its code through sign-in and Profile setup', async () => {
    await requestSignInLink();

    await openRoute(SIGN_IN_URL);
    await submitProfile();

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7MP 4XRD');
  });

  it('keeps its code when the sign-in link restarts the app', async () => {
    await requestSignInLink();

    await restartApp(SIGN_IN_URL);
    await submitProfile();

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7MP 4XRD');
  });

  it('tells a resident that they already have a building', async () => {
    await renderApp({ url: INVITATION_URL });

    expect(screen.getByText(/You already belong to a building/)).toBeVisible();
  });
});

describe('the invitation poster', () => {
  beforeEach(() => renderApp({ url: '/building/invite' }));

  it.each([
    ['Print', 'printPage'],
    ['Share as PDF', 'sharePageAsPdf'],
  ] as const)('%s passes the poster to %s', async (label, method) => {
    fakeApi.setResponse('GET /building/poster', '<h1>Poster</h1>');
    await pressButton('Poster');

    await pressButton(label);

    await waitFor(() =>
      expect(fakeAdapters.sharing[method]).toHaveBeenCalledWith('<h1>Poster</h1>'),
    );
  });
});
