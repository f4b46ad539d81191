import { expect, type Page } from '@playwright/test';
import { readSignInMail } from './inbox';
import { getButton, getField, getHeading, getRadio } from './locators';

/** Submits the sign-in form, and returns the mail that it sends. */
export async function submitEmail(page: Page, email: string) {
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send link').click();
  await expect(getHeading(page, 'Check your inbox')).toBeVisible();
  return readSignInMail(email);
}

export async function submitProfile(page: Page, displayName: string, apartmentLabel: string) {
  await getField(page, 'Name').fill(displayName);
  await getField(page, 'Apartment').fill(apartmentLabel);
  await getButton(page, 'Continue').click();
}

export async function submitBuilding(page: Page, name: string) {
  await getButton(page, /^Create a building/).click();
  await getField(page, 'Building name').fill(name);
  await getField(page, 'Address').fill('Lyon');
  await getButton(page, 'Create building').click();
}

export async function readInviteCode(page: Page) {
  const code = getButton(page, /^Copy invite code/).getByText(/^[A-Z\d ]+$/);
  return (await code.innerText()).replaceAll(' ', '');
}

export async function submitInviteCode(page: Page, inviteCode: string) {
  await getField(page, 'Invite code').fill(inviteCode);
  await getButton(page, 'Ask to join').click();
}

export async function publishPost(page: Page, text: string) {
  await getButton(page, 'New post').click();
  await getField(page, 'Post text').fill(text);
  await getButton(page, 'Publish').click();
}

export async function sendMessage(page: Page, text: string) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

export async function clickDialogButton(page: Page, name: string) {
  await getButton(page.getByRole('dialog'), name).click();
}

export async function openComposer(page: Page, kindLabel: string) {
  await getButton(page, 'New post').click();
  await getRadio(page.getByRole('radiogroup', { name: 'Kind of post' }), kindLabel).click();
}
