import { type CommandCatalog, createKeyIndexTest } from './commandCatalog';
import { getCommandName, getKeyword } from './commandNames';
import { type Token, tokenizeCommandLine } from './tokenizeCommandLine';

export type SyntaxKind =
  'plain' | 'muted' | 'command' | 'key' | 'string' | 'number' | 'error';

export interface SyntaxSpan {
  text: string;
  kind: SyntaxKind;
}

/** The rest of a longer line is left plain. */
const MAX_HIGHLIGHTED_LENGTH = 2000;
const NUMBER = /^[-+(]?(\d+(\.\d+)?|inf)$/;
const REPLY_LINE = /^((?: *\d+\) )*)(\(integer\) )?([^]*)$/;
const REPORT_FIELD = /^([\w.-]+:)([^]*)$/;

/** Returns spans that join to exactly `line`. */
export function highlightCommand(
  line: string,
  catalog: CommandCatalog,
): SyntaxSpan[] {
  const tokens = tokenizeCommandLine(line.slice(0, MAX_HIGHLIGHTED_LENGTH));
  const args = tokens.map((token) => token.bytes);
  const isKeyIndex = createKeyIndexTest(args, catalog);
  const hasSubcommand = catalog
    .get(getCommandName(args))
    ?.subcommands.has(getKeyword(args, 1));
  const getKind = (token: Token, index: number): SyntaxKind => {
    if (token.fault === 'misplacedQuote') return 'error';
    if (index === 0 || (index === 1 && hasSubcommand)) return 'command';
    if (isKeyIndex(index)) return 'key';
    if (token.isQuoted) return 'string';
    return NUMBER.test(token.bytes) ? 'number' : 'plain';
  };

  const spans: SyntaxSpan[] = [];
  let offset = 0;
  tokens.forEach((token, index) => {
    spans.push(
      { text: line.slice(offset, token.start), kind: 'muted' },
      { text: line.slice(token.start, token.end), kind: getKind(token, index) },
    );
    offset = token.end;
  });
  spans.push({ text: line.slice(offset), kind: 'plain' });
  return spans.filter(({ text }) => text !== '');
}

function highlightReplyLine(line: string): SyntaxSpan[] {
  const [, indexes = '', integerLabel, value = ''] =
    REPLY_LINE.exec(line) ?? [];
  const withLabel = (label: string, text: string, kind: SyntaxKind) => [
    { text: indexes + label, kind: 'muted' as const },
    { text, kind },
  ];
  if (integerLabel) return withLabel(integerLabel, value, 'number');
  if (value.startsWith('"')) return withLabel('', value, 'string');
  if (value.startsWith('(error) ')) return withLabel('', value, 'error');
  if (value.startsWith('(')) return withLabel('', value, 'muted');
  if (value.startsWith('# ')) return withLabel('', value, 'key');
  const [, fieldName = '', fieldValue = value] = REPORT_FIELD.exec(value) ?? [];
  return withLabel(fieldName, fieldValue, 'plain');
}

/** Highlights a block of reply text. If `startsMidLine`, its first line continues a long string. */
export function highlightReply(
  block: string,
  startsMidLine: boolean,
): SyntaxSpan[] {
  const lines = block.replace(/\n$/, '').split('\n');
  return lines
    .flatMap((line, index): SyntaxSpan[] => {
      const text = index < lines.length - 1 ? `${line}\n` : line;
      return index === 0 && startsMidLine
        ? [{ text, kind: 'string' }]
        : highlightReplyLine(text);
    })
    .filter(({ text }) => text !== '');
}
