import type { Page } from '@playwright/test';
import { API_URL } from './support/addresses';
import { callApi, sendRequest } from './support/api';
import { createTestPost } from './support/factories';
import { expect, test } from './support/fixtures';
import { readMails } from './support/inbox';
import { getButton, getField, getHeading, getPost } from './support/locators';

const DELETION_URL = `${API_URL}/account/delete`;

/** Requests a deletion link for email, opens it, and returns it. */
async function openDeletionLink(page: Page, email: string) {
  await getField(page, 'Email address').fill(email);
  await getButton(page, 'Send me the link').click();
  await expect(getHeading(page, 'Check your inbox')).toBeVisible();
  const [mail] = await readMails(email);
  if (!mail?.link?.startsWith(DELETION_URL)) {
    throw new Error(`The newest mail to ${email} has no link under ${DELETION_URL}`);
  }
  await page.goto(mail.link);
  return mail.link;
}

async function confirmDeletion(page: Page) {
  await getButton(page, 'Delete my account').click();
  await expect(getHeading(page, 'Your account is deleted')).toBeVisible();
}

test('opening the mailed link deletes nothing', async ({ resident, openPage }) => {
  const page = await openPage(null, DELETION_URL);

  await openDeletionLink(page, resident.email);

  const response = await sendRequest('GET', '/me', { session: resident.session });
  expect(response.status).toBe(200);
});

test('confirming deletes the account and keeps its posts as "Deleted user"', async ({
  building,
  resident,
  openPage,
}) => {
  await createTestPost(resident, 'Garden party');
  const page = await openPage(null, DELETION_URL);
  await openDeletionLink(page, resident.email);

  await confirmDeletion(page);

  const neighborPage = await openPage(building.admin);
  await expect(getPost(neighborPage, 'Garden party')).toContainText('Deleted user');
});

test('"Also delete everything I wrote" deletes the posts too', async ({
  building,
  resident,
  openPage,
}) => {
  await createTestPost(resident, 'Garden party');
  const page = await openPage(null, DELETION_URL);
  await openDeletionLink(page, resident.email);

  await page.getByRole('checkbox', { name: 'Also delete everything I wrote' }).check();
  await confirmDeletion(page);

  const feed = await callApi<object>('GET', '/feed', { session: building.admin.session });
  expect(feed).toMatchObject({ items: [] });
});

test('a used link shows an error page', async ({ resident, openPage, allowedConsoleErrors }) => {
  allowedConsoleErrors.push(/status of 410/);
  const page = await openPage(null, DELETION_URL);
  const link = await openDeletionLink(page, resident.email);
  await confirmDeletion(page);

  await page.goto(link);

  await expect(getHeading(page, 'This link is no longer valid')).toBeVisible();
});
