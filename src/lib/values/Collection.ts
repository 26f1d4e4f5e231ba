import type { ByteString } from '../bytes/byteString';
import type { CheckAndSet } from '../keys/checkAndSet';
import type { TtlSeconds } from '../keys/ttl';
import type { Command } from '../resp/encodeCommands';
import type { RespReply, RespValue } from '../resp/reply';

export const PAGE_SIZE = 100;

export type CollectionType = 'hash' | 'list' | 'set' | 'zset' | 'stream';

export interface CollectionElement {
  /** Unique within the key: the field, the member, the index or the entry ID. */
  id: ByteString;
}

export interface ElementQuery {
  /** A substring to search for, ignoring ASCII case. Empty matches everything. */
  filter: ByteString;
  isReversed: boolean;
}

export interface PageRequest extends ElementQuery {
  /** The `nextCursor` of the previous page; undefined for the first page. */
  cursor?: string;
  count: number;
}

export interface ElementPage<Element> {
  elements: Element[];
  /** Null after the last page. */
  nextCursor: string | null;
  /** The number of elements in the whole key. */
  totalCount: number;
  mayHaveExpiries?: boolean;
}

export interface FieldPair {
  field: ByteString;
  value: ByteString;
}

/** The element form's values. Each type reads the properties that apply to it. */
export interface ElementDraft extends FieldPair {
  /** A result of `parseScore`. */
  score: string;
  /** Undefined keeps the field's current TTL. */
  ttlSeconds?: TtlSeconds;
  listEnd: 'left' | 'right';
  pairs: FieldPair[];
}

export type EditPlan = Pick<CheckAndSet, 'reads' | 'planWrites' | 'isByIndex'>;

/** The commands that read and edit one collection type. `expectedElement` is the element as displayed. */
export interface Collection<Element extends CollectionElement> {
  type: CollectionType;
  listPageCommands: (key: ByteString, request: PageRequest) => Command[];
  parsePage: (
    replies: RespReply[],
    request: PageRequest,
  ) => ElementPage<Element>;
  /** If false, pages come back unfiltered and `listContents` is searched on the device. */
  isFilteredByServer: boolean;
  listContents: (element: Element) => ByteString[];
  /** Orders filtered elements, which a scan returns unordered. */
  compareElements?: (first: Element, second: Element) => number;
  planInsert: (key: ByteString, draft: ElementDraft) => EditPlan;
  planUpdate?: (
    key: ByteString,
    expectedElement: Element,
    draft: ElementDraft,
  ) => EditPlan;
  planRemove: (key: ByteString, expectedElement: Element) => EditPlan;
  /** Reverses a removal, given the replies to its writes. */
  planRestore?: (
    key: ByteString,
    removed: Element,
    removalReplies: RespValue[],
  ) => EditPlan;
}
