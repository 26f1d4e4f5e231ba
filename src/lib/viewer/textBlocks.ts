import { asBytes, type ByteString, decodeUtf8 } from '../bytes/byteString';
import {
  escapeBytes,
  escapeUnreadableBytes,
  findCharacterBoundary,
} from '../bytes/escapedText';
import { highlightJson, type SyntaxSpan } from '../json/highlightJson';
import { JsonTokenizer } from '../json/JsonTokenizer';
import type { Task } from '../task';

/** How bytes are shown: as they are, in escaped form, or highlighted. */
export type TextSyntax = 'plain' | 'escaped' | 'json';

/**
 * One list item: a few whole lines, or a part of one long line. Lines are
 * grouped because a list keeps a layout record for each of its items.
 */
export interface TextBlock {
  kind: 'text';
  syntax: TextSyntax;
  start: number;
  /** Excludes the line feed after the last line. */
  end: number;
  firstLineNumber: number;
  /** The block continues the line of the previous one. */
  isContinuation: boolean;
  isInsideString: boolean;
}

export interface TextLine {
  /** Undefined for the continuation of a long line. */
  number?: number;
  spans: SyntaxSpan[];
}

const MAX_BLOCK_LINE_COUNT = 16;
/** An escaped byte takes up to four characters. */
const BLOCK_BYTE_COUNT = { plain: 1024, json: 512, escaped: 384 };
const BLOCKS_PER_YIELD = 32;

/** Splits `bytes` into blocks, without decoding any. Returns them with the number of lines. */
export function* splitTextBlocks(
  bytes: ByteString,
  syntax: TextSyntax,
): Task<{ blocks: TextBlock[]; lineCount: number }> {
  const blocks: TextBlock[] = [];
  let start = 0;
  let lineNumber = 1;
  let isContinuation = false;
  let isInsideString = false;

  while (start <= bytes.length) {
    const block: TextBlock = {
      kind: 'text',
      syntax,
      start,
      end: start,
      firstLineNumber: lineNumber,
      isContinuation,
      isInsideString,
    };
    const { end, lineCount } = findWholeLines(bytes, block);
    isContinuation = lineCount === 0;
    const cut: LineCut = isContinuation
      ? cutLongLine(bytes, block)
      : { end, isInsideString: false };
    block.end = cut.end;
    isInsideString = cut.isInsideString;
    start = isContinuation ? cut.end : cut.end + 1;
    lineNumber += lineCount;
    if (blocks.push(block) % BLOCKS_PER_YIELD === 0) yield;
  }
  return { blocks, lineCount: lineNumber - 1 };
}

function findWholeLines(bytes: ByteString, { start, syntax }: TextBlock) {
  const window = bytes.slice(start, start + BLOCK_BYTE_COUNT[syntax]);
  const reachesEnd = start + window.length === bytes.length;
  let length = -1;
  let lineCount = 0;
  while (lineCount < MAX_BLOCK_LINE_COUNT && length < window.length) {
    const lineFeedIndex = window.indexOf('\n', length + 1);
    if (lineFeedIndex < 0 && !reachesEnd) break;
    length = lineFeedIndex < 0 ? window.length : lineFeedIndex;
    lineCount++;
  }
  return { end: start + length, lineCount };
}

interface LineCut {
  end: number;
  isInsideString: boolean;
}

/** Cuts between characters, and in JSON between tokens, so that each part can be shown alone. */
function cutLongLine(bytes: ByteString, block: TextBlock): LineCut {
  const limit = block.start + BLOCK_BYTE_COUNT[block.syntax];
  const cut = {
    end: findCharacterBoundary(bytes, limit),
    isInsideString: false,
  };
  if (block.syntax !== 'json') return cut;

  const window = bytes.slice(block.start, limit);
  const tokenizer = new JsonTokenizer(window, 0, block.isInsideString);
  while (tokenizer.readToken() !== 'invalid' && tokenizer.end < window.length) {
    // A property name stays with its colon, which decides its color.
    if (tokenizer.kind === 'string' && window[tokenizer.end] === ':') continue;
    cut.end = block.start + tokenizer.end;
    cut.isInsideString = tokenizer.kind === 'stringPart';
  }
  return cut;
}

export function listTextLines(bytes: ByteString, block: TextBlock): TextLine[] {
  return bytes
    .slice(block.start, block.end)
    .split('\n')
    .map((line, index) => {
      const isContinuation = index === 0 && block.isContinuation;
      return {
        number: isContinuation ? undefined : block.firstLineNumber + index,
        spans: listSpans(
          asBytes(line),
          block.syntax,
          isContinuation && block.isInsideString,
        ),
      };
    });
}

function listSpans(
  line: ByteString,
  syntax: TextSyntax,
  isInsideString: boolean,
): SyntaxSpan[] {
  if (syntax === 'json') {
    return highlightJson(line, isInsideString).map(({ role, text }) => ({
      role,
      text: escapeUnreadableBytes(asBytes(text)),
    }));
  }
  const text =
    syntax === 'plain'
      ? decodeUtf8(line)
      : escapeBytes(line, { isMultiline: true });
  return [{ role: 'plain', text }];
}
