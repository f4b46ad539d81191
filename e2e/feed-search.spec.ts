import dayjs from 'dayjs';
import { publishPost } from './support/actions';
import { createTestPostOfKind } from './support/factories';
import { expect, test } from './support/fixtures';
import { getButton, getField, getPost, getRadio } from './support/locators';

const createEventContent = (title: string, dayOffset: number) => ({
  event: { title, startsAt: dayjs().add(dayOffset, 'day').toISOString() },
});

test('filters and search find a neighbor’s posts', async ({ building, resident, openPage }) => {
  await createTestPostOfKind(resident, 'event', createEventContent('Brunch', 3));
  await createTestPostOfKind(resident, 'event', createEventContent('Yard sale', 9));
  await createTestPostOfKind(resident, 'helpOffer', { text: 'A drill to lend' });
  await createTestPostOfKind(resident, 'poll', {
    text: 'A bike rack?',
    poll: { options: ['Yes', 'No'] },
  });
  const authorPage = await openPage(resident);
  await publishPost(authorPage, 'The café has reopened');
  await expect(getPost(authorPage, 'The café has reopened')).toBeVisible();
  const readerPage = await openPage(building.admin);
  const posts = readerPage.getByRole('article');

  await test.step('Events lists the next event first', async () => {
    await getRadio(readerPage, 'Events').click();
    await expect(posts).toHaveText([/Brunch/, /Yard sale/]);
  });

  await test.step('Help lists only help posts', async () => {
    await getRadio(readerPage, 'Help').click();
    await expect(posts).toHaveText([/A drill to lend/]);
  });

  await test.step('Polls lists only polls', async () => {
    await getRadio(readerPage, 'Polls').click();
    await expect(posts).toHaveText([/A bike rack/]);
  });

  await test.step('search ignores case and accents', async () => {
    await getButton(readerPage, 'Search the feed').click();
    await getField(readerPage, 'Words to look for').fill('CAFE');
    await expect(posts).toHaveText([/The café has reopened/]);
  });
});
