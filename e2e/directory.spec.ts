import { createTestResident } from './support/factories';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';

test('acceptance check 11: part of an apartment label lists only its residents', async ({
  building,
  openPage,
}) => {
  for (const apartmentLabel of ['1B', '2A', '2B', '3A', '3B', '4A', '4B', '5A', '5B']) {
    await createTestResident(building, { apartmentLabel });
  }
  const page = await openPage(building.admin, '/directory');
  const residentRows = getButton(page, /^Test (Admin|Resident)/);
  await expect(residentRows).toHaveCount(10);

  await getField(page, 'Name or apartment').fill('3');

  await expect(residentRows).toHaveCount(2);
  await expect(getButton(page, 'Test Resident, 3A')).toBeVisible();
  await expect(getButton(page, 'Test Resident, 3B')).toBeVisible();
});
