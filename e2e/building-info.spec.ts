import { expect, test } from './support/fixtures';
import { getButton, getField, getOfflineBanner } from './support/locators';
import { reloadWithoutApi, waitUntilPersisted } from './support/network';

test('a resident reads the admin’s info entry, online and offline', async ({
  building,
  resident,
  openPage,
  allowedConsoleErrors,
}) => {
  allowedConsoleErrors.push(/net::ERR_INTERNET_DISCONNECTED/);
  const adminPage = await openPage(building.admin, '/building/info');
  const residentPage = await openPage(resident, '/directory');
  await getButton(residentPage, 'Building info').click();
  await expect(residentPage.getByText('Nothing here yet')).toBeVisible();
  const entry = residentPage.getByRole('article').filter({ hasText: 'Caretaker' });

  await test.step('the entry arrives live, with its links', async () => {
    await getButton(adminPage, 'Add the first entry').click();
    await getField(adminPage, 'Title').fill('Caretaker');
    await getField(adminPage, 'Text').fill('Call 01 99 00 12 34 or see example.org');
    await getButton(adminPage, 'Save').click();
    await expect(entry.getByRole('link')).toHaveText(['01 99 00 12 34', 'example.org']);
  });

  await test.step('the entry is readable after an offline restart', async () => {
    await waitUntilPersisted(residentPage, ['Caretaker']);
    await reloadWithoutApi(residentPage);
    await expect(getOfflineBanner(residentPage)).toBeVisible();
    await expect(entry).toContainText('01 99 00 12 34');
  });
});
