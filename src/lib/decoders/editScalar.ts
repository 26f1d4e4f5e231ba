import { asBytes, type ByteString } from '../bytes/byteString';
import type { Task } from '../task';
import { type Decoding, decodeLayers, formatChain } from './decodeLayers';
import type { Format } from './formats';
import type { ScalarEncoder, ScalarInput } from './ScalarInput';
import type { ValueNode } from './tree/ValueNode';

/** Defined if every layer of `decoding` can be written back. */
function findEncoder({ formats }: Decoding): ScalarEncoder | undefined {
  const last = formats.at(-1);
  const canCompress = formats.every(
    (format) => 'read' in format || format.compress,
  );
  return canCompress && last && 'read' in last ? last.encodeScalar : undefined;
}

export function canEditTree(decoding: Decoding): boolean {
  return findEncoder(decoding) !== undefined;
}

export function isEditableScalar(node: ValueNode): boolean {
  return node.start !== undefined && !node.children;
}

/** The bytes that stand for `input` at `node`. Throws `AppError` if the format cannot hold it. */
export function encodeScalar(
  decoding: Decoding,
  node: ValueNode,
  input: ScalarInput,
): ByteString {
  const encode = findEncoder(decoding);
  if (!encode || !isEditableScalar(node)) {
    throw new Error(`A ${node.kind} in this format cannot be edited`);
  }
  const source = asBytes(decoding.content.slice(node.start, node.end));
  return asBytes(encode(input, source));
}

/** The stored value with `node` replaced. Every other byte of the content stays. */
export function* replaceScalar(
  decoding: Decoding,
  node: ValueNode,
  input: ScalarInput,
): Task<ByteString> {
  const { content, formats } = decoding;
  let bytes = asBytes(
    content.slice(0, node.start) +
      encodeScalar(decoding, node, input) +
      content.slice(node.end),
  );
  for (const format of [...formats].reverse()) {
    if ('decompress' in format && format.compress) {
      bytes = yield* format.compress(bytes);
    }
  }
  return bytes;
}

/** The chain that `before` decodes with, if `after` no longer does. */
export function* findBrokenChain(
  before: ByteString,
  after: ByteString,
  format?: Format,
): Task<string | undefined> {
  const original = yield* decodeLayers(before, { format });
  if (original.formats.length === 0 || original.failure) return undefined;
  const chain = formatChain(original.formats);
  const edited = yield* decodeLayers(after, { format });
  return formatChain(edited.formats) === chain ? undefined : chain;
}
