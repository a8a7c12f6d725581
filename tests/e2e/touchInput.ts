import type { Locator, Page } from '@playwright/test';

const MOVE_STEP_COUNT = 10;

/** `pauseAt` rejects a time that the running clock has already passed. */
const PAUSE_OFFSET_MS = 60_000;

interface Point {
  x: number;
  y: number;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Starts a touch at `start`. Playwright's own touchscreen can only tap. */
export async function startTouch(page: Page, start: Point) {
  const session = await page.context().newCDPSession(page);
  let point = start;
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });

  async function moveTo(end: Point) {
    for (let remainingStepCount = MOVE_STEP_COUNT; remainingStepCount > 0; remainingStepCount--) {
      point = {
        x: point.x + (end.x - point.x) / remainingStepCount,
        y: point.y + (end.y - point.y) / remainingStepCount,
      };
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    }
  }

  return {
    moveTo,
    moveBy: (deltaX: number, deltaY: number) => moveTo({ x: point.x + deltaX, y: point.y + deltaY }),
    endTouch: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
    cancelTouch: () => session.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] }),
  };
}

/** Pauses the page's timers during the swipe, so that a slow machine cannot turn it into a long press. */
export async function performSwipe(page: Page, start: Point, deltaX: number, deltaY: number) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_OFFSET_MS);
  const touch = await startTouch(page, start);
  await touch.moveBy(deltaX, deltaY);
  await touch.endTouch();
  await page.clock.resume();
}
