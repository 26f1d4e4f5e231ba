import type { Locator, Page } from 'playwright-core';

interface Point {
  x: number;
  y: number;
}

const SWIPE_STEP_COUNT = 12;
const FRAME_MS = 16;
const LONG_PRESS_MS = 800;

async function getCenter(locator: Locator): Promise<Point> {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) throw new Error('The target of the gesture is not visible.');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Sends touch events, since a mouse drag would also press the element under it. */
async function traceTouch(page: Page, points: Point[], stepMs: number) {
  const devTools = await page.context().newCDPSession(page);
  for (const [index, point] of points.entries()) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [point],
    });
    await page.waitForTimeout(stepMs);
  }
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await devTools.detach();
}

export function swipeBetween(page: Page, from: Point, to: Point) {
  const points = Array.from({ length: SWIPE_STEP_COUNT + 1 }, (_, step) => ({
    x: from.x + ((to.x - from.x) * step) / SWIPE_STEP_COUNT,
    y: from.y + ((to.y - from.y) * step) / SWIPE_STEP_COUNT,
  }));
  return traceTouch(page, points, FRAME_MS);
}

/** Swipes from the center of `locator` by an offset in points. */
export async function swipeElement(
  locator: Locator,
  { x = 0, y = 0 }: Partial<Point>,
): Promise<void> {
  const from = await getCenter(locator);
  await swipeBetween(locator.page(), from, { x: from.x + x, y: from.y + y });
}

export async function longPressElement(locator: Locator): Promise<void> {
  await traceTouch(locator.page(), [await getCenter(locator)], LONG_PRESS_MS);
}

/** Taps the center of `locator` twice, whatever lies there the second time. */
export async function doubleTapElement(
  locator: Locator,
  intervalMs: number,
): Promise<void> {
  // Waits until the element is at rest and can be tapped.
  await locator.tap({ trial: true });
  const touchPoints = [await getCenter(locator)];
  const page = locator.page();
  const devTools = await page.context().newCDPSession(page);
  // The events carry their own time, as a phone's do, so the machine's load does not stretch the interval.
  const sendTap = async (timeMs: number) => {
    const timestamp = timeMs / 1000;
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints,
      timestamp,
    });
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
  };
  const startMs = Date.now();
  await sendTap(startMs);
  await page.waitForTimeout(intervalMs);
  await sendTap(startMs + intervalMs);
  await devTools.detach();
}
