import { type ByteString, decodeUtf8 } from '../bytes/byteString';
import { escapeBytes, isPlainText } from '../bytes/escapedText';

const NEEDS_ESCAPE = /[^ !#-[\]-~]/;
const QUOTE_OR_ESCAPE = /"|\\(?:x0[78]|\\)/g;
const REPLACEMENTS = new Map([
  ['"', '\\"'],
  ['\\x07', '\\a'],
  ['\\x08', '\\b'],
]);
const NEEDS_QUOTES = /^$|[\s"'“”„‘’–—−]/;
/** In the first two arguments, these could be read as a pasted prompt. */
const PROMPT_CHARACTER = /[>›$]/;

/** Escapes `bytes` for use between double quotes as valkey-cli does, except that readable UTF-8 stays readable. */
export function escapeForQuotes(bytes: ByteString): string {
  if (!NEEDS_ESCAPE.test(bytes)) return bytes;
  return escapeBytes(bytes).replace(
    QUOTE_OR_ESCAPE,
    (match) => REPLACEMENTS.get(match) ?? match,
  );
}

/** Returns text that `parseCommandLine` reads back as exactly `bytes`, as the argument at `index`. */
export function quoteArgument(bytes: ByteString, index = 0): string {
  const text = decodeUtf8(bytes);
  const needsQuotes =
    NEEDS_QUOTES.test(text) || (index < 2 && PROMPT_CHARACTER.test(text));
  return isPlainText(bytes) && !needsQuotes
    ? text
    : `"${escapeForQuotes(bytes)}"`;
}

export function formatCommandLine(args: readonly ByteString[]): string {
  return args.map(quoteArgument).join(' ');
}
