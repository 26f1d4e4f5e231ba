import { asBytes, type ByteString } from '../bytes/byteString';
import { formatLabel } from '../decoders/tree/formatTree';

/** Property names and array indexes, from the root down. */
export type JsonPath = readonly (ByteString | number)[];

function formatSegment(segment: ByteString | number): string {
  if (typeof segment === 'number') return `[${segment}]`;
  // valkey-json takes the quote after a final `\\` for an escaped one.
  const quoted = JSON.stringify(segment);
  return `[${segment.endsWith('\\') ? `${quoted.slice(0, -3)}\\u005c"` : quoted}]`;
}

/** Bracket notation, in which no name can act as a wildcard, a filter or a further step. */
export function formatJsonPath(path: JsonPath): ByteString {
  return asBytes(`$${path.map(formatSegment).join('')}`);
}

export function listJsonPathLabels(path: JsonPath): ByteString[] {
  return path.map(formatLabel);
}
