import { openComposer } from './support/actions';
import { expect, test } from './support/fixtures';
import { getButton, getField, getRadio } from './support/locators';

test('a poll counts one changeable vote per resident', async ({ building, resident, openPage }) => {
  const authorPage = await openPage(building.admin);
  const neighborPage = await openPage(resident);
  await openComposer(authorPage, 'Poll');
  await getField(authorPage, 'Post text').fill('Which color for the door?');
  await getField(authorPage, 'Option 1').fill('Blue');
  await getField(authorPage, 'Option 2').fill('Green');
  await getButton(authorPage, 'Publish').click();

  await test.step('each user sees the other’s vote in the result', async () => {
    await getRadio(authorPage, 'Blue, 0 votes').click();
    await getRadio(neighborPage, 'Green, 0 votes').click();
    await expect(getRadio(authorPage, 'Green, 1 vote')).toContainText('50%');
    await expect(getRadio(neighborPage, 'Blue, 1 vote')).toContainText('50%');
  });

  await test.step('a second vote replaces the first', async () => {
    await getRadio(neighborPage, 'Blue, 1 vote').click();
    await expect(getRadio(neighborPage, 'Blue, 2 votes')).toBeChecked();
    await expect(getRadio(authorPage, 'Blue, 2 votes')).toContainText('100%');
  });
});
