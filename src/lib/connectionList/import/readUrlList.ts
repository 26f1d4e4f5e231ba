import { toErrorInfo } from '../../errors';
import { createBlankValues } from '../connectionForm';
import { applyPastedConnection } from '../paste/applyPastedConnection';
import { parseConnectionText } from '../paste/parseConnectionText';
import {
  checkEntryCount,
  type RejectedEntry,
  type SourceEntry,
} from './ImportSource';

const BLANK_OR_COMMENT = /^\s*(#|$)/;
const CONNECTION_LINE = /:\/\/|^\s*[^\s,]+:\d+\s*(,|$)|-cli\s/;
/** The variables of a .env file describe one connection together. */
const HOST_VARIABLE = /(REDIS|VALKEY|KEYDB)_?HOST *[=:]/;

function readEntry(
  text: string,
  lineNumber: number,
): SourceEntry | RejectedEntry {
  try {
    const pasted = parseConnectionText(text);
    const { color: _color, ...values } = applyPastedConnection(
      createBlankValues(),
      pasted,
    ).values;
    const { isUnverified: wasUnverified, unusedOptions } = pasted;
    return { values, wasUnverified, unusedOptions };
  } catch (error) {
    return { label: lineNumber, error: toErrorInfo(error) };
  }
}

/** Reads one connection per line, in any syntax that the editor accepts. Returns undefined if no line looks like one. */
export function readUrlList(
  text: string,
): (SourceEntry | RejectedEntry)[] | undefined {
  if (HOST_VARIABLE.test(text)) return [readEntry(text, 1)];
  const lines = text
    .split(/\r\n?|\n/)
    .map((line, index) => ({ line, lineNumber: index + 1 }))
    .filter(({ line }) => !BLANK_OR_COMMENT.test(line));
  if (!lines.some(({ line }) => CONNECTION_LINE.test(line))) return undefined;
  checkEntryCount(lines.length);
  return lines.map(({ line, lineNumber }) => readEntry(line, lineNumber));
}
