import type { Page } from '@playwright/test';
import { rm } from 'node:fs/promises';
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

/** Lists one image file for each color scheme of the running project. */
function listImages(imageName: string) {
  const { name, metadata } = test.info().project;
  const colorSchemes: ('dark' | 'light')[] = metadata.colorSchemes;
  return colorSchemes.map((colorScheme) => ({
    colorScheme,
    filePath: path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}`, `${imageName}.png`),
  }));
}

async function captureImages(page: Page, imageName: string) {
  for (const { colorScheme, filePath } of listImages(imageName)) {
    await page.emulateMedia({ colorScheme });
    await waitUntilStable(page);
    await page.screenshot({ path: filePath });
  }
}

function deleteImages(imageName: string) {
  return Promise.all(listImages(imageName).map(({ filePath }) => rm(filePath, { force: true })));
}

for (const scene of SCENES) {
  test(scene.name, async ({ openScene }) => {
    const page = await openScene(scene);
    await captureImages(page, scene.name);

    const scrolledName = `${scene.name}.scrolled`;
    if ((await scrollToEnd(page)) >= MIN_SCROLL_DISTANCE) await captureImages(page, scrolledName);
    else await deleteImages(scrolledName);
  });
}
