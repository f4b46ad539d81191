import { clickDialogButton } from './support/actions';
import { createTestPost } from './support/factories';
import { expect, test } from './support/fixtures';
import { getButton, getComment, getField } from './support/locators';

test('a neighbor comments and thanks until the author closes comments', async ({
  building,
  resident,
  openPage,
}) => {
  const post = await createTestPost(resident, 'I fixed the gate');
  const authorPage = await openPage(resident, `/posts/${post.id}`);
  await expect(authorPage.getByText('No comments yet.')).toBeVisible();
  const neighborPage = await openPage(building.admin);

  await test.step('a comment arrives live', async () => {
    await getButton(neighborPage, 'Comment').click();
    await getField(neighborPage, 'Write a comment').fill('Well done');
    await getButton(neighborPage, 'Send').click();
    await expect(getComment(authorPage, 'Well done')).toContainText('Test Admin');
    await expect(getButton(authorPage, '1 comment')).toBeVisible();
    await expect(getComment(neighborPage, 'Well done')).toHaveCount(1);
  });

  await test.step('a reaction arrives live', async () => {
    await neighborPage.getByRole('checkbox', { name: 'Thanks' }).click();
    await expect(neighborPage.getByRole('checkbox', { name: '1 thanks' })).toBeChecked();
    await expect(authorPage.getByRole('checkbox', { name: '1 thanks' })).not.toBeChecked();
  });

  await test.step('closing comments removes the neighbor’s input', async () => {
    await getButton(authorPage, 'Post options').click();
    await clickDialogButton(authorPage, 'Close comments');
    await expect(neighborPage.getByText('Comments are closed.')).toBeVisible();
    await expect(getField(neighborPage, 'Write a comment')).toBeHidden();
  });
});
