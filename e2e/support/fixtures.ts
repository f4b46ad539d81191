/* eslint-disable no-empty-pattern -- Playwright reads the dependencies of a fixture from this pattern. */
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { APP_URL } from './addresses';
import {
  createTestBuilding,
  createTestResident,
  type TestBuilding,
  type TestUser,
} from './factories';
import { getButton } from './locators';

interface Fixtures {
  /** A building of this test alone, whose admin is "Test Admin". */
  building: TestBuilding;
  /** "Test Resident", an approved resident of building. */
  resident: TestUser & { membershipId: string };
  /** Patterns of the console errors that the test causes on purpose. Any other error fails it. */
  allowedConsoleErrors: RegExp[];
  /** Whether pages close each in-app notification banner, which covers the top of the screen. */
  shouldDismissBanners: boolean;
  /** Opens path in a new browser context, signed in as user unless user is null. */
  openPage: (
    user: TestUser | null,
    path?: string,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
}

/** Holds session where browserAdapters.secureStorage reads it. */
function createStorageState({ session }: TestUser) {
  const localStorage = [{ name: 'palier.session', value: JSON.stringify(session) }];
  return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
}

function addBannerHandler(page: Page) {
  return page.addLocatorHandler(
    getButton(page, /^(Dismiss notification|Fermer la notification)$/),
    // Unlike click, evaluateAll does not wait for a banner that has closed by its own timeout.
    (locator) => locator.evaluateAll((buttons: HTMLElement[]) => buttons[0]?.click()),
    { noWaitAfter: true },
  );
}

export const test = baseTest.extend<Fixtures>({
  building: async ({}, provideFixture) => provideFixture(await createTestBuilding()),
  resident: async ({ building }, provideFixture) =>
    provideFixture(await createTestResident(building)),
  allowedConsoleErrors: ({}, provideFixture) => provideFixture([]),
  shouldDismissBanners: [true, { option: true }],

  openPage: async ({ browser, allowedConsoleErrors, shouldDismissBanners }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await provideFixture(async (user, path = '/', options = {}) => {
      const context = await browser.newContext({
        ...options,
        ...(user && { storageState: createStorageState(user) }),
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const isAllowed = allowedConsoleErrors.some((pattern) => pattern.test(message.text()));
        if (message.type() === 'error' && !isAllowed) {
          errors.push(`${message.text()} (${message.location().url})`);
        }
      });
      if (shouldDismissBanners) await addBannerHandler(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'page errors and unexpected console errors').toEqual([]);
  },
});

export { expect };
