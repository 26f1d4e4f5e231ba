import { asBytes, type ByteString, encodeUtf8 } from '../../bytes/byteString';
import { escapeUnreadableBytes, truncateBytes } from '../../bytes/escapedText';
import { formatHex } from '../../bytes/hex';
import type { Task } from '../../task';
import type { NodeKey, ValueNode } from './ValueNode';
import { walkTree } from './walkTree';

const PATH_SEPARATOR = encodeUtf8(' › ');
const MAX_PREVIEW_BYTE_COUNT = 160;
/** A string key that could be taken for an index, a symbol or a literal. */
const AMBIGUOUS_NAME = /^(?:$|[-\d:"[(\s]|(?:true|false|null)$)/;

function quoteBinary(bytes: string): string {
  const escaped = bytes.replace(/[^\x20-\x7e]|["\\]/g, (byte) =>
    byte === '"' || byte === '\\'
      ? `\\${byte}`
      : `\\x${formatHex(byte.charCodeAt(0))}`,
  );
  return `b"${escaped}"`;
}

/** A scalar in JSON's notation, with `b"…"` for binary and `@(path)` for a reference. */
function formatScalar({ kind, text }: ValueNode): string {
  if (kind === 'string') return JSON.stringify(text);
  if (kind === 'binary') return quoteBinary(text);
  return kind === 'reference' ? `@(${text || 'root'})` : text;
}

function formatComment({ annotation }: ValueNode): string {
  return annotation ? ` /* ${annotation} */` : '';
}

/** Different keys give different text. */
export function formatKey(key: NodeKey): string {
  if (typeof key === 'string') return JSON.stringify(key);
  return key.children
    ? `[${key.children.map(formatScalar).join(', ')}]`
    : formatScalar(key) + formatComment(key);
}

/** The short name of a child in a row or a path: its key, or its index. */
export function getChildLabel(parent: ValueNode, index: number): ByteString {
  return formatLabel(parent.keys?.[index] ?? index);
}

export function formatLabel(key: NodeKey | number): ByteString {
  if (typeof key === 'number') return asBytes(String(key));
  if (typeof key === 'string') {
    return AMBIGUOUS_NAME.test(key) ? asBytes(JSON.stringify(key)) : key;
  }
  if (key.children) return asBytes(formatKey(key));
  return key.kind === 'string' ? key.text : asBytes(formatScalar(key));
}

export function joinPath(labels: readonly ByteString[]): ByteString {
  const shortLabels = labels.map((label) => shortenBytes(label));
  return asBytes(shortLabels.join(PATH_SEPARATOR));
}

function shortenBytes(bytes: ByteString): ByteString {
  return bytes.length <= MAX_PREVIEW_BYTE_COUNT
    ? bytes
    : asBytes(truncateBytes(bytes, MAX_PREVIEW_BYTE_COUNT) + encodeUtf8('…'));
}

/** Display text for a label, an annotation or a path. */
export function previewLabel(bytes: ByteString): string {
  return escapeUnreadableBytes(shortenBytes(bytes));
}

/** Display text for the start of a scalar. Its cost does not depend on the length. */
export function previewScalar(node: ValueNode): string {
  const text = truncateBytes(node.text, MAX_PREVIEW_BYTE_COUNT);
  const preview = escapeUnreadableBytes(
    asBytes(formatScalar({ ...node, text })),
  );
  return text === node.text ? preview : `${preview.replace(/"$/, '')}…`;
}

interface FormatOptions {
  /** The output is cut here. */
  byteLimit: number;
  /** One line, without indentation. */
  isInline?: boolean;
}

/** Plain data comes out as JSON. Annotations follow their values as comments. */
export function* formatTree(
  root: ValueNode,
  { byteLimit, isInline = false }: FormatOptions,
): Task<ByteString> {
  const parts: string[] = [];
  let byteCount = 0;
  function appendPart(part: string): void {
    parts.push(part);
    byteCount += part.length;
  }
  const getLineBreak = (depth: number) =>
    isInline ? '' : `\n${'  '.repeat(depth)}`;

  yield* walkTree(root, {
    enter(node, ancestors) {
      if (byteCount >= byteLimit) return 'stop';
      const position = ancestors[ancestors.length - 1];
      if (position) {
        const key = position.parent.keys?.[position.index];
        if (position.index > 0) appendPart(isInline ? ', ' : ',');
        appendPart(getLineBreak(ancestors.length));
        if (key !== undefined) appendPart(`${formatKey(key)}: `);
      }
      if (!node.children) appendPart(formatScalar(node) + formatComment(node));
      else appendPart((node.kind === 'map' ? '{' : '[') + formatOpening(node));
      return undefined;
    },
    leave(node, depth) {
      if (node.children?.length) appendPart(getLineBreak(depth));
      appendPart(node.kind === 'map' ? '}' : ']');
    },
  });
  return truncateBytes(asBytes(parts.join('')), byteLimit);

  function formatOpening(node: ValueNode): string {
    const comment = formatComment(node);
    return comment && isInline ? `${comment.trimStart()} ` : comment;
  }
}
