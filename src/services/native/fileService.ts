import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { createId } from '../../lib/createId';
import type { FileService } from '../../lib/files/LocalFile';
import { CacheFile, createFileError, isCancellation } from './CacheFile';

const UNNAMED_FILE = 'file';

/** The iOS picker returns a temporary copy, and Android's a URI of the user's original. */
function importFile(sourceUri: string, path: string): Promise<void> {
  return Platform.OS === 'ios'
    ? FileSystem.mv(sourceUri, path)
    : FileSystem.cp(sourceUri, path);
}

/** Deletes the files that an earlier launch left. */
export function createFileService(): FileService {
  const rootDirectory = `${Dirs.CacheDir}/files`;
  // `unlink` rejects if the directory does not exist.
  const cleanup = FileSystem.unlink(rootDirectory).catch(() => {});

  async function createFile(
    name: string,
    writeContent: (path: string) => Promise<void>,
  ): Promise<CacheFile> {
    await cleanup;
    const file = new CacheFile(`${rootDirectory}/${createId()}`, name);
    try {
      await FileSystem.mkdir(file.directory);
      await writeContent(file.path);
      file.byteCount = (await FileSystem.stat(file.path)).size;
      return file;
    } catch (error) {
      await file.remove();
      throw error;
    }
  }

  return {
    async pick() {
      try {
        const [{ uri, name }] = await pick({ mode: 'import' });
        return await createFile(name ?? UNNAMED_FILE, (path) =>
          importFile(uri, path),
        );
      } catch (error) {
        if (isCancellation(error)) return undefined;
        throw createFileError('files.readFailed', error);
      }
    },

    async create(name) {
      try {
        return await createFile(name, (path) => FileSystem.writeFile(path, ''));
      } catch (error) {
        throw createFileError('files.writeFailed', error);
      }
    },
  };
}
