import { asBytes } from '../../bytes/byteString';
import type { LocalFile } from '../../files/LocalFile';
import { formatSize } from '../../format';
import { createLineError, type Line } from './parseLine';

const CHUNK_BYTE_COUNT = 256 * 1024;
/** Holds the largest element that is exported, at its longest encoding. */
const MAX_LINE_BYTE_COUNT = 40 * 1024 * 1024;
const BYTE_ORDER_MARK = /^\xef\xbb\xbf/;
const BLANK = /^[ \t\r]*$/;

export type LinePosition = Pick<Line, 'offset' | 'lineNumber'>;

export function removeByteOrderMark(bytes: string): string {
  return bytes.replace(BYTE_ORDER_MARK, '');
}

/** Yields the lines that end in each chunk of `file`, without the blank ones. JSON ignores a carriage return. */
export async function* readLines(
  file: LocalFile,
  start: LinePosition = { offset: 0, lineNumber: 1 },
): AsyncGenerator<Line[]> {
  let { offset, lineNumber } = start;
  let chunkOffset = offset;
  let remainder = '';
  for (let isLast = false; !isLast; chunkOffset += CHUNK_BYTE_COUNT) {
    const chunk = await file.read(chunkOffset, CHUNK_BYTE_COUNT);
    isLast = chunk.length < CHUNK_BYTE_COUNT;
    const texts = chunk.split('\n');
    texts[0] = remainder + texts[0];
    remainder = isLast ? '' : (texts.pop() ?? '');

    const lines: Line[] = [];
    for (const text of texts) {
      const bytes = asBytes(offset === 0 ? removeByteOrderMark(text) : text);
      if (!BLANK.test(bytes)) lines.push({ bytes, offset, lineNumber });
      offset += text.length + 1;
      lineNumber++;
    }
    yield lines;
    if (remainder.length > MAX_LINE_BYTE_COUNT) {
      const limit = formatSize(MAX_LINE_BYTE_COUNT);
      throw createLineError('transfer.lineTooLong', { lineNumber }, { limit });
    }
  }
}
