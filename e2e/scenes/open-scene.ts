import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { i18n } from '@/i18n/i18n';
import type { Preferences } from '@/state/preferences-store';
import { API_URL } from '../support/addresses';
import type { TestUser } from '../support/factories';
import { test as baseTest, expect } from '../support/fixtures';
import { disconnectNetwork } from '../support/network';
import { getSceneData, type SceneData } from './scene-data';

export type Step = (page: Page, t: TFunction) => Promise<unknown>;

/** A screen in one state. Scenes share their data, so steps must not change it. */
export interface Scene {
  path: string | ((data: SceneData) => string);
  /** Defaults to the admin of the demo building. */
  getUser?: (data: SceneData) => TestUser | null;
  /** The initial state of persisted stores, by store name. */
  stores?: Record<string, object>;
  network?: 'loading' | 'error' | 'offline';
  steps?: Step[];
}

/** The app needs these paths to get past the launch screen. */
const LAUNCH_PATHS = ['/me', '/health'];

const isContentUrl = (url: URL) => url.origin === API_URL && !LAUNCH_PATHS.includes(url.pathname);

/** Waits until the images have loaded and two samples of the DOM are equal. */
export async function waitUntilStable(page: Page) {
  let html = '';
  await expect(async () => {
    const previousHtml = html;
    html = await page.locator('#root').innerHTML();
    expect(html === previousHtml).toBe(true);
  }).toPass({ intervals: [150] });
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
}

async function waitForContent(page: Page, { network }: Scene) {
  await expect(page.getByRole('button').or(page.getByRole('tab')).first()).toBeVisible();
  const progressBars = page.getByRole('progressbar');
  if (network === 'loading') await expect(progressBars.first()).toBeVisible();
  else await expect(progressBars).toHaveCount(0);
  await waitUntilStable(page);
}

function writeStores(stores: Record<string, object>) {
  for (const [name, state] of Object.entries(stores)) {
    localStorage.setItem(`palier.${name}`, JSON.stringify({ state, version: 0 }));
  }
}

export interface SceneOptions {
  preferences: Partial<Preferences>;
}

export const test = baseTest.extend<SceneOptions & { openScene: (scene: Scene) => Promise<Page> }>({
  preferences: [{}, { option: true }],

  openScene: ({ openPage, preferences, allowedConsoleErrors }, provideFixture) =>
    provideFixture(async (scene) => {
      const { path, getUser = ({ demo }) => demo.admin, stores, network, steps = [] } = scene;
      const data = getSceneData();
      allowedConsoleErrors.push(/Failed to load resource|WebSocket connection/);

      const page = await openPage(getUser(data), 'about:blank');
      await page.addInitScript(writeStores, { preferences, ...stores });
      if (network === 'loading') await page.route(isContentUrl, () => {});
      if (network === 'error') await page.route(isContentUrl, (route) => route.abort());
      await page.goto(typeof path === 'string' ? path : path(data));
      await waitForContent(page, scene);

      if (network === 'offline') await disconnectNetwork(page);
      for (const runStep of steps) {
        await runStep(page, i18n.getFixedT(preferences.language ?? 'en'));
        await waitForContent(page, scene);
      }
      return page;
    }),
});
