import type { ByteString } from '../bytes/byteString';
import { checkChunks, isPlainText } from '../bytes/escapedText';
import { encodeHex } from '../bytes/hex';
import type { Decoding } from '../decoders/decodeLayers';
import { JSON_FORMAT } from '../decoders/formats';
import { MAX_TREE_BYTE_COUNT } from '../decoders/limits';
import { formatTree } from '../decoders/tree/formatTree';
import type { ValueNode } from '../decoders/tree/ValueNode';
import { formatJson } from '../json/formatJson';
import type { Task } from '../task';
import { MAX_COPIED_BYTE_COUNT } from '../values/stringLimits';
import { type HexBlock, listHexBlocks } from './hexDump';
import { splitTextBlocks, type TextBlock, type TextSyntax } from './textBlocks';

/** `text` and `hex` show the stored bytes. */
export type ValueView = 'decoded' | 'text' | 'hex';

/** Text with a few escapes reads better than a hex dump, up to this share of control and non-ASCII bytes. */
const MAX_TEXT_BINARY_SHARE = 0.3;

/** Stricter than a bracket, with which many logs start. */
const JSON_START = /^\s*(?:\[\s*(?:[[{"]|[-\d.]+\s*,)|\{\s*")/;

export interface ViewOptions {
  view: ValueView;
  /** Indents JSON in the text view. */
  isFormatted: boolean;
  /** The bytes are only the start of the value. */
  isPartial: boolean;
  hexBytesPerLine: number;
}

/** One view of a value, for a virtualized list. Offsets in `blocks` refer to `bytes`. */
export interface PreparedView {
  bytes: ByteString;
  blocks: (TextBlock | HexBlock)[];
  lineCount?: number;
  syntax?: TextSyntax;
  tree?: ValueNode;
}

/** True also for JSON with too many values for a tree. */
function hasJsonContent({ formats, failure }: Decoding): boolean {
  return (
    formats.at(-1) === JSON_FORMAT ||
    (failure?.code === 'value.tooLargeEncoding' &&
      failure.params?.format === JSON_FORMAT.name)
  );
}

/** The stored bytes are themselves JSON. */
export function isJsonText(decoding: Decoding): boolean {
  return (
    hasJsonContent(decoding) &&
    decoding.formats.every((format) => format === JSON_FORMAT)
  );
}

function readsAsText({ content, isText, failure }: Decoding): boolean {
  if (isText || failure) return isText;
  const sample = content.slice(0, 1024);
  const binaryByteCount = sample.replace(/[\t\n\r\x20-\x7e]/g, '').length;
  return binaryByteCount <= sample.length * MAX_TEXT_BINARY_SHARE;
}

export function getLikelyView(decoding: Decoding): ValueView {
  if (decoding.formats.length > 0) return 'decoded';
  return readsAsText(decoding) ? 'text' : 'hex';
}

/** Throws `value.formatTooLarge`. */
export function* prepareView(
  bytes: ByteString,
  decoding: Decoding,
  { view, isFormatted, isPartial, hexBytesPerLine }: ViewOptions,
): Task<PreparedView> {
  const isDecoded = view === 'decoded';
  const shown = isDecoded ? decoding.content : bytes;
  if (isDecoded && decoding.tree) {
    return { bytes: shown, blocks: [], tree: decoding.tree };
  }
  if (view === 'hex' || (isDecoded && !readsAsText(decoding))) {
    return {
      bytes: shown,
      blocks: listHexBlocks(shown.length, hexBytesPerLine),
    };
  }
  if (isDecoded ? hasJsonContent(decoding) : isJsonText(decoding)) {
    const json = isFormatted || isDecoded ? yield* formatJson(shown) : shown;
    return yield* prepareText(json, 'json');
  }
  const isPlain = yield* checkChunks(shown, (chunk) =>
    isPlainText(chunk, { isMultiline: true }),
  );
  if (!isPlain) return yield* prepareText(shown, 'escaped');
  // The start of a document cannot be validated, but it can be indented.
  const isCut = isPartial || (isDecoded && decoding.isTruncated);
  return isCut && JSON_START.test(shown)
    ? yield* prepareText(yield* formatJson(shown, true), 'json')
    : yield* prepareText(shown, 'plain');
}

function* prepareText(
  bytes: ByteString,
  syntax: TextSyntax,
): Task<PreparedView> {
  yield;
  return { bytes, syntax, ...(yield* splitTextBlocks(bytes, syntax)) };
}

/** The content for Copy and Share. A hex view that is too long to copy gives the bytes themselves. */
export function* exportView(
  { bytes, blocks, tree }: PreparedView,
  decoding: Decoding,
): Task<ByteString> {
  if (tree && !hasJsonContent(decoding)) {
    return yield* formatTree(tree, { byteLimit: 4 * MAX_TREE_BYTE_COUNT });
  }
  return blocks[0]?.kind === 'hex' && 2 * bytes.length <= MAX_COPIED_BYTE_COUNT
    ? (encodeHex(bytes) as ByteString)
    : bytes;
}
