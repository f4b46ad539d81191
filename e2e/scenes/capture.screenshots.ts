import type { Page } from '@playwright/test';
import path from 'node:path';
import { test, waitUntilStable } from './open-scene';
import { SCENES } from './scenes';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
/** A shorter distance reveals only padding. */
const MIN_SCROLL_DISTANCE = 24;

/** Scrolls the open sheet, or else the screen, to its end. Returns the distance. */
function scrollToEnd(page: Page) {
  return page.evaluate(() => {
    const scope = document.querySelector('[role=dialog]') ?? document.body;
    const distances = [...scope.querySelectorAll('div')]
      .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
      .map((element) => {
        const initialOffset = element.scrollTop;
        element.scrollTop = element.scrollHeight;
        return element.scrollTop - initialOffset;
      });
    return Math.max(0, ...distances);
  });
}

async function captureColorSchemes(page: Page, imageName: string) {
  const { name, metadata } = test.info().project;
  for (const colorScheme of metadata.colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await waitUntilStable(page);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}`, `${imageName}.png`),
    });
  }
}

for (const scene of SCENES) {
  test(scene.name, async ({ openScene }) => {
    const page = await openScene(scene);
    await captureColorSchemes(page, scene.name);
    if ((await scrollToEnd(page)) >= MIN_SCROLL_DISTANCE) {
      await captureColorSchemes(page, `${scene.name}.scrolled`);
    }
  });
}
