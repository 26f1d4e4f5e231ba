import type { ByteString } from '../bytes/byteString';
import { truncateBytes } from '../bytes/escapedText';
import type { Task } from '../task';
import { decodeLayers } from './decodeLayers';
import { JSON_FORMAT } from './formats';
import { formatTree } from './tree/formatTree';

/**
 * What the viewer shows of `bytes`, as UTF-8 of at most `byteLimit` bytes:
 * decompressed, and deserialized onto one line. Anything else is returned as
 * it is. `byteLimit` also bounds decompression. It never throws.
 */
export function* decodeToText(
  bytes: ByteString,
  byteLimit: number,
): Task<ByteString> {
  // JSON without escapes is already its own text, which saves parsing it.
  if (JSON_FORMAT.hint?.test(bytes) && !bytes.includes('\\')) {
    return truncateBytes(bytes, byteLimit);
  }
  const { content, tree } = yield* decodeLayers(bytes, { byteLimit });
  return tree
    ? yield* formatTree(tree, { byteLimit, isInline: true })
    : truncateBytes(content, byteLimit);
}
