import { fireEvent, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { Linking } from 'react-native';
import { fillField, openRoute, pressButton, runAction } from '../../../../test/actions';
import { createPhoto, createPost } from '../../../../test/factories';
import { fakeAdapters, localPhotoFiles } from '../../../../test/fake-adapters';
import { fakeApi } from '../../../../test/fake-api';
import {
  acceptUploads,
  getImageSources,
  getUploadedFileNames,
  reportUploadProgress,
  setPickedPhotos,
} from '../../../../test/photos';
import { renderApp, restartApp } from '../../../../test/render-app';

async function composeWithPhotos(fileNames: string[]): Promise<void> {
  await renderApp();
  await pressButton('New post');
  setPickedPhotos(fileNames);
  await pressButton('Choose from gallery');
}

function acceptPosts(): void {
  fakeApi.setHandler('POST /posts', ({ body }) => createPost(body));
}

/** Delays the uploads until the returned function is called. Each one gets a unique path. */
function pauseUploads(): () => void {
  let resumeUploads = noop;
  const resumption = new Promise<void>((resolve) => (resumeUploads = resolve));
  fakeApi.setHandler('POST /media', () => resumption.then(() => createPhoto()));
  return resumeUploads;
}

beforeEach(() => {
  acceptUploads();
  acceptPosts();
});

describe('picking photos', () => {
  it('blocks a fifth photo', async () => {
    await composeWithPhotos(['a.jpg', 'b.jpg', 'c.jpg', 'd.jpg']);

    await pressButton('Choose from gallery');

    expect(screen.getByText('Up to 4 photos')).toBeVisible();
    expect(fakeAdapters.photos.pickPhotos).toHaveBeenCalledTimes(1);
  });

  it('limits the picker to the remaining photo count', async () => {
    await composeWithPhotos(['a.jpg']);

    await pressButton('Choose from gallery');

    expect(fakeAdapters.photos.pickPhotos).toHaveBeenLastCalledWith('gallery', 3);
  });

  it('removes a photo with its file', async () => {
    await composeWithPhotos(['a.jpg', 'b.jpg']);

    await pressButton('Remove photo 1');

    expect(screen.getByText('1 of 4 photos')).toBeVisible();
    expect([...localPhotoFiles]).toEqual(['b.jpg']);
  });

  it('deletes the files of a discarded draft', async () => {
    await composeWithPhotos(['a.jpg']);
    await pressButton('Close');

    await pressButton('Discard draft');

    expect([...localPhotoFiles]).toEqual([]);
  });

  it('explains that a picked file is unreadable', async () => {
    await renderApp({ url: '/posts/new' });
    fakeAdapters.photos.pickPhotos.mockRejectedValueOnce(new Error('Decoding failed'));

    await pressButton('Choose from gallery');

    expect(screen.getByText(/can’t be read as a photo/)).toBeVisible();
  });
});

describe('denied camera permission', () => {
  beforeEach(async () => {
    fakeAdapters.photos.pickPhotos.mockResolvedValueOnce('denied');
    await renderApp({ url: '/posts/new' });
    await pressButton('Take a photo');
  });

  it('explains why the camera is needed', () => {
    expect(screen.getByText(/needs the camera only when you take a photo/)).toBeVisible();
  });

  it('links to the system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValueOnce();

    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('still publishes text', async () => {
    await pressButton('Cancel');
    await fillField('Post text', 'No photo');

    await pressButton('Publish');

    expect(fakeApi.getBodies('POST /posts')).toMatchObject([{ text: 'No photo', photoPaths: [] }]);
  });
});

describe('publishing photos', () => {
  const expectedPhotoPaths = ['uploads/a.jpg', 'uploads/b.jpg'];

  beforeEach(() => composeWithPhotos(['a.jpg', 'b.jpg']));

  it('publishes photos without text, in the picked order', async () => {
    await pressButton('Publish');

    expect(fakeApi.getBodies('POST /posts')).toMatchObject([
      { text: '', photoPaths: expectedPhotoPaths },
    ]);
  });

  it('deletes the local files of a published post', async () => {
    await pressButton('Publish');

    expect([...localPhotoFiles]).toEqual([]);
  });

  it('shows the progress over all photos', async () => {
    acceptUploads(() => fakeApi.setPending('POST /media'));
    await pressButton('Publish');

    await reportUploadProgress(0.5);

    expect(
      screen.getByRole('progressbar', { name: 'Uploading photo 2 of 2' }),
    ).toHaveAccessibilityValue({ now: 75 });
  });

  it.each([
    [413, 'photo_too_large', /The limit is 10 MB/],
    [415, 'unsupported_photo', /can’t be read as a photo/],
  ] as const)('explains status %d and keeps the photos', async (status, code, expectedText) => {
    fakeApi.setError('POST /media', status, code);

    await pressButton('Publish');

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.getByText('2 of 4 photos')).toBeVisible();
  });

  it('keeps a failed draft across a restart', async () => {
    fakeApi.setNetworkError('POST /media');
    await fillField('Post text', 'New planters');
    await pressButton('Publish');

    await restartApp('/posts/new');

    expect(screen.getByLabelText('Post text')).toHaveDisplayValue('New planters');
    expect(getImageSources()).toEqual(['file:///photos/a.jpg', 'file:///photos/b.jpg']);
    expect([...localPhotoFiles]).toEqual(['a.jpg', 'b.jpg']);
  });

  it('uploads only the missing photo on a retry', async () => {
    acceptUploads(() => fakeApi.setNetworkError('POST /media'));
    await pressButton('Publish');
    acceptUploads();

    await pressButton('Try again');

    expect(getUploadedFileNames()).toEqual(['a.jpg', 'b.jpg', 'b.jpg']);
    expect(fakeApi.getBodies('POST /posts')).toMatchObject([{ photoPaths: expectedPhotoPaths }]);
  });

  it('uploads expired photos again', async () => {
    fakeApi.setNetworkError('POST /posts');
    await pressButton('Publish');
    fakeApi.setError('POST /posts', 404, 'media_not_found');
    acceptUploads(acceptPosts);

    await pressButton('Try again');

    expect(getUploadedFileNames()).toEqual(['a.jpg', 'b.jpg', 'a.jpg', 'b.jpg']);
    expect(screen.getByRole('button', { name: 'Post options' })).toBeVisible();
  });

  it('publishes once for a double tap', async () => {
    const button = screen.getByRole('button', { name: 'Publish' });

    await runAction(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(fakeApi.getRequests('POST /posts')).toHaveLength(1);
  });

  it('publishes once when the composer is reopened during the upload', async () => {
    fakeApi.setResponse('DELETE /posts/{id}', undefined);
    const resumeUploads = pauseUploads();
    await pressButton('Publish');
    await pressButton('Close');
    await openRoute('/posts/new');
    await pressButton('Publish');

    await runAction(resumeUploads);

    expect(fakeApi.getBodies('POST /posts')).toHaveLength(1);
  });

  it('repeats the same request after a lost response and a restart', async () => {
    fakeApi.setNetworkError('POST /posts');
    await pressButton('Publish');
    await restartApp('/posts/new');

    await pressButton('Publish');

    const [firstBody] = fakeApi.getBodies('POST /posts');
    expect(fakeApi.getBodies('POST /posts')).toEqual([firstBody, firstBody]);
  });

  it('deletes the post of a lost response when the draft has changed', async () => {
    fakeApi.setNetworkError('POST /posts');
    fakeApi.setResponse('DELETE /posts/{id}', undefined);
    await pressButton('Publish');
    await fillField('Post text', 'Changed');

    await pressButton('Publish');

    const [firstBody] = fakeApi.getBodies('POST /posts');
    expect(fakeApi.getPaths('DELETE /posts/{id}')).toEqual([`/posts/${firstBody?.id}`]);
  });

  it('keeps the current screen open when a closed composer finishes publishing', async () => {
    const resumeUploads = pauseUploads();
    await pressButton('Publish');
    await pressButton('Close');
    await openRoute('/building/invite');

    await runAction(resumeUploads);

    expect(screen.getByText('K7MP 4XRD')).toBeVisible();
  });
});
