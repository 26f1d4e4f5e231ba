import { setTimeout as delay } from 'node:timers/promises';

export const WAIT_TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 10;

/** Polls until `condition` is truthy. It runs on real time, also under fake timers. */
export async function waitUntil(
  condition: () => unknown,
  timeoutMs = WAIT_TIMEOUT_MS,
): Promise<void> {
  const maxAttemptCount = timeoutMs / POLL_INTERVAL_MS;
  for (let attempt = 0; attempt < maxAttemptCount; attempt++) {
    if (await condition()) return;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Condition not met within ${timeoutMs} ms: ${String(condition)}`,
  );
}
