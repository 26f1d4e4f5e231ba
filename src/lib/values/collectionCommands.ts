import { asBytes, type ByteString } from '../bytes/byteString';
import type { Command } from '../resp/encodeCommands';
import { expectScanReply, type RespReply } from '../resp/reply';
import { escapeGlob } from '../scan/pattern';
import type { FieldPair, PageRequest } from './Collection';

/** A MATCH pattern for anything that contains `filter`, ignoring ASCII case. */
function createFilterPattern(filter: ByteString): ByteString {
  const pattern = escapeGlob(filter).replace(
    /[a-zA-Z]/g,
    (letter) => `[${letter.toLowerCase()}${letter.toUpperCase()}]`,
  );
  return asBytes(`*${pattern}*`);
}

export function createScanCommand(
  name: 'HSCAN' | 'SSCAN' | 'ZSCAN',
  key: ByteString,
  { cursor = '0', filter, count }: PageRequest,
): Command {
  const match = filter === '' ? [] : ['MATCH', createFilterPattern(filter)];
  return [name, key, cursor, ...match, 'COUNT', count];
}

export function parseScanPage(reply: RespReply | undefined) {
  const { cursor, elements } = expectScanReply(reply);
  return { values: elements, nextCursor: cursor === '0' ? null : cursor };
}

/** Splits the flat `[field, value, ...]` array of a reply. */
export function toFieldPairs(values: readonly ByteString[]): FieldPair[] {
  const pairs: FieldPair[] = [];
  values.forEach((field, index) => {
    const value = values[index + 1];
    if (index % 2 === 0 && value !== undefined) pairs.push({ field, value });
  });
  return pairs;
}

/** The inclusive index range of a page of a list or sorted set. */
export function getIndexRange({ cursor = '0', count }: PageRequest) {
  const start = Number(cursor);
  return { start, stop: start + count - 1 };
}

export function getNextIndexCursor(
  request: PageRequest,
  totalCount: number,
): string | null {
  const nextIndex = getIndexRange(request).stop + 1;
  return nextIndex < totalCount ? String(nextIndex) : null;
}
