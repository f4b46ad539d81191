import type { Locator } from '@playwright/test';
import { measureTop } from './scrolling';

/** Longer than the 500 ms default of delayLongPress. */
const LONG_PRESS_DURATION_MS = 700;
/** Small steps, because a pan gesture needs several samples for its velocity when it activates. */
const SWIPE_STEP_COUNT = 50;
const SWIPE_STEP_SECONDS = 0.008;

export const measureBounds = (target: Locator) =>
  target.evaluate((element) => element.getBoundingClientRect());

async function measureCenter(target: Locator) {
  const top = await measureTop(target);
  const { left, width, height } = await measureBounds(target);
  return { x: left + width / 2, y: top + height / 2 };
}

export const longPressElement = (target: Locator) =>
  target.click({ delay: LONG_PRESS_DURATION_MS });

/** Taps by coordinates, because a gesture detector may cover target. */
export async function doubleTapElement(target: Locator) {
  const { x, y } = await measureCenter(target);
  await target.page().mouse.dblclick(x, y);
}

/** Swipes from the center of target. It sends touch events, because a mouse drag ends in a click. */
export async function swipeElement(target: Locator, { deltaX = 0, deltaY = 0 }) {
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  const { x, y } = await measureCenter(target);
  const startTimestamp = Date.now() / 1000;

  for (let step = 0; step <= SWIPE_STEP_COUNT; step += 1) {
    const fraction = step / SWIPE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + deltaX * fraction, y: y + deltaY * fraction }],
      timestamp: startTimestamp + step * SWIPE_STEP_SECONDS,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
