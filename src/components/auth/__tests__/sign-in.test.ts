import { screen } from '@testing-library/react-native';
import { advanceTime, fillField, openRoute, pressButton } from '../../../../test/actions';
import { createMeWithoutProfile, createSession } from '../../../../test/factories';
import { fakeAdapters } from '../../../../test/fake-adapters';
import { fakeApi } from '../../../../test/fake-api';
import { renderApp, restartApp } from '../../../../test/render-app';

const EMAIL = 'marie@example.org';
const LINK_URL = '/auth/verify?token=link-token';

async function requestLink(email = EMAIL): Promise<void> {
  await renderApp({ me: null });
  await fillField('Email', email);
  await pressButton('Send link');
}

beforeEach(() => {
  fakeApi.setResponse('POST /auth/link', undefined);
  fakeApi.setResponse('POST /auth/verify', createSession());
  fakeApi.setResponse('GET /me', createMeWithoutProfile());
});

describe('Sign-in', () => {
  it('trims and lower-cases the address', async () => {
    await requestLink(' Marie@Example.ORG ');

    expect(fakeApi.getBodies('POST /auth/link')).toEqual([{ email: EMAIL }]);
  });

  it.each([
    ['', 'Enter your email address.'],
    ['marie@example', 'That doesn’t look like an email address.'],
  ])('refuses the address "%s" at the field', async (email, expectedError) => {
    await requestLink(email);

    expect(screen.getByHintText(expectedError)).toHaveDisplayValue(email);
  });

  it('keeps the address when the server is unreachable', async () => {
    fakeApi.setNetworkError('POST /auth/link');

    await requestLink();

    expect(screen.getByText(/Can’t reach Palier/)).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });
});

describe('Check your inbox', () => {
  it('disables resending during the countdown', async () => {
    await requestLink();

    await advanceTime(59_000);

    expect(screen.getByRole('button', { name: 'Resend in 1 s' })).toBeDisabled();
  });

  it('resends the link after 60 seconds', async () => {
    await requestLink();
    await advanceTime(60_000);

    await pressButton('Resend link');

    expect(fakeApi.getBodies('POST /auth/link')).toEqual([{ email: EMAIL }, { email: EMAIL }]);
  });

  it('counts down from retryAfterSeconds after a 429', async () => {
    fakeApi.setError('POST /auth/link', 429, 'resend_too_soon', { retryAfterSeconds: 25 });

    await requestLink();

    expect(screen.getByRole('button', { name: 'Resend in 25 s' })).toBeDisabled();
  });

  it('stays open after a restart', async () => {
    await requestLink();

    await restartApp();

    expect(screen.getByText(/We sent a sign-in link to marie@example.org/)).toBeVisible();
  });

  it('returns to the form to change the address', async () => {
    await requestLink();

    await pressButton('Use another address');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  it('submits the code once it is complete', async () => {
    await requestLink();

    await fillField('8-digit code', '1234 5678');

    expect(fakeApi.getBodies('POST /auth/verify')).toEqual([{ email: EMAIL, code: '12345678' }]);
  });

  it('keeps a refused code and shows the error at the field', async () => {
    fakeApi.setError('POST /auth/verify', 410, 'code_invalid', { field: 'code' });
    await requestLink();

    await fillField('8-digit code', '12345678');

    expect(screen.getByHintText('That code is wrong or has expired.')).toHaveDisplayValue(
      '12345678',
    );
  });
});

describe('sign-in link', () => {
  it('acceptance check 1: opens Profile setup for a new user', async () => {
    await requestLink();

    await openRoute(LINK_URL);

    expect(screen.getByText('Introduce yourself')).toBeVisible();
  });

  it('verifies once when it opens a closed app while storage is still loading', async () => {
    fakeAdapters.secureStorage.getItem.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(() => resolve(null), 1000)),
    );

    await renderApp({ me: null, url: LINK_URL });

    expect(await screen.findByText('Introduce yourself')).toBeVisible();
    expect(fakeApi.getBodies('POST /auth/verify')).toEqual([{ token: 'link-token' }]);
  });

  it('starts a session that survives a restart', async () => {
    await renderApp({ me: null, url: LINK_URL });

    await restartApp();

    expect(screen.getByText('Introduce yourself')).toBeVisible();
  });

  it('is not verified for a signed-in user', async () => {
    await renderApp({ url: LINK_URL });

    expect(fakeApi.getRequests('POST /auth/verify')).toEqual([]);
  });

  it('can be resent once it has expired', async () => {
    fakeApi.setError('POST /auth/verify', 410, 'link_expired');
    await requestLink();
    await advanceTime(60_000);
    await restartApp(LINK_URL);
    await screen.findByText('This link has expired or was already used');

    await pressButton('Resend link');

    expect(screen.getByText('Check your inbox')).toBeVisible();
  });

  it('asks for the address when an expired link was requested on another device', async () => {
    fakeApi.setError('POST /auth/verify', 410, 'link_expired');
    await renderApp({ me: null, url: LINK_URL });

    await pressButton('Resend link');

    expect(screen.getByLabelText('Email')).toBeVisible();
  });

  it('can be retried after a network error', async () => {
    fakeApi.setNetworkError('POST /auth/verify');
    await renderApp({ me: null, url: LINK_URL });
    fakeApi.setResponse('POST /auth/verify', createSession());

    await pressButton('Try again');

    expect(screen.getByText('Introduce yourself')).toBeVisible();
  });
});
