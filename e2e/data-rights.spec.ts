import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';
import { createTestChat, createTestPost, createTestUser } from './support/factories';
import { expect, test } from './support/fixtures';
import { getButton, getField, getMessage, getPost } from './support/locators';
import { LANDSCAPE_PHOTO } from './support/photos';

/** Returns the files of the downloaded archive by path. */
async function downloadArchive(page: Page) {
  const download = page.waitForEvent('download');
  await getButton(page, 'Download my data').click();
  return unzipSync(await readFile(await (await download).path()));
}

const parseJson = (bytes?: Uint8Array): unknown => JSON.parse(new TextDecoder().decode(bytes));

async function deleteAccountWithContent(page: Page) {
  await getButton(page, 'Delete my account').click();
  await page.getByRole('switch', { name: 'Also delete everything I wrote' }).click();
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete for good').click();
  await expect(getButton(page, 'Send link')).toBeVisible();
}

test('"Download my data" saves the user’s own posts and photos', async ({
  building,
  resident,
  openPage,
}) => {
  await createTestPost(building.admin, 'A neighbor’s post', [LANDSCAPE_PHOTO]);
  const { photos } = await createTestPost(resident, 'Garden party', [LANDSCAPE_PHOTO]);
  const page = await openPage(resident, '/settings');

  const files = await downloadArchive(page);

  const photoPaths = Object.keys(files).filter((path) => path.startsWith('photos/'));
  expect(parseJson(files['posts.json'])).toMatchObject([{ text: 'Garden party' }]);
  expect(photoPaths).toEqual(photos.map(({ path }) => `photos/${path}`));
});

test('"Download my data" works without a membership', async ({ openPage }) => {
  const user = await createTestUser();
  const page = await openPage(user);
  await getButton(page, 'Account').click();

  const files = await downloadArchive(page);

  expect(parseJson(files['profile.json'])).toMatchObject([{ email: user.email }]);
});

test.describe('"Also delete everything I wrote"', () => {
  test('removes the user’s post from a neighbor’s feed', async ({
    building,
    resident,
    openPage,
  }) => {
    await createTestPost(resident, 'Garden party');
    const neighborPage = await openPage(building.admin);
    await expect(getPost(neighborPage, 'Garden party')).toBeVisible();

    await deleteAccountWithContent(await openPage(resident, '/settings'));

    await expect(neighborPage.getByText(/^No posts yet/)).toBeVisible();
  });

  test('erases the user’s message in a neighbor’s open chat', async ({
    building,
    resident,
    openPage,
  }) => {
    const chatPath = await createTestChat(resident, building.admin, ['Hello']);
    const neighborPage = await openPage(building.admin, chatPath);
    await expect(getMessage(neighborPage, 'Hello')).toBeVisible();

    await deleteAccountWithContent(await openPage(resident, '/settings'));

    await expect(neighborPage.getByText('Message deleted')).toBeVisible();
    await expect(getMessage(neighborPage, 'Hello')).toHaveCount(0);
  });
});
