import { asBytes, type ByteString, EMPTY_BYTES } from '../bytes/byteString';
import type { KeySource } from '../keys/ValueReader';
import type { CollectionElement, ElementPage, PageRequest } from './Collection';
import { createElementMovedError } from './elementErrors';
import { fetchRows } from './rows/fetchRows';
import {
  isSameContent,
  type Row,
  type RowRequest,
  type RowType,
} from './rows/Row';

/** Returns the `fetchPage` of a type whose elements are its rows. */
export function createPageFetcher<Element>(
  type: RowType,
  toElement: (row: Row, request: RowRequest) => Element,
) {
  return async (
    source: KeySource,
    { cursor, ...options }: PageRequest,
  ): Promise<ElementPage<Element>> => {
    const request = { ...options, ...cursor, type };
    const { rows, ...part } = await fetchRows(source, request);
    return { ...part, elements: rows.map((row) => toElement(row, request)) };
  };
}

/** A member of a set or sorted set. */
export interface Member extends CollectionElement {
  /** With an excerpt, the read that returned it: a member has no other address than its bytes. */
  request?: RowRequest;
}

/** The digest keeps the IDs of excerpts apart. It starts beyond what a row displays. */
export function toMember(
  { values, excerpt }: Row,
  request: RowRequest,
): Member {
  const member = values.at(-1) ?? EMPTY_BYTES;
  return excerpt
    ? { id: asBytes(`${member}${excerpt.digest}`), excerpt, request }
    : { id: member };
}

/** The member, or its start if it is an excerpt. */
export function getMemberBytes({ id, excerpt }: Member): ByteString {
  return asBytes(id.slice(0, id.length - (excerpt?.digest?.length ?? 0)));
}

/** Repeats the read that returned the excerpt, and returns the whole member. */
export async function fetchWholeMember(
  source: KeySource,
  { id, excerpt, request }: Member,
): Promise<ByteString> {
  if (!request) return id;
  const { rows } = await fetchRows(source, {
    ...request,
    wholeDigest: excerpt?.digest,
    isLargeReadAllowed: true,
  });
  const member = rows
    .flatMap((row) => (row.excerpt ? [] : row.values.slice(-1)))
    .find((value) => isSameContent({ value }, { value: id, excerpt }));
  if (member === undefined) throw createElementMovedError();
  return member;
}
