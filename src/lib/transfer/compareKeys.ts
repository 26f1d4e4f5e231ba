import type { ByteString } from '../bytes/byteString';
import type { ErrorInfo } from '../errors';
import { runTaskInSlices, type Task } from '../task';
import { Hash64 } from './Fingerprint';
import { type DifferenceSummary, summarizeDifference } from './keyDifference';
import {
  extendOutline,
  getContentId,
  hasSameExpiry,
  hasSameState,
  type KeyOutline,
} from './KeyOutline';
import type { KeyReader, ReadResult } from './read/KeyReader';

/** Stands for the checksum of a key that could not be read whole. */
export const NO_CHECKSUM = 0;

/** `checksum` is a 32-bit integer that identifies the content of the server's key. */
export type Comparison =
  | { status: 'identical'; checksum: number; isStateSame: boolean }
  | { status: 'different'; checksum: number; summary: DifferenceSummary }
  | { status: 'unreadable'; error: ErrorInfo };

function* compareOutlines(
  current: KeyOutline,
  stored: KeyOutline,
): Task<Comparison> {
  const contentId = yield* getContentId(current);
  const checksum = new Hash64().addBytes(contentId).first || NO_CHECKSUM + 1;
  const isContentSame = contentId === (yield* getContentId(stored));
  if (isContentSame && hasSameExpiry(current, stored)) {
    const isStateSame = hasSameState(current, stored);
    return { status: 'identical', checksum, isStateSame };
  }
  const summary: DifferenceSummary = isContentSame
    ? { kind: 'expiry' }
    : summarizeDifference(current, stored);
  return { status: 'different', checksum, summary };
}

/** Compares `storedKeys` with the server's keys of the same names. The result lacks the keys that the server lacks. */
export async function compareKeys(
  keyReader: KeyReader,
  storedKeys: readonly KeyOutline[],
): Promise<Map<ByteString, Comparison>> {
  const storedByKey = new Map(storedKeys.map((stored) => [stored.key, stored]));
  const comparisons = new Map<ByteString, Comparison>();
  let openOutline: KeyOutline | undefined;

  function* addResult({ parts, failures }: ReadResult): Task<void> {
    for (const part of parts) {
      const current = yield* extendOutline(openOutline, part);
      openOutline = part.hasMore ? current : undefined;
      const stored = storedByKey.get(part.key);
      if (stored && !part.hasMore) {
        comparisons.set(part.key, yield* compareOutlines(current, stored));
      }
      yield;
    }
    for (const { key, error } of failures) {
      // Such a key exists, so the user can still choose to replace it.
      const isDifferent = error.code.startsWith('transfer.');
      comparisons.set(
        key,
        isDifferent
          ? {
              status: 'different',
              checksum: NO_CHECKSUM,
              summary: { kind: 'notCompared' },
            }
          : { status: 'unreadable', error },
      );
    }
  }

  for await (const result of keyReader.read([...storedByKey.keys()])) {
    await runTaskInSlices(addResult(result));
  }
  return comparisons;
}
