import type { Page } from '@playwright/test';
import { sendMessage } from './support/actions';
import { API_PORT, API_URL, APP_URL, HOST } from './support/addresses';
import { createTestChat, createTestPost } from './support/factories';
import { expect, test } from './support/fixtures';
import { getButton, getField, getMessage, getPost, getTab } from './support/locators';
import { getImageSizes, LANDSCAPE_PHOTO, LANDSCAPE_SIZE, pickFromGallery } from './support/photos';

const EXTERNAL_URL = 'https://bakery.invalid/menu.jpg';

/** Returns the live set of origins of page's requests and WebSockets. Aborts requests beyond HOST. */
async function recordOrigins(page: Page) {
  const origins = new Set<string>();
  page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('websocket', (socket) => origins.add(new URL(socket.url()).origin));
  await page.context().route(
    (url) => url.hostname !== HOST,
    (route) => route.abort(),
  );
  return origins;
}

test('the privacy notice names the operator before sign-in', async ({ openPage }) => {
  const page = await openPage(null);

  await getButton(page, 'Privacy notice').click();

  await expect(page.getByText(/^Palier Demo .*operator@example\.org/)).toBeVisible();
});

test('the app contacts no host but its server', async ({ building, resident, openPage }) => {
  await createTestPost(building.admin, `The menu: ${EXTERNAL_URL}`);
  await createTestChat(building.admin, resident, ['Hello']);
  const page = await openPage(resident, 'about:blank');
  const origins = await recordOrigins(page);

  await test.step('start on a post with a link', async () => {
    await page.goto('/');
    await expect(page.getByRole('link', { name: EXTERNAL_URL, exact: true })).toBeVisible();
  });

  await test.step('publish and view a photo', async () => {
    await getButton(page, 'New post').click();
    await getField(page, 'Post text').fill('Garden party');
    await pickFromGallery(page, [LANDSCAPE_PHOTO]);
    await expect(page.getByText('1 of 4 photos')).toBeVisible();
    await getButton(page, 'Publish').click();
    await expect.poll(() => getImageSizes(getPost(page, 'Garden party'))).toEqual([LANDSCAPE_SIZE]);
    await getButton(page, 'Photo 1 of 1').click();
    await getButton(page, 'Close').click();
  });

  await test.step('send a link in a chat', async () => {
    await getTab(page, 'Conversations').click();
    await getButton(page, /^Test Admin, 1 unread message/).click();
    await sendMessage(page, EXTERNAL_URL);
    await expect(getMessage(page, EXTERNAL_URL)).toHaveAccessibleName(/Sent$/);
    await getButton(page, 'Back').click();
  });

  await test.step('open Directory, Settings and the privacy notice', async () => {
    await getTab(page, 'Directory').click();
    await expect(getButton(page, 'Test Admin, 1A, Admin')).toBeVisible();
    await getTab(page, 'Settings').click();
    await getButton(page, 'Privacy notice').click();
    await expect(page.getByText('Chats are not end-to-end encrypted')).toBeVisible();
  });

  // APP_URL serves the bundle and the fonts, which a phone build embeds.
  expect(origins).toEqual(new Set([APP_URL, API_URL, `ws://${HOST}:${API_PORT}`]));
});
