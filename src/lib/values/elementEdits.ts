import { type ByteString, EMPTY_BYTES } from '../bytes/byteString';
import type { CheckAndSet } from '../keys/checkAndSet';
import { MISSING_TYPE } from '../keys/keyType';
import { expectBytes, expectNumber, type RespValue } from '../resp/reply';
import type { Collection, CollectionElement, ElementDraft } from './Collection';

export const EMPTY_DRAFT: ElementDraft = {
  field: EMPTY_BYTES,
  value: EMPTY_BYTES,
  score: '',
  listEnd: 'right',
  pairs: [],
};

/** Replaces `expectedElement` with `draft`, or adds `draft` if `expectedElement` is undefined. */
export function createElementSave<Element extends CollectionElement>(
  collection: Collection<Element>,
  key: ByteString,
  expectedElement: Element | undefined,
  draft: ElementDraft,
): CheckAndSet {
  const plan = expectedElement
    ? collection.planUpdate?.(key, expectedElement, draft)
    : collection.planInsert(key, draft);
  if (!plan) throw new TypeError(`${collection.type} elements are immutable`);
  return { key, expectedType: collection.type, ...plan };
}

/** Pass the replies to `parseElementRemoval`. */
export function createElementRemoval<Element extends CollectionElement>(
  collection: Collection<Element>,
  key: ByteString,
  expectedElement: Element,
): CheckAndSet {
  const plan = collection.planRemove(key, expectedElement);
  return {
    ...plan,
    key,
    expectedType: collection.type,
    planWrites: (replies) => [
      ['PTTL', key],
      ...plan.planWrites(replies),
      ['TYPE', key],
    ],
  };
}

export interface ElementRemoval {
  /** True if the element was the last one, which deletes the key. */
  isKeyDeleted: boolean;
  /** Restores the element, and a deleted key with its TTL unless the name is in use again. */
  undo?: CheckAndSet;
}

export function parseElementRemoval<Element extends CollectionElement>(
  collection: Collection<Element>,
  key: ByteString,
  removed: Element,
  replies: RespValue[],
): ElementRemoval {
  const keyTtlMs = expectNumber(replies[0]);
  const isKeyDeleted = expectBytes(replies.at(-1)) === MISSING_TYPE;
  const plan = collection.planRestore?.(key, removed, replies.slice(1, -1));
  const ttlWrites =
    isKeyDeleted && keyTtlMs >= 0 ? [['PEXPIRE', key, keyTtlMs]] : [];
  return {
    isKeyDeleted,
    undo: plan && {
      ...plan,
      key,
      expectedType: isKeyDeleted ? MISSING_TYPE : collection.type,
      planWrites: (readReplies) => [
        ...plan.planWrites(readReplies),
        ...ttlWrites,
      ],
    },
  };
}
