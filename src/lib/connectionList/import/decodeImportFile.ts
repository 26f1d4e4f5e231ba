import { unzipSync } from 'fflate';
import {
  type ByteString,
  decodeUtf8,
  fromUint8Array,
  toUint8Array,
} from '../../bytes/byteString';
import { createImportError, MAX_IMPORT_LENGTH } from './ImportSource';

const ZIP_SIGNATURE = 'PK\x03\x04';
const TINY_RDM_ENTRY = 'connections.yaml';

function unzipConnections(bytes: ByteString): Uint8Array | undefined {
  try {
    return unzipSync(toUint8Array(bytes), {
      filter: ({ name, originalSize }) =>
        name === TINY_RDM_ENTRY && originalSize <= MAX_IMPORT_LENGTH,
    })[TINY_RDM_ENTRY];
  } catch {
    return undefined;
  }
}

/** Returns the text of an export file, or of the entry in Tiny RDM's zip file. */
export function decodeImportFile(bytes: ByteString): string {
  if (!bytes.startsWith(ZIP_SIGNATURE)) return decodeUtf8(bytes);
  const entry = unzipConnections(bytes);
  if (!entry) throw createImportError('connections.importZip');
  return decodeUtf8(fromUint8Array(entry));
}
