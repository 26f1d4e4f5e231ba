import { findJsonError } from '../../json/validateJson';
import { TYPOGRAPHIC_QUOTES, TYPOGRAPHIC_SPACES } from '../exportFormat';
import { createImportError } from './ImportSource';

/** An array of objects, or an export's object. It skips braces in the text that precedes it. */
const DOCUMENT_START =
  /\[\s*\{\s*"|\{\s*\S(format|version|connections|groups)\S\s*:/;

/** Returns the index after the bracket that closes the one at `start`, or the end of `text`. */
function findDocumentEnd(text: string, start: number): number {
  let depth = 0;
  let isInString = false;
  for (let index = start; index < text.length; index++) {
    const character = text.charAt(index);
    if (character === '\\') index++;
    else if (character === '"') isInString = !isInString;
    else if (isInString) continue;
    else if ('{['.includes(character)) depth++;
    else if ('}]'.includes(character) && --depth === 0) return index + 1;
  }
  return text.length;
}

function tryParseDocument(text: string, start: number) {
  const end = findDocumentEnd(text, start);
  try {
    const document: unknown = JSON.parse(text.slice(start, end));
    return { document, remainder: text.slice(end) };
  } catch {
    return undefined;
  }
}

/** Locates the syntax error in the whole of `text`. */
function locateError(text: string, start: number) {
  const blankPrefix = text.slice(0, start).replace(/[^\n]/g, ' ');
  const { line = 1, column = 1 } =
    findJsonError(blankPrefix + text.slice(start)) ?? {};
  return { line, column };
}

/**
 * Parses the JSON document in `text`, whatever precedes or follows it, also after
 * an editor has restyled its quotes. Returns undefined if there is none.
 */
export function parseJsonDocument(text: string): unknown {
  const restoredText = text
    .replace(TYPOGRAPHIC_QUOTES, '"')
    .replace(TYPOGRAPHIC_SPACES, ' ');
  const start = restoredText.search(DOCUMENT_START);
  if (start === -1) return undefined;
  const result =
    tryParseDocument(text, start) ?? tryParseDocument(restoredText, start);
  if (result && DOCUMENT_START.test(result.remainder)) {
    throw createImportError('connections.importSeveral');
  }
  if (result) return result.document;

  // The reading that gets further is the one that the author meant.
  const [first, second] = [
    locateError(text, start),
    locateError(restoredText, start),
  ];
  const difference = first.line - second.line || first.column - second.column;
  throw createImportError(
    'connections.importSyntax',
    difference > 0 ? first : second,
  );
}
