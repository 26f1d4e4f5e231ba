import type { GestureResponderEvent } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 400;
/** In points. */
export const DOUBLE_TAP_DISTANCE = 32;

let lastTap = { x: 0, y: 0, timeMs: -Infinity };

/**
 * Returns false for the second tap of a double tap. It compares positions, not
 * controls, since the first tap may have put another control under the finger.
 * The times are the touches' own, so a busy JavaScript thread does not matter.
 * A tap that `isRepeatable` starts no double tap.
 */
export function acceptTap(
  { nativeEvent: { pageX, pageY }, timeStamp }: GestureResponderEvent,
  isRepeatable = false,
): boolean {
  const elapsedMs = timeStamp - lastTap.timeMs;
  const isSecondTap =
    elapsedMs > 0 &&
    elapsedMs < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - lastTap.x, pageY - lastTap.y) < DOUBLE_TAP_DISTANCE;
  if (isSecondTap) return false;
  if (!isRepeatable) lastTap = { x: pageX, y: pageY, timeMs: timeStamp };
  return true;
}
