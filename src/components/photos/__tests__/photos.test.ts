import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { getListAspectRatio } from '@/components/photos/photo-tile';
import { pressButton, runAction } from '../../../../test/actions';
import { createPhoto, createPost } from '../../../../test/factories';
import { createImageSource, getImageSources } from '../../../../test/photos';
import { serveFeed } from '../../../../test/posts';
import { renderApp } from '../../../../test/render-app';

async function renderFeedWithPhotos(photoCount: number): Promise<void> {
  const photos = range(1, photoCount + 1).map((position) =>
    createPhoto({ path: `${position}.jpg` }),
  );
  serveFeed([createPost({ photos })]);
  await renderApp();
}

describe('photo layout', () => {
  it.each([
    [1, ['1.jpg']],
    [2, ['1.jpg', '2.jpg']],
    [3, ['1.jpg', '2.jpg', '3.jpg']],
    [4, ['1.jpg', '2.jpg', '3.jpg', '4.jpg']],
  ])('loads the small variant of each of %d photos', async (photoCount, expectedPaths) => {
    await renderFeedWithPhotos(photoCount);

    expect(new Set(getImageSources())).toEqual(
      new Set(expectedPaths.map((path) => createImageSource(path, 'small'))),
    );
  });

  it.each([
    { width: 1500, height: 1000, expectedRatio: 1.5 },
    { width: 200, height: 2000, expectedRatio: 0.8 },
    { width: 2000, height: 200, expectedRatio: 1.9 },
  ])('uses the aspect ratio $expectedRatio for $width × $height', ({ expectedRatio, ...size }) => {
    expect(getListAspectRatio(createPhoto(size))).toBe(expectedRatio);
  });
});

describe('photo viewer', () => {
  beforeEach(async () => {
    await renderFeedWithPhotos(3);
    await pressButton('Photo 3 of 3');
  });

  it('loads the full variant of the pressed photo', () => {
    expect(getImageSources()).toContainEqual(createImageSource('3.jpg', 'full'));
  });

  it('shows the position that the gallery reports', async () => {
    // The mock of Reanimated runs no reactions, so the gallery cannot emit this event itself.
    await runAction(() =>
      fireEvent(screen.UNSAFE_getByProps({ initialIndex: 2 }), 'indexChange', 0),
    );

    expect(screen.getByText('Photo 1 of 3')).toBeVisible();
  });

  it('returns to the feed on Close', async () => {
    await pressButton('Close');

    expect(screen.getByText('The lift is repaired')).toBeVisible();
  });
});
