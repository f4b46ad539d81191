import type { Page } from '@playwright/test';

interface SystemNotification {
  title: string;
  body?: string;
}

/** The server pushes to a session only after the app has connected and registered its token. */
export async function waitForPushRegistration(page: Page) {
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.includes('/push-token')),
  );
}

/** Grants the permission. Returns the function that lists the notifications shown since. */
export async function recordSystemNotifications(page: Page) {
  await page.context().grantPermissions(['notifications']);
  const notificationsHandle = await page.evaluateHandle(() => {
    const notifications: SystemNotification[] = [];
    window.Notification = class extends Notification {
      constructor(title: string, options?: NotificationOptions) {
        super(title, options);
        notifications.push({ title, body: options?.body });
      }
    };
    return notifications;
  });
  return () => notificationsHandle.jsonValue();
}

/** In a browser, AppState follows document.visibilityState, which Playwright keeps "visible". */
export function setAppState(page: Page, appState: 'active' | 'background') {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    appState === 'active' ? 'visible' : 'hidden',
  );
}
