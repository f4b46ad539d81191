import { sendMessage, submitInviteCode } from './support/actions';
import { INBOX_URL } from './support/addresses';
import {
  createTestApplicant,
  createTestChat,
  createTestConversation,
  createTestUser,
} from './support/factories';
import { expect, test } from './support/fixtures';
import { readPushes } from './support/inbox';
import { getButton, getHeading, getMessage, getTab } from './support/locators';
import {
  recordSystemNotifications,
  setAppState,
  waitForPushRegistration,
} from './support/notifications';

test.use({ shouldDismissBanners: false });

test('acceptance check 3: a join request is pushed to the admin', async ({
  building,
  openPage,
}) => {
  const adminPage = await openPage(building.admin);
  const applicantPage = await openPage(await createTestUser());
  await waitForPushRegistration(adminPage);

  await submitInviteCode(applicantPage, building.inviteCode);

  await expect(getButton(adminPage, 'Test User, Asks to join your building.')).toBeVisible();
  expect(await readPushes(building.admin.id, 'joinRequest')).toMatchObject([
    { subject: 'Test User' },
  ]);
});

test('acceptance check 3: an approved applicant gets a push and lands on Feed', async ({
  building,
  openPage,
}) => {
  const applicant = await createTestApplicant(building);
  const applicantPage = await openPage(applicant);
  const adminPage = await openPage(building.admin, '/building/members');
  await waitForPushRegistration(applicantPage);

  await getButton(adminPage, 'Approve, Test Applicant').click();

  await expect(
    getButton(applicantPage, 'Rue Test 12, Your request was approved. Welcome!'),
  ).toBeVisible();
  await expect(getHeading(applicantPage, 'Feed')).toBeVisible();
  expect(await readPushes(applicant.id, 'approved')).toMatchObject([{ subject: 'Rue Test 12' }]);
});

test('acceptance check 7: a message is pushed to an app in the background', async ({
  building,
  resident,
  openPage,
}) => {
  const conversationId = await createTestConversation(building.admin, resident);
  const recipientPage = await openPage(resident);
  const senderPage = await openPage(building.admin, `/chats/${conversationId}`);
  const listNotifications = await recordSystemNotifications(recipientPage);
  await waitForPushRegistration(recipientPage);
  await setAppState(recipientPage, 'background');

  await sendMessage(senderPage, 'Hello');

  await expect.poll(listNotifications).toEqual([{ title: 'Test Admin', body: 'Hello' }]);
  expect(await readPushes(resident.id, 'message')).toMatchObject([
    { subject: 'Test Admin', preview: 'Hello', targetId: conversationId },
  ]);
});

test('acceptance check 7: a message received in the background has a badge until read', async ({
  building,
  resident,
  openPage,
}) => {
  const page = await openPage(resident, '/conversations');
  await waitForPushRegistration(page);
  await setAppState(page, 'background');
  await createTestChat(building.admin, resident, ['Hello']);
  await expect(page).toHaveTitle('(1) Palier');
  await setAppState(page, 'active');
  await expect(getTab(page, 'Conversations')).toContainText('1');

  await getButton(page, /1 unread message/).click();

  await expect(getMessage(page, 'Hello')).toBeVisible();
  await expect(page).toHaveTitle('Palier');
  await page.goBack();
  await expect(getTab(page, 'Conversations')).not.toContainText('1');
});

test('a tap on the banner of a message opens its chat', async ({
  building,
  resident,
  openPage,
}) => {
  const page = await openPage(resident);
  await waitForPushRegistration(page);
  await createTestChat(building.admin, resident, ['Hello']);

  await getButton(page, 'Test Admin, Hello').click();

  await expect(getMessage(page, 'Hello')).toBeVisible();
});

test('the dev inbox lists a recorded push', async ({ building, resident, openPage }) => {
  await createTestChat(building.admin, resident, ['<b>Hello</b>']);
  await expect.poll(() => readPushes(resident.id, 'message')).toHaveLength(1);

  const page = await openPage(null, INBOX_URL);

  const newestPush = page.getByRole('article').filter({ hasText: resident.id }).first();
  await expect(newestPush).toContainText('<b>Hello</b>');
});
