import type { Page } from '@playwright/test';
import { createTestPost } from './support/factories';
import { expect, test as baseTest } from './support/fixtures';
import { doubleTapElement, measureBounds, swipeElement } from './support/gestures';
import { getButton, getHeading } from './support/locators';
import { LANDSCAPE_PHOTO, PORTRAIT_PHOTO } from './support/photos';

/** The viewer draws two images for each photo: the small variant, then the full one. */
const getFullImage = (page: Page, photoIndex: number) =>
  page.locator('img:visible').nth(photoIndex * 2 + 1);

const test = baseTest.extend<{ viewerPage: Page }>({
  /** The viewer, open at the first of two photos. */
  viewerPage: async ({ resident, openPage }, provideFixture) => {
    await createTestPost(resident, 'Garden party', [LANDSCAPE_PHOTO, PORTRAIT_PHOTO]);
    const page = await openPage(resident);
    await getButton(page, 'Photo 1 of 2').click();
    await expect(page.locator('img:visible')).toHaveCount(4);
    await provideFixture(page);
  },
});

test('"Next photo" shows the second photo', async ({ viewerPage }) => {
  await getButton(viewerPage, 'Next photo').click();

  await expect(viewerPage.getByText('Photo 2 of 2')).toBeVisible();
  await expect(getFullImage(viewerPage, 1)).toBeInViewport();
  await expect(getFullImage(viewerPage, 0)).not.toBeInViewport();
});

test('a double tap zooms in', async ({ viewerPage }) => {
  const image = getFullImage(viewerPage, 0);
  const measureWidth = async () => (await measureBounds(image)).width;
  const initialWidth = await measureWidth();

  await doubleTapElement(image);

  await expect.poll(measureWidth).toBeGreaterThan(initialWidth * 1.5);
});

test('a downward swipe closes the viewer', async ({ viewerPage }) => {
  await swipeElement(getFullImage(viewerPage, 0), { deltaY: 150 });

  await expect(getHeading(viewerPage, 'Feed')).toBeVisible();
  await expect(getButton(viewerPage, 'Next photo')).toHaveCount(0);
});
