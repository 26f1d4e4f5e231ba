import type { ByteString } from '../bytes/byteString';
import type { ScriptCommandName } from '../connection/ScriptAccess';
import type { CheckAndSet } from '../keys/checkAndSet';
import type { TtlSeconds } from '../keys/ttl';
import type { KeySource } from '../keys/ValueReader';
import type { RespValue } from '../resp/reply';
import type { Writer } from '../write/Writer';
import type { ListWindow } from './list/listWindow';
import type { Excerpt, RowCursor, RowType } from './rows/Row';

export const PAGE_SIZE = 100;

export type CollectionType = RowType;

export interface CollectionElement {
  /** Unique within the key: the field, the member, the index or the entry ID. */
  id: ByteString;
  /** Defined if only the start of the element was read. `fetchWhole` reads the rest. */
  excerpt?: Excerpt;
}

export interface ElementQuery {
  /** A substring to search for, ignoring ASCII case. Empty matches everything. */
  filter: ByteString;
  /** For a sorted set, highest score first. For a stream, oldest first. */
  isReversed: boolean;
}

export interface PageCursor extends RowCursor {
  /** The last elements of a list's previous page, since indexes can shift. */
  window?: ListWindow;
}

export interface PageRequest extends ElementQuery {
  /** The `nextCursor` of the previous page; undefined for the first page. */
  cursor?: PageCursor;
  /** A page has fewer elements if they are large, and can have more if a scan ignores COUNT. */
  count: number;
  /** Larger elements arrive as excerpts. At most `PART_BYTE_LIMIT`; the default is `WHOLE_ROW_BYTE_LIMIT`. */
  wholeByteLimit?: number;
  /** The user has accepted the previous page's `largeReadByteCount`. */
  isLargeReadAllowed?: boolean;
}

export interface ElementPage<Element> {
  /** With a filter, they can include others than its matches: pass them to `filterElements`. */
  elements: Element[];
  /** Null after the last page. */
  nextCursor: PageCursor | null;
  /** The number of elements in the whole key. */
  totalCount: number;
  /** The number of elements that were examined, matching or not. */
  scannedCount: number;
  /** True if none of the elements is a field with a TTL. */
  hasNoExpiries?: boolean;
  /** Defined if nothing was read, because the smallest possible read is about this large. */
  largeReadByteCount?: number;
  /** How far the indexes of a list have moved since the previous page. */
  indexShift?: number;
  /** The previous page of a list could not be found again, so this one starts at index 0. */
  isRestarted?: boolean;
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

/** An insert has no `before`, and a removal no `after`. */
export type ElementChange<Element> =
  { before: Element; after?: Element } | { before?: undefined; after: Element };

export interface EditTarget {
  key: ByteString;
  /** Undefined if the server refuses scripts. */
  scriptCommandName: ScriptCommandName | undefined;
}

export interface AppliedChange<Element> {
  before?: Element;
  /** Undefined for an appended element until the server has said where it is. */
  after?: Element;
  /** The number of elements before the change, if `recover` read it again. */
  totalCount?: number;
}

export interface EditPlan<Element> extends Pick<
  CheckAndSet,
  'reads' | 'planWrites'
> {
  /** The planned change with what its revert needs from the server, such as a TTL or an entry ID. */
  getChange?: (writeReplies?: RespValue[]) => AppliedChange<Element>;
  /** Like `CheckAndSet.recover`. It calls `record` before each write that it sends. */
  recover?: (
    writer: Writer,
    error: unknown,
    record: () => void,
  ) => Promise<RespValue[]>;
}

/** How one collection type is read and edited. */
export interface Collection<Element extends CollectionElement> {
  type: CollectionType;
  /** Reads one part that is bounded in bytes and in server time. */
  fetchPage: (
    source: KeySource,
    request: PageRequest,
  ) => Promise<ElementPage<Element>>;
  /** Looks up the field or member `id` directly. Undefined if the key lacks it. */
  fetchById?: (
    source: KeySource,
    id: ByteString,
  ) => Promise<Element | undefined>;
  /** Reads all of an element that has an `excerpt`, whatever its size. */
  fetchWhole: (source: KeySource, element: Element) => Promise<Element>;
  /** What a filter searches. */
  listContents: (element: Element) => ByteString[];
  /** Applies a page's `indexShift` to an earlier element. Undefined if it was popped. */
  shiftElement?: (element: Element, indexShift: number) => Element | undefined;
  /** What Changes shows: the element's name, if it has one, and its value. */
  describeElement: (element: Element) => {
    name?: ByteString;
    value: ByteString;
  };
  /** The element that `draft` stands for. */
  createElement: (draft: ElementDraft) => Element;
  /** Writes only if `before` is still on the server as it was displayed. */
  planChange: (
    target: EditTarget,
    change: ElementChange<Element>,
  ) => EditPlan<Element>;
  /** Elements can be added and removed, but neither updated nor restored. */
  isImmutable?: boolean;
  /** A removal names the whole element, so an excerpt is not enough for it. */
  isRemovedByValue?: boolean;
}
