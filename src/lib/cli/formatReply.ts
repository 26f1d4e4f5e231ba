import {
  asBytes,
  type ByteString,
  decodeUtf8,
  encodeUtf8,
} from '../bytes/byteString';
import { toDisplayText, truncateBytes } from '../bytes/escapedText';
import { type RespReply, ServerError, StatusReply } from '../resp/reply';
import { isListedCommand } from './commandNames';
import type { CommandArguments } from './parseCommandLine';
import { escapeForQuotes } from './quoteArgument';

/** Rewrites one string, integer or error of a reply. `previous` is the element before it in its array. */
export type ReplyFilter = (
  bytes: ByteString,
  previous: RespReply | undefined,
) => ByteString;

const MAX_FRAGMENT_BYTES = 2000;

/** Commands whose reply is a report that valkey-cli prints without quotes. */
const REPORT_COMMANDS = new Set([
  'INFO',
  'LOLWUT',
  'CLIENT INFO',
  'CLIENT LIST',
  'CLUSTER INFO',
  'CLUSTER NODES',
  'DEBUG HTSTATS',
  'LATENCY DOCTOR',
  'LATENCY GRAPH',
  'MEMORY DOCTOR',
  'MEMORY MALLOC-STATS',
]);

const keepBytes: ReplyFilter = (bytes) => bytes;

function* splitBytes(bytes: ByteString): Generator<ByteString> {
  let offset = 0;
  while (offset < bytes.length) {
    const window = bytes.slice(offset, offset + MAX_FRAGMENT_BYTES + 1);
    const fragment = truncateBytes(asBytes(window), MAX_FRAGMENT_BYTES);
    offset += fragment.length;
    yield fragment;
  }
}

function* formatReport(bytes: ByteString): Generator<string> {
  for (const line of bytes.replace(/\r?\n$/, '').split(/\r?\n/)) {
    yield `${toDisplayText(asBytes(line), { isMultiline: true })}\n`;
  }
}

function* formatLongString(bytes: ByteString): Generator<string> {
  yield '"';
  for (const fragment of splitBytes(bytes)) yield escapeForQuotes(fragment);
  yield '"\n';
}

function formatUnquoted(
  reply: Exclude<RespReply, ByteString>,
  filter: (bytes: ByteString) => ByteString,
): string {
  const filterText = (text: string) => decodeUtf8(filter(encodeUtf8(text)));
  if (reply === null) return '(nil)';
  if (Array.isArray(reply)) return '(empty array)';
  if (reply instanceof StatusReply) return toDisplayText(filter(reply.bytes));
  if (reply instanceof ServerError) {
    return `(error) ${filterText(reply.message)}`;
  }
  return `(integer) ${filterText(String(reply))}`;
}

/** Formats `elements`, whose first line continues `firstPrefix` and whose other lines start with `indent`. */
function* formatElements(
  elements: RespReply[],
  { firstPrefix, indent, isNumbered }: ElementLayout,
  filter: ReplyFilter,
): Generator<string> {
  const indexWidth = String(elements.length).length;
  for (let index = 0; index < elements.length; index++) {
    const element = elements[index] ?? null;
    const previous = elements[index - 1];
    const label = isNumbered
      ? `${String(index + 1).padStart(indexWidth)}) `
      : '';
    const prefix = (index === 0 ? firstPrefix : indent) + label;

    if (Array.isArray(element) && element.length > 0) {
      const nestedIndent = ' '.repeat(prefix.length);
      const layout = { firstPrefix: prefix, indent: nestedIndent };
      yield* formatElements(element, { ...layout, isNumbered: true }, filter);
    } else if (typeof element !== 'string') {
      const text = formatUnquoted(element, (bytes) => filter(bytes, previous));
      yield `${prefix}${text}\n`;
    } else if (element.length <= MAX_FRAGMENT_BYTES) {
      yield `${prefix}"${escapeForQuotes(filter(element, previous))}"\n`;
    } else {
      yield prefix;
      yield* formatLongString(filter(element, previous));
    }
  }
}

interface ElementLayout {
  firstPrefix: string;
  indent: string;
  isNumbered: boolean;
}

/**
 * Yields the text that `valkey-cli --no-raw` prints, as lines that end in a line
 * feed, or parts of a long line. The cost is proportional to what is consumed.
 */
export function iterateReplyText(
  reply: RespReply,
  args: CommandArguments,
  filter: ReplyFilter = keepBytes,
): Generator<string> {
  if (typeof reply === 'string' && isListedCommand(REPORT_COMMANDS, args)) {
    return formatReport(filter(reply, undefined));
  }
  const layout = { firstPrefix: '', indent: '', isNumbered: false };
  return formatElements([reply], layout, filter);
}

export interface BoundedText {
  text: string;
  isTruncated: boolean;
}

/** Cuts `text` to at most `maxLength` characters without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): BoundedText {
  if (text.length <= maxLength) return { text, isTruncated: false };
  const head = text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
  return { text: head, isTruncated: true };
}

/** Returns at most `maxLength` characters of the reply's text, without the final line feed. */
export function formatReply(
  reply: RespReply,
  args: CommandArguments,
  { maxLength, filter }: { maxLength: number; filter?: ReplyFilter },
): BoundedText {
  let text = '';
  for (const fragment of iterateReplyText(reply, args, filter)) {
    text += fragment.slice(0, maxLength + 2 - text.length);
    if (text.length > maxLength + 1) break;
  }
  return truncateText(text.replace(/\n$/, ''), maxLength);
}
