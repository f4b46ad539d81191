import { expect, type Locator, type Page } from '@playwright/test';

/** Less than the height of a list, so that no row is skipped. */
const SCROLL_STEP = { up: -500, down: 500 };
const POLLING = { intervals: [50], timeout: 20_000 };

/**
 * Scrolls a virtualized list with the mouse wheel until target is in the viewport.
 * Calls onStep at each scroll position, the first and the last included.
 */
export async function scrollUntilVisible(
  target: Locator,
  direction: keyof typeof SCROLL_STEP,
  onStep?: () => Promise<void>,
) {
  const page = target.page();
  await page.locator('body').hover();
  await expect(async () => {
    await onStep?.();
    // The assertion below can time out under load; another step would then scroll past target.
    if (!(await isInViewport(target))) await page.mouse.wheel(0, SCROLL_STEP[direction]);
    await expect(target).toBeInViewport({ timeout: 100 });
  }).toPass(POLLING);
  await onStep?.();
}

/** Returns the vertical position of target in the viewport, once two samples are equal. */
export async function measureTop(target: Locator) {
  let top = NaN;
  await expect(async () => {
    const previousTop = top;
    top = await target.evaluate((element) => element.getBoundingClientRect().top);
    expect(top).toBe(previousTop);
  }).toPass({ ...POLLING, intervals: [200] });
  return top;
}

/** Pauses each request that has a cursor. Returns the function that resumes them. */
export async function pausePagingRequests(page: Page) {
  let resumeRequests = () => {};
  const resumption = new Promise<void>((resolve) => (resumeRequests = resolve));
  await page.route(/[?&]cursor=/, async (route) => {
    await resumption;
    await route.continue();
  });
  return resumeRequests;
}

function isInViewport(target: Locator): Promise<boolean> {
  return target.evaluateAll(([element]) => {
    if (!element) return false;
    return new Promise<boolean>((resolve) => {
      const observer = new IntersectionObserver(([entry]) => {
        observer.disconnect();
        resolve((entry?.intersectionRatio ?? 0) > 0);
      });
      observer.observe(element);
    });
  });
}
