import type { Page } from '@playwright/test';
import { clickDialogButton } from './support/actions';
import { sendRequest } from './support/api';
import { expect, test } from './support/fixtures';
import { getButton, getField, getHeading } from './support/locators';

async function editName(page: Page, displayName: string) {
  await getButton(page, /Edit profile$/).click();
  await getField(page, 'Name').fill(displayName);
}

async function signOut(page: Page) {
  await getButton(page, 'Sign out').click();
  await clickDialogButton(page, 'Sign out');
  await expect(getButton(page, 'Send link')).toBeVisible();
}

test('Settings shows a saved profile', async ({ resident, openPage }) => {
  const page = await openPage(resident, '/settings');
  await editName(page, 'Élodie Martin');

  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Élodie Martin/)).toBeVisible();
});

test('discarding an edit keeps the saved profile', async ({ resident, openPage }) => {
  const page = await openPage(resident, '/settings');
  await editName(page, 'Élodie Martin');
  await getButton(page, 'Back').click();

  await clickDialogButton(page, 'Discard');

  await expect(getButton(page, /^Test Resident/)).toBeVisible();
});

test('canceling the discard question keeps the typed text', async ({ resident, openPage }) => {
  const page = await openPage(resident, '/settings');
  await editName(page, 'Élodie Martin');
  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'Discard your changes?')).toBeVisible();

  await clickDialogButton(page, 'Cancel');

  await expect(getField(page, 'Name')).toHaveValue('Élodie Martin');
});

test('a signed-out user stays signed out after a restart', async ({ resident, openPage }) => {
  const page = await openPage(resident, '/settings');
  await signOut(page);

  await page.reload();

  await expect(getButton(page, 'Send link')).toBeVisible();
});

test('signing out revokes the session token', async ({ resident, openPage }) => {
  const page = await openPage(resident, '/settings');

  await signOut(page);

  const response = await sendRequest('GET', '/me', { session: resident.session });
  expect(response.status).toBe(401);
});

test('acceptance check 12: a deleted account is signed out and leaves Directory', async ({
  building,
  resident,
  openPage,
}) => {
  const neighborPage = await openPage(building.admin, '/directory');
  await expect(getButton(neighborPage, 'Test Resident, 1A')).toBeVisible();
  const page = await openPage(resident, '/settings');

  await getButton(page, 'Delete my account').click();
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete for good').click();

  await expect(getButton(page, 'Send link')).toBeVisible();
  await expect(getButton(neighborPage, 'Test Resident, 1A')).toHaveCount(0);
});
