/** Seconds, with an optional fraction, or milliseconds, microseconds or nanoseconds. */
const UNIX_TIME = /^(\d{10})(?:\.\d+|(?:\d{3}){0,3})$/;

/** 2010. An earlier number, such as 1000000000 or 1234567890, is more often something else. */
const MIN_TIME_MS = Date.UTC(2010, 0);
/** 2038-01-19, just below the largest 32-bit integer, which is a common sentinel. */
const INT32_LIMIT_MS = (2 ** 31 - 1) * 1000;
const MAX_FUTURE_MS = 10 * 365 * 86_400_000;

/** The time that the number `text` plausibly stands for, to the second. */
export function findUnixTimeMs(
  text: string,
  nowMs: number,
): number | undefined {
  const timeMs = Number(UNIX_TIME.exec(text)?.[1]) * 1000;
  const isPlausible =
    timeMs >= MIN_TIME_MS &&
    timeMs <= nowMs + MAX_FUTURE_MS &&
    timeMs !== INT32_LIMIT_MS;
  return isPlausible ? timeMs : undefined;
}
