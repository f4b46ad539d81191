import {
  clickDialogButton,
  readInviteCode,
  submitBuilding,
  submitInviteCode,
} from './support/actions';
import { sendRequest } from './support/api';
import { createTestApplicant, createTestUser } from './support/factories';
import { expect, test } from './support/fixtures';
import { getButton, getHeading } from './support/locators';

test('acceptance check 2: a new building has an admin, a code and an empty feed', async ({
  openPage,
}) => {
  const page = await openPage(await createTestUser());

  await submitBuilding(page, 'Rue Test 12');

  await expect(page.getByText('You’re the admin of Rue Test 12.')).toBeVisible();
  expect(await readInviteCode(page)).toHaveLength(8);
  await getButton(page, 'Go to the feed').click();
  await expect(page.getByText('No posts yet — share something with your building.')).toBeVisible();
});

test('acceptance check 3: an approved applicant moves from Pending to Feed', async ({
  building,
  openPage,
}) => {
  const adminPage = await openPage(building.admin, '/building/members');
  const applicantPage = await openPage(await createTestUser());
  await submitInviteCode(applicantPage, building.inviteCode);
  await expect(getHeading(applicantPage, 'Waiting for approval')).toBeVisible();

  await getButton(adminPage, 'Approve, Test User').click();

  await expect(getHeading(applicantPage, 'Feed')).toBeVisible();
});

test('acceptance check 4: an applicant who opens Directory stays on Pending', async ({
  building,
  openPage,
}) => {
  const applicant = await createTestApplicant(building);

  const page = await openPage(applicant, '/directory');

  await expect(getHeading(page, 'Waiting for approval')).toBeVisible();
  await expect(page.getByText('Test Admin')).toHaveCount(0);
});

test('acceptance check 4: GET /directory returns 403 for an applicant', async ({ building }) => {
  const { session } = await createTestApplicant(building);

  const response = await sendRequest('GET', '/directory', { session });

  expect(response.status).toBe(403);
});

test('a rejected applicant returns to Join building with the reason', async ({
  building,
  openPage,
}) => {
  const applicantPage = await openPage(await createTestApplicant(building));
  const adminPage = await openPage(building.admin, '/building/members');
  await expect(getHeading(applicantPage, 'Waiting for approval')).toBeVisible();

  await getButton(adminPage, 'Reject, Test Applicant').click();
  await clickDialogButton(adminPage, 'Reject');

  await expect(getHeading(applicantPage, 'Join your building')).toBeVisible();
  await expect(
    applicantPage.getByText('Your request to join Rue Test 12 was declined.'),
  ).toBeVisible();
});

test('a canceled request disappears for the applicant and the admin', async ({
  building,
  openPage,
}) => {
  const applicantPage = await openPage(await createTestApplicant(building));
  const adminPage = await openPage(building.admin, '/building/members');
  await expect(getButton(adminPage, 'Approve, Test Applicant')).toBeVisible();

  await getButton(applicantPage, 'Cancel request').click();
  await clickDialogButton(applicantPage, 'Withdraw request');

  await expect(getHeading(applicantPage, 'Join your building')).toBeVisible();
  await expect(adminPage.getByText('Nobody is waiting')).toBeVisible();
});
