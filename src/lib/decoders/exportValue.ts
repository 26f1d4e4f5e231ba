import { escapeUnreadableBytes, toDisplayText } from '../bytes/escapedText';
import { encodeHex } from '../bytes/hex';
import { MAX_COPIED_BYTE_COUNT } from '../values/stringLimits';
import type { DecodedValue } from './decodeValue';

/** The text that Copy and Share hand over, or undefined above `MAX_COPIED_BYTE_COUNT`. */
export function toExportText({
  bytes,
  syntax,
  blocks,
}: DecodedValue): string | undefined {
  if (bytes.length > MAX_COPIED_BYTE_COUNT) return undefined;
  if (blocks[0]?.kind === 'hex') return encodeHex(bytes);
  return syntax === 'json'
    ? escapeUnreadableBytes(bytes)
    : toDisplayText(bytes, { isMultiline: true });
}
