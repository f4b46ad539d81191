import type { Page } from '@playwright/test';
import { clickDialogButton } from './support/actions';
import {
  createTestChat,
  createTestComment,
  createTestPost,
  createTestResident,
} from './support/factories';
import { expect, test } from './support/fixtures';
import { longPressElement } from './support/gestures';
import { getButton, getComment, getMessage } from './support/locators';

const getReport = (page: Page, text: string) => page.getByRole('article').filter({ hasText: text });

test('the admin sees the snapshot of each reported item', async ({
  building,
  resident,
  openPage,
}) => {
  const reportedUser = await createTestResident(building, {
    displayName: 'Sam Seller',
    bio: 'Watch dealer',
  });
  const post = await createTestPost(resident, 'Lost keys');
  await createTestComment(reportedUser, post.id, 'Cheap watches');
  const chatPath = await createTestChat(reportedUser, resident, ['Private remark', 'Buy a watch']);
  const adminPage = await openPage(building.admin, '/building/reports');
  const reporterPage = await openPage(resident, `/posts/${post.id}`);

  await test.step('a comment report has its text', async () => {
    await getComment(reporterPage, 'Cheap watches').click();
    await clickDialogButton(reporterPage, 'Report');
    await clickDialogButton(reporterPage, 'Send report');
    await expect(getReport(adminPage, 'Reported comment')).toContainText('Cheap watches');
  });

  await test.step('a message report has no other message of the chat', async () => {
    await reporterPage.goto(chatPath);
    await longPressElement(getMessage(reporterPage, 'Buy a watch'));
    await clickDialogButton(reporterPage, 'Report');
    await clickDialogButton(reporterPage, 'Send report');
    await expect(getReport(adminPage, 'Reported message')).toContainText('Buy a watch');
    await expect(adminPage.getByText('Private remark')).toHaveCount(0);
  });

  await test.step('a neighbor report has their bio', async () => {
    await reporterPage.goto('/directory');
    await getButton(reporterPage, 'Sam Seller, 1A').click();
    await getButton(reporterPage, 'Report').click();
    await clickDialogButton(reporterPage, 'Send report');
    await expect(getReport(adminPage, 'Reported profile')).toContainText('Watch dealer');
  });
});
