import { asBytes, type ByteString, encodeUtf8 } from '../bytes/byteString';
import { isPlainText, toDisplayText, toExportText } from '../bytes/escapedText';
import type { CollectionType } from '../values/Collection';
import { KEY_TYPES } from '../values/keyTypes';
import { toScoreNumber } from '../values/sortedSetScore';
import type { KeyOutline } from './KeyOutline';
import { isDocumentType } from '../keys/keyType';
import type { KeyPart } from './KeyPart';

/** Two values of this length fit beside a key's name. */
const MAX_QUOTED_BYTE_COUNT = 12;

/** How the server's key differs from the one that would replace it, in a few words. */
export type DifferenceSummary =
  /** Two short values, or the names of two types. */
  | { kind: 'text'; before: string; after: string }
  | { kind: 'elements'; type: CollectionType; count: number }
  | { kind: 'value' | 'expiry' | 'notCompared' };

const quoteBytes = (bytes = asBytes('')) => JSON.stringify(toExportText(bytes));

function formatEntry(fields: ByteString[]): string {
  const members = fields.map(
    (bytes, index) => quoteBytes(bytes) + (index % 2 === 0 ? ':' : ','),
  );
  return `{${members.join('').slice(0, -1)}}`;
}

/** The elements of a collection as JSON, each under the JSON of its name. */
function listElements({ type, rows, stream }: KeyPart): Map<string, string> {
  const elements = rows.map((row, index): [string, string] => {
    const [first, second] = row;
    if (type === 'list') return [`"${index}"`, quoteBytes(first)];
    if (type === 'set') return [quoteBytes(first), quoteBytes(first)];
    if (type === 'hash') return [quoteBytes(first), quoteBytes(second)];
    if (type === 'stream') return [`"${first}"`, formatEntry(row.slice(1))];
    const score = toScoreNumber(first ?? '');
    const json = Number.isFinite(score) ? String(score) : `"${first}"`;
    return [quoteBytes(second), json];
  });
  for (const { name, lastId } of stream?.groups ?? []) {
    elements.push([quoteBytes(asBytes(`XGROUP ${name}`)), `"${lastId}"`]);
  }
  return new Map(elements);
}

function countDifferentElements(first: KeyPart, second: KeyPart): number {
  const firstElements = listElements(first);
  const secondElements = listElements(second);
  const names = new Set([...firstElements.keys(), ...secondElements.keys()]);
  return [...names].filter(
    (name) => firstElements.get(name) !== secondElements.get(name),
  ).length;
}

function toShortText({ rows }: KeyPart): string | undefined {
  const bytes = rows[0]?.[0];
  const isShort = bytes && bytes.length <= MAX_QUOTED_BYTE_COUNT;
  return isShort && isPlainText(bytes) ? toDisplayText(bytes) : undefined;
}

/** For two keys whose contents differ. */
export function summarizeDifference(
  current: KeyOutline,
  stored: KeyOutline,
): DifferenceSummary {
  const { type } = stored;
  if (current.type !== type) {
    const before = KEY_TYPES[current.type].name;
    return { kind: 'text', before, after: KEY_TYPES[type].name };
  }
  if (!current.whole || !stored.whole) return { kind: 'value' };
  if (isDocumentType(type)) {
    const before = toShortText(current.whole);
    const after = toShortText(stored.whole);
    return before && after
      ? { kind: 'text', before, after }
      : { kind: 'value' };
  }
  const count = countDifferentElements(current.whole, stored.whole);
  // Only the TTLs of its fields are left to differ.
  return count > 0 ? { kind: 'elements', type, count } : { kind: 'expiry' };
}

/** Returns a string's bytes, or else JSON that `diffValues` compares element by element. */
export function formatComparableValue(part: KeyPart): ByteString {
  if (isDocumentType(part.type)) return asBytes(part.rows.flat().join(''));
  const elements = [...listElements(part)];
  if (part.type === 'list' || part.type === 'set') {
    const values = elements.map(([, value]) => value);
    if (part.type === 'set') values.sort();
    return encodeUtf8(`[${values.join(',')}]`);
  }
  if (part.type !== 'stream') elements.sort();
  const members = elements.map(([name, value]) => `${name}:${value}`);
  return encodeUtf8(`{${members.join(',')}}`);
}
