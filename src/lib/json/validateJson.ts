import { runTask, type Task } from '../task';
import { type JsonErrorReason, JsonSyntaxError, parseJson } from './JsonParser';

export interface TextPosition {
  /** Starts at 1. */
  line: number;
  /** Starts at 1, and counts code points. */
  column: number;
}

export interface JsonError extends TextPosition {
  reason: JsonErrorReason;
}

/** Returns the first syntax error of `text`, or undefined if it is valid. */
export function* validateJson(text: string): Task<JsonSyntaxError | undefined> {
  try {
    yield* parseJson(text);
    return undefined;
  } catch (error) {
    if (error instanceof JsonSyntaxError) return error;
    throw error;
  }
}

/** Validates `text` without yielding, and locates the error. For text of an editable size. */
export function findJsonError(text: string): JsonError | undefined {
  const error = runTask(validateJson(text));
  if (!error) return undefined;
  const lines = text.slice(0, error.offset).split('\n');
  return {
    reason: error.reason,
    line: lines.length,
    column: Array.from(lines[lines.length - 1] ?? '').length + 1,
  };
}

/** The index in `text` of a position, or of the end of its line or text if that comes first. */
export function findTextOffset(
  text: string,
  { line, column }: TextPosition,
): number {
  const lines = text.split('\n', line);
  const lineStart = Array.from(lines.pop() ?? '').slice(0, column - 1);
  return [...lines, lineStart.join('')].join('\n').length;
}
