import { split } from 'shlex';
import { createPasteError } from './Option';

const ESCAPE_OR_QUOTED_TEXT = /\\[^]|'[^']*'|"(?:\\[^]|[^"\\])*"/g;
const VARIABLE = /\$(\{|\()|^\$[A-Z_][A-Z\d_]*$/;

/** A shell also resolves `\$` and `` \` `` between double quotes, which shlex leaves. */
function unescapeExpansions(segment: string): string {
  if (!segment.startsWith('"')) return segment;
  return segment.replace(/\\[^]/g, (escape) =>
    escape.replace(/\\([$`])/, '$1'),
  );
}

/** Splits `text` as a POSIX shell does. */
export function splitShellWords(text: string): string[] {
  try {
    return split(text.replace(ESCAPE_OR_QUOTED_TEXT, unescapeExpansions));
  } catch {
    throw createPasteError('connections.pasteQuote');
  }
}

/** Whether the word `value` of `text` refers to a variable, whose content the text lacks. */
export function isShellVariable(value: string, text: string): boolean {
  const isLiteral = text.includes(`'${value}'`) || text.includes(`\\${value}`);
  return VARIABLE.test(value) && !isLiteral;
}
