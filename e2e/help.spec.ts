import { openComposer, sendMessage } from './support/actions';
import { expect, test } from './support/fixtures';
import { getButton, getField, getPost, getTab } from './support/locators';

test('a help request is answered by chat, then resolved', async ({
  building,
  resident,
  openPage,
}) => {
  const authorPage = await openPage(resident);
  const neighborPage = await openPage(building.admin);
  const helpRequest = getPost(neighborPage, 'Who has a ladder?');

  await test.step('the request arrives live', async () => {
    await openComposer(authorPage, 'Help');
    await getField(authorPage, 'Post text').fill('Who has a ladder?');
    await getButton(authorPage, 'Publish').click();
    await expect(helpRequest).toContainText('Help needed');
  });

  await test.step('its button opens the chat with the author', async () => {
    await getButton(helpRequest, 'Offer help').click();
    await sendMessage(neighborPage, 'Take mine');
    await getTab(authorPage, 'Conversations').click();
    await expect(getButton(authorPage, /^Test Admin, 1 unread message, Take mine/)).toBeVisible();
  });

  await test.step('resolving it removes the button', async () => {
    await getButton(neighborPage, 'Back').click();
    await getTab(authorPage, 'Feed').click();
    await getButton(authorPage, 'Mark as resolved').click();
    await expect(helpRequest).toContainText('Resolved');
    await expect(getButton(helpRequest, 'Offer help')).toBeHidden();
  });
});
