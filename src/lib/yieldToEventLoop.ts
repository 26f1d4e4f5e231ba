/** Without a timeout, a busy thread may postpone an idle callback for minutes. */
const IDLE_TIMEOUT_MS = 10;

/**
 * Ends the current task, so that input, socket data and rendering run between
 * slices of long work. React Native's scheduler runs an idle callback as soon
 * as its queue is empty. Its `setTimeout` waits for the next frame and stops
 * while an Android activity is paused, and its `setImmediate` is a microtask.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    requestIdleCallback(() => resolve(), { timeout: IDLE_TIMEOUT_MS });
  });
}
