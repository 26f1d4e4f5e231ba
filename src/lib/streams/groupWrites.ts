import type { ByteString } from '../bytes/byteString';
import { formatName } from '../bytes/nameText';
import { AppError } from '../errors';
import { createKeySource, type KeySource } from '../keys/ValueReader';
import { runCommand } from '../resp/CommandRunner';
import type { Command } from '../resp/encodeCommands';
import type { Writer } from '../write/Writer';
import { countRange, fetchLastId } from './countRange';
import { compareIds, completeId, type EntryId } from './entryId';
import { fetchConsumers, fetchGroup, type GroupAddress } from './groupState';

/** A move of more entries is confirmed as one of "more than" this many. */
export const MAX_MOVE_COUNT = 20_000;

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

function sendGroupCommand(
  writer: Writer,
  subcommand: string,
  { key, group }: GroupAddress,
  args: Command = [],
) {
  const runner = writer.session.main.forKey(key);
  return writer.send([key], () =>
    runCommand(runner, ['XGROUP', subcommand, key, group, ...args]),
  );
}

function checkPendingCount(pendingCount: number, confirmedCount: number) {
  if (pendingCount <= confirmedCount) return;
  throw new AppError(
    'streams.morePending',
    `pendingCount ${pendingCount} exceeds confirmedCount ${confirmedCount}`,
    { params: { pendingCount } },
  );
}

export async function createGroup(
  writer: Writer,
  address: GroupAddress,
  position: GroupPosition,
): Promise<void> {
  writer.record({ subject: formatName(address.group) });
  await sendGroupCommand(writer, 'CREATE', address, [
    position === 'end' ? '$' : position,
  ]);
}

/** Refuses if more than `confirmedCount` entries are pending by now. */
export async function deleteGroup(
  writer: Writer,
  address: GroupAddress,
  confirmedCount: number,
): Promise<void> {
  const source = createKeySource(writer.session, address.key);
  const group = await fetchGroup(source, address.group);
  checkPendingCount(group.pendingCount, confirmedCount);
  writer.record({
    subject: formatName(group.name),
    before: group.lastDeliveredId,
  });
  await sendGroupCommand(writer, 'DESTROY', address);
}

/** Refuses if the consumer has more than `confirmedCount` pending entries by now. */
export async function deleteConsumer(
  writer: Writer,
  address: GroupAddress,
  consumer: ByteString,
  confirmedCount: number,
): Promise<void> {
  const source = createKeySource(writer.session, address.key);
  const consumers = await fetchConsumers(source, address.group);
  const current = consumers.find(({ name }) => name === consumer);
  if (current === undefined) {
    throw new AppError('streams.consumerMissing', 'The consumer is not listed');
  }
  checkPendingCount(current.pendingCount, confirmedCount);
  writer.record({
    subject: `${formatName(address.group)} · ${formatName(consumer)}`,
  });
  await sendGroupCommand(writer, 'DELCONSUMER', address, [consumer]);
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
  const source = createKeySource(writer.session, address.key);
  const { lastDeliveredId } = await fetchGroup(source, address.group);
  if (isForward && compareIds(lastDeliveredId, targetId) > 0) {
    throw new AppError(
      'streams.positionPassed',
      `lastDeliveredId ${lastDeliveredId} is beyond targetId ${targetId}`,
    );
  }
  writer.record({
    subject: formatName(address.group),
    before: lastDeliveredId,
    after: targetId,
  });
  await sendGroupCommand(writer, 'SETID', address, [targetId]);
}
