const LONG_PRESS_MS = 500;

/**
 * Chromium's touch emulation follows a long press with a click on whatever then
 * lies under the finger, which would dismiss a sheet that the press opened.
 */
export function suppressLongPressClick(): void {
  const options = { capture: true, passive: false };
  let touchStartMs = 0;
  const recordStart = (event: TouchEvent) => {
    touchStartMs = event.timeStamp;
  };
  const cancelClick = (event: TouchEvent) => {
    const isLongPress = event.timeStamp - touchStartMs >= LONG_PRESS_MS;
    if (isLongPress && event.cancelable) event.preventDefault();
  };
  window.addEventListener('touchstart', recordStart, { capture: true });
  window.addEventListener('touchend', cancelClick, options);
}
