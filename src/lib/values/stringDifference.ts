import { asBytes, type ByteString, decodeUtf8 } from '../bytes/byteString';
import {
  escapeBytes,
  findCharacterBoundary,
  isPlainText,
} from '../bytes/escapedText';

const CONTEXT_BYTE_COUNT = 80;
const MAX_CHANGED_BYTE_COUNT = 1000;
const ELLIPSIS = '…';

/** Display text: what differs, between some of what is the same. */
export interface Excerpt {
  before: string;
  changed: string;
  after: string;
}

/** Excerpts each version from its first to its last difference. If one needs escaping, both are escaped. */
export function excerptDifference(
  left: ByteString,
  right: ByteString,
): [Excerpt, Excerpt] {
  const sharedLength = Math.min(left.length, right.length);
  let prefixLength = 0;
  while (
    prefixLength < sharedLength &&
    left[prefixLength] === right[prefixLength]
  ) {
    prefixLength++;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < sharedLength &&
    left.at(-1 - suffixLength) === right.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }

  const leftParts = splitVersion(left, prefixLength, suffixLength);
  const rightParts = splitVersion(right, prefixLength, suffixLength);
  const isPlain = [...leftParts.parts, ...rightParts.parts].every((part) =>
    isPlainText(part, { isMultiline: true }),
  );
  return [toExcerpt(leftParts, isPlain), toExcerpt(rightParts, isPlain)];
}

interface VersionParts {
  parts: [before: ByteString, changed: ByteString, after: ByteString];
  isStartCut: boolean;
  isEndCut: boolean;
}

function splitVersion(
  bytes: ByteString,
  prefixLength: number,
  suffixLength: number,
): VersionParts {
  const changedStart = findCharacterBoundary(bytes, prefixLength);
  const changedEnd = findCharacterEnd(
    bytes,
    Math.min(
      bytes.length - suffixLength,
      changedStart + MAX_CHANGED_BYTE_COUNT,
    ),
  );
  const start = findCharacterBoundary(
    bytes,
    Math.max(0, changedStart - CONTEXT_BYTE_COUNT),
  );
  const isChangeCut = changedEnd < bytes.length - suffixLength;
  const end = isChangeCut
    ? changedEnd
    : findCharacterBoundary(bytes, changedEnd + CONTEXT_BYTE_COUNT);
  return {
    parts: [
      asBytes(bytes.slice(start, changedStart)),
      asBytes(bytes.slice(changedStart, changedEnd)),
      asBytes(bytes.slice(changedEnd, end)),
    ],
    isStartCut: start > 0,
    isEndCut: end < bytes.length,
  };
}

/** The first offset from `offset` on that does not split a UTF-8 sequence. */
function findCharacterEnd(bytes: ByteString, offset: number): number {
  const continuation = /^[\x80-\xbf]*/.exec(bytes.slice(offset, offset + 3));
  return offset + (continuation?.[0].length ?? 0);
}

function toExcerpt(
  { parts: [before, changed, after], isStartCut, isEndCut }: VersionParts,
  isPlain: boolean,
): Excerpt {
  const toText = (bytes: ByteString) =>
    isPlain ? decodeUtf8(bytes) : escapeBytes(bytes, { isMultiline: true });
  return {
    before: (isStartCut ? ELLIPSIS : '') + toText(before),
    changed: toText(changed),
    after: toText(after) + (isEndCut ? ELLIPSIS : ''),
  };
}
