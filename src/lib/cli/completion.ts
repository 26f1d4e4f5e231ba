import { type ByteString, EMPTY_BYTES } from '../bytes/byteString';
import { toPreviewText } from '../bytes/escapedText';
import { type CommandCatalog, createKeyIndexTest } from './commandCatalog';
import { getCommandName } from './commandNames';
import type { CommandArguments } from './parseCommandLine';
import { quoteArgument } from './quoteArgument';
import { tokenizeCommandLine } from './tokenizeCommandLine';

const MAX_COMPLETION_COUNT = 12;
/** Completion and hints stop in a longer line, so that typing stays fast. */
export const MAX_COMPLETION_LENGTH = 2000;
const MAX_LABEL_BYTES = 48;

export interface LineEdit {
  line: string;
  cursor: number;
}

/** The line up to the cursor. */
export interface CursorContext {
  /** Ends with the argument at the cursor, which is empty after a space. */
  args: CommandArguments;
  /** The range of the line that a completion replaces. */
  start: number;
  end: number;
}

export interface Completion {
  kind: 'command' | 'key';
  label: string;
  text: string;
}

export function getCursorContext({ line, cursor }: LineEdit): CursorContext {
  const tokens = tokenizeCommandLine(line.slice(0, cursor));
  const args = tokens.map((token) => token.bytes);
  const lastToken = tokens[tokens.length - 1];
  if (lastToken === undefined || lastToken.end < cursor) {
    return { args: [...args, EMPTY_BYTES], start: cursor, end: cursor };
  }
  const wholeToken = tokenizeCommandLine(line)[tokens.length - 1] ?? lastToken;
  return { args, start: lastToken.start, end: wholeToken.end };
}

function completeName(prefix: string, names: Iterable<string>): Completion[] {
  const upperCasePrefix = prefix.toUpperCase();
  return [...names]
    .filter((name) => name.startsWith(upperCasePrefix))
    .sort((a, b) => a.length - b.length || (a < b ? -1 : 1))
    .slice(0, MAX_COMPLETION_COUNT)
    .map((name) => ({ kind: 'command', label: name, text: name }));
}

function completeKey(prefix: string, keyNames: Iterable<ByteString>) {
  const completions: Completion[] = [];
  for (const name of keyNames) {
    if (!name.startsWith(prefix) || name === prefix) continue;
    const label = toPreviewText(name, MAX_LABEL_BYTES);
    completions.push({ kind: 'key', label, text: quoteArgument(name) });
    if (completions.length === MAX_COMPLETION_COUNT) break;
  }
  return completions;
}

/** Suggests commands, subcommands or key names for the last of `args`. */
export function listCompletions(
  args: CommandArguments,
  catalog: CommandCatalog,
  keyNames: Iterable<ByteString>,
): Completion[] {
  const index = args.length - 1;
  const prefix = args[index] ?? '';
  if (index <= 0) return prefix ? completeName(prefix, catalog.keys()) : [];
  const subcommands = catalog.get(getCommandName(args))?.subcommands;
  if (index === 1 && subcommands?.size) {
    return completeName(prefix, subcommands.keys());
  }
  const isKey = createKeyIndexTest(args, catalog)(index);
  return isKey ? completeKey(prefix, keyNames) : [];
}

/** Replaces a range of `line`, and puts the cursor after the new text. */
export function replaceRange(
  line: string,
  { start, end }: { start: number; end: number },
  text: string,
): LineEdit {
  return {
    line: line.slice(0, start) + text + line.slice(end),
    cursor: start + text.length,
  };
}

export function applyCompletion(
  edit: LineEdit,
  { text }: Completion,
): LineEdit {
  const { start, end } = getCursorContext(edit);
  const spaceLength = edit.line[end] === ' ' ? 1 : 0;
  return replaceRange(edit.line, { start, end: end + spaceLength }, `${text} `);
}
