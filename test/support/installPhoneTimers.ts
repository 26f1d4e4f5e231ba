const FRAME_DURATION_MS = 16;

afterEach(() => jest.restoreAllMocks());

/**
 * Makes `setTimeout` behave as React Native's until the test ends: a timer waits
 * for the next frame, and none fires while an Android activity is paused.
 */
export function installPhoneTimers() {
  const { setTimeout: setNodeTimeout, clearTimeout: clearNodeTimeout } = globalThis;
  const overdueCallbacks = new Map<unknown, () => void>();
  let isPaused = false;

  const setPhoneTimeout = (callback: (...args: unknown[]) => void, delayMs = 0, ...args: unknown[]) => {
    const fire = () => callback(...args);
    const timer = setNodeTimeout(
      () => (isPaused ? overdueCallbacks.set(timer, fire) : fire()),
      Math.max(delayMs, FRAME_DURATION_MS),
    );
    return timer;
  };
  jest.spyOn(globalThis, 'setTimeout').mockImplementation(setPhoneTimeout as never);
  jest.spyOn(globalThis, 'clearTimeout').mockImplementation((timer) => {
    overdueCallbacks.delete(timer);
    clearNodeTimeout(timer);
  });

  return {
    pause: () => void (isPaused = true),
    resume() {
      isPaused = false;
      for (const [timer, fire] of overdueCallbacks) {
        overdueCallbacks.delete(timer);
        fire();
      }
    },
  };
}
