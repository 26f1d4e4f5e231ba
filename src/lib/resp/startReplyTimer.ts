/** A timer that is later than this shows that the app was suspended or blocked. */
const MAX_TIMER_LAG_MS = 1000;
/** The time for replies that arrived during a suspension to be delivered. */
const RESUME_GRACE_MS = 2000;

export type CancelTimer = () => void;

/** A timeout for a reply, which is extended if the app was suspended when it was due. */
export function startReplyTimer(
  delayMs: number,
  onTimeout: () => void,
): CancelTimer {
  let timer: ReturnType<typeof setTimeout>;
  const scheduleTimeout = (remainingMs: number) => {
    const dueAt = Date.now() + remainingMs;
    timer = setTimeout(() => {
      const wasSuspended = Date.now() - dueAt > MAX_TIMER_LAG_MS;
      if (wasSuspended) scheduleTimeout(RESUME_GRACE_MS);
      else onTimeout();
    }, remainingMs);
  };
  scheduleTimeout(delayMs);
  return () => clearTimeout(timer);
}
