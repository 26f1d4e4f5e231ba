afterEach(() => jest.restoreAllMocks());

/** Stops `Date.now` until the test ends, so that time limits do not depend on the machine's load. */
export function freezeClock() {
  return jest.spyOn(Date, 'now').mockReturnValue(Date.now());
}
