/** Fakes the clock and timeouts, while real sockets and rendering go on. */
export function installFakeTimers(): void {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
}
