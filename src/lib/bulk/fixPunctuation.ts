import { normalizePunctuation } from '../cli/normalizePunctuation';
import { isPunctuationError, parseCommandLine } from '../cli/parseCommandLine';
import { toErrorInfo } from '../errors';
import type { Task } from '../task';
import { MAX_BATCH_LINE_COUNT, splitLines } from './parseBatch';

function fixLine(line: string): string {
  try {
    parseCommandLine(line);
    return line;
  } catch (error) {
    const canFix = isPunctuationError(toErrorInfo(error));
    return canFix ? normalizePunctuation(line) : line;
  }
}

/** Undoes smart punctuation only in the lines that it makes invalid, since other lines may hold it as data. */
export function* fixPunctuation(text: string): Task<string> {
  const fixedLines: string[] = [];
  for (const line of splitLines(text, MAX_BATCH_LINE_COUNT)) {
    fixedLines.push(fixLine(line));
    yield;
  }
  return fixedLines.join('\n');
}
