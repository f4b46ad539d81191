import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getRadio } from './support/locators';

async function chooseGerman(page: Page) {
  await getButton(page, 'Language').click();
  await getRadio(page, 'Deutsch').click();
  await expect(getHeading(page, 'Sprache')).toBeVisible();
}

test('a chosen language applies to a screen that is already open', async ({
  resident,
  openPage,
}) => {
  const page = await openPage(resident, '/settings');
  await chooseGerman(page);

  await getButton(page, 'Zurück').click();

  await expect(getHeading(page, 'Einstellungen')).toBeVisible();
});

test('a chosen language persists across a restart', async ({ resident, openPage }) => {
  const page = await openPage(resident, '/settings');
  await chooseGerman(page);

  await page.goto('/settings');

  await expect(getHeading(page, 'Einstellungen')).toBeVisible();
});

test('"Same as the phone" restores the system language', async ({ resident, openPage }) => {
  const page = await openPage(resident, '/settings');
  await chooseGerman(page);

  await getRadio(page, 'Wie auf dem Handy').click();

  await expect(getHeading(page, 'Language')).toBeVisible();
});

test('an unsupported system language falls back to English', async ({ openPage }) => {
  const page = await openPage(null, '/', { locale: 'it-IT' });

  await expect(getButton(page, 'Send link')).toBeVisible();
});
