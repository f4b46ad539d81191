import { screen } from '@testing-library/react-native';
import {
  fillField,
  openRoute,
  pressButton,
  pressElement,
  receiveEvent,
} from '../../../../test/actions';
import {
  createMeWithoutBuilding,
  createMeWithoutProfile,
  createPendingMe,
  createPost,
} from '../../../../test/factories';
import { fakeApi } from '../../../../test/fake-api';
import { renderApp, restartApp } from '../../../../test/render-app';
import { serializeStorage } from '../../../../test/storage';

const CONFIRMATION_LABEL = 'Type DELETE to confirm';

async function deleteAccount(): Promise<void> {
  await pressButton('Delete my account');
  await fillField(CONFIRMATION_LABEL, 'DELETE');
  await pressButton('Delete for good');
}

describe('Delete my account', () => {
  beforeEach(() => fakeApi.setResponse('DELETE /me', undefined));

  it.each(['', 'DELET'])('is disabled for the confirmation "%s"', async (confirmation) => {
    await renderApp({ url: '/account/delete' });

    await fillField(CONFIRMATION_LABEL, confirmation);

    expect(screen.getByRole('button', { name: 'Delete for good' })).toBeDisabled();
  });

  it('keeps the content by default', async () => {
    await renderApp({ url: '/settings' });

    await deleteAccount();

    expect(fakeApi.getRequests('DELETE /me')).toMatchObject([{ query: { content: 'keep' } }]);
  });

  it('deletes the content when its switch is on', async () => {
    await renderApp({ url: '/account/delete' });
    await pressElement('switch', 'Also delete everything I wrote');
    await fillField(CONFIRMATION_LABEL, 'DELETE');

    await pressButton('Delete for good');

    expect(fakeApi.getRequests('DELETE /me')).toMatchObject([{ query: { content: 'delete' } }]);
  });

  it('states that the content is erased when its switch is on', async () => {
    await renderApp({ url: '/account/delete' });

    await pressElement('switch', 'Also delete everything I wrote');

    expect(screen.getByText('What you wrote is erased')).toBeVisible();
  });

  it('leaves a resident signed out after a restart', async () => {
    await renderApp({ url: '/settings' });

    await deleteAccount();
    await restartApp();

    expect(screen.getByRole('button', { name: 'Send link' })).toBeVisible();
  });

  it.each([
    ['Profile setup', createMeWithoutProfile()],
    ['Join building', createMeWithoutBuilding()],
    ['Pending', createPendingMe()],
  ])('deletes an applicant from %s', async (_, me) => {
    await renderApp({ me });
    await pressButton('Account');

    await deleteAccount();

    expect(fakeApi.getRequests('DELETE /me')).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Send link' })).toBeVisible();
  });

  it('erases the post draft from storage', async () => {
    await renderApp({ url: '/posts/new' });
    await fillField('Post text', 'Private draft');
    await restartApp('/settings');

    await deleteAccount();

    expect(await serializeStorage()).not.toContain('Private draft');
  });

  it('shows the cause of a failed deletion', async () => {
    fakeApi.setNetworkError('DELETE /me');
    await renderApp({ url: '/settings' });

    await deleteAccount();

    expect(screen.getByText(/Can’t reach Palier/)).toBeVisible();
  });

  it('receives socket events after a failed deletion', async () => {
    fakeApi.setNetworkError('DELETE /me');
    await renderApp({ url: '/settings' });
    await deleteAccount();
    await openRoute('/');

    await receiveEvent('post:new', createPost({ text: 'Parcel in the hall' }));

    expect(screen.getByText('Parcel in the hall')).toBeVisible();
  });
});
