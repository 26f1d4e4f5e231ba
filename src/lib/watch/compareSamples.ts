import { diffArrays } from 'diff';
import type { ByteString } from '../bytes/byteString';
import { isDocumentType, MISSING_TYPE } from '../keys/keyType';
import { compareIds } from '../streams/entryId';
import type { KeySample, SampledElement, SampledValue } from './KeySample';

/** Two readings of one expiry differ by the delays of their replies, and by this much. */
const EXPIRY_TOLERANCE_MS = 250;
/** Lists that differ by more elements are compared by their length only. */
const MAX_LIST_EDIT_COUNT = 200;

const NO_VALUE: SampledValue = { elements: [], length: 0, isComplete: true };

export interface ElementDifference {
  kind: 'element';
  name?: ByteString;
  before?: ByteString;
  after?: ByteString;
  /** `before` and `after` are only the start of the element. */
  isShortened: boolean;
}

export type KeyDifference =
  | { kind: 'removed' }
  | { kind: 'created' | 'replaced'; type: string }
  /** Null for no expiry. */
  | { kind: 'ttl'; beforeMs: number | null; afterMs: number | null }
  | { kind: 'length' | 'size' | 'memory'; before: number; after: number }
  | ElementDifference;

type ElementPair = [before?: SampledElement, after?: SampledElement];

function isSameElement(first: SampledElement, second: SampledElement): boolean {
  return first.value === second.value && first.digest === second.digest;
}

/** An element that a partial sample lacks may still exist, so it is never reported as added or removed. */
function pairById(
  before: SampledValue,
  after: SampledValue,
  type: string,
): ElementPair[] {
  const beforeById = new Map(before.elements.map((item) => [item.id, item]));
  const afterById = new Map(after.elements.map((item) => [item.id, item]));
  // A stream is sampled from its newest entry, so a higher ID is new.
  const newestId = type === 'stream' ? before.elements[0]?.id : undefined;
  const isNew = ({ id }: SampledElement) =>
    before.isComplete ||
    (newestId !== undefined && compareIds(id, newestId) > 0);

  const pairs: ElementPair[] = [];
  for (const element of afterById.values()) {
    const previous = beforeById.get(element.id);
    const isChanged = previous
      ? !isSameElement(previous, element)
      : isNew(element);
    if (isChanged) pairs.push([previous, element]);
  }
  for (const element of after.isComplete ? beforeById.values() : []) {
    if (!afterById.has(element.id)) pairs.push([element, undefined]);
  }
  return pairs;
}

/** A push or pop shifts the indexes, so list elements are aligned by their values. */
function pairByValue(before: SampledValue, after: SampledValue): ElementPair[] {
  const runs = diffArrays(before.elements, after.elements, {
    comparator: isSameElement,
    maxEditLength: MAX_LIST_EDIT_COUNT,
  });
  const isCommon = (run?: { added: boolean; removed: boolean }) =>
    run !== undefined && !run.added && !run.removed;
  // Beyond the last common element, a partial sample only shows where it was cut.
  const isPartial = !before.isComplete || !after.isComplete;
  const endIndex = isPartial
    ? runs?.map(isCommon).lastIndexOf(true)
    : undefined;
  const knownRuns = runs?.slice(0, endIndex && Math.max(0, endIndex)) ?? [];

  return knownRuns.flatMap((run, index): ElementPair[] => {
    const isReplacement = (removedIndex: number) =>
      knownRuns[removedIndex]?.removed === true &&
      knownRuns[removedIndex + 1]?.added === true &&
      knownRuns[removedIndex].count === knownRuns[removedIndex + 1]?.count;
    if (isCommon(run) || isReplacement(index - 1)) return [];
    const replacements = isReplacement(index)
      ? knownRuns[index + 1]
      : undefined;
    return run.value.map((element, offset) =>
      run.added ? [undefined, element] : [element, replacements?.value[offset]],
    );
  });
}

function compareValues(
  before: SampledValue,
  after: SampledValue,
  type: string,
): KeyDifference[] {
  const isDocument = isDocumentType(type);
  const isPartial = !before.isComplete || !after.isComplete;
  const pairs =
    type === 'list'
      ? pairByValue(before, after)
      : pairById(before, after, type);
  const differences = pairs.map(([first, second]): KeyDifference => ({
    kind: 'element',
    name: (second ?? first)?.name,
    before: first?.value,
    after: second?.value,
    isShortened:
      (first?.digest ?? second?.digest) !== undefined ||
      (isDocument && isPartial),
  }));
  if (before.length === after.length || (isDocument && !isPartial)) {
    return differences;
  }
  const kind = isDocument ? 'size' : 'length';
  return [{ kind, before: before.length, after: after.length }, ...differences];
}

function compareExpiries(before: KeySample, after: KeySample): KeyDifference[] {
  if (before.expiresAt === undefined || after.expiresAt === undefined)
    return [];
  const toleranceMs =
    EXPIRY_TOLERANCE_MS + Math.max(before.durationMs, after.durationMs);
  const isSame =
    before.expiresAt === null || after.expiresAt === null
      ? before.expiresAt === after.expiresAt
      : Math.abs(before.expiresAt - after.expiresAt) <= toleranceMs;
  const getTtlMs = ({ expiresAt, time }: KeySample) =>
    expiresAt ? Math.max(0, expiresAt - time) : null;
  return isSame
    ? []
    : [{ kind: 'ttl', beforeMs: getTtlMs(before), afterMs: getTtlMs(after) }];
}

/** Lists what is certain to have changed between two samples of one key. */
export function compareSamples(
  before: KeySample,
  after: KeySample,
): KeyDifference[] {
  const { type, value, memoryBytes } = after;
  if (type !== before.type) {
    if (type === MISSING_TYPE) return [{ kind: 'removed' }];
    const kind = before.type === MISSING_TYPE ? 'created' : 'replaced';
    return [
      { kind, type },
      ...(value ? compareValues(NO_VALUE, value, type) : []),
    ];
  }
  const differences = compareExpiries(before, after);
  if (before.value && value) {
    return [...differences, ...compareValues(before.value, value, type)];
  }
  // A value that cannot be read still shows a change of its memory.
  if (before.memoryBytes && memoryBytes && before.memoryBytes !== memoryBytes) {
    differences.push({
      kind: 'memory',
      before: before.memoryBytes,
      after: memoryBytes,
    });
  }
  return differences;
}
