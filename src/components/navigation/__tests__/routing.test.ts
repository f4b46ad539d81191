import { screen } from '@testing-library/react-native';
import { fillField, openRoute, pressButton } from '../../../../test/actions';
import {
  createMe,
  createMeWithoutBuilding,
  createMeWithoutProfile,
  createPendingMe,
  createSession,
  createUser,
  USER_ID,
} from '../../../../test/factories';
import { fakeApi } from '../../../../test/fake-api';
import { renderApp, restartApp } from '../../../../test/render-app';

describe('routing by GET /me', () => {
  it.each([
    { state: 'no session', me: null, expectedTitle: /Your building/ },
    { state: 'no profile', me: createMeWithoutProfile(), expectedTitle: 'Introduce yourself' },
    { state: 'no membership', me: createMeWithoutBuilding(), expectedTitle: 'Join your building' },
    { state: 'a pending membership', me: createPendingMe(), expectedTitle: 'Waiting for approval' },
    { state: 'an approved membership', me: createMe(), expectedTitle: 'Feed' },
  ])('opens $expectedTitle for a user with $state', async ({ me, expectedTitle }) => {
    await renderApp({ me });

    expect(screen.getByRole('header', { name: expectedTitle })).toBeVisible();
  });

  it('acceptance check 4: an applicant who opens the Directory stays on Pending', async () => {
    await renderApp({ me: createPendingMe(), url: '/directory' });

    expect(screen.getByText('Waiting for approval')).toBeVisible();
  });

  it('opens Feed instead of Members for a resident who is not an admin', async () => {
    await renderApp({ url: '/building/members' });

    expect(screen.getByRole('header', { name: 'Feed' })).toBeVisible();
  });

  it('goes back to Feed from a screen that a link opened', async () => {
    await renderApp({ url: '/building/invite' });

    await pressButton('Back');

    expect(screen.getByRole('header', { name: 'Feed' })).toBeVisible();
  });

  it('sends the session token as a bearer header', async () => {
    await renderApp();

    expect(fakeApi.getRequests('GET /me')[0]?.authorization).toBe('Bearer session-token');
  });

  it('keeps the session when GET /me is unreachable at launch', async () => {
    await renderApp();
    fakeApi.setNetworkError('GET /me');
    await restartApp();
    await screen.findByText(/Can’t reach Palier/);
    fakeApi.setResponse('GET /me', createMe());

    await pressButton('Try again');

    expect(screen.getByRole('header', { name: 'Feed' })).toBeVisible();
  });
});

describe('access errors', () => {
  async function publishWithExpiredSession(): Promise<void> {
    fakeApi.setError('POST /posts', 401, 'unauthenticated');
    await renderApp({ url: '/posts/new' });
    await fillField('Post text', 'Draft');
    await pressButton('Publish');
  }

  it('opens Sign-in after a 401', async () => {
    await publishWithExpiredSession();

    expect(screen.getByRole('button', { name: 'Send link' })).toBeVisible();
  });

  it.each([
    ['keeps the draft for the same user', USER_ID, 'Draft'],
    ['erases the draft for another user', 'other-user-id', ''],
  ])('%s after a 401', async (_, userId, expectedText) => {
    await publishWithExpiredSession();
    fakeApi.setResponse('POST /auth/verify', createSession({ userId }));
    fakeApi.setResponse('GET /me', createMe({ user: createUser({ id: userId }) }));

    await openRoute('/auth/verify?token=valid');
    await pressButton('New post');

    expect(screen.getByLabelText('Post text')).toHaveDisplayValue(expectedText);
  });

  it('opens Join building after a 403 for a removed resident', async () => {
    await renderApp();
    fakeApi.setError('GET /blocks', 403, 'membership_required');
    fakeApi.setResponse('GET /me', createMeWithoutBuilding());

    await openRoute('/account/blocked');

    expect(screen.getByText('Join your building')).toBeVisible();
  });
});
