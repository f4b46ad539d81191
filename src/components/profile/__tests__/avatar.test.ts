import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/actions';
import { createMe, createMeWithoutProfile, createUser } from '../../../../test/factories';
import { fakeApi } from '../../../../test/fake-api';
import { acceptUploads, setPickedPhotos } from '../../../../test/photos';
import { renderApp } from '../../../../test/render-app';

async function pickAvatar(): Promise<void> {
  setPickedPhotos(['avatar.jpg']);
  await pressButton('Profile photo');
  await pressButton('Choose from gallery');
}

describe('avatar', () => {
  const url = '/account/profile';

  beforeEach(() => {
    acceptUploads();
    fakeApi.setResponse('PUT /me/profile', createMe());
  });

  it('is uploaded with the avatar purpose during Profile setup', async () => {
    await renderApp({ me: createMeWithoutProfile() });

    await pickAvatar();

    expect(fakeApi.getRequests('POST /media')[0]?.formData?.get('purpose')).toBe('avatar');
  });

  it('is saved with the profile', async () => {
    await renderApp({ url });
    await pickAvatar();

    await pressButton('Save');

    expect(fakeApi.getBodies('PUT /me/profile')).toMatchObject([
      { avatarPath: 'uploads/avatar.jpg' },
    ]);
  });

  it('disables Save during its upload', async () => {
    fakeApi.setPending('POST /media');
    await renderApp({ url });

    await pickAvatar();

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('shows the cause of a failed upload', async () => {
    fakeApi.setNetworkError('POST /media');
    await renderApp({ url });

    await pickAvatar();

    expect(screen.getByText(/Can’t reach Palier/)).toBeVisible();
  });

  it('is saved as null after its removal', async () => {
    await renderApp({ url, me: createMe({ user: createUser({ avatarPath: 'avatar.jpg' }) }) });
    await pressButton('Profile photo');
    await pressButton('Remove photo');

    await pressButton('Save');

    expect(fakeApi.getBodies('PUT /me/profile')).toMatchObject([{ avatarPath: null }]);
  });
});
