/** A timer that is later than this shows that the app was suspended or blocked. */
const MAX_TIMER_LAG_MS = 1000;
/** The time for replies that arrived during a suspension to be delivered. */
const RESUME_GRACE_MS = 2000;

export type CancelTimer = () => void;

/** A timeout for a reply, which does not blame the server for time that the app spent suspended. */
export function startReplyTimer(
  delayMs: number,
  onTimeout: () => void,
): CancelTimer {
  let timer: ReturnType<typeof setTimeout>;
  const schedule = (remainingMs: number) => {
    const dueAt = Date.now() + remainingMs;
    timer = setTimeout(() => {
      const wasSuspended = Date.now() - dueAt > MAX_TIMER_LAG_MS;
      if (wasSuspended) schedule(RESUME_GRACE_MS);
      else onTimeout();
    }, remainingMs);
  };
  schedule(delayMs);
  return () => clearTimeout(timer);
}
