import { createProtocolError } from './protocolErrors';

/** A header line is shorter than this, and the rest of a status or error line is not needed. */
const MAX_HEADER_LENGTH = 32;
const HEADER = /^[$*](-1|\d+)\r$|^[+:-]/;

/** Reads past RESP2 elements without keeping them. */
export class ElementSkipper {
  /** The bytes consumed so far. */
  byteCount = 0;
  /** The start of the line that is incomplete. */
  private header = '';
  /** The rest of the current bulk string, with its line ending. */
  private bulkByteCount = 0;

  constructor(private elementCount: number) {}

  /** Returns the input that follows the last element, or undefined if that element is incomplete. */
  push(input: string): string | undefined {
    let offset = 0;
    while (this.elementCount > 0 || this.bulkByteCount > 0) {
      if (offset === input.length) {
        this.byteCount += offset;
        return undefined;
      }
      offset =
        this.bulkByteCount > 0
          ? this.skipBulk(input, offset)
          : this.skipLine(input, offset);
    }
    this.byteCount += offset;
    return input.slice(offset);
  }

  private skipBulk(input: string, offset: number): number {
    const length = Math.min(this.bulkByteCount, input.length - offset);
    this.bulkByteCount -= length;
    return offset + length;
  }

  private skipLine(input: string, offset: number): number {
    const lineEnd = input.indexOf('\n', offset);
    const text = input.slice(offset, lineEnd < 0 ? undefined : lineEnd);
    const header = (this.header + text).slice(0, MAX_HEADER_LENGTH);
    this.header = lineEnd < 0 ? header : '';
    if (lineEnd < 0) return input.length;

    const match = HEADER.exec(header);
    if (match === null) throw createProtocolError(header, 0);
    const length = Number(match[1] ?? -1);
    this.elementCount--;
    if (length >= 0 && header[0] === '$') this.bulkByteCount = length + 2;
    else if (length > 0) this.elementCount += length;
    return lineEnd + 1;
  }
}
