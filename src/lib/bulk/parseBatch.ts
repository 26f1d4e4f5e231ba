import type { ParsedLine } from '../cli/cliEntry';
import { type CommandCatalog, findCommandSpec } from '../cli/commandCatalog';
import { getCommandName, getKeyword } from '../cli/commandNames';
import {
  assertCommandAllowed,
  getBlockingTimeoutMs,
  MAX_BLOCKING_TIMEOUT_MS,
} from '../cli/commandRules';
import { assertNoMask } from '../cli/maskSecrets';
import {
  type CommandArguments,
  parseCommandLine,
} from '../cli/parseCommandLine';
import { tokenizeCommandLine } from '../cli/tokenizeCommandLine';
import { AppError, type ErrorInfo, toErrorInfo } from '../errors';
import type { Task } from '../task';

export const MAX_BATCH_LINE_COUNT = 100_000;
/** In UTF-16 code units. */
export const MAX_BATCH_LENGTH = 10_000_000;
/** Further invalid lines are only counted. */
export const MAX_LISTED_LINE_ERROR_COUNT = 5;

const LINE_BREAK = /\r\n|\r|\n/;
const BYTE_ORDER_MARK = /^\ufeff/;
const BLANK_OR_COMMENT = /^\s*(#|$)/;
const COMMENT_START = /^(#|\/\/)/;
const MARKED_WORD = /^(#|\/\/)./;
const TRANSACTION_END = /^(EXEC|DISCARD|RESET)$/;

export interface BatchLine extends ParsedLine {
  /** Starts at 1, and counts skipped lines too. */
  lineNumber: number;
}

export interface LineError {
  lineNumber: number;
  error: ErrorInfo;
}

export interface InvalidBatch {
  kind: 'invalid';
  lineErrors: LineError[];
  errorCount: number;
}

export type ParsedBatch = { kind: 'valid'; lines: BatchLine[] } | InvalidBatch;

export function endsTransaction(args: CommandArguments): boolean {
  return TRANSACTION_END.test(getCommandName(args));
}

/** Returns at most `maxLineCount` lines. A final line break starts no line. */
export function splitLines(text: string, maxLineCount: number): string[] {
  const lines = text.split(LINE_BREAK, maxLineCount + 1);
  if (lines[lines.length - 1] === '') lines.pop();
  return lines.slice(0, maxLineCount);
}

/** Throws `bulk.batchTooLong` or `bulk.tooManyLines`. */
function splitBoundedText(text: string): string[] {
  if (text.length > MAX_BATCH_LENGTH) {
    throw new AppError(
      'bulk.batchTooLong',
      `text exceeds ${MAX_BATCH_LENGTH} characters`,
      { params: { limit: MAX_BATCH_LENGTH } },
    );
  }
  const lines = splitLines(text, MAX_BATCH_LINE_COUNT + 1);
  if (lines.length <= MAX_BATCH_LINE_COUNT) return lines;
  throw new AppError(
    'bulk.tooManyLines',
    `text exceeds ${MAX_BATCH_LINE_COUNT} lines`,
    { params: { limit: MAX_BATCH_LINE_COUNT } },
  );
}

/** `GET #` is an option of SORT, and `#` with a hash is a rule of ACL SETUSER. */
function isMarkerSyntax(args: CommandArguments, index: number): boolean {
  const name = getCommandName(args);
  if (name === 'ACL') return /^#[\da-f]{64}$/.test(args[index] ?? '');
  return name.startsWith('SORT') && getKeyword(args, index - 1) === 'GET';
}

/** True if `args` ends with words such as `#sale`, and the command is incomplete without them. */
function hasRequiredMarkedWords(
  args: CommandArguments,
  catalog: CommandCatalog,
): boolean {
  const firstIndex = args.findIndex((argument) => COMMENT_START.test(argument));
  return (
    firstIndex < (findCommandSpec(args, catalog)?.minArgumentCount ?? 0) &&
    args.slice(firstIndex).every((argument) => MARKED_WORD.test(argument))
  );
}

/** Without this, `DEL a #old session` would also delete the keys `#old` and `session`. */
function assertNoTrailingComment(
  { line, args }: ParsedLine,
  catalog: CommandCatalog,
): void {
  if (!args.some((argument) => COMMENT_START.test(argument))) return;
  if (hasRequiredMarkedWords(args, catalog)) return;
  const marker = tokenizeCommandLine(line).find(
    ({ bytes, isQuoted }, index) =>
      !isQuoted && COMMENT_START.test(bytes) && !isMarkerSyntax(args, index),
  );
  if (marker === undefined) return;
  throw new AppError(
    'bulk.trailingComment',
    `Comment marker at offset ${marker.start}`,
    { params: { column: marker.start + 1 } },
  );
}

function assertBlockingTotal(totalTimeoutMs: number): void {
  if (totalTimeoutMs <= MAX_BLOCKING_TIMEOUT_MS) return;
  throw new AppError(
    'bulk.blocksTooLong',
    `Blocking timeouts total ${totalTimeoutMs} ms, above ${MAX_BLOCKING_TIMEOUT_MS} ms`,
    { params: { seconds: MAX_BLOCKING_TIMEOUT_MS / 1000 } },
  );
}

/**
 * Checks every line against the CLI's parser and rules, and skips blank and `#`
 * lines. Throws an AppError if `text` exceeds a limit or has no command.
 */
export function* parseBatch(
  text: string,
  catalog: CommandCatalog,
): Task<ParsedBatch> {
  const lines: BatchLine[] = [];
  const lineErrors: LineError[] = [];
  let errorCount = 0;
  let totalTimeoutMs = 0;
  let multiLineNumber: number | undefined;
  const addError = (lineNumber: number, error: ErrorInfo) => {
    if (++errorCount > MAX_LISTED_LINE_ERROR_COUNT) return;
    lineErrors.push({ lineNumber, error });
  };

  let lineNumber = 0;
  for (const line of splitBoundedText(text.replace(BYTE_ORDER_MARK, ''))) {
    lineNumber++;
    yield;
    if (BLANK_OR_COMMENT.test(line)) continue;
    try {
      const args = parseCommandLine(line);
      if (args.length === 0) continue;
      assertNoMask(line);
      assertNoTrailingComment({ line, args }, catalog);
      assertCommandAllowed(args);
      const timeoutMs = getBlockingTimeoutMs(args);
      if (timeoutMs > 0) assertBlockingTotal((totalTimeoutMs += timeoutMs));
      if (getCommandName(args) === 'MULTI') multiLineNumber ??= lineNumber;
      if (endsTransaction(args)) multiLineNumber = undefined;
      lines.push({ lineNumber, line, args });
    } catch (error) {
      addError(lineNumber, toErrorInfo(error));
    }
  }

  if (multiLineNumber !== undefined) {
    addError(multiLineNumber, { code: 'bulk.openTransaction' });
  }
  if (errorCount > 0) return { kind: 'invalid', lineErrors, errorCount };
  if (lines.length > 0) return { kind: 'valid', lines };
  throw new AppError('bulk.emptyBatch', 'text has no command');
}
