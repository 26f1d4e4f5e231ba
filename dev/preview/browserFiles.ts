import {
  fromUint8Array,
  toUint8Array,
  type ByteString,
} from '../../src/lib/bytes/byteString';
import type { FileService } from '../../src/lib/files/LocalFile';
import { MemoryFile, type FileDestination } from '../MemoryFile';

/** Stands in for the share sheet and the save dialog. */
export function downloadFile(name: string, content: ByteString): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([toUint8Array(content).slice()]));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

function openFileChooser(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

const destination: FileDestination = {
  share: downloadFile,
  save: (name, content) => downloadFile(name, content).then(() => true),
};

export const browserFiles: FileService = {
  async pick() {
    const file = await openFileChooser();
    if (!file) return undefined;
    const content = fromUint8Array(new Uint8Array(await file.arrayBuffer()));
    return new MemoryFile(file.name, destination, content);
  },
  create: (name) => Promise.resolve(new MemoryFile(name, destination)),
};
