import type { ByteString } from '../bytes/byteString';
import { formatName } from '../bytes/nameText';
import { AppError } from '../errors';
import type { KeySource } from '../keys/ValueReader';
import { runCommand } from '../resp/CommandRunner';
import type { Command } from '../resp/encodeCommands';
import { expectArray, expectBytes, expectNumber } from '../resp/reply';
import type { Writer } from '../write/Writer';
import { countRange, fetchLastId } from './countRange';
import { compareIds, completeId, type EntryId } from './entryId';
import {
  DELETE_CONSUMER_SCRIPT,
  DELETE_GROUP_SCRIPT,
  type GroupRefusal,
  MOVE_GROUP_SCRIPT,
} from './groupScripts';
import { fetchGroup, type GroupAddress } from './groupState';

/** A move of more entries is confirmed as one of "more than" this many. */
const MAX_MOVE_COUNT = 20_000;

/** The ID that a group reads after, or the newest entry. */
export type GroupPosition = EntryId | 'end';

export interface GroupMove {
  targetId: EntryId;
  /** A forward move skips entries, and a backward move delivers them again. */
  isForward: boolean;
  entryCount: number;
  /** `entryCount` is only a lower bound. */
  hasMoreEntries: boolean;
}

function sendCommand(writer: Writer, key: ByteString, command: Command) {
  const runner = writer.session.main.forKey(key);
  return writer.send([key], () => runCommand(runner, command));
}

/** Resolves with the group's earlier position, and rejects if `script` refuses. */
async function runGroupScript(
  writer: Writer,
  { key, group }: GroupAddress,
  script: string,
  args: Command,
): Promise<EntryId> {
  const [refusal, pendingCount, position] = expectArray(
    await sendCommand(writer, key, ['EVAL', script, 1, key, group, ...args]),
  );
  if (refusal === null) return expectBytes(position);
  const reason = expectBytes(refusal) as GroupRefusal;
  throw new AppError(`streams.${reason}`, `The write was refused: ${reason}`, {
    params: { pendingCount: expectNumber(pendingCount) },
  });
}

export async function createGroup(
  writer: Writer,
  { key, group }: GroupAddress,
  position: GroupPosition,
): Promise<void> {
  const id = position === 'end' ? '$' : position;
  writer.record({ subject: formatName(group) });
  await sendCommand(writer, key, ['XGROUP', 'CREATE', key, group, id]);
}

/** Refuses if more than `confirmedCount` entries are pending by now. */
export async function deleteGroup(
  writer: Writer,
  address: GroupAddress,
  confirmedCount: number,
): Promise<void> {
  writer.record({ subject: formatName(address.group) });
  const before = await runGroupScript(writer, address, DELETE_GROUP_SCRIPT, [
    confirmedCount,
  ]);
  writer.record({ before });
}

/** Refuses if the consumer has more than `confirmedCount` pending entries by now. */
export async function deleteConsumer(
  writer: Writer,
  address: GroupAddress,
  consumer: ByteString,
  confirmedCount: number,
): Promise<void> {
  writer.record({
    subject: `${formatName(address.group)} · ${formatName(consumer)}`,
  });
  await runGroupScript(writer, address, DELETE_CONSUMER_SCRIPT, [
    consumer,
    confirmedCount,
  ]);
}

/** Fixes `position` as an ID, so that entries added during the confirmation are not skipped. */
export async function planGroupMove(
  source: KeySource,
  name: ByteString,
  position: GroupPosition,
): Promise<GroupMove> {
  const [{ lastDeliveredId, lag }, lastId] = await Promise.all([
    fetchGroup(source, name),
    fetchLastId(source),
  ]);
  const endId = lastId ?? lastDeliveredId;
  // A group beyond the end would also skip entries that do not exist yet.
  const isAtEnd = position === 'end' || compareIds(position, endId) >= 0;
  const targetId = isAtEnd ? endId : completeId(position);
  const isForward = compareIds(targetId, lastDeliveredId) > 0;

  const count = await countRange(source, {
    afterId: isForward ? lastDeliveredId : targetId,
    lastId: isForward ? targetId : lastDeliveredId,
    limit: MAX_MOVE_COUNT + 1,
  });
  const isCapped = count > MAX_MOVE_COUNT;
  const knownCount = isForward && isAtEnd ? lag : undefined;
  return {
    targetId,
    isForward,
    entryCount: isCapped ? (knownCount ?? MAX_MOVE_COUNT) : count,
    hasMoreEntries: isCapped && knownCount === undefined,
  };
}

/** Refuses a forward move whose target the consumers have passed, since it would deliver entries again. */
export async function moveGroup(
  writer: Writer,
  address: GroupAddress,
  { targetId, isForward }: GroupMove,
): Promise<void> {
  writer.record({ subject: formatName(address.group), after: targetId });
  const before = await runGroupScript(writer, address, MOVE_GROUP_SCRIPT, [
    targetId,
    isForward ? 'forward' : 'backward',
  ]);
  writer.record({ before });
}
