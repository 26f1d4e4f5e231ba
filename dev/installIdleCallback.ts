import { setImmediate } from 'node:timers';

// Node lacks `requestIdleCallback`. Its `setImmediate` also runs after pending I/O, without a delay.
Object.assign(globalThis, {
  requestIdleCallback: (callback: () => void) => setImmediate(callback),
});
