import { createNumberedTexts, createTestPost } from './support/factories';
import { expect, test } from './support/fixtures';
import { getButton, getPost } from './support/locators';
import { measureTop, pausePagingRequests, scrollUntilVisible } from './support/scrolling';

test.describe('a feed of 25 posts', () => {
  test.beforeEach(async ({ building }) => {
    for (const text of createNumberedTexts('Post', 25)) await createTestPost(building.admin, text);
  });

  test('loads the next page after the newest 20 posts', async ({ resident, openPage }) => {
    const page = await openPage(resident);
    const resumeRequests = await pausePagingRequests(page);
    await scrollUntilVisible(getPost(page, 'Post 6'), 'down');
    await expect(getPost(page, 'Post 5')).toHaveCount(0);

    resumeRequests();
    await scrollUntilVisible(getPost(page, 'Post 1'), 'down');

    await expect(getPost(page, 'Post 1')).toBeInViewport();
  });

  test('shows "New posts" and moves nothing while scrolled down', async ({
    building,
    resident,
    openPage,
  }) => {
    const page = await openPage(resident);
    const visiblePost = getPost(page, 'Post 15');
    await scrollUntilVisible(visiblePost, 'down');
    const expectedTop = await measureTop(visiblePost);

    await createTestPost(building.admin, 'Newest post');

    await expect(getButton(page, 'New posts')).toBeVisible();
    expect(await measureTop(visiblePost)).toBeCloseTo(expectedTop, 0);
  });

  test('scrolls to the newest post from "New posts"', async ({ building, resident, openPage }) => {
    const page = await openPage(resident);
    await scrollUntilVisible(getPost(page, 'Post 15'), 'down');
    await createTestPost(building.admin, 'Newest post');

    await getButton(page, 'New posts').click();

    await expect(getPost(page, 'Newest post')).toBeInViewport();
    await expect(getButton(page, 'New posts')).toBeHidden();
  });
});
