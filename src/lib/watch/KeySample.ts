import type { ByteString } from '../bytes/byteString';
import type {
  Collection,
  CollectionElement,
  PageCursor,
} from '../values/Collection';
import { JSON_TYPE, MISSING_TYPE } from '../keys/keyType';
import { fetchKeySnapshot, type KeySnapshot } from '../keys/keySnapshot';
import {
  type AdaptiveReader,
  fetchValue,
  type KeySource,
  type ValueReader,
} from '../keys/ValueReader';
import { type DocumentValue, isPartialValue } from '../values/DocumentValue';
import { DEFAULT_QUERY } from '../values/elementListing';
import { HASH } from '../values/hash';
import { JSON_READER } from '../values/jsonValue';
import { isKnownKeyType, type KnownKeyType } from '../values/keyTypes';
import { LIST } from '../values/list/list';
import { countBytes } from '../values/rows/Row';
import { SET } from '../values/set';
import { SORTED_SET } from '../values/sortedSet';
import { STREAM } from '../values/stream';
import { STRING_READER } from '../values/stringValue';

const MAX_SAMPLED_ELEMENT_COUNT = 1000;
/** A sample is read again and again, so each part stays far below the slow log's threshold. */
const PART_ELEMENT_COUNT = 250;
/** No further part is read once a sample has this size. */
const MAX_SAMPLE_BYTE_COUNT = 256 * 1024;
/** Bounds the round trips of a sample, whose parts can be small or empty. */
const MAX_PART_COUNT = 10;

export interface SampledElement {
  /** Unique within the key. */
  id: ByteString;
  name?: ByteString;
  value: ByteString;
  /** Stands for the whole element, if `value` is only its start. */
  digest?: string;
}

export interface SampledValue {
  /** A string or JSON key is one element without a name. */
  elements: SampledElement[];
  /** In elements, or in bytes for a string or JSON key. */
  length: number;
  /** False if `elements` are only the start of the key. */
  isComplete: boolean;
}

export interface KeySample extends KeySnapshot<SampledValue> {
  /** When the replies had arrived, in milliseconds since the epoch. */
  time: number;
  durationMs: number;
}

export function countSampleBytes(elements: readonly SampledElement[]): number {
  return elements.reduce(
    (sum, { name, value }) => sum + (name?.length ?? 0) + value.length,
    0,
  );
}

/** Undefined for a JSON key that is too large to read unasked. */
type Sampler = AdaptiveReader<SampledValue | undefined>;

function createDocumentSampler(reader: ValueReader<DocumentValue>): Sampler {
  return {
    async fetchValue(request) {
      const document = await fetchValue(reader, request);
      if (isPartialValue(document) && document.bytes === '') return undefined;
      return {
        elements: [{ id: request.key, value: document.bytes }],
        length: document.totalByteCount,
        isComplete: !isPartialValue(document),
      };
    },
  };
}

function createCollectionSampler<Element extends CollectionElement>(
  collection: Collection<Element>,
): Sampler {
  const toSampledElement = (element: Element): SampledElement => ({
    id: element.id,
    ...collection.describeElement(element),
    digest:
      element.excerpt &&
      `${element.excerpt.byteCount}:${element.excerpt.digest ?? ''}`,
  });
  // The server copies all of an element to compute its digest.
  const countReadBytes = (elements: Element[]) =>
    countBytes(elements.flatMap(collection.listContents)) +
    elements.reduce(
      (sum, { excerpt }) => sum + (excerpt?.digest ? excerpt.byteCount : 0),
      0,
    );
  return {
    async fetchValue(source) {
      // A list can shift between two parts, so its sample is one part.
      const isList = collection.type === 'list';
      const count = isList ? MAX_SAMPLED_ELEMENT_COUNT : PART_ELEMENT_COUNT;
      const fetchPart = (cursor?: PageCursor) =>
        collection.fetchPage(source, { ...DEFAULT_QUERY, cursor, count });
      let part = await fetchPart();
      const { elements } = part;
      for (let partCount = 1; partCount < MAX_PART_COUNT; partCount++) {
        const isFull =
          isList ||
          elements.length >= MAX_SAMPLED_ELEMENT_COUNT ||
          countReadBytes(elements) >= MAX_SAMPLE_BYTE_COUNT ||
          part.largeReadByteCount !== undefined;
        if (isFull || part.nextCursor === null) break;
        part = await fetchPart(part.nextCursor);
        elements.push(...part.elements);
      }
      // An element that moved between two parts can be missing, and would pass for removed.
      const distinctCount = new Set(elements.map(({ id }) => id)).size;
      const isComplete =
        part.nextCursor === null && distinctCount === part.totalCount;
      return {
        elements: elements.map(toSampledElement),
        length: part.totalCount,
        isComplete,
      };
    },
  };
}

const SAMPLER_BY_TYPE: Record<KnownKeyType, Sampler> = {
  string: createDocumentSampler(STRING_READER),
  [JSON_TYPE]: createDocumentSampler(JSON_READER),
  hash: createCollectionSampler(HASH),
  list: createCollectionSampler(LIST),
  set: createCollectionSampler(SET),
  zset: createCollectionSampler(SORTED_SET),
  stream: createCollectionSampler(STREAM),
};

/** Reads as much of a key as its readers' byte limits allow. A wrong `expectedType` costs a second read. */
export async function fetchKeySample(
  source: KeySource,
  expectedType: string | undefined,
): Promise<KeySample> {
  const startTime = Date.now();
  const fetchAs = (type: string | undefined) =>
    fetchKeySnapshot(
      source,
      type,
      isKnownKeyType(type) ? SAMPLER_BY_TYPE[type] : undefined,
    );
  let snapshot = await fetchAs(expectedType);
  if (snapshot.type !== expectedType && snapshot.type !== MISSING_TYPE) {
    snapshot = await fetchAs(snapshot.type);
  }
  const time = Date.now();
  return { ...snapshot, time, durationMs: time - startTime };
}
