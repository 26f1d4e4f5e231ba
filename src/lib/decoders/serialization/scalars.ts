import { asBytes, type ByteString } from '../../bytes/byteString';
import { encodeHex } from '../../bytes/hex';
import { createNumber, createScalar, type ValueNode } from '../tree/ValueNode';

/** Converting to decimal takes quadratic time. */
const MAX_DECIMAL_BYTE_COUNT = 1024;
const MAX_FLOAT32_DIGIT_COUNT = 9;

/** A whole number gets `.0`, so that a float never looks like an integer. */
export function formatFloat(value: number): string {
  const text = Object.is(value, -0) ? '-0' : String(value);
  return markFloat(text);
}

export function markFloat(text: string): string {
  return /^-?\d+$/.test(text) ? `${text}.0` : text;
}

/** The fewest digits that identify `value` among the 32-bit floats. */
export function formatFloat32(value: number): string {
  for (
    let count = 1;
    value !== 0 && count <= MAX_FLOAT32_DIGIT_COUNT;
    count++
  ) {
    const rounded = Number(value.toPrecision(count));
    if (Math.fround(rounded) === value) return formatFloat(rounded);
  }
  return formatFloat(value);
}

export function reverseBytes(bytes: ByteString): ByteString {
  return asBytes(bytes.split('').reverse().join(''));
}

/** An integer of any size, from big-endian `bytes`. */
export function createBigInteger(
  bytes: ByteString,
  sign: 'positive' | 'negative' | 'twosComplement',
): ValueNode {
  if (bytes.length > MAX_DECIMAL_BYTE_COUNT) {
    return createScalar('binary', bytes, `big-endian integer, ${sign}`);
  }
  const magnitude = BigInt(`0x0${encodeHex(bytes)}`);
  if (sign === 'twosComplement') {
    return createNumber(BigInt.asIntN(bytes.length * 8, magnitude));
  }
  return createNumber(sign === 'negative' ? -magnitude : magnitude);
}

export function padNumber(value: number, digitCount = 2): string {
  const digits = String(Math.abs(value)).padStart(digitCount, '0');
  return value < 0 ? `-${digits}` : digits;
}

export function formatDate(year: number, month: number, day: number): string {
  return `${padNumber(year, 4)}-${padNumber(month)}-${padNumber(day)}`;
}

/** `.123`, or nothing for 0. */
export function formatFraction(nanoseconds: number): string {
  return `.${padNumber(nanoseconds, 9)}`.replace(/\.?0*$/, '');
}

export function formatTime(
  hour: number,
  minute: number,
  second: number,
  nanoseconds: number,
): string {
  const parts = [hour, minute, second].map((part) => padNumber(part));
  return parts.join(':') + formatFraction(nanoseconds);
}

/** `+02:00`, or `Z` for 0. */
export function formatUtcOffset(offsetSeconds: number): string {
  if (offsetSeconds === 0) return 'Z';
  const total = Math.abs(offsetSeconds);
  const hours = Math.floor(total / 3600);
  const time = formatTime(hours, Math.floor(total / 60) % 60, total % 60, 0);
  return (offsetSeconds < 0 ? '-' : '+') + time.replace(/:00$/, '');
}

/** ISO 8601 in UTC. A time beyond the range of `Date` stays a count of seconds. */
export function formatInstant(seconds: bigint, nanoseconds: number): string {
  const date = new Date(Number(seconds) * 1000);
  if (Number.isNaN(date.getTime())) return `${seconds} s + ${nanoseconds} ns`;
  return date.toISOString().replace('.000', formatFraction(nanoseconds));
}

/** UTF-8. An unpaired surrogate gets its three bytes instead of a replacement. */
export function encodeCodePoint(codePoint: number): string {
  const getTail = (shift: number) => 0x80 | ((codePoint >> shift) & 0x3f);
  if (codePoint < 0x80) return String.fromCharCode(codePoint);
  if (codePoint < 0x800) {
    return String.fromCharCode(0xc0 | (codePoint >> 6), getTail(0));
  }
  const tail = [getTail(6), getTail(0)];
  return codePoint < 0x10000
    ? String.fromCharCode(0xe0 | (codePoint >> 12), ...tail)
    : String.fromCharCode(0xf0 | (codePoint >> 18), getTail(12), ...tail);
}
