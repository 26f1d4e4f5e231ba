import type { ByteString } from '../bytes/byteString';
import { AppError } from '../errors';
import type { Command } from '../resp/encodeCommands';

/** A positive number of seconds, or null for no expiry. */
export type TtlSeconds = number | null;

/** The special replies of TTL and PTTL. */
export const TTL_OF_PERSISTENT_KEY = -1;
export const TTL_OF_MISSING_KEY = -2;

/** A countdown warns from this many seconds on. */
export const EXPIRY_WARNING_SECONDS = 10;

const MAX_TTL_YEARS = 100;
/** EXPIRE with a value near 2^63 overflows on older servers, which deletes the key. */
export const MAX_TTL_SECONDS = MAX_TTL_YEARS * 365 * 24 * 60 * 60;

/** Blank and 0 mean no expiry. Throws `keyDetail.invalidTtl` or `keyDetail.ttlTooLong`. */
export function parseTtl(text: string): TtlSeconds {
  const digits = text.trim();
  if (!/^\d*$/.test(digits)) {
    throw new AppError(
      'keyDetail.invalidTtl',
      `TTL "${digits}" is not a non-negative integer`,
    );
  }
  const seconds = Number(digits);
  if (seconds > MAX_TTL_SECONDS) {
    throw new AppError(
      'keyDetail.ttlTooLong',
      `TTL ${digits} exceeds ${MAX_TTL_SECONDS} seconds`,
      { params: { years: MAX_TTL_YEARS } },
    );
  }
  return seconds === 0 ? null : seconds;
}

/** Returns EXPIRE or PERSIST, and never a command that deletes `key`. */
export function createTtlCommand(
  key: ByteString,
  ttlSeconds: TtlSeconds,
): Command {
  if (ttlSeconds === null) return ['PERSIST', key];
  if (!(ttlSeconds >= 1 && ttlSeconds <= MAX_TTL_SECONDS)) {
    throw new RangeError(`ttlSeconds ${ttlSeconds} is out of range`);
  }
  return ['EXPIRE', key, ttlSeconds];
}

/** Converts a PTTL reply to a device timestamp in ms, or null for no expiry. */
export function toExpiryTime(ttlMs: number): number | null {
  return ttlMs < 0 ? null : Date.now() + ttlMs;
}

/** Whole seconds until `expiresAt`, rounded up and never negative. */
export function getRemainingSeconds(expiresAt: number, now: number): number {
  return Math.max(0, Math.ceil((expiresAt - now) / 1000));
}
