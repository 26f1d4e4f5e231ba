import { asBytes, type ByteString, decodeUtf8 } from '../bytes/byteString';
import {
  escapeBytes,
  findCharacterBoundary,
  isPlainText,
} from '../bytes/escapedText';
import { formatSize } from '../format';
import type { Task } from '../task';
import {
  type Difference,
  type DiffSpan,
  MAX_CHANGED_BYTE_COUNT,
  MAX_DIFFERENCE_COUNT,
} from './Difference';
import {
  type ChangedRange,
  findChangedRanges,
  trimSharedEnds,
} from './findChangedRanges';

const CONTEXT_BYTE_COUNT = 24;
const MAX_RANGES_PER_DIFFERENCE = 8;
const BLOCK_BYTE_COUNT = 1024;
const ELLIPSIS = '…';
/** The word joiner keeps it from standing alone on a line. */
const LEADING_ELLIPSIS = '…\u2060';

/** Splitting cannot yield, so a range of more than `byteLimit` stays whole. */
interface Tokenizer {
  pattern: RegExp;
  byteLimit: number;
}

const LINES = { pattern: /[^\n]*\n|[^\n]+/g, byteLimit: 1024 * 1024 };
/** A word, with multi-byte characters kept whole, or any other byte. */
const WORDS = {
  pattern: /[\w\x80-\xff]{1,64}[\x80-\xbf]{0,3}|[^]/g,
  byteLimit: 64 * 1024,
};

interface Versions {
  before: ByteString;
  after: ByteString;
}

/** Skips equal blocks at both ends, and stops a block early so that tokens stay whole. */
function findOuterRange({ before, after }: Versions): ChangedRange {
  const sharedLength = Math.min(before.length, after.length);
  const size = BLOCK_BYTE_COUNT;
  let start = 0;
  while (
    start + 2 * size <= sharedLength &&
    after.startsWith(before.slice(start, start + 2 * size), start)
  ) {
    start += size;
  }
  let endCount = 0;
  while (
    start + endCount + 2 * size <= sharedLength &&
    after.endsWith(
      before.slice(-endCount - 2 * size, before.length - endCount),
      after.length - endCount,
    )
  ) {
    endCount += size;
  }
  start = findCharacterBoundary(before, start);
  endCount =
    before.length - findCharacterBoundary(before, before.length - endCount);
  return {
    beforeStart: start,
    beforeEnd: before.length - endCount,
    afterStart: start,
    afterEnd: after.length - endCount,
  };
}

function splitTokens(bytes: string, start: number, pattern: RegExp) {
  const tokens = bytes.match(pattern) ?? [];
  const offsets = [start];
  let offset = start;
  for (const token of tokens) offsets.push((offset += token.length));
  return { tokens, getOffset: (index: number) => offsets[index] ?? offset };
}

/** The first offset from `offset` on that does not split a UTF-8 sequence. */
function findCharacterEnd(bytes: string, offset: number): number {
  const continuation = /^[\x80-\xbf]*/.exec(bytes.slice(offset, offset + 3));
  return offset + (continuation?.[0].length ?? 0);
}

/** Narrows a range of bytes to the tokens in it that differ. */
function refineRange(
  versions: Versions,
  range: ChangedRange,
  { pattern, byteLimit }: Tokenizer,
): ChangedRange[] {
  const removed = versions.before.slice(range.beforeStart, range.beforeEnd);
  const added = versions.after.slice(range.afterStart, range.afterEnd);
  if (Math.max(removed.length, added.length) > byteLimit) {
    const inner = trimSharedEnds(removed, added);
    const start = findCharacterBoundary(asBytes(removed), inner.beforeStart);
    const endCount =
      removed.length - findCharacterEnd(removed, inner.beforeEnd);
    return [
      {
        beforeStart: range.beforeStart + start,
        beforeEnd: range.beforeEnd - endCount,
        afterStart: range.afterStart + start,
        afterEnd: range.afterEnd - endCount,
      },
    ];
  }
  const before = splitTokens(removed, range.beforeStart, pattern);
  const after = splitTokens(added, range.afterStart, pattern);
  return findChangedRanges(before.tokens, after.tokens).map((tokens) => ({
    beforeStart: before.getOffset(tokens.beforeStart),
    beforeEnd: before.getOffset(tokens.beforeEnd),
    afterStart: after.getOffset(tokens.afterStart),
    afterEnd: after.getOffset(tokens.afterEnd),
  }));
}

/** Ranges that lie close together form one difference. */
function groupRanges(ranges: ChangedRange[]): ChangedRange[][] {
  const groups: ChangedRange[][] = [];
  for (const range of ranges) {
    const group = groups.at(-1);
    const gap = range.beforeStart - (group?.at(-1)?.beforeEnd ?? -Infinity);
    const hasCapacity = group && group.length < MAX_RANGES_PER_DIFFERENCE;
    if (hasCapacity && gap <= 2 * CONTEXT_BYTE_COUNT) group.push(range);
    else groups.push([range]);
  }
  return groups;
}

/** `bytes` is shown, and then `suffix`, which is not part of the value. */
interface ByteSpan {
  bytes: string;
  isChanged: boolean;
  suffix?: string;
}

/** The changed ranges of one version, with context up to the nearest line feeds. */
function excerptRanges(
  bytes: ByteString,
  ranges: [start: number, end: number][],
): ByteSpan[] {
  const firstOffset = ranges[0]?.[0] ?? 0;
  const leadStart = findCharacterBoundary(
    bytes,
    Math.max(0, firstOffset - CONTEXT_BYTE_COUNT),
  );
  const lineStart = bytes.slice(leadStart, firstOffset).lastIndexOf('\n') + 1;
  const spans: ByteSpan[] = [];
  if (leadStart > 0 && lineStart === 0 && bytes[leadStart - 1] !== '\n') {
    spans.push({ bytes: '', isChanged: false, suffix: LEADING_ELLIPSIS });
  }
  let offset = leadStart + lineStart;
  for (const [start, end] of ranges) {
    spans.push({ bytes: bytes.slice(offset, start), isChanged: false });
    spans.push(...excerptChange(bytes, start, end));
    offset = end;
  }
  const trailEnd = findCharacterBoundary(bytes, offset + CONTEXT_BYTE_COUNT);
  const [trail = '', nextLine] = bytes.slice(offset, trailEnd).split('\n');
  const isCut = nextLine === undefined && trailEnd < bytes.length;
  spans.push({ bytes: trail, isChanged: false, suffix: isCut ? ELLIPSIS : '' });
  return spans;
}

function excerptChange(
  bytes: ByteString,
  start: number,
  end: number,
): ByteSpan[] {
  if (end - start <= MAX_CHANGED_BYTE_COUNT) {
    return [{ bytes: bytes.slice(start, end), isChanged: true }];
  }
  const half = MAX_CHANGED_BYTE_COUNT / 2;
  const headEnd = findCharacterBoundary(bytes, start + half);
  const tailStart = findCharacterBoundary(bytes, end - half);
  const suffix = ` ${ELLIPSIS}${formatSize(tailStart - headEnd)}${ELLIPSIS} `;
  return [
    { bytes: bytes.slice(start, headEnd), isChanged: true },
    { bytes: '', isChanged: false, suffix },
    { bytes: bytes.slice(tailStart, end), isChanged: true },
  ];
}

/** If one side needs escaping, both are escaped. A line feed that is all of a change is too. */
function toDisplaySides(...sides: ByteSpan[][]): DiffSpan[][] {
  const options = { isMultiline: true };
  const isPlain = sides
    .flat()
    .every(({ bytes }) => isPlainText(asBytes(bytes), options));
  function toText({ bytes, isChanged, suffix = '' }: ByteSpan): string {
    if (isChanged && bytes.trim() === '') return escapeBytes(asBytes(bytes));
    const convert = isPlain ? decodeUtf8 : escapeBytes;
    return convert(asBytes(bytes), options) + suffix;
  }
  return sides.map((spans) =>
    spans
      .map((span) => ({ text: toText(span), isChanged: span.isChanged }))
      .filter(({ text }) => text !== ''),
  );
}

/** All of `bytes` as one change. */
export function excerptWhole(bytes: ByteString): DiffSpan[] {
  return toDisplaySides(excerptChange(bytes, 0, bytes.length)).flat();
}

function countLineFeeds(bytes: string, start: number, end: number): number {
  return bytes.slice(start, end).split('\n').length - 1;
}

/** Compares by line, and then by word. It stops one past `MAX_DIFFERENCE_COUNT`. */
export function* diffText(
  before: ByteString,
  after: ByteString,
  isText = true,
): Task<Difference[]> {
  const versions = { before, after };
  const hasLines = isText && (before.includes('\n') || after.includes('\n'));
  const differences: Difference[] = [];
  let lineNumber = 1;
  let countedOffset = 0;

  for (const lines of refineRange(versions, findOuterRange(versions), LINES)) {
    yield;
    for (const group of groupRanges(refineRange(versions, lines, WORDS))) {
      const offset = group[0]?.beforeStart ?? 0;
      if (hasLines) lineNumber += countLineFeeds(before, countedOffset, offset);
      countedOffset = offset;
      const [beforeSpans, afterSpans] = toDisplaySides(
        excerptRanges(
          before,
          group.map((range) => [range.beforeStart, range.beforeEnd]),
        ),
        excerptRanges(
          after,
          group.map((range) => [range.afterStart, range.afterEnd]),
        ),
      );
      let location: Difference['location'];
      if (hasLines) location = { kind: 'line', lineNumber };
      else if (offset > CONTEXT_BYTE_COUNT)
        location = { kind: 'offset', offset };
      differences.push({ location, before: beforeSpans, after: afterSpans });
      if (differences.length > MAX_DIFFERENCE_COUNT) return differences;
      yield;
    }
  }
  return differences;
}
