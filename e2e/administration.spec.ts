import { clickDialogButton, readInviteCode, submitInviteCode } from './support/actions';
import {
  createTestPost,
  createTestResident,
  createTestUser,
  promoteResident,
} from './support/factories';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getPost } from './support/locators';

test('acceptance check 10: a removed resident loses the feed and shows as "Former resident"', async ({
  building,
  resident,
  openPage,
}) => {
  await createTestPost(resident, 'Sofa to give away');
  const residentPage = await openPage(resident);
  await expect(getPost(residentPage, 'Sofa to give away')).toBeVisible();
  const adminPage = await openPage(building.admin);
  await getButton(adminPage, /^Test Resident/).click();

  await getButton(adminPage, 'Remove from building').click();
  await clickDialogButton(adminPage, 'Remove from building');

  await expect(getHeading(residentPage, 'Join your building')).toBeVisible();
  await expect(residentPage.getByText('Sofa to give away')).toHaveCount(0);
  await expect(getPost(adminPage, 'Sofa to give away')).toContainText('Former resident');
});

test('a promoted resident gains the admin screens', async ({ building, resident, openPage }) => {
  const residentPage = await openPage(resident, '/settings');
  await expect(getHeading(residentPage, 'Settings')).toBeVisible();
  const adminPage = await openPage(building.admin, `/residents/${resident.id}`);

  await getButton(adminPage, 'Make admin').click();
  await clickDialogButton(adminPage, 'Make admin');

  await expect(getButton(residentPage, 'Building settings')).toBeVisible();
});

test('an admin who steps down loses the admin screens', async ({
  building,
  resident,
  openPage,
}) => {
  await promoteResident(building.admin, resident.membershipId);
  const page = await openPage(building.admin, '/settings');
  await getButton(page, 'Building settings').click();

  await getButton(page, 'Step down as admin').click();
  await clickDialogButton(page, 'Step down as admin');

  await expect(getHeading(page, 'Settings')).toBeVisible();
  await expect(getButton(page, 'Building settings')).toHaveCount(0);
});

test('a new invite code replaces the old one', async ({
  building,
  openPage,
  allowedConsoleErrors,
}) => {
  allowedConsoleErrors.push(/status of 404/);
  const applicantPage = await openPage(await createTestUser());
  const adminPage = await openPage(building.admin, '/building/settings');

  await getButton(adminPage, 'New code').click();
  await clickDialogButton(adminPage, 'Replace code');

  await expect.poll(() => readInviteCode(adminPage)).not.toBe(building.inviteCode);
  await submitInviteCode(applicantPage, building.inviteCode);
  await expect(applicantPage.getByText('No building has this code.')).toBeVisible();
  await submitInviteCode(applicantPage, await readInviteCode(adminPage));
  await expect(getHeading(applicantPage, 'Waiting for approval')).toBeVisible();
});

test('the longest-standing resident becomes admin when the last admin leaves', async ({
  building,
  resident,
  openPage,
}) => {
  await createTestResident(building, { displayName: 'Newer Resident' });
  const residentPage = await openPage(resident, '/directory');
  await expect(getButton(residentPage, 'Test Admin, 1A, Admin')).toBeVisible();
  const adminPage = await openPage(building.admin, '/settings');

  await getButton(adminPage, 'Leave building').click();
  await clickDialogButton(adminPage, 'Leave building');

  await expect(getHeading(adminPage, 'Join your building')).toBeVisible();
  await expect(getButton(residentPage, 'Test Resident (you), 1A, Admin')).toBeVisible();
  await expect(getButton(residentPage, 'Newer Resident, 1A')).toBeVisible();
});
