import { screen } from '@testing-library/react-native';
import {
  fillField,
  pressAndConfirm,
  pressButton,
  pressElement,
  receiveEvent,
} from '../../../../test/actions';
import {
  createAdminMe,
  createMe,
  createMembership,
  createMeWithoutBuilding,
  createOwnResident,
  createPage,
  createPost,
  createResident,
} from '../../../../test/factories';
import { fakeAdapters, localPhotoFiles } from '../../../../test/fake-adapters';
import { fakeApi } from '../../../../test/fake-api';
import { setPickedPhotos } from '../../../../test/photos';
import { serveFeed } from '../../../../test/posts';
import { renderApp, restartApp } from '../../../../test/render-app';
import { serializeStorage } from '../../../../test/storage';

const DRAFT_TEXT = 'Private draft';
const removedMe = createMeWithoutBuilding({
  endedMembership: { reason: 'removed', buildingName: 'Rue Test 12' },
});

async function saveDraftWithPhoto(): Promise<void> {
  await pressButton('New post');
  await fillField('Post text', DRAFT_TEXT);
  setPickedPhotos(['a.jpg']);
  await pressButton('Choose from gallery');
  await pressButton('Close');
  await pressButton('Keep draft');
}

async function receiveRemoval(): Promise<void> {
  fakeApi.setResponse('GET /me', removedMe);
  await receiveEvent('me:changed', {});
}

async function restartAfterRemoval(): Promise<void> {
  fakeApi.setResponse('GET /me', removedMe);
  await restartApp();
}

async function leaveBuilding(): Promise<void> {
  fakeApi.setHandler('DELETE /me/membership', () =>
    fakeApi.setResponse('GET /me', createMeWithoutBuilding()),
  );
  await pressElement('tab', 'Settings');
  await pressAndConfirm('Leave building');
}

describe.each([
  ['removal while the app is open', receiveRemoval],
  ['removal while the app is closed', restartAfterRemoval],
  ['leaving', leaveBuilding],
])('%s', (_, endMembership) => {
  beforeEach(() => renderApp());

  it('opens Join building', async () => {
    await endMembership();

    expect(screen.getByText('Join your building')).toBeVisible();
  });

  it('erases drafts and photos from the phone', async () => {
    await saveDraftWithPhoto();
    fakeAdapters.photos.clearImageCache.mockClear();

    await endMembership();

    expect(await serializeStorage()).not.toContain(DRAFT_TEXT);
    expect([...localPhotoFiles]).toEqual([]);
    expect(fakeAdapters.photos.clearImageCache).toHaveBeenCalled();
  });
});

describe('a removed resident', () => {
  it('is told the reason', async () => {
    await renderApp();

    await receiveRemoval();

    expect(screen.getByText('An admin removed you from Rue Test 12.')).toBeVisible();
  });

  it('sees no cached post after a new approval', async () => {
    serveFeed([createPost({ text: 'Earlier post' })]);
    await renderApp();
    fakeApi.setPending('GET /feed');
    await receiveRemoval();
    fakeApi.setResponse('GET /me', createMe({ membership: createMembership({ id: 'new-id' }) }));

    await receiveEvent('me:changed', {});

    expect(screen.getByLabelText('Loading')).toBeVisible();
    expect(screen.queryByText('Earlier post')).toBeNull();
  });
});

describe('the confirmation for leaving', () => {
  const admin = createOwnResident({ role: 'admin' });

  it.each([
    [
      'a resident',
      createMe(),
      [createOwnResident(), createResident({ role: 'admin' })],
      /Your posts stay/,
    ],
    ['the last admin', createAdminMe(), [admin, createResident()], /resident becomes admin/],
    ['the last resident', createAdminMe(), [admin], /the building closes/],
  ])('names the consequence for %s', async (_, me, residents, expectedText) => {
    fakeApi.setResponse('GET /directory', createPage(residents));
    await renderApp({ me, url: '/settings' });

    await pressButton('Leave building');

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
