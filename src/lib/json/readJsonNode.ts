import {
  asBytes,
  type ByteString,
  decodeUtf8,
  encodeUtf8,
} from '../bytes/byteString';
import {
  escapeUnreadableBytes,
  findCharacterBoundary,
} from '../bytes/escapedText';
import type { JsonNode } from './jsonTree';

const MAX_PREVIEW_BYTE_COUNT = 160;
/** What decoding would replace: invalid UTF-8, or an unpaired surrogate. */
const REPLACEMENT_CHARACTER = encodeUtf8('\ufffd');

/** Display text for the start of a range of `json`, as it is spelled there. */
export function previewJson(
  json: ByteString,
  start: number,
  end: number,
): string {
  const isCut = end - start > MAX_PREVIEW_BYTE_COUNT;
  const previewEnd = isCut
    ? findCharacterBoundary(json, start + MAX_PREVIEW_BYTE_COUNT)
    : end;
  const preview = escapeUnreadableBytes(asBytes(json.slice(start, previewEnd)));
  return isCut ? `${preview}…` : preview;
}

/**
 * The content of a string, with its escapes resolved. Any other node, and a
 * string that is not well-formed Unicode, is returned as it is spelled.
 */
export function readScalarBytes(json: ByteString, node: JsonNode): ByteString {
  const source = asBytes(json.slice(node.start, node.end));
  if (node.kind !== 'string') return source;
  const content = encodeUtf8(JSON.parse(decodeUtf8(source)) as string);
  return content.includes(REPLACEMENT_CHARACTER) ? source : content;
}
