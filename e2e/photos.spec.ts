import type { Page } from '@playwright/test';
import { createTestChat, createTestPost } from './support/factories';
import { expect, test } from './support/fixtures';
import { getButton, getField, getHeading, getPost } from './support/locators';
import {
  getImageSizes,
  getTopLeftPixel,
  LANDSCAPE_PHOTO,
  LANDSCAPE_SIZE,
  ORIENTATION_6_PHOTO,
  pickFromGallery,
  PORTRAIT_PHOTO,
  PORTRAIT_SIZE,
} from './support/photos';
import { measureTop } from './support/scrolling';

async function composePost(page: Page, text: string, photoFiles: string[]) {
  await getButton(page, 'New post').click();
  await getField(page, 'Post text').fill(text);
  await pickFromGallery(page, photoFiles);
  await expect(page.getByText(`${photoFiles.length} of 4 photos`)).toBeVisible();
}

/** Aborts the second POST /media. Returns the function that counts all upload attempts. */
async function abortSecondUpload(page: Page) {
  let uploadCount = 0;
  await page.route('**/media', (route) => {
    uploadCount += 1;
    return uploadCount === 2 ? route.abort() : route.continue();
  });
  return () => uploadCount;
}

test('acceptance check 5: a neighbor sees a post at the top with both photos', async ({
  building,
  resident,
  openPage,
}) => {
  await createTestPost(building.admin, 'Older post');
  const neighborPage = await openPage(building.admin);
  const authorPage = await openPage(resident);
  await composePost(authorPage, 'Garden party', [LANDSCAPE_PHOTO, PORTRAIT_PHOTO]);

  await getButton(authorPage, 'Publish').click();

  const post = getPost(neighborPage, 'Garden party');
  await expect.poll(() => getImageSizes(post)).toEqual([LANDSCAPE_SIZE, PORTRAIT_SIZE]);
  await expect(post).toBeInViewport({ ratio: 1 });
  expect(await measureTop(post)).toBeLessThan(
    await measureTop(getPost(neighborPage, 'Older post')),
  );
});

test('acceptance check 6: a fifth photo is refused with "Up to 4 photos"', async ({
  resident,
  openPage,
}) => {
  const page = await openPage(resident);
  await composePost(page, 'Garden party', Array<string>(4).fill(LANDSCAPE_PHOTO));
  let isPickerOpen = false;
  page.on('filechooser', () => (isPickerOpen = true));

  await getButton(page, 'Choose from gallery').click();

  await expect(page.getByText('Up to 4 photos')).toBeVisible();
  expect(isPickerOpen).toBe(false);
});

test('a 4032×3024 photo with EXIF orientation 6 arrives upright', async ({
  building,
  resident,
  openPage,
}) => {
  const neighborPage = await openPage(building.admin);
  const authorPage = await openPage(resident);
  await composePost(authorPage, 'Front door', [ORIENTATION_6_PHOTO]);

  await getButton(authorPage, 'Publish').click();

  const photo = getButton(neighborPage, 'Photo 1 of 1');
  await expect.poll(() => getTopLeftPixel(photo)).toEqual([0, 0, 0, 255]);
  await photo.click();
  await expect.poll(() => getImageSizes(neighborPage)).toContain('1536x2048');
});

test.describe('a failed upload', () => {
  test.beforeEach(({ allowedConsoleErrors }) => {
    allowedConsoleErrors.push(/net::ERR_FAILED/);
  });

  test('keeps the draft', async ({ resident, openPage }) => {
    const page = await openPage(resident);
    await abortSecondUpload(page);
    await composePost(page, 'Garden party', [LANDSCAPE_PHOTO, PORTRAIT_PHOTO]);

    await getButton(page, 'Publish').click();

    await expect(getButton(page, 'Try again')).toBeVisible();
    await expect(getField(page, 'Post text')).toHaveValue('Garden party');
    await expect.poll(() => getImageSizes(page)).toEqual([LANDSCAPE_SIZE, PORTRAIT_SIZE]);
  });

  test('is retried with only the missing photo', async ({ resident, openPage }) => {
    const page = await openPage(resident);
    const getUploadCount = await abortSecondUpload(page);
    await composePost(page, 'Garden party', [LANDSCAPE_PHOTO, PORTRAIT_PHOTO]);
    await getButton(page, 'Publish').click();

    await getButton(page, 'Try again').click();

    const post = getPost(page, 'Garden party');
    await expect.poll(() => getImageSizes(post)).toEqual([LANDSCAPE_SIZE, PORTRAIT_SIZE]);
    expect(getUploadCount()).toBe(3);
  });
});

test('a neighbor sees a saved avatar in Directory', async ({ building, resident, openPage }) => {
  const page = await openPage(resident, '/account/profile');
  await getButton(page, 'Profile photo').click();
  await pickFromGallery(page, [LANDSCAPE_PHOTO]);
  await expect(getButton(page, 'Profile photo').locator('img')).toBeVisible();

  await getButton(page, 'Save').click();

  await expect(getHeading(page, 'Feed')).toBeVisible();
  const neighborPage = await openPage(building.admin, '/directory');
  const residentRow = getButton(neighborPage, 'Test Resident, 1A');
  // Lists load the small variant of an avatar.
  await expect.poll(() => getImageSizes(residentRow)).toEqual(['340x255']);
});

test('a chat photo loads for the recipient', async ({ building, resident, openPage }) => {
  const chatPath = await createTestChat(resident, building.admin, ['Hello']);
  const recipientPage = await openPage(building.admin, chatPath);
  const senderPage = await openPage(resident, chatPath);
  await getButton(senderPage, 'Add a photo').click();
  await pickFromGallery(senderPage, [PORTRAIT_PHOTO]);

  await getButton(senderPage, 'Send').click();

  const photo = getButton(recipientPage, 'Photo 1 of 1');
  await expect.poll(() => getImageSizes(photo)).toEqual([PORTRAIT_SIZE]);
});
