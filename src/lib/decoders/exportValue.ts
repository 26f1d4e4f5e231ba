import type { ByteString } from '../bytes/byteString';
import { escapeUnreadableBytes, toDisplayText } from '../bytes/escapedText';
import { MAX_COPIED_BYTE_COUNT } from '../values/stringLimits';
import type { DecodedValue } from './decodeValue';

/** The text that Copy and Share hand over, or undefined above `MAX_COPIED_BYTE_COUNT`. */
export function toExportText({
  bytes,
  syntax,
  blocks,
}: DecodedValue): string | undefined {
  if (bytes.length > MAX_COPIED_BYTE_COUNT) return undefined;
  if (blocks[0]?.kind === 'hex') return toHex(bytes);
  return syntax === 'json'
    ? escapeUnreadableBytes(bytes)
    : toDisplayText(bytes, { isMultiline: true });
}

function toHex(bytes: ByteString): string {
  return Array.from(bytes, (byte) =>
    byte.charCodeAt(0).toString(16).padStart(2, '0'),
  ).join('');
}
