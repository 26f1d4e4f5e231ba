const FRAME_DURATION_MS = 16;

const nodeTimers = { setTimeout, clearTimeout };

// Not spies, which Testing Library would take for Jest's fake timers.
afterEach(() => void Object.assign(globalThis, nodeTimers));

/**
 * Makes `setTimeout` behave as React Native's until the test ends: a timer waits
 * for the next frame, and none fires while an Android activity is paused.
 */
export function installPhoneTimers() {
  const overdueCallbacks = new Map<unknown, () => void>();
  let isPaused = false;

  const setPhoneTimeout = (
    callback: (...args: unknown[]) => void,
    delayMs = 0,
    ...args: unknown[]
  ) => {
    const runCallback = () => callback(...args);
    const timer = nodeTimers.setTimeout(
      () =>
        isPaused ? overdueCallbacks.set(timer, runCallback) : runCallback(),
      Math.max(delayMs, FRAME_DURATION_MS),
    );
    return timer;
  };
  const clearPhoneTimeout = (timer: NodeJS.Timeout) => {
    overdueCallbacks.delete(timer);
    nodeTimers.clearTimeout(timer);
  };
  Object.assign(globalThis, {
    setTimeout: setPhoneTimeout,
    clearTimeout: clearPhoneTimeout,
  });

  return {
    pause: () => void (isPaused = true),
    resume() {
      isPaused = false;
      for (const [timer, runCallback] of overdueCallbacks) {
        overdueCallbacks.delete(timer);
        runCallback();
      }
    },
  };
}
