import { expect, type Page } from '@playwright/test';
import { API_URL } from './addresses';
import { getOfflineBanner } from './locators';

export async function disconnectNetwork(page: Page) {
  await page.context().setOffline(true);
  await expect(getOfflineBanner(page)).toBeVisible();
}

export const reconnectNetwork = (page: Page) => page.context().setOffline(false);

/**
 * Restarts the app with the API unreachable. Unlike disconnectNetwork, it lets the bundle load.
 * Returns the function that makes the API reachable again.
 */
export async function reloadWithoutApi(page: Page) {
  let isReachable = false;
  await page.route(`${API_URL}/**`, (route) =>
    isReachable ? route.continue() : route.abort('internetdisconnected'),
  );
  await page.routeWebSocket(/socket\.io/, (socket) =>
    isReachable ? socket.connectToServer() : socket.close(),
  );
  await page.reload();
  return () => {
    isReachable = true;
  };
}

/** The app throttles its writes to storage, so a reload must wait for them. */
export async function waitUntilPersisted(page: Page, expectedTexts: string[]) {
  await page.waitForFunction((texts) => {
    const storedText = Object.values(localStorage).join();
    return texts.every((text) => storedText.includes(text));
  }, expectedTexts);
}
