import type { ByteString } from '../bytes/byteString';
import { formatHex } from '../bytes/hex';

const LINES_PER_BLOCK = 16;
const MIN_OFFSET_DIGIT_COUNT = 4;
const MIN_BYTES_PER_LINE = 4;
const BYTES_PER_LINE_CHOICES = [16, 12, 8, 6];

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

function countOffsetDigits(byteCount: number): number {
  return Math.max(MIN_OFFSET_DIGIT_COUNT, byteCount.toString(16).length);
}

/** Returns the most bytes whose line is at most `columnCount` characters wide. */
export function fitBytesPerLine(
  byteCount: number,
  columnCount: number,
): number {
  // A byte takes two digits, a space and a character, and the two gaps three more spaces.
  const maxCount = (columnCount - countOffsetDigits(byteCount) - 3) / 4;
  return (
    BYTES_PER_LINE_CHOICES.find((count) => count <= maxCount) ??
    MIN_BYTES_PER_LINE
  );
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
  const digitCount = countOffsetDigits(bytes.length);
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
