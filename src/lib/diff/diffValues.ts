import type { ByteString } from '../bytes/byteString';
import {
  type Decoding,
  decodeLayers,
  formatChain,
} from '../decoders/decodeLayers';
import type { Format } from '../decoders/formats';
import type { Task } from '../task';
import { type Difference, MAX_DIFFERENCE_COUNT } from './Difference';
import { diffText, excerptWhole } from './diffText';
import { diffTrees, excerptNode, toPathLocation } from './diffTrees';

/** Two trees and their signatures are in memory at once. */
const MAX_TREE_BYTE_COUNT = 4 * 1024 * 1024;

export interface ValueDiff {
  /** Empty only if the versions are identical. */
  differences: Difference[];
  /** More than `MAX_DIFFERENCE_COUNT` exist. */
  isTruncated: boolean;
}

export interface DiffOptions {
  /** Where the versions are in a larger document. It precedes each path. */
  path?: readonly ByteString[];
  /** Decodes both versions as this format. */
  format?: Format;
}

/**
 * Compares two versions of a value: by path if both decode to a tree, and
 * otherwise as text. An undefined version does not exist.
 */
export function* diffValues(
  before: ByteString | undefined,
  after: ByteString | undefined,
  options: DiffOptions = {},
): Task<ValueDiff> {
  const differences =
    before === after ? [] : yield* listDifferences(before, after, options);
  return {
    differences: differences.slice(0, MAX_DIFFERENCE_COUNT),
    isTruncated: differences.length > MAX_DIFFERENCE_COUNT,
  };
}

function* listDifferences(
  beforeBytes: ByteString | undefined,
  afterBytes: ByteString | undefined,
  { path = [], format }: DiffOptions,
): Task<Difference[]> {
  const before = yield* decodeVersion(beforeBytes, format);
  const after = yield* decodeVersion(afterBytes, format);
  if (!before || !after) {
    return [
      {
        location: toPathLocation(path),
        before: before && (yield* excerptVersion(before)),
        after: after && (yield* excerptVersion(after)),
      },
    ];
  }

  let differences =
    before.tree && after.tree
      ? yield* diffTrees(before.tree, after.tree, path)
      : [];
  // Equal trees still differ in whitespace, order or spelling.
  if (differences.length === 0) {
    const isText = before.isText && after.isText;
    const location = toPathLocation(path);
    differences = (yield* diffText(before.content, after.content, isText)).map(
      (difference) => (location ? { ...difference, location } : difference),
    );
  }
  differences.unshift(...diffFormats(before, after));
  return differences.length > 0
    ? differences
    : yield* diffText(before.bytes, after.bytes, false);
}

type Version = Decoding & { bytes: ByteString };

function* decodeVersion(
  bytes: ByteString | undefined,
  format: Format | undefined,
): Task<Version | undefined> {
  if (bytes === undefined) return undefined;
  const byteLimit = MAX_TREE_BYTE_COUNT;
  const decoding =
    bytes.length <= byteLimit &&
    (yield* decodeLayers(bytes, { format, byteLimit }));
  // A difference could lie beyond the part that was decompressed.
  return decoding && !decoding.isTruncated
    ? { ...decoding, bytes }
    : { formats: [], content: bytes, isText: false, isTruncated: false, bytes };
}

function* excerptVersion({ tree, content }: Decoding) {
  return tree ? yield* excerptNode(tree) : excerptWhole(content);
}

/** A change of layers is listed only if the differences of the content would hide it. */
function diffFormats(before: Version, after: Version): Difference[] {
  const isRaw = (version: Version) => version.content === version.bytes;
  if (isRaw(before) && isRaw(after) && !(before.tree && after.tree)) return [];
  const toSpans = ({ formats }: Decoding) => [
    { text: formatChain(formats) || '–', isChanged: true },
  ];
  return formatChain(before.formats) === formatChain(after.formats)
    ? []
    : [
        {
          location: { kind: 'format' },
          before: toSpans(before),
          after: toSpans(after),
        },
      ];
}
