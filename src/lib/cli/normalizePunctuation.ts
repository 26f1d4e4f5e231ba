import {
  LEADING_CURLY_QUOTE,
  LEADING_TYPOGRAPHIC_DASH,
} from './parseCommandLine';
import { findClosingQuote, findNext } from './tokenizeCommandLine';

const JSON_START = /^[{[][\s{[]{0,16}[“”]/;
const JSON_START_LENGTH = 18;
const JSON_SYNTAX = /\\[^]|["“”{}[\]]/g;
const SPACE = /\s/g;
/** For an argument with a curly quote at either end. */
const QUOTE_KINDS = [
  { quote: '"', opening: /["“”„]/, closing: /["“”](?=\s|$)/g },
  { quote: "'", opening: /['‘’]/, closing: /['‘’](?=\s|$)/g },
];

/** The replacement for the input up to `end`. */
interface LinePart {
  text: string;
  end: number;
}

/** JSON needs straight double quotes, and so single quotes around it. */
function quoteJson(json: string): string {
  return `'${json.replace(/[“”]/g, '"').replace(/\\?'/g, "\\'")}'`;
}

/** The content is data, so it keeps its punctuation. */
function quoteContent(content: string, quote: string): string {
  if (JSON_START.test(content)) return quoteJson(content);
  const escapedContent = content.replace(/\\[^]|["']/g, (text) =>
    text === quote ? `\\${quote}` : text,
  );
  return quote + escapedContent + quote;
}

/** Ends at the bracket that closes the one at `start`, or else with the line. */
function readJson(line: string, start: number): LinePart {
  let depth = 0;
  let isInString = false;
  let end = start;
  do {
    const index = findNext(JSON_SYNTAX, line, end);
    const character = line.charAt(index);
    end = index + (character === '\\' ? 2 : 1);
    if (/["“”]/.test(character)) isInString = !isInString;
    else if (!isInString && /[{[]/.test(character)) depth++;
    else if (!isInString && /[}\]]/.test(character)) depth--;
  } while (depth > 0 && end < line.length);
  return { text: quoteJson(line.slice(start, end)), end };
}

/** Reads a word or one space. */
function readUnquotedText(line: string, start: number): LinePart {
  const end = Math.max(start + 1, findNext(SPACE, line, start));
  const text = line
    .slice(start, end)
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(LEADING_TYPOGRAPHIC_DASH, '-$1');
  if (!LEADING_CURLY_QUOTE.test(text)) return { text, end };
  return { text: text.replace(/[“”„]/g, '"').replace(/[‘’]/g, "'"), end };
}

/** Undoes the smart punctuation that `parseCommandLine` rejects, and keeps the rest as data. Takes linear time. */
export function normalizePunctuation(line: string): string {
  // Once a search for a closing quote has failed, so would every later one.
  const unclosedQuotes = new Set<string>();

  const readQuotedArgument = (start: number): LinePart | undefined => {
    const character = line.charAt(start);
    const kind = QUOTE_KINDS.find(({ opening }) => opening.test(character));
    if (kind === undefined) return undefined;
    if (character === kind.quote) {
      const end = findClosingQuote(line, start) + 1;
      const isClosed = end <= line.length && !/\S/.test(line.charAt(end));
      if (isClosed) return { text: line.slice(start, end), end };
    }
    if (unclosedQuotes.has(kind.quote)) return undefined;
    const index = findNext(kind.closing, line, start + 1);
    if (index === line.length) {
      unclosedQuotes.add(kind.quote);
      return undefined;
    }
    const text = quoteContent(line.slice(start + 1, index), kind.quote);
    return { text, end: index + 1 };
  };

  let result = '';
  for (let start = 0; start < line.length;) {
    const part = JSON_START.test(line.slice(start, start + JSON_START_LENGTH))
      ? readJson(line, start)
      : (readQuotedArgument(start) ?? readUnquotedText(line, start));
    result += part.text;
    start = part.end;
  }
  return result;
}
