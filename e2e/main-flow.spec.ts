import {
  publishPost,
  readInviteCode,
  sendMessage,
  submitBuilding,
  submitEmail,
  submitInviteCode,
  submitProfile,
} from './support/actions';
import { createTestEmail } from './support/factories';
import { expect, test } from './support/fixtures';
import { getButton, getField, getHeading, getMessage, getPost, getTab } from './support/locators';

test('two new users sign in, share a building, post and chat', async ({ openPage }) => {
  const adminPage = await openPage(null);
  const residentPage = await openPage(null);

  await test.step('the admin signs in by link', async () => {
    const { linkPath } = await submitEmail(adminPage, createTestEmail());
    await adminPage.goto(linkPath);
    await submitProfile(adminPage, 'Camille Roux', '2A');
  });

  const inviteCode = await test.step('the admin creates a building', async () => {
    await submitBuilding(adminPage, 'Rue Test 12');
    const code = await readInviteCode(adminPage);
    await getButton(adminPage, 'Go to the feed').click();
    return code;
  });

  await test.step('the resident signs in by code', async () => {
    const { code } = await submitEmail(residentPage, createTestEmail());
    await getField(residentPage, '8-digit code').fill(code);
    await submitProfile(residentPage, 'Karim Benali', '2C');
  });

  await test.step('the resident asks to join', async () => {
    await submitInviteCode(residentPage, inviteCode);
    await expect(getHeading(residentPage, 'Waiting for approval')).toBeVisible();
    await expect(getTab(adminPage, 'Settings')).toHaveAccessibleName('Settings, 1 new');
  });

  await test.step('the admin approves the request', async () => {
    await getTab(adminPage, 'Settings').click();
    await getButton(adminPage, 'Members, 1 new').click();
    await getButton(adminPage, 'Approve, Karim Benali').click();
    await expect(getHeading(residentPage, 'Feed')).toBeVisible();
  });

  await test.step('a post arrives live', async () => {
    await getButton(adminPage, 'Back').click();
    await getTab(adminPage, 'Feed').click();
    await publishPost(adminPage, 'Welcome, Karim!');
    await expect(getPost(residentPage, 'Welcome, Karim!')).toBeVisible();
  });

  await test.step('a message is sent, and raises a badge', async () => {
    await getTab(residentPage, 'Directory').click();
    await getButton(residentPage, 'Camille Roux, 2A, Admin').click();
    await getButton(residentPage, 'Message').click();
    await sendMessage(residentPage, 'Hello');
    await expect(getMessage(residentPage, 'Hello')).toHaveAccessibleName(/Sent$/);
    await expect(getTab(adminPage, 'Conversations')).toHaveAccessibleName('Conversations, 1 new');
  });

  await test.step('opening the chat marks the message as read', async () => {
    await getTab(adminPage, 'Conversations').click();
    await getButton(adminPage, /^Karim Benali, 1 unread message, Hello/).click();
    await expect(getMessage(residentPage, 'Hello')).toHaveAccessibleName(/Read$/);
  });

  await test.step('a reply arrives live', async () => {
    await sendMessage(adminPage, 'Good evening');
    await expect(getMessage(residentPage, 'Good evening')).toBeInViewport();
  });

  await test.step('the badge is cleared', async () => {
    await getButton(adminPage, 'Back').click();
    await expect(getTab(adminPage, 'Conversations')).toHaveAccessibleName('Conversations');
  });
});
