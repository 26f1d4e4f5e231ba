/** Settles like `promise`, or resolves with `getFallback()` after `timeoutMs`. */
export function resolveWithin<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  getFallback: () => Result,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(getFallback()), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
