import type { ByteString } from '../bytes/byteString';
import { formatJson } from '../json/formatJson';
import { buildJsonTree, type JsonNode } from '../json/jsonTree';
import type { Task } from '../task';
import { decompress } from './decompress';
import { type HexBlock, listHexBlocks } from './hexDump';
import {
  getLikelyView,
  inspectValue,
  startsLikeJson,
  type ValueProfile,
  type ValueView,
} from './inspectValue';
import { splitTextBlocks, type TextBlock, type TextSyntax } from './textBlocks';

export interface DecodeOptions {
  view: ValueView;
  /** Indents JSON in the text view. */
  isFormatted: boolean;
  /** The bytes are only the start of the value. */
  isPartial: boolean;
  hexBytesPerLine: number;
}

/** A value prepared for a virtualized list. Offsets in `blocks` and `tree` refer to `bytes`. */
export interface DecodedValue {
  bytes: ByteString;
  blocks: (TextBlock | HexBlock)[];
  lineCount?: number;
  syntax?: TextSyntax;
  tree?: JsonNode;
  isMessagePack?: boolean;
  /** Defined in the gzip and zlib views. */
  decompressed?: { byteCount: number; isTruncated: boolean };
}

/** Throws `value.corruptCompression` or `value.formatTooLarge`. */
export function* decodeValue(
  bytes: ByteString,
  profile: ValueProfile,
  options: DecodeOptions,
): Task<DecodedValue> {
  switch (options.view) {
    case 'text':
      if (profile.isJson) return yield* decodeJson(bytes, options.isFormatted);
      if (!profile.isPlainText) return yield* decodeText(bytes, 'escaped');
      // The start of a document cannot be validated, but it can be highlighted.
      return yield* decodeText(
        bytes,
        options.isPartial && startsLikeJson(bytes) ? 'json' : 'plain',
      );
    case 'tree':
      return {
        bytes,
        blocks: [],
        syntax: 'json',
        tree: yield* buildJsonTree(bytes),
      };
    case 'hex':
      return {
        bytes,
        blocks: listHexBlocks(bytes.length, options.hexBytesPerLine),
      };
    case 'messagePack':
      return {
        ...(yield* decodeJson(profile.messagePackJson ?? bytes, true)),
        isMessagePack: true,
      };
    case 'gzip':
    case 'zlib': {
      const output = yield* decompress(bytes, options.view, options.isPartial);
      const { isTruncated } = output;
      const decoded = yield* decodeDecompressed(output.bytes, {
        ...options,
        isPartial: options.isPartial || isTruncated,
      });
      return {
        ...decoded,
        decompressed: { byteCount: output.bytes.length, isTruncated },
      };
    }
  }
}

function* decodeText(
  bytes: ByteString,
  syntax: TextSyntax,
): Task<DecodedValue> {
  return { bytes, syntax, ...(yield* splitTextBlocks(bytes, syntax)) };
}

function* decodeJson(
  bytes: ByteString,
  isFormatted: boolean,
): Task<DecodedValue> {
  const json = isFormatted ? yield* formatJson(bytes) : bytes;
  yield;
  return yield* decodeText(json, 'json');
}

/** Shows the output in its own likely view. Only one layer of compression is undone. */
function* decodeDecompressed(
  bytes: ByteString,
  options: DecodeOptions,
): Task<DecodedValue> {
  const profile = { ...(yield* inspectValue(bytes)), compression: undefined };
  const view = getLikelyView(bytes, profile);
  return yield* decodeValue(bytes, profile, {
    ...options,
    view,
    isFormatted: true,
  });
}
