import { clickDialogButton, submitEmail, submitProfile } from './support/actions';
import { API_URL } from './support/addresses';
import { createTestEmail } from './support/factories';
import { expect, test } from './support/fixtures';
import { getButton, getField, getHeading } from './support/locators';
import { decodeQrCode } from './support/qr-code';

const A4_VIEWPORT = { width: 794, height: 1123 };

test('the poster’s QR code leads a new user to Pending', async ({ building, openPage }) => {
  const { admin, inviteCode } = building;
  const expectedCode = `${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`;
  const adminPage = await openPage(admin, '/building/invite');

  const inviteUrl = await test.step('the admin prints the poster', async () => {
    await getButton(adminPage, 'Poster').click();
    const popupEvent = adminPage.waitForEvent('popup');
    await clickDialogButton(adminPage, 'Print');
    const posterPage = await popupEvent;
    await posterPage.setViewportSize(A4_VIEWPORT);
    await expect(getHeading(posterPage, 'Rue Test 12')).toBeVisible();
    return decodeQrCode(await posterPage.screenshot());
  });
  expect(inviteUrl).toBe(`${API_URL}/invite/${inviteCode}`);
  const applicantPage = await openPage(null, inviteUrl);

  await test.step('the invite page shows the code and links to the app', async () => {
    await expect(applicantPage.getByText(expectedCode)).toBeVisible();
    const appLink = await applicantPage
      .getByRole('link', { name: /^Open/ })
      .evaluate((link: HTMLAnchorElement) => link.href);
    // A browser cannot open an Expo Go link, so the preview opens the route that follows "/--".
    await applicantPage.goto(appLink.replace(/^exp:.*\/--/, ''));
    await expect(getHeading(applicantPage, 'You’re invited')).toBeVisible();
    await getButton(applicantPage, 'Continue').click();
  });

  await test.step('the code persists through sign-in and Profile setup', async () => {
    const { linkPath } = await submitEmail(applicantPage, createTestEmail());
    await applicantPage.goto(linkPath);
    await submitProfile(applicantPage, 'Karim Benali', '2C');
    await expect(getField(applicantPage, 'Invite code')).toHaveValue(expectedCode);
  });

  await test.step('the request waits for the admin’s approval', async () => {
    await getButton(applicantPage, 'Ask to join').click();
    await expect(getHeading(applicantPage, 'Waiting for approval')).toBeVisible();
    await adminPage.goto('/building/members');
    await expect(getButton(adminPage, 'Approve, Karim Benali')).toBeVisible();
  });
});
