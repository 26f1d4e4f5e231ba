import type { BrowserContext } from 'playwright-core';

/**
 * A script clicks faster than a person taps, so the app would take two clicks at
 * one position for a double tap. Each mouse click is dated a second later than
 * the last instead of waiting. Touches, as in `doubleTapElement`, keep their time.
 */
export async function separateClicks(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    let offsetMs = 0;
    window.addEventListener(
      'click',
      (event) => {
        if (event.pointerType !== 'mouse') return;
        offsetMs += 1000;
        const value = event.timeStamp + offsetMs;
        Object.defineProperty(event, 'timeStamp', { value });
      },
      { capture: true },
    );
  });
}
