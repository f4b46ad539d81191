import { clickDialogButton, sendMessage } from './support/actions';
import { createTestChat } from './support/factories';
import { expect, test } from './support/fixtures';
import { longPressElement, swipeElement } from './support/gestures';
import { getButton, getMessage } from './support/locators';

test('acceptance check 9: a blocked sender’s message is refused', async ({
  building,
  resident,
  openPage,
}) => {
  const chatPath = await createTestChat(resident, building.admin, ['Hello']);
  const senderPage = await openPage(resident, chatPath);
  const blockerPage = await openPage(building.admin, `/residents/${resident.id}`);
  await getButton(blockerPage, 'Block').click();
  await clickDialogButton(blockerPage, 'Block');
  await expect(getButton(blockerPage, 'Unblock')).toBeVisible();

  await sendMessage(senderPage, 'Are you there?');

  await expect(senderPage.getByText("Can't message this neighbor.")).toBeVisible();
  await expect(getMessage(senderPage, 'Are you there?')).toHaveAccessibleName(/Not sent$/);
});

test('a reply started by a swipe quotes the message', async ({ building, resident, openPage }) => {
  const chatPath = await createTestChat(building.admin, resident, ['Who has a ladder?']);
  const neighborPage = await openPage(building.admin, chatPath);
  const page = await openPage(resident, chatPath);

  await swipeElement(getMessage(page, 'Who has a ladder?'), { deltaX: 150 });
  await expect(getButton(page, 'Cancel reply')).toBeVisible();
  await sendMessage(page, 'I do');

  await expect(getMessage(neighborPage, 'I do')).toContainText('Who has a ladder?');
});

test('a message deleted for both leaves no quote', async ({ building, resident, openPage }) => {
  const chatPath = await createTestChat(resident, building.admin, ['Door code 4821']);
  const senderPage = await openPage(resident, chatPath);
  const recipientPage = await openPage(building.admin, chatPath);
  await longPressElement(getMessage(recipientPage, 'Door code 4821'));
  await clickDialogButton(recipientPage, 'Reply');
  await sendMessage(recipientPage, 'Thanks');
  await expect(getMessage(senderPage, 'Thanks')).toContainText('Door code 4821');

  await longPressElement(getMessage(senderPage, 'Door code 4821'));
  await clickDialogButton(senderPage, 'Delete for both');
  await expect(senderPage.getByText('Delete this message?')).toBeVisible();
  await clickDialogButton(senderPage, 'Delete for both');

  for (const page of [senderPage, recipientPage]) {
    await expect(getMessage(page, 'Thanks')).toContainText('Message deleted');
    await expect(page.getByText('Door code 4821')).toHaveCount(0);
  }
});
