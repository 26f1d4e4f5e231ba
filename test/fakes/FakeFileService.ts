import { MemoryFile, type FileDestination } from '../../dev/MemoryFile';
import { asBytes, type ByteString } from '../../src/lib/bytes/byteString';
import type { FileService } from '../../src/lib/files/LocalFile';

interface FileContent {
  name: string;
  content: ByteString;
}

export class FakeFileService implements FileService {
  readonly savedFiles: FileContent[] = [];
  readonly sharedFiles: FileContent[] = [];
  /** False makes the user cancel the save dialog. */
  acceptsSave = true;
  private readonly pickQueue: FileContent[] = [];
  private readonly localFiles: MemoryFile[] = [];

  private readonly destination: FileDestination = {
    share: async (name, content) =>
      void this.sharedFiles.push({ name, content }),
    save: async (name, content) => {
      if (this.acceptsSave) this.savedFiles.push({ name, content });
      return this.acceptsSave;
    },
  };

  /** The names of the app's copies that have not been removed. */
  get cachedFileNames(): string[] {
    return this.localFiles
      .filter((file) => !file.isRemoved)
      .map((file) => file.name);
  }

  /** `content` has one byte per character. With nothing queued, the user cancels the picker. */
  queuePick(name: string, content: string): void {
    this.pickQueue.push({ name, content: asBytes(content) });
  }

  async pick(): Promise<MemoryFile | undefined> {
    const picked = this.pickQueue.shift();
    return picked && this.create(picked.name, picked.content);
  }

  async create(name: string, content?: ByteString): Promise<MemoryFile> {
    const file = new MemoryFile(name, this.destination, content);
    this.localFiles.push(file);
    return file;
  }
}
