import type { ByteString } from '../bytes/byteString';

/**
 * A file in the app's private cache, which is emptied at each launch. Methods
 * reject with an `AppError` from the `files` namespace.
 */
export interface LocalFile {
  readonly name: string;
  /** The current size, including every append that has resolved. */
  readonly byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<ByteString>;
  /** Await each call before the next: concurrent appends have no defined order. */
  append(bytes: ByteString): Promise<void>;
  /** Opens the share sheet, which does not report whether a copy was kept. */
  share(): Promise<void>;
  /** Asks for a location outside the app. Resolves with true once a copy is there, and with false if the user cancels. */
  save(): Promise<boolean>;
  /** Deletes the app's copy only. It never rejects, and may be called again. */
  remove(): Promise<void>;
}

export interface FileService {
  /** Copies the file that the user picks. Resolves with undefined if the user cancels. */
  pick(): Promise<LocalFile | undefined>;
  /** Creates an empty file. `name` is proposed when it is saved or shared. */
  create(name: string): Promise<LocalFile>;
}
