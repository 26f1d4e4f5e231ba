import { useServices } from '../../contexts/ServicesContext';
import { asBytes, type ByteString } from '../../lib/bytes/byteString';
import {
  checkChunks,
  isReadableText,
  toExportText,
} from '../../lib/bytes/escapedText';
import { runTaskInSlices } from '../../lib/task';
import { MAX_COPIED_BYTE_COUNT } from '../../lib/values/stringLimits';

const CHUNK_BYTE_COUNT = 256 * 1024;

/** The returned function shares short content as text, and longer content byte for byte as a file. */
export function useShareBytes() {
  const { files, shareText } = useServices();
  return async (title: string, bytes: ByteString): Promise<void> => {
    if (bytes.length <= MAX_COPIED_BYTE_COUNT) {
      return shareText({ title, text: toExportText(bytes) });
    }
    const isText = await runTaskInSlices(checkChunks(bytes, isReadableText));
    const name = title.replace(/[^\w-]+/g, '-').slice(0, 64);
    const file = await files.create(`${name}.${isText ? 'txt' : 'bin'}`);
    try {
      for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
        await file.append(
          asBytes(bytes.slice(start, start + CHUNK_BYTE_COUNT)),
        );
      }
      await file.share();
    } finally {
      await file.remove();
    }
  };
}
