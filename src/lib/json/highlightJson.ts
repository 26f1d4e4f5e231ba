import { type JsonTokenKind, JsonTokenizer } from './JsonTokenizer';

export type SyntaxRole = 'plain' | 'property' | 'string' | 'number' | 'literal';

export interface SyntaxSpan {
  role: SyntaxRole;
  text: string;
}

const COLON_AHEAD = /\s*:/y;

function getSyntaxRole(kind: JsonTokenKind): SyntaxRole {
  if (kind === 'stringPart') return 'string';
  return kind === 'string' || kind === 'number' || kind === 'literal'
    ? kind
    : 'plain';
}

/**
 * Splits one line, or a part of one, into spans that together equal `line`.
 * It need not be valid JSON. `isInsideString` says that it starts within a string.
 */
export function highlightJson(
  line: string,
  isInsideString = false,
): SyntaxSpan[] {
  const tokenizer = new JsonTokenizer(line, 0, isInsideString);
  const spans: SyntaxSpan[] = [];
  let offset = 0;

  function appendSpan(role: SyntaxRole, end: number): void {
    if (end === offset) return;
    const text = line.slice(offset, end);
    const lastSpan = spans[spans.length - 1];
    if (lastSpan?.role === role) lastSpan.text += text;
    else spans.push({ role, text });
    offset = end;
  }

  while (tokenizer.readToken() !== 'end') {
    appendSpan('plain', tokenizer.start);
    appendSpan(getTokenRole(tokenizer), tokenizer.end);
  }
  appendSpan('plain', line.length);
  return spans;
}

function getTokenRole({ text, kind, end, problem }: JsonTokenizer): SyntaxRole {
  if (problem?.reason === 'unterminatedString') return 'string';
  COLON_AHEAD.lastIndex = end;
  return kind === 'string' && COLON_AHEAD.test(text)
    ? 'property'
    : getSyntaxRole(kind);
}
