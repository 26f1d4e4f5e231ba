import type { ByteString } from '../bytes/byteString';
import { NodeFailure } from '../cluster/NodeFailure';
import type { CommandExecutor } from '../connection/CommandExecutor';
import { expectNumber, ServerError } from '../resp/reply';
import type { KeyTally } from './KeyTally';

/** Sends one UNLINK per group. Returns the keys of the multi-key groups that the server refused. */
async function unlinkGroups(
  executor: CommandExecutor,
  groups: ByteString[][],
  tally: KeyTally,
): Promise<ByteString[]> {
  const requests = groups.flatMap((keys) =>
    keys.slice(0, 1).map((key) => ({ key, commands: [['UNLINK', ...keys]] })),
  );
  const keyCount = groups.reduce((sum, keys) => sum + keys.length, 0);
  const repliesByGroup = await tally.sendWrites(executor, requests, keyCount);

  const refusedKeys: ByteString[] = [];
  groups.forEach((keys, index) => {
    const reply = repliesByGroup[index]?.[0];
    if (!(reply instanceof ServerError)) {
      const deletedCount = expectNumber(reply);
      tally.counts.succeeded += deletedCount;
      tally.counts.missing += keys.length - deletedCount;
    } else if (keys.length === 1 || reply instanceof NodeFailure) {
      tally.addWriteError(keys, reply);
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
  executor: CommandExecutor,
  keys: readonly ByteString[],
  tally: KeyTally,
): Promise<void> {
  const groups = executor.groupBySlot(keys);
  const refusedKeys = await unlinkGroups(executor, groups, tally);
  if (refusedKeys.length === 0) return;
  const singleKeyGroups = refusedKeys.map((key) => [key]);
  await unlinkGroups(executor, singleKeyGroups, tally);
}
