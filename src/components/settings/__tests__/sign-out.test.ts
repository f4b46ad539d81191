import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressElement } from '../../../../test/actions';
import { fakeApi } from '../../../../test/fake-api';
import { renderApp, restartApp } from '../../../../test/render-app';
import { serializeStorage } from '../../../../test/storage';

async function signOut(): Promise<void> {
  await pressElement('tab', 'Settings');
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
}

describe('Sign out', () => {
  beforeEach(() => fakeApi.setResponse('DELETE /auth/session', undefined));

  it('deletes the session on the server', async () => {
    await renderApp();

    await signOut();

    expect(fakeApi.getRequests('DELETE /auth/session')).toHaveLength(1);
  });

  it('discards the stored session when the server is unreachable', async () => {
    fakeApi.setNetworkError('DELETE /auth/session');
    await renderApp();

    await signOut();
    await restartApp();

    expect(screen.getByRole('button', { name: 'Send link' })).toBeVisible();
  });

  it('erases the post draft from storage', async () => {
    await renderApp({ url: '/posts/new' });
    await fillField('Post text', 'Private draft');
    await pressButton('Close');
    await pressButton('Keep draft');

    await signOut();

    expect(await serializeStorage()).not.toContain('Private draft');
  });
});
