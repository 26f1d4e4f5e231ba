/** The shortest time between two progress reports of a long job. */
export const PROGRESS_INTERVAL_MS = 200;

/**
 * Merges the calls of `schedule` into one call of `callback` per `intervalMs`.
 * `callback` runs in a task of its own, so the caller never waits for a render.
 */
export function createThrottle(callback: () => void, intervalMs: number) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    schedule: () => {
      timer ??= setTimeout(() => {
        timer = undefined;
        callback();
      }, intervalMs);
    },
    cancel: () => {
      clearTimeout(timer);
      timer = undefined;
    },
  };
}
