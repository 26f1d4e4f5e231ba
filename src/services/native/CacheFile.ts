import {
  errorCodes,
  isErrorWithCode,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import {
  asBytes,
  EMPTY_BYTES,
  type ByteString,
} from '../../lib/bytes/byteString';
import { AppError, getErrorMessage, type ErrorCode } from '../../lib/errors';
import type { LocalFile } from '../../lib/files/LocalFile';

/** On Android the share sheet reports a choice before the chosen app has opened the file. */
export const SHARED_FILE_LIFETIME_MS = 120_000;
const RESERVED_STORAGE_BYTES = 32 * 1024 * 1024;

export function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

export function createFileError(code: ErrorCode, cause: unknown): AppError {
  if (cause instanceof AppError) return cause;
  const detail = getErrorMessage(cause);
  return new AppError(code, `File operation failed: ${detail}`, { detail });
}

/** The library's append raises an uncaught exception on iOS when the volume is full. */
async function checkFreeStorage(byteCount: number): Promise<void> {
  const { internal_free: freeByteCount } = await FileSystem.df();
  if (freeByteCount >= byteCount + RESERVED_STORAGE_BYTES) return;
  throw new AppError(
    'files.storageFull',
    `Cannot append ${byteCount} bytes with ${freeByteCount} bytes free`,
  );
}

/** The only file in `directory`, so that names need not be unique. */
export class CacheFile implements LocalFile {
  byteCount = 0;
  readonly path: string;
  private readonly uri: string;
  private wasShared = false;

  constructor(
    readonly directory: string,
    readonly name: string,
  ) {
    const baseName = name.replace(/[/\\:]/g, '-');
    this.path = `${directory}/${baseName}`;
    this.uri = `file://${encodeURI(directory)}/${encodeURIComponent(baseName)}`;
  }

  async read(offset: number, length: number): Promise<ByteString> {
    // Android pads a read past the end with zeros.
    const readLength = Math.min(length, this.byteCount - offset);
    if (readLength <= 0) return EMPTY_BYTES;
    try {
      const base64 = await FileSystem.readFileChunk(
        this.path,
        offset,
        readLength,
        'base64',
      );
      return asBytes(atob(base64));
    } catch (error) {
      throw createFileError('files.readFailed', error);
    }
  }

  async append(bytes: ByteString): Promise<void> {
    try {
      await checkFreeStorage(bytes.length);
      await this.checkByteCount();
      await FileSystem.appendFile(this.path, btoa(bytes), 'base64');
      this.byteCount += bytes.length;
    } catch (error) {
      throw createFileError('files.writeFailed', error);
    }
  }

  async share(): Promise<void> {
    this.wasShared = true;
    try {
      await Share.open({ url: this.uri, failOnCancel: false });
    } catch (error) {
      throw createFileError('files.shareFailed', error);
    }
  }

  async save(): Promise<boolean> {
    try {
      await this.checkByteCount();
      const [{ error }] = await saveDocuments({
        sourceUris: [this.uri],
        fileName: this.name,
        // Android appends the extension of any other type to the name.
        mimeType: 'application/octet-stream',
        copy: true,
      });
      if (error) throw new Error(error);
      return true;
    } catch (error) {
      if (isCancellation(error)) return false;
      throw createFileError('files.saveFailed', error);
    }
  }

  async remove(): Promise<void> {
    // A directory that remains is deleted at the next launch.
    const removeDirectory = () =>
      FileSystem.unlink(this.directory).catch(() => {});
    if (this.wasShared && Platform.OS === 'android') {
      setTimeout(() => void removeDirectory(), SHARED_FILE_LIFETIME_MS);
    } else {
      await removeDirectory();
    }
  }

  /** Android may delete a cache file at any time, and an append would recreate it without its start. */
  private async checkByteCount(): Promise<void> {
    const { size } = await FileSystem.stat(this.path);
    if (size !== this.byteCount) {
      throw new Error(`File has ${size} bytes, expected ${this.byteCount}`);
    }
  }
}
