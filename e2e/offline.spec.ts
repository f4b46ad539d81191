import { sendMessage } from './support/actions';
import {
  createNumberedTexts,
  createTestChat,
  createTestConversation,
  createTestPost,
  createTestResident,
  deleteTestMessage,
  getNewestMessageId,
  listStoredMessages,
  sendTestMessages,
} from './support/factories';
import { expect, test } from './support/fixtures';
import { readPushes } from './support/inbox';
import { getButton, getMessage, getOfflineBanner, getPost, getTab } from './support/locators';
import {
  disconnectNetwork,
  reconnectNetwork,
  reloadWithoutApi,
  waitUntilPersisted,
} from './support/network';
import { waitForPushRegistration } from './support/notifications';
import { getImageSizes, pickFromGallery, PORTRAIT_PHOTO, PORTRAIT_SIZE } from './support/photos';
import { scrollUntilVisible } from './support/scrolling';

test.beforeEach(({ allowedConsoleErrors }) => {
  allowedConsoleErrors.push(/net::ERR_INTERNET_DISCONNECTED/);
});

test.describe('acceptance check 8', () => {
  test.use({ shouldDismissBanners: false });

  test('a message queued offline is sent exactly once', async ({
    building,
    resident,
    openPage,
  }) => {
    const conversationId = await createTestConversation(resident, building.admin);
    const recipientPage = await openPage(building.admin);
    const page = await openPage(resident, `/chats/${conversationId}`);
    await waitForPushRegistration(recipientPage);
    await expect(page.getByText('Say hello to')).toBeVisible();
    await disconnectNetwork(page);
    await sendMessage(page, 'Hello');
    await expect(getMessage(page, 'Hello')).toHaveAccessibleName(/Sending$/);

    await reconnectNetwork(page);

    await expect(getButton(recipientPage, 'Test Resident, Hello')).toBeVisible();
    await expect(getMessage(page, 'Hello')).toHaveAccessibleName(/Sent$/);
    expect(await listStoredMessages(resident, conversationId)).toMatchObject([{ text: 'Hello' }]);
    expect(await readPushes(building.admin.id, 'message')).toMatchObject([{ preview: 'Hello' }]);
  });
});

test('a cold start without the API shows Feed, Directory, Conversations and a chat', async ({
  building,
  resident,
  openPage,
}) => {
  await createTestResident(building, { displayName: 'Test Neighbor' });
  await createTestPost(building.admin, 'Garden party');
  await createTestChat(building.admin, resident, ['Hello', 'Are you coming?']);
  const page = await openPage(resident);
  await waitUntilPersisted(page, ['Garden party', 'Test Neighbor', 'Hello']);

  await reloadWithoutApi(page);

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getPost(page, 'Garden party')).toBeVisible();
  await getTab(page, 'Directory').click();
  await expect(getButton(page, 'Test Neighbor, 1A')).toBeVisible();
  await getTab(page, 'Conversations').click();
  await getButton(page, /Are you coming\?/).click();
  await expect(getMessage(page, 'Hello')).toBeVisible();
  await expect(getOfflineBanner(page)).toBeVisible();
});

test('a reconnect after 120 messages and a deletion shows no gap, and the deletion', async ({
  building,
  resident,
  openPage,
}) => {
  const conversationId = await createTestConversation(building.admin, resident);
  await sendTestMessages(building.admin, conversationId, ['Hello', 'Door code 4821']);
  const olderMessageId = await getNewestMessageId(building.admin, conversationId);
  const page = await openPage(resident, `/chats/${conversationId}`);
  await expect(getMessage(page, 'Door code 4821')).toBeVisible();
  await disconnectNetwork(page);
  const expectedTexts = createNumberedTexts('Message', 120);
  await sendTestMessages(building.admin, conversationId, expectedTexts);
  await deleteTestMessage(building.admin, olderMessageId);

  await reconnectNetwork(page);

  await scrollUntilVisible(getMessage(page, 'Message 120'), 'down');
  const renderedTexts = new Set<string>();
  await scrollUntilVisible(getMessage(page, 'Hello'), 'up', async () => {
    for (const text of await page.getByText(/^Message \d+/).allTextContents())
      renderedTexts.add(text.trim());
  });
  expect(renderedTexts).toEqual(new Set(expectedTexts));
  await expect(page.getByText('Message deleted')).toBeVisible();
  await expect(page.getByText('Door code 4821')).toHaveCount(0);
});

test('a queued photo survives a reload and reaches the recipient', async ({
  building,
  resident,
  openPage,
}) => {
  const chatPath = await createTestChat(resident, building.admin, ['Hello', 'Look at this']);
  const page = await openPage(resident, chatPath);
  await waitUntilPersisted(page, ['Hello', 'Test Admin']);
  const restoreApi = await reloadWithoutApi(page);
  await getButton(page, 'Add a photo').click();
  await pickFromGallery(page, [PORTRAIT_PHOTO]);
  await getButton(page, 'Send').click();
  const queuedPhoto = page.getByRole('img', { name: /^You, Photo, .*, Sending$/ });
  await expect(queuedPhoto).toBeVisible();

  await page.reload();
  await expect.poll(() => getImageSizes(queuedPhoto)).toEqual([PORTRAIT_SIZE]);
  restoreApi();

  const recipientPage = await openPage(building.admin, chatPath);
  const photo = getButton(recipientPage, 'Photo 1 of 1');
  await expect.poll(() => getImageSizes(photo)).toEqual([PORTRAIT_SIZE]);
});
