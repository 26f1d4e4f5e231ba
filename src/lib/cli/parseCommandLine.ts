import type { ByteString } from '../bytes/byteString';
import { AppError, type ErrorCode, type ErrorInfo } from '../errors';
import { type Token, tokenizeCommandLine } from './tokenizeCommandLine';

export const MAX_COMMAND_LINE_LENGTH = 1_000_000;

/** A command's name followed by its arguments. */
export type CommandArguments = readonly ByteString[];

export const LEADING_CURLY_QUOTE = /^[“”„‘’]|^[{[]+[“”]/;
export const LEADING_TYPOGRAPHIC_DASH = /^[–—−](\d|inf$|$)/;
const INVISIBLE_CHARACTER = /[\u00a0\u200b\u202f\ufeff]/;
const SHELL_COMMAND = /^(redis|valkey|keydb)-cli$/i;
const LINE_BREAK = /[\r\n]/;

function findFault(token: Token, text: string): ErrorCode | undefined {
  if (token.fault === 'unterminatedQuote') {
    const curlyQuote = text.startsWith('"') ? /[“”]/ : /[‘’]/;
    return curlyQuote.test(text) ? 'cli.curlyQuote' : 'cli.unterminatedQuote';
  }
  if (!token.isQuoted) {
    if (LEADING_CURLY_QUOTE.test(text)) return 'cli.curlyQuote';
    if (LEADING_TYPOGRAPHIC_DASH.test(text)) return 'cli.typographicDash';
    if (INVISIBLE_CHARACTER.test(text)) return 'cli.invisibleCharacter';
  }
  return token.fault && 'cli.misplacedQuote';
}

function createSyntaxError(code: ErrorCode, offset: number): AppError {
  return new AppError(code, `Invalid argument at offset ${offset}`, {
    params: { column: offset + 1 },
  });
}

/**
 * Returns the arguments of one command, or none for a blank line. Throws an
 * AppError that names the fault and never quotes the line, which may hold a secret.
 */
export function parseCommandLine(line: string): CommandArguments {
  if (line.length > MAX_COMMAND_LINE_LENGTH) {
    throw new AppError(
      'cli.lineTooLong',
      `line exceeds ${MAX_COMMAND_LINE_LENGTH} characters`,
      { params: { limit: MAX_COMMAND_LINE_LENGTH } },
    );
  }
  const tokens = tokenizeCommandLine(line);
  let previousEnd: number | undefined;
  for (const token of tokens) {
    if (LINE_BREAK.test(line.slice(previousEnd ?? token.start, token.start))) {
      throw createSyntaxError('cli.multipleLines', token.start);
    }
    const fault = findFault(token, line.slice(token.start, token.end));
    if (fault) throw createSyntaxError(fault, token.start);
    previousEnd = token.end;
  }
  if (tokens[0] && SHELL_COMMAND.test(tokens[0].bytes)) {
    throw createSyntaxError('cli.shellCommand', tokens[0].start);
  }
  return tokens.map((token) => token.bytes);
}

/** True for a fault that `normalizePunctuation` repairs. */
export function isPunctuationError({ code }: ErrorInfo): boolean {
  return (
    code === 'cli.curlyQuote' ||
    code === 'cli.typographicDash' ||
    code === 'cli.invisibleCharacter'
  );
}
