import type { ByteString } from '../bytes/byteString';
import { NodeFailure } from '../cluster/NodeFailure';
import { expectNumber, ServerError } from '../resp/reply';
import type { Writer } from '../write/Writer';
import type { KeyOutcomeCounter } from './KeyOutcomeCounter';

/** Sends one UNLINK per group. Returns the keys of the multi-key groups that the server refused. */
async function unlinkGroups(
  writer: Writer,
  groups: ByteString[][],
  counter: KeyOutcomeCounter,
): Promise<ByteString[]> {
  const requests = groups.flatMap((keys) =>
    keys.slice(0, 1).map((key) => ({ key, commands: [['UNLINK', ...keys]] })),
  );
  const repliesByGroup = await counter.sendWrites(
    writer,
    groups.flat(),
    requests,
  );

  const refusedKeys: ByteString[] = [];
  groups.forEach((keys, index) => {
    const reply = repliesByGroup[index]?.[0];
    if (!(reply instanceof ServerError)) {
      const deletedCount = expectNumber(reply);
      counter.counts.succeeded += deletedCount;
      counter.counts.missing += keys.length - deletedCount;
      writer.markRemoved(keys);
    } else if (keys.length === 1 || reply instanceof NodeFailure) {
      counter.addWriteError(keys, reply);
    } else {
      refusedKeys.push(...keys);
    }
  });
  return refusedKeys;
}

/**
 * Deletes one batch. One forbidden or migrating key makes the server refuse a
 * whole UNLINK without running it, so the keys of a refused one are sent singly.
 */
export async function unlinkKeys(
  writer: Writer,
  keys: readonly ByteString[],
  counter: KeyOutcomeCounter,
): Promise<void> {
  const groups = writer.session.jobs.groupBySlot(keys);
  const refusedKeys = await unlinkGroups(writer, groups, counter);
  if (refusedKeys.length === 0) return;
  const singleKeyGroups = refusedKeys.map((key) => [key]);
  await unlinkGroups(writer, singleKeyGroups, counter);
}
