import type { ByteString } from '../bytes/byteString';
import { formatHex } from '../bytes/hex';

const LINES_PER_BLOCK = 16;
const MIN_OFFSET_DIGIT_COUNT = 4;

/** One list item of a hex dump. */
export interface HexBlock {
  kind: 'hex';
  start: number;
  bytesPerLine: number;
}

export interface HexLine {
  offset: string;
  /** Padded to the width of a full line. */
  hex: string;
  ascii: string;
}

export function listHexBlocks(
  byteCount: number,
  bytesPerLine: number,
): HexBlock[] {
  const blocks: HexBlock[] = [];
  const blockByteCount = bytesPerLine * LINES_PER_BLOCK;
  for (let start = 0; start < byteCount; start += blockByteCount) {
    blocks.push({ kind: 'hex', start, bytesPerLine });
  }
  return blocks;
}

export function listHexLines(
  bytes: ByteString,
  { start, bytesPerLine }: HexBlock,
): HexLine[] {
  const end = Math.min(bytes.length, start + bytesPerLine * LINES_PER_BLOCK);
  const digitCount = Math.max(
    MIN_OFFSET_DIGIT_COUNT,
    bytes.length.toString(16).length,
  );
  const lines: HexLine[] = [];
  for (let offset = start; offset < end; offset += bytesPerLine) {
    const line = bytes.slice(offset, offset + bytesPerLine);
    const pairs = Array.from(line, (byte) => formatHex(byte.charCodeAt(0)));
    lines.push({
      offset: formatHex(offset, digitCount),
      hex: pairs.join(' ').padEnd(bytesPerLine * 3 - 1),
      ascii: line.replace(/[^\x20-\x7e]/g, '·'),
    });
  }
  return lines;
}
