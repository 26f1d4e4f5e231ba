import { waitUntil } from '../../dev/waitUntil';

const STEP_MS = 100;

/** Fakes the clock and timeouts, while real sockets and rendering go on. */
export function installFakeTimers(): void {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
}

/** Runs the fake clock ahead of real time until `condition` is truthy. */
export function advanceUntil(condition: () => unknown): Promise<void> {
  return waitUntil(async () => {
    if (await condition()) return true;
    await jest.advanceTimersByTimeAsync(STEP_MS);
    return false;
  });
}
