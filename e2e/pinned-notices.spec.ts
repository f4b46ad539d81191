import { clickDialogButton } from './support/actions';
import { createTestPost } from './support/factories';
import { expect, test } from './support/fixtures';
import { readMails } from './support/inbox';
import { getButton, getPost } from './support/locators';

const NOTICE_TEXT = 'No water on Monday';

test('a resident sees a notice for as long as the admin pins it', async ({
  building,
  resident,
  openPage,
}) => {
  await createTestPost(building.admin, NOTICE_TEXT);
  const adminPage = await openPage(building.admin);
  const residentPage = await openPage(resident);
  await expect(getPost(residentPage, NOTICE_TEXT)).toBeVisible();
  const pinnedNotice = getButton(residentPage, `Pinned, ${NOTICE_TEXT}`);

  await test.step('the notice arrives live and by mail', async () => {
    await getButton(adminPage, 'Post options').click();
    await clickDialogButton(adminPage, 'Pin above the feed');
    await getButton(adminPage, /^Pin and send by email/).click();
    await expect(pinnedNotice).toBeInViewport({ ratio: 1 });
    await expect
      .poll(() => readMails(resident.email))
      .toContainEqual(expect.objectContaining({ text: expect.stringContaining(NOTICE_TEXT) }));
  });

  await test.step('unpinning removes it', async () => {
    await getButton(adminPage, 'Post options').click();
    await clickDialogButton(adminPage, 'Unpin');
    await expect(pinnedNotice).toBeHidden();
  });
});
