import { clickDialogButton } from './support/actions';
import { createTestPost, createTestResident } from './support/factories';
import { expect, test } from './support/fixtures';
import { getButton, getField, getPost } from './support/locators';

test('an edit appears in a neighbor’s open feed', async ({ building, resident, openPage }) => {
  const post = await createTestPost(resident, 'Party on Friday');
  const neighborPage = await openPage(building.admin);
  await expect(getPost(neighborPage, 'Party on Friday')).toBeVisible();
  const authorPage = await openPage(resident, `/posts/${post.id}`);

  await getButton(authorPage, 'Post options').click();
  await clickDialogButton(authorPage, 'Edit post');
  await getField(authorPage, 'Post text').fill('Party on Saturday');
  await getButton(authorPage, 'Save').click();

  await expect(getPost(neighborPage, 'Party on Saturday')).toContainText('Edited');
});

test('a reported post disappears when the admin deletes it', async ({
  building,
  resident,
  openPage,
}) => {
  await createTestPost(await createTestResident(building), 'Cheap watches');
  const adminPage = await openPage(building.admin, '/building/reports');
  const reporterPage = await openPage(resident);
  await getButton(reporterPage, 'Post options').click();
  await clickDialogButton(reporterPage, 'Report');
  await getField(reporterPage, 'What’s wrong? (optional)').fill('Spam');
  await clickDialogButton(reporterPage, 'Send report');
  await expect(getPost(adminPage, 'Cheap watches')).toContainText('Spam');

  await getButton(adminPage, 'Delete').click();
  await clickDialogButton(adminPage, 'Delete');

  await expect(adminPage.getByText('All quiet in the building.')).toBeVisible();
  await expect(reporterPage.getByText('No posts yet')).toBeVisible();
});
