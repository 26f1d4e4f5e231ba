import { asBytes, type ByteString, encodeUtf8 } from '../bytes/byteString';

export interface Token {
  /** Offsets into the line, quotes included. */
  start: number;
  end: number;
  /** The argument, without quotes and with escapes resolved. */
  bytes: ByteString;
  isQuoted: boolean;
  fault?: 'unterminatedQuote' | 'misplacedQuote';
}

/** A prompt copied with the command, such as `127.0.0.1:6379[3](TX)>`, `redis>` or `$`. */
const PASTED_PROMPT =
  /^\s*(?:(?:[\w.:[\]-]{1,260}:\d+|redis|valkey|keydb|db ?\d+)?(?:\[\d+\])?(?:\(TX\))?[>›]|\$(?=\s))/i;
const NON_SEPARATOR = /[^ \t\r\n]/g;
const SEPARATOR = /[ \t\r\n]/g;
const QUOTE = /["']/;
const DOUBLE_QUOTE_OR_ESCAPE = /"|\\[^]/g;
const SINGLE_QUOTE_OR_ESCAPE = /\\?'/g;
const ESCAPE_SEQUENCE = /\\(x[\da-fA-F]{2}|[^])/g;
const BYTE_BY_ESCAPE_LETTER = new Map([
  ['n', '\n'],
  ['r', '\r'],
  ['t', '\t'],
  ['b', '\b'],
  ['a', '\x07'],
]);

/** Returns the offset of the next match at or after `offset`, or the length of `line`. */
export function findNext(
  pattern: RegExp,
  line: string,
  offset: number,
): number {
  pattern.lastIndex = offset;
  return pattern.exec(line)?.index ?? line.length;
}

/** Returns the offset of the quote that closes the one at `start`, or the length of `line`. */
export function findClosingQuote(line: string, start: number): number {
  const pattern =
    line[start] === '"' ? DOUBLE_QUOTE_OR_ESCAPE : SINGLE_QUOTE_OR_ESCAPE;
  let index = findNext(pattern, line, start + 1);
  while (line[index] === '\\') index = findNext(pattern, line, index + 2);
  return index;
}

function resolveEscapes(content: string, quote: string): ByteString {
  if (quote === "'") return encodeUtf8(content.replace(/\\'/g, "'"));
  return asBytes(
    encodeUtf8(content).replace(ESCAPE_SEQUENCE, (_match, body: string) =>
      body.length === 3
        ? String.fromCharCode(parseInt(body.slice(1), 16))
        : (BYTE_BY_ESCAPE_LETTER.get(body) ?? body),
    ),
  );
}

function readQuotedToken(line: string, start: number): Token {
  const closingIndex = findClosingQuote(line, start);
  const content = line.slice(start + 1, closingIndex);
  const bytes = resolveEscapes(content, line.charAt(start));
  const end = findNext(SEPARATOR, line, closingIndex);
  const token: Token = { start, end, bytes, isQuoted: true };
  if (closingIndex === line.length) token.fault = 'unterminatedQuote';
  else if (end > closingIndex + 1) token.fault = 'misplacedQuote';
  return token;
}

function readBareToken(line: string, start: number): Token {
  const end = findNext(SEPARATOR, line, start);
  const text = line.slice(start, end);
  const token: Token = { start, end, bytes: encodeUtf8(text), isQuoted: false };
  if (QUOTE.test(text)) token.fault = 'misplacedQuote';
  return token;
}

/**
 * Splits `line` by valkey-cli's quoting rules, after a pasted prompt. It accepts
 * any input and marks faulty tokens, so it also serves a half-typed line.
 */
export function tokenizeCommandLine(line: string): Token[] {
  const tokens: Token[] = [];
  const promptLength = PASTED_PROMPT.exec(line)?.[0].length ?? 0;
  let start = findNext(NON_SEPARATOR, line, promptLength);
  while (start < line.length) {
    const token = QUOTE.test(line.charAt(start))
      ? readQuotedToken(line, start)
      : readBareToken(line, start);
    tokens.push(token);
    start = findNext(NON_SEPARATOR, line, token.end);
  }
  return tokens;
}
