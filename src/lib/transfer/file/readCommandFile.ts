import { MAX_BATCH_LENGTH } from '../../bulk/parseBatch';
import { asBytes, decodeUtf8 } from '../../bytes/byteString';
import { isUtf8 } from '../../bytes/escapedText';
import { AppError } from '../../errors';
import type { LocalFile } from '../../files/LocalFile';
import { FORMAT_NAME } from './formatLine';
import { createLineError } from './parseLine';
import { readLines, removeByteOrderMark } from './readLines';

/** No command starts with a brace. */
const JSON_START = /^\s*[{[]/;

/** An export with text before its header is still an export, whose first line is then reported. */
async function isJsonFile(file: LocalFile): Promise<boolean> {
  for await (const lines of readLines(file)) {
    if (lines.length === 0) continue;
    return lines.some(
      ({ bytes }, index) =>
        JSON_START.test(bytes) && (index === 0 || bytes.includes(FORMAT_NAME)),
    );
  }
  throw new AppError('transfer.emptyFile', `${file.name} has no line`);
}

/** Returns the text of a file of commands, or undefined if `file` holds JSON. */
export async function readCommandFile(
  file: LocalFile,
): Promise<string | undefined> {
  if (await isJsonFile(file)) return undefined;
  if (file.byteCount > MAX_BATCH_LENGTH) {
    throw new AppError(
      'bulk.batchTooLong',
      `${file.name} exceeds ${MAX_BATCH_LENGTH} bytes`,
      { params: { limit: MAX_BATCH_LENGTH } },
    );
  }
  const bytes = removeByteOrderMark(await file.read(0, file.byteCount));
  const invalidIndex = bytes
    .split('\n')
    .findIndex((line) => line.includes('\0') || !isUtf8(asBytes(line)));
  if (invalidIndex === -1) return decodeUtf8(asBytes(bytes));
  throw createLineError('transfer.notUtf8', { lineNumber: invalidIndex + 1 });
}
