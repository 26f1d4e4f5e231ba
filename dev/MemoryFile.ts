import {
  asBytes,
  EMPTY_BYTES,
  type ByteString,
} from '../src/lib/bytes/byteString';
import { AppError } from '../src/lib/errors';
import type { LocalFile } from '../src/lib/files/LocalFile';

/** Receives a file that leaves the app. */
export interface FileDestination {
  share(name: string, content: ByteString): Promise<void>;
  save(name: string, content: ByteString): Promise<boolean>;
}

/** The `LocalFile` of the preview and the tests. */
export class MemoryFile implements LocalFile {
  isRemoved = false;

  constructor(
    readonly name: string,
    private readonly destination: FileDestination,
    private content = EMPTY_BYTES,
  ) {}

  get byteCount(): number {
    return this.content.length;
  }

  async read(offset: number, length: number): Promise<ByteString> {
    return asBytes((await this.getContent()).slice(offset, offset + length));
  }

  async append(bytes: ByteString): Promise<void> {
    this.content = asBytes((await this.getContent()) + bytes);
  }

  async share(): Promise<void> {
    return this.destination.share(this.name, await this.getContent());
  }

  async save(): Promise<boolean> {
    return this.destination.save(this.name, await this.getContent());
  }

  remove(): Promise<void> {
    this.isRemoved = true;
    return Promise.resolve();
  }

  private getContent(): Promise<ByteString> {
    return this.isRemoved
      ? Promise.reject(
          new AppError('files.readFailed', `${this.name} was removed`),
        )
      : Promise.resolve(this.content);
  }
}
