import type { ByteString } from './byteString';

export function formatHex(value: number, digitCount = 2): string {
  return value.toString(16).padStart(digitCount, '0');
}

/** Two digits per byte. */
export function encodeHex(bytes: ByteString): string {
  return Array.from(bytes, (byte) => formatHex(byte.charCodeAt(0))).join('');
}
