import type { LocalFile } from '../lib/files/LocalFile';
import { JobSlot } from '../lib/JobSlot';

/** One transfer at a time, and the cache file that it reads or writes. */
export class TransferSlot extends JobSlot {
  file?: LocalFile;

  /** Removes `file` at once if `signal` has aborted while it was created or picked. */
  adoptFile(file: LocalFile, signal: AbortSignal): void {
    if (signal.aborted) void file.remove();
    else this.file = file;
  }

  /** The caller then removes the file. */
  takeFile(): LocalFile | undefined {
    const { file } = this;
    this.file = undefined;
    return file;
  }

  discard(): void {
    this.abort();
    void this.takeFile()?.remove();
  }
}
