import { createNumberedTexts, createTestChat, type TestUser } from './support/factories';
import { expect, test } from './support/fixtures';
import { measureBounds } from './support/gestures';
import { getHeading, getMessage } from './support/locators';
import { measureTop, pausePagingRequests, scrollUntilVisible } from './support/scrolling';

/** Sends "Message 1" to "Message 70", and returns the path of the chat. */
const createLongChat = (sender: TestUser, recipient: TestUser) =>
  createTestChat(sender, recipient, createNumberedTexts('Message', 70));

test('the day divider of a short chat is directly above the first message', async ({
  building,
  resident,
  openPage,
}) => {
  const chatPath = await createTestChat(resident, building.admin, ['Hello']);

  const page = await openPage(resident, chatPath);

  const messageTop = await measureTop(getMessage(page, 'Hello'));
  const dividerBounds = await measureBounds(getHeading(page, 'Today'));
  expect(dividerBounds.bottom).toBeCloseTo(messageTop, 0);
});

test.describe('a chat of 70 messages', () => {
  test('opens at the newest message', async ({ building, resident, openPage }) => {
    const chatPath = await createLongChat(resident, building.admin);

    const page = await openPage(resident, chatPath);

    await expect(getMessage(page, 'Message 70')).toBeInViewport();
  });

  test('loads the messages before the newest 50 with no jump', async ({
    building,
    resident,
    openPage,
  }) => {
    const page = await openPage(resident, await createLongChat(resident, building.admin));
    const resumeRequests = await pausePagingRequests(page);
    const oldestLoadedMessage = getMessage(page, 'Message 21');
    await scrollUntilVisible(oldestLoadedMessage, 'up');
    const expectedTop = await measureTop(oldestLoadedMessage);
    await expect(getMessage(page, 'Message 20')).toHaveCount(0);

    resumeRequests();

    await expect(getMessage(page, 'Message 20')).toBeVisible();
    expect(await measureTop(oldestLoadedMessage)).toBeCloseTo(expectedTop, 0);
  });
});
