import type { ByteString } from '../bytes/byteString';
import { AppError } from '../errors';
import type { FileService } from './LocalFile';

/**
 * Reads the whole file that the user picks, and deletes the app's copy, which
 * may hold secrets. Resolves with undefined if the user cancels.
 */
export async function pickFileContent(
  files: FileService,
  maxByteCount: number,
): Promise<ByteString | undefined> {
  const file = await files.pick();
  if (!file) return undefined;
  try {
    if (file.byteCount <= maxByteCount)
      return await file.read(0, file.byteCount);
    throw new AppError(
      'files.tooLarge',
      `The file has ${file.byteCount} bytes; maxByteCount is ${maxByteCount}`,
      { params: { name: file.name, limitKb: Math.floor(maxByteCount / 1000) } },
    );
  } finally {
    await file.remove();
  }
}
