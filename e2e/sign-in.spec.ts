import { submitEmail } from './support/actions';
import { createTestEmail, createTestUser } from './support/factories';
import { expect, test } from './support/fixtures';
import { readSignInMail } from './support/inbox';
import { getButton, getHeading } from './support/locators';

test('acceptance check 1: the sign-in link opens Profile setup', async ({ openPage }) => {
  const page = await openPage(null);
  const { linkPath } = await submitEmail(page, createTestEmail());

  await page.goto(linkPath);

  await expect(getHeading(page, 'Introduce yourself')).toBeVisible();
});

test('a used link shows an error and a resend button', async ({
  openPage,
  allowedConsoleErrors,
}) => {
  allowedConsoleErrors.push(/status of 410/);
  const user = await createTestUser();
  const usedMail = await readSignInMail(user.email);

  const page = await openPage(null, usedMail.linkPath);

  await expect(page.getByText('This link has expired or was already used')).toBeVisible();
  await expect(getButton(page, 'Resend link')).toBeEnabled();
});
